import type { OfflineFitness } from './offlineFitnessTypes';

export const offlineFitness: OfflineFitness = {
  // Only WebKit has `standalone`. An iPad calls itself a Mac, but no Mac has a touch screen.
  needsHomeScreen: () => 'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0,

  keepsStorage: async () => (await navigator.storage?.persist?.()) ?? false,

  async offlineStart() {
    if (!('serviceWorker' in navigator)) return 'unsupported';
    const registration = await navigator.serviceWorker.getRegistration();
    if (!registration?.active) return registration?.installing || registration?.waiting ? 'preparing' : 'missing';
    if (await caches.match('/index.html', { ignoreSearch: true })) return 'ready';
    // A worker whose copy of the app has been cleared never fetches it again, so make way for a new one.
    await registration.unregister();
    return 'missing';
  },
};
