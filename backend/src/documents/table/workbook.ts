import { zipSync } from 'fflate';
import readWorkbookSheets from 'read-excel-file/node';
import { Refusal } from '../../refusal';
import { FILLED_ROW_LIMIT, tidy, tooManyRows, unreadable, type Sheet } from './rows';
import { unpackWorkbook } from './unpackWorkbook';

/** A spreadsheet's dates have no zone, and a time with no date falls on its day zero, in 1899 or 1904. */
function dateText(date: Date): string {
  // Times are stored as fractions of a day, so 9:07 can come back as 9:06:59.999.
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  const [day = '', time = ''] = rounded.toISOString().slice(0, 16).split('T');
  const clock = time.replace(/^0/, '');
  if (rounded.getUTCFullYear() < 1905) return clock;
  return time === '00:00' ? day : `${day} ${clock}`;
}

function cellText(value: unknown): string {
  if (value instanceof Date) return dateText(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return value === null ? '' : tidy(String(value));
}

/** The reader would give "#REF!" as an empty cell, and an empty coefficient means 1. */
function withErrorsAsText(bytes: Buffer): Buffer {
  const files = unpackWorkbook(bytes).map(([name, xml]) => [
    name,
    Buffer.from(xml.replace(/(<(?:\w+:)?c\s[^<>]{0,200}?\bt=)"e"/g, '$1"str"')),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const filled = (await readWorkbookSheets(withErrorsAsText(bytes))).filter(({ data }) => data.length > 0);
    const sheets = filled.map(({ sheet, data }) => ({
      name: tidy(sheet),
      rows: data.flatMap((values, index) => {
        const cells = values.map(cellText);
        const place = `${filled.length > 1 ? `${tidy(sheet)}, row` : 'Row'} ${index + 1}`;
        return cells.some(Boolean) ? { place, cells } : [];
      }),
    }));
    if (sheets.reduce((sum, { rows }) => sum + rows.length, 0) > FILLED_ROW_LIMIT) throw tooManyRows();
    return sheets;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      "That file is damaged, or isn't an Excel workbook. Open it in your spreadsheet program and save it as .xlsx or CSV.",
    );
  }
}
