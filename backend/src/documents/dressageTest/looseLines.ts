import { filledCells, type Row } from '../table/rows';
import { movementNumber, type TestLine } from './testLine';

const NUMBERED = /^(\d{1,3})([.):](?!\d)|(?= |$)) ?(.*)$/;
/** "x2", "(× 2)", "coefficient 2" or "10 x 2" at the end of a line. */
const MARKED_COEFFICIENT = /(?:^| )(?:10 ?)?[([]?(?:[x×*]|co-?ef+(?:icient)?[.:]?) ?(\d(?:[.,]\d+)?)[)\]]?$/i;
/** "10", "10 2" or "2": what is left of the mark columns when a table is copied as text. */
const BARE_COLUMNS = /(?:^| )(?:10(?: ([1-5]))?|([2-3]))$/;
/** After these, a number belongs to the wording: "changes every 2". */
const LEADS_TO_NUMBER = /\b(every|of|to|and|or|for|circle|volte|level|test|page)$/i;
const VALUE_CELL = /^[x×*]? ?\d+([.,]\d+)?$/i;

type Parts = Pick<TestLine, 'no' | 'text' | 'coefficient' | 'max'>;

function partsOfText(line: string, expected: number): Parts {
  const [, digits, stop, rest = ''] = NUMBERED.exec(line) ?? [];
  // A wrapped line can start with a number too, as "20 m circle" and "3 loops" do.
  const isMeasure = /^(m|metres?|meters?|loops?|steps?|strides?|seconds?)\b/.test(rest);
  const isNumbered = !!digits && (!!stop || (!isMeasure && (Number(digits) === expected || !/^[a-z]/.test(rest))));
  const text = isNumbered ? rest : line;
  const bare = BARE_COLUMNS.exec(text);
  const ending =
    MARKED_COEFFICIENT.exec(text) ?? (bare && !LEADS_TO_NUMBER.test(text.slice(0, bare.index)) ? bare : null);
  return {
    no: isNumbered ? Number(digits) : null,
    text: text.slice(0, ending?.index),
    coefficient: ending ? (ending[1] ?? ending[2] ?? '1') : '',
    max: '',
  };
}

function partsOfCells(cells: string[]): Parts {
  const no = movementNumber(cells[0] ?? '');
  const rest = no === null ? cells : cells.slice(1);
  const values = rest.filter((cell) => VALUE_CELL.test(cell));
  return {
    no,
    text: rest.filter((cell) => !values.includes(cell)).join(' '),
    coefficient: values.find((value) => !(Number(value) >= 10)) ?? '',
    max: values.find((value) => Number(value) >= 10) ?? '',
  };
}

/** Rows with no header: cells copied from a spreadsheet, or lines copied from a document. */
export function looseLines(rows: Row[]): TestLine[] {
  let expected = 1;
  return rows.map((row) => {
    const cells = filledCells(row);
    const inCells = cells.length > 1 ? partsOfCells(cells) : null;
    const parts = inCells && (inCells.coefficient || inCells.max) ? inCells : partsOfText(cells.join(' '), expected);
    if (parts.no !== null) expected = parts.no + 1;
    return { ...row, ...parts, collective: false };
  });
}
