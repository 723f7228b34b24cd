import { gzipSync, strToU8 } from 'fflate';

/** A JSON request body for a weak signal. Sheets repeat their field names, so they shrink about tenfold. */
export function gzipped(body: unknown): { data: Uint8Array; headers: Record<string, string> } {
  return {
    data: gzipSync(strToU8(JSON.stringify(body)), { level: 3 }),
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
  };
}
