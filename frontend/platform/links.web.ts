const openedAt = window.location.pathname + window.location.search;

export const launchPath = (): Promise<string> => Promise.resolve(openedAt);

/** In a browser, following a link loads the page afresh. */
export const onLink = (): (() => void) => () => undefined;

const isPhoneBrowser =
  /Android|iPhone|iPad/.test(navigator.userAgent) && !window.matchMedia('(display-mode: standalone)').matches;
const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
const cameByLink = arrival?.type === 'navigate' && !['/', '/sign-in'].includes(openedAt);

export const appTwinOfLaunch: string | null = isPhoneBrowser && cameByLink ? `app:/${openedAt}` : null;
