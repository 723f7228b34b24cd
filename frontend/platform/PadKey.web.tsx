import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dropFocus } from './HardwareKeys.web';
import type { PadKeyProps } from './PadKey';

/** A finger that strays this many pixels may be scrolling. */
const STRAY = 8;
/** A finger that lands within this many milliseconds of a scroll may be stopping it. */
const COASTING = 200;

/**
 * A browser follows a tap with a train of pretend mouse events, which take longer than drawing the mark. So a touch
 * that is plainly a tap is taken as it ends. Any other is left to the browser, which clicks or scrolls as it sees fit.
 */
function hearPresses(key: HTMLElement, pressedColour: string, press: () => void): () => void {
  let landed: Touch | undefined;
  let scrolledAt = -Infinity;
  const stop = new AbortController();
  const { signal } = stop;
  const passive = { signal, passive: true };

  function watch({ touches, changedTouches: [touch], type, timeStamp }: TouchEvent): void {
    if (type === 'touchstart') landed = touches.length === 1 && timeStamp - scrolledAt > COASTING ? touch : undefined;
    if (!landed || !touch) return;
    if (Math.hypot(touch.clientX - landed.clientX, touch.clientY - landed.clientY) > STRAY) landed = undefined;
  }

  function lift(event: TouchEvent): void {
    watch(event);
    const isTap = landed && event.cancelable && event.touches.length === 0;
    landed = undefined;
    if (!isTap) return;
    event.preventDefault();
    // As a click would, this takes the caret out of the comment.
    dropFocus();
    press();
  }

  function noteScroll({ target, timeStamp }: Event): void {
    if (!(target instanceof Node && target.contains(key))) return;
    scrolledAt = timeStamp;
    landed = undefined;
  }

  key.addEventListener('click', press, { signal });
  key.addEventListener('touchstart', watch, passive);
  key.addEventListener('touchmove', watch, passive);
  key.addEventListener('touchend', lift, { signal });
  key.addEventListener('pointercancel', () => (landed = undefined), passive);
  window.addEventListener('scroll', noteScroll, { ...passive, capture: true });
  key.addEventListener('pointerdown', () => (key.style.backgroundColor = pressedColour), passive);
  for (const type of ['pointerup', 'pointerleave']) {
    key.addEventListener(type, () => (key.style.backgroundColor = ''), passive);
  }
  return () => stop.abort();
}

/** A real button element, so the mouse, the keyboard and screen readers all click it. */
export function PadKey({ onPress, style, pressedColour, children }: PadKeyProps): ReactNode {
  const key = useRef<View & HTMLElement>(null);
  const press = useEffectEvent(onPress);
  useLayoutEffect(
    () => (key.current ? hearPresses(key.current, pressedColour, () => press()) : undefined),
    [pressedColour],
  );
  return (
    <View ref={key} role="button" style={[styles.key, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ key: { cursor: 'pointer', touchAction: 'manipulation' } });
