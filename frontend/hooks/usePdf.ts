import { useEffect, useState } from 'react';
import { onReconnect } from '../services/connection';
import { fetchPdf } from '../services/documents';
import { Unreachable } from '../services/errors';
import { messageOf } from './useWrite';

interface Fetched {
  bytes?: Uint8Array<ArrayBuffer>;
  problem?: string;
  isUnreachable?: boolean;
}

/** Held in memory while the screen is open, and never in the offline cache, since a document may be private. */
export function usePdf(path: string): Fetched & { retry: () => void } {
  const [fetched, setFetched] = useState<Fetched | null>(null);

  useEffect(() => {
    if (fetched) return fetched.isUnreachable ? onReconnect(() => setFetched(null)) : undefined;
    let isWanted = true;
    fetchPdf(path).then(
      (bytes) => isWanted && setFetched({ bytes }),
      (error: unknown) =>
        isWanted && setFetched({ problem: messageOf(error), isUnreachable: error instanceof Unreachable }),
    );
    return () => void (isWanted = false);
  }, [path, fetched]);

  return { ...fetched, retry: () => setFetched(null) };
}
