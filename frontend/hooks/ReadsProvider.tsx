import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createReads, restoreReads, runReads } from './reads';
import { useSession } from './useSession';
import { RefreshReads } from './useWrite';

// A read that goes offline part-way stays paused, and a write must not wait on it.
const LONGEST_WAIT = 3000;

/** One session's server reads. They are dropped with it. */
export function ReadsProvider({ children }: { children: ReactNode }): ReactNode {
  const [session] = useState(useSession());
  const [client] = useState(createReads);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    const stop = runReads(client, session);
    void restoreReads(client, session)
      .catch(() => undefined)
      .then(() => setRestored(true));
    return () => {
      stop();
      client.clear();
    };
  }, [client, session]);

  const refresh = (): Promise<void> =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, LONGEST_WAIT);
      void client.invalidateQueries().then(() => resolve(clearTimeout(timer)));
    });

  return (
    <QueryClientProvider client={client}>
      <RefreshReads value={refresh}>{isRestored && children}</RefreshReads>
    </QueryClientProvider>
  );
}
