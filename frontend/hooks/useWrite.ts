import { createContext, use, useRef, useState } from 'react';
import { showToast } from '../store/toast';
import { useIsOffline } from './useConnection';

export { Refusal } from '../services/errors';

/** Refreshes every read. Signed out there are none. */
export const RefreshReads = createContext<() => Promise<void>>(() => Promise.resolve());

export interface Write<Input, Output = unknown> {
  /** For a button: a failure becomes a toast, and `onDone` runs only on success. */
  send: (input: Input, onDone?: (output: Output) => void) => void;
  /** For a caller that shows failures itself: rejects with `Refusal` or `Unreachable`. */
  run: (input: Input) => Promise<Output>;
  busy: boolean;
  /** Offline. */
  disabled: boolean;
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : 'That did not work.');

/** A server write. It is never queued or repeated, and it settles once the screen's reads have caught up. */
export function useWrite<Input = void, Output = unknown>(
  call: (input: Input) => Promise<Output>,
  { success, refresh = true }: { success?: string; refresh?: boolean } = {},
): Write<Input, Output> {
  const refreshReads = use(RefreshReads);
  const disabled = useIsOffline();
  const [inFlight, setInFlight] = useState(0);
  const sending = useRef(new Set<string | undefined>());

  function run(input: Input): Promise<Output> {
    setInFlight((count) => count + 1);
    return call(input)
      .then(
        async (output) => {
          if (refresh) await refreshReads();
          if (success) showToast(success);
          return output;
        },
        (error: unknown) => {
          // A refusal often means that the screen is out of date, and a write that timed out may have happened.
          if (refresh) void refreshReads();
          throw error;
        },
      )
      .finally(() => setInFlight((count) => count - 1));
  }

  function send(input: Input, onDone?: (output: Output) => void): void {
    // A double tap can arrive before the button has been drawn as busy.
    const key = JSON.stringify(input);
    if (sending.current.has(key)) return;
    sending.current.add(key);
    void run(input)
      .then(onDone, (error: unknown) => showToast(messageOf(error), 'error'))
      .finally(() => sending.current.delete(key));
  }

  return { send, run, busy: inFlight > 0, disabled };
}
