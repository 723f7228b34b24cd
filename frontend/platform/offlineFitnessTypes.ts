export type OfflineStart = 'ready' | 'preparing' | 'unsupported' | 'missing';

/** What the system promises about working with no network. */
export interface OfflineFitness {
  /** Safari on an iPad or iPhone clears a site's data after a week, and its Home Screen copy has storage of its own. */
  needsHomeScreen(): boolean;
  /** Asks the system not to clear storage when space is short, and says whether it agreed. */
  keepsStorage(): Promise<boolean>;
  offlineStart(): Promise<OfflineStart>;
}
