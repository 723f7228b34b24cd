const HINTS = ['online', 'offline', 'focus'];

export function onNetworkHint(listener: () => void): () => void {
  for (const hint of HINTS) window.addEventListener(hint, listener);
  return () => HINTS.forEach((hint) => window.removeEventListener(hint, listener));
}
