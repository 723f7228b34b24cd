export type Layout = 'three panes' | 'two panes' | 'upright' | 'phone';

export function layoutFor({ width, height }: { width: number; height: number }): Layout {
  if (width >= 1000) return 'three panes';
  if (width < 720) return 'phone';
  // An upright tablet with its keyboard raised is about square, and should stay as it was.
  return width > 1.4 * height ? 'two panes' : 'upright';
}
