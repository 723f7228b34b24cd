import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { Refusal } from '../services/errors';

export type Read<Data> = UseQueryResult<Data>;

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last key's answer up while the next loads, as a search does. */
  keepPrevious?: boolean;
}

/** A server read, kept for use offline and refreshed after any write, on reconnecting and on returning to the app. */
export function useRead<Data>(
  key: QueryKey,
  fetch: () => Promise<Data>,
  { enabled, keepPrevious }: ReadOptions = {},
): Read<Data> {
  return useQuery({
    queryKey: key,
    queryFn: fetch,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** The server says it does not exist, or is not this person's to see. */
export const isGone = (error: unknown): boolean => error instanceof Refusal && [403, 404].includes(error.status);
