/** Has the browser ask before the tab closes or reloads, whenever `isUnsafe`. */
export function warnBeforeClosing(isUnsafe: () => boolean): void {
  window.addEventListener('beforeunload', (event) => isUnsafe() && event.preventDefault());
}
