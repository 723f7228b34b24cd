import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { readDelimited, RECORD_LIMIT } from './delimited';
import { tooManyRows, unreadable, type Sheet } from './rows';
import { readWorkbook } from './workbook';

const SAVE_AGAIN = 'Open it in your spreadsheet program and save it as .xlsx or CSV.';

/** By how the file starts, because its name often says something else. */
const OTHER_FORMATS: [start: RegExp, advice: string][] = [
  [/^\xd0\xcf.\xe0/, `That is an older Excel file (.xls), or one with a password. ${SAVE_AGAIN}`],
  [/^%PDF/, "A PDF can't be imported. Use the spreadsheet that it was made from, or copy its table into one."],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|.{4}ftyp)/s, "A picture can't be imported. Type its rows into a spreadsheet."],
  [/^(\xef\xbb\xbf)?\s*(<[!?a-z]|\{\\rtf)/i, `That is a web page or a document, not a spreadsheet. ${SAVE_AGAIN}`],
];

/** The rows of a CSV, TSV or .xlsx file, with every cell as text. */
export async function readTable(bytes: Buffer): Promise<Sheet[]> {
  const start = bytes.toString('latin1', 0, 64);
  if (start.startsWith('PK\x03\x04')) return readWorkbook(bytes);
  const [, advice] = OTHER_FORMATS.find(([format]) => format.test(start)) ?? [];
  if (advice) throw unreadable(advice);

  // Decoding megabytes takes a while, so a file of far too many lines is turned away first.
  if (bytes.toString('latin1').split('\n', RECORD_LIMIT + 1).length > RECORD_LIMIT) throw tooManyRows();
  const encoding = detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw unreadable(`That file isn't text. ${SAVE_AGAIN}`);
  return [{ name: '', rows: readDelimited(iconv.decode(bytes, encoding)) }];
}
