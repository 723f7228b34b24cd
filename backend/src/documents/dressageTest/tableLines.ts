import { oneLine, plainWords, type Row } from '../table/rows';
import { movementNumber, type TestLine } from './testLine';

const HEADERS = {
  no: /^((movement|mvt|test)?(no|number|num|nr)|mvt|)$/,
  letters: /^(letters?|markers?|at|where|location)$/,
  text: /^(movements?|test|(movement|test)?(description|wording|text|name|details)|exercises?|figures?)$/,
  coefficient: /^(co(ef+(icient)?s?)?|x|multiplier|factor|weight(ing)?)$/,
  max: /^(max(imum)?(marks?|points|score|pts)?|(marks?)?outof|(marks?|points)?(possible|available)(marks?|points)?)$/,
  marks: /^(marks?|points)$/,
  section: /^(section|type|kind|(is)?collectives?(marks?)?)$/,
};
type Field = keyof typeof HEADERS;

const headerKey = (cell: string): string =>
  plainWords(cell.replace(/\(.*\)/s, '').replace('×', 'x')).replaceAll(' ', '');

function columnsFor({ cells }: Row, field: Field): number[] {
  return cells.flatMap((cell, index) =>
    cell && cell.length < 60 && HEADERS[field].test(headerKey(cell)) ? index : [],
  );
}

export function isTestHeader(row: Row): boolean {
  if (row.cells.some((cell) => movementNumber(cell) !== null)) return false;
  const has = (field: Field): boolean => columnsFor(row, field).length > 0;
  const hasValue = has('coefficient') || has('max') || has('marks');
  return has('text') ? hasValue || has('no') || has('letters') : hasValue && has('no');
}

/** The rows under a header, read by its columns. */
export function tableLines(header: Row, rows: Row[]): TestLine[] {
  const [firstText = header.cells.length] = columnsFor(header, 'text');
  const valueColumns = (['coefficient', 'max', 'marks'] as const).flatMap((field) => columnsFor(header, field));
  // The numbers often have no header, or sit under "Movement" with the wording beside them.
  const counted = header.cells.findIndex(
    (_, index) =>
      index <= firstText &&
      !valueColumns.includes(index) &&
      rows.some(({ cells }) => movementNumber(cells[index] ?? '') === 1),
  );
  const [noColumn = counted] = columnsFor(header, 'no');
  const wording = [...columnsFor(header, 'letters'), ...columnsFor(header, 'text')].filter(
    (index) => index !== noColumn,
  );
  const [coefficient = -1, section = -1] = (['coefficient', 'section'] as const).map(
    (field) => columnsFor(header, field)[0],
  );
  // Beside a coefficient, "Mark" is the judge's own column.
  const [max = -1] = [...columnsFor(header, 'max'), ...(coefficient < 0 ? columnsFor(header, 'marks') : [])];

  return rows.map((row) => {
    const cell = (index: number): string => oneLine(row.cells[index] ?? '');
    const no = movementNumber(cell(noColumn));
    const label = no === null ? cell(noColumn) : '';
    return {
      ...row,
      no,
      text: [label, ...wording.map(cell)].filter(Boolean).join(' '),
      coefficient: cell(coefficient),
      max: cell(max),
      collective: /^(collective.*|y|yes|true|x|1)$/i.test(cell(section)),
    };
  });
}
