/** Has the browser ask before the tab closes or reloads, whenever `isUnsafe`. Returns a function that stops it. */
export function warnBeforeClosing(isUnsafe: () => boolean): () => void {
  const warn = (event: Event): unknown => isUnsafe() && event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
