import type { Key } from '@equestrian/core/sheets/keyboard';
import { useEffectEvent, useImperativeHandle, useLayoutEffect } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

const CHORDS: Record<string, Key> = { z: 'Undo', y: 'Redo', enter: 'Submit' };
const FOR_CONTROLS = ['Tab', 'Enter', ' ', 'ArrowUp', 'ArrowDown'];

const isTextField = (target: EventTarget | null): boolean =>
  target instanceof HTMLTextAreaElement || target instanceof HTMLInputElement;

function keyOf(event: KeyboardEvent): Key | undefined {
  // AltGr arrives as Ctrl and Alt together, and types a character.
  if ((event.ctrlKey && !event.altKey) || event.metaKey) {
    const chord = CHORDS[event.key.toLowerCase()];
    return chord === 'Undo' && event.shiftKey ? 'Redo' : chord;
  }
  if (isTextField(event.target) || event.isComposing) return undefined;
  return event.key === 'Tab' && event.shiftKey ? 'ArrowUp' : event.key;
}

export function dropFocus(): void {
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
}

/** Hears the whole page, so nothing needs focus. Escape hands Tab and Enter to the buttons until the next mark. */
export function HardwareKeys({ onKey, ref }: HardwareKeysProps): null {
  useImperativeHandle(ref, () => ({ take: dropFocus }), []);
  const offer = useEffectEvent(onKey);

  useLayoutEffect(() => {
    let isReleased = false;
    function hear(event: KeyboardEvent): void {
      if (event.key === 'Escape') isReleased = true;
      const key = keyOf(event);
      if (!key || (isReleased && FOR_CONTROLS.includes(event.key) && key !== 'Submit')) return;
      // A key held a moment too long must not mark, skip or submit twice.
      const isRepeat = event.repeat && /^([\d!*=]|Enter|Tab|Submit)$/.test(key);
      if (!isRepeat && !offer(key)) return;
      isReleased = false;
      event.preventDefault();
      event.stopPropagation();
    }
    const stop = new AbortController();
    const listening = { capture: true, signal: stop.signal };
    window.addEventListener('keydown', hear, listening);
    window.addEventListener('pointerdown', () => (isReleased = false), listening);
    return () => stop.abort();
  }, []);
  return null;
}
