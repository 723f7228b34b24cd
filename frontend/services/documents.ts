import { FILE_DEADLINE, request } from './client';

// No host, no dot segments and no escapes before the query, so the token can go nowhere but our own API.
const OWN_DOCUMENT = /^\/api((?:\/[\w-]+(?:\.\w+)?)+(?:\?[\w\-=&%,.]*)?)$/;
const PDF_MARK = '%PDF-';
const MARK_IS_WITHIN = 1024;

export async function fetchFile(url: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await request<ArrayBuffer>({ url, responseType: 'arraybuffer', allow: FILE_DEADLINE }));
}

export async function fetchPdf(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const url = OWN_DOCUMENT.exec(path)?.[1];
  if (!url) throw new Error('That link does not lead to one of our documents.');
  const bytes = await fetchFile(url);
  if (!String.fromCharCode(...bytes.subarray(0, MARK_IS_WITHIN)).includes(PDF_MARK)) {
    throw new Error('That link does not lead to a PDF.');
  }
  return bytes;
}
