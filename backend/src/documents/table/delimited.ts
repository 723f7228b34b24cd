import { CsvError, parse } from 'csv-parse/sync';
import { COLUMN_LIMIT, FILLED_ROW_LIMIT, tidy, tooManyColumns, tooManyRows, unreadable, type Row } from './rows';

/** Spreadsheets save formatted rows as bare separators, and those are not free to read. */
export const RECORD_LIMIT = 70_000;

/** The separator that splits the opening lines best. Commas turn up inside names, so they lose a tie. */
function separatorOf(text: string): string {
  const lines = text
    .slice(0, 50_000)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/, 100);
  const fit = (separator: string): number => lines.reduce((sum, line) => sum + line.split(separator, 3).length - 1, 0);
  return ['\t', ';', ',', '|'].reduce((best, separator) => (fit(separator) > fit(best) ? separator : best));
}

/** CSV and its relatives. Rows are numbered as a spreadsheet shows them. */
export function readDelimited(text: string, separator = separatorOf(text)): Row[] {
  const rows: Row[] = [];
  try {
    parse(text, {
      delimiter: separator,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      ltrim: separator !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ignore_last_delimiters: COLUMN_LIMIT + 1,
      on_record: (record, { records, empty_lines }) => {
        if (records > RECORD_LIMIT || rows.length > FILLED_ROW_LIMIT) throw tooManyRows();
        if (record[COLUMN_LIMIT]?.replaceAll(separator, '').trim()) throw tooManyColumns();
        const cells = record.slice(0, COLUMN_LIMIT).map(tidy);
        if (cells.some(Boolean)) rows.push({ place: `Row ${records + empty_lines}`, cells });
        // The parser counts only the records that it is handed back.
        return [];
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw unreadable(`Row ${row}: a quotation mark (") is opened and never closed. Close it or remove it.`);
  }
  return rows;
}

/** Plain text, as rows of one cell. */
export function readLines(text: string): Row[] {
  return text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ place: `Line ${index + 1}`, cells: [tidy(line)] }))
    .filter(({ cells }) => cells.some(Boolean));
}
