import { Unzip, UnzipInflate } from 'fflate';
import { COLUMN_LIMIT, tooLarge, tooManyColumns, tooManyRows } from './rows';

const INFLATED_LIMIT = 40 * 1024 * 1024;
const CELL_LIMIT = 3_000_000;
const EXCEL_ROWS = 1_048_576;
/** Small enough that one step cannot inflate far past the limit. */
const STEP = 4096;
const ROW_OR_CELL =
  /<(?:\w+:)?(?:row|c)\s(?:[^<>]{0,200}?\s)?r\s*=\s*["']([^"'\d<>]{0,9})([^"'<>]{1,20})["'][^<>]{0,300}?(\/?)>/g;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in every cell up to the furthest one, so a lone value in a far corner costs as much as a full sheet. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', digits, isEmpty] of xml.matchAll(ROW_OR_CELL)) {
    if (Number(digits) > EXCEL_ROWS) throw tooManyRows();
    if (isEmpty || !letters) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (columns > COLUMN_LIMIT) throw tooManyColumns();
  return rows * columns;
}

/** A workbook's XML by file name. It measures what really comes out, since the sizes that an archive declares can be wrong. */
export function unpackWorkbook(bytes: Buffer): [name: string, xml: string][] {
  let inflated = 0;
  const parts = new Map<string, Uint8Array[]>();
  const archive = new Unzip((file) => {
    if (!/\.xml(\.rels)?$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      inflated += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP) {
    archive.push(bytes.subarray(start, start + STEP), start + STEP >= bytes.length);
    if (inflated > INFLATED_LIMIT) {
      throw tooLarge('That workbook holds far more than a list. Copy the list into a new workbook, or save it as CSV.');
    }
  }
  const files = [...parts].map(([name, chunks]): [string, string] => [name, Buffer.concat(chunks).toString()]);
  if (files.reduce((sum, [, xml]) => sum + cellsSpanned(xml), 0) > CELL_LIMIT) throw tooManyRows();
  return files;
}
