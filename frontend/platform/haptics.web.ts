/** Safari and desktop browsers cannot vibrate. */
export function tick(): void {
  if ('vibrate' in navigator) navigator.vibrate(10);
}
