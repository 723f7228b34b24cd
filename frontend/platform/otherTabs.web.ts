// A page that Back restores from memory has slept through any `storage` events.
const SIGNS = ['storage', 'pageshow'];

/** Calls back when another tab may have changed who is signed in. */
export function onOtherTabChange(listener: () => void): () => void {
  for (const sign of SIGNS) window.addEventListener(sign, listener);
  return () => SIGNS.forEach((sign) => window.removeEventListener(sign, listener));
}
