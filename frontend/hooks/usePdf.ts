import { fetchPdf } from '../services/documents';
import { useFetched, type Fetched } from './useFetched';

/** Held in memory while the screen is open, since a document may be private. */
export const usePdf = (path: string): Fetched<Uint8Array<ArrayBuffer>> => useFetched(path, () => fetchPdf(path));
