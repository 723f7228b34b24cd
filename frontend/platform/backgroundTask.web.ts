/** A browser sends only while the app is open. */
export const scheduleBackgroundTask = (): Promise<void> => Promise.resolve();
