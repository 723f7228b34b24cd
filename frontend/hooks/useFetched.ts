import { useEffect, useEffectEvent, useState } from 'react';
import { onReconnect } from '../services/connection';
import { Unreachable } from '../services/errors';
import { messageOf } from './useWrite';

export interface Fetched<Data> {
  /** The last answer, which stays while the next is fetched. */
  data?: Data;
  problem?: string;
  retry: () => void;
}

/** For an answer that must stay out of the offline cache. It is fetched again when `key` changes or the signal returns. */
export function useFetched<Data>(key: string, fetch: () => Promise<Data>): Fetched<Data> {
  const [{ data, error }, setOutcome] = useState<{ data?: Data; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const start = useEffectEvent(fetch);

  function retry(): void {
    setOutcome((last) => ({ data: last.data }));
    setAttempt((count) => count + 1);
  }

  useEffect(() => {
    let isWanted = true;
    start().then(
      (answer) => isWanted && setOutcome({ data: answer }),
      (failure: unknown) => isWanted && setOutcome((last) => ({ data: last.data, error: failure })),
    );
    return () => void (isWanted = false);
  }, [key, attempt]);

  useEffect(() => (error instanceof Unreachable ? onReconnect(retry) : undefined), [error]);

  return { data, problem: error ? messageOf(error) : undefined, retry };
}
