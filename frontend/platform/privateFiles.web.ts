/** A browser holds documents in memory only. */
export const erasePrivateFiles = (): Promise<void> => Promise.resolve();
