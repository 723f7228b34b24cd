import type { OfflineFitness } from './offlineFitnessTypes';

/** An installed app starts with no network, and the system never clears its storage. */
export const offlineFitness: OfflineFitness = {
  needsHomeScreen: () => false,
  keepsStorage: () => Promise.resolve(true),
  offlineStart: () => Promise.resolve('ready'),
};
