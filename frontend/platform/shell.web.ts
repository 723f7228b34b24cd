export function paintShell({
  scheme,
  page,
  focusRing,
}: {
  scheme: 'light' | 'dark';
  page: string;
  focusRing: string;
}): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = page;
  style.setProperty('--focus-ring', focusRing);
}

/** Installs the service worker, which keeps a copy of the whole app. Browsers allow one only on https and localhost. */
export function prepareOfflineStart(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
