import { useEffect, useState } from 'react';

/** Turns true once the frame in which `isReady` first held has been drawn, for work that must not delay that frame. */
export function useAfterPaint(isReady = true): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    if (!isReady) return;
    const paint = (): void => setPainted(true);
    // A hidden tab or a phone app in the background draws no frames.
    const timers = [setTimeout(paint, 1000)];
    const frame = requestAnimationFrame(() => timers.push(setTimeout(paint, 50)));
    return () => {
      cancelAnimationFrame(frame);
      timers.forEach(clearTimeout);
    };
  }, [isReady]);
  return isPainted;
}
