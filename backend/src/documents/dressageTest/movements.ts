import { Movement, MOVEMENT_LIMIT } from '@equestrian/core/api/tests';
import { TOP_MARK } from '@equestrian/core/scoring/vocabulary';
import type { Problems } from '../table/problems';
import { filledCells, plainWords, quoted, unreadable } from '../table/rows';
import { namesCollectives, type TestLine } from './testLine';

export const TOTAL = /^(grand |sub ?)?(totals?|max(imum)?|possible)\b/;
/** What a paper test prints around its movements. */
const SMALL_PRINT =
  /^(errors?|less|deduct\w*|to be deducted|penalt\w+|percent\w*|judges?|signature|comments?|notes?|copyright|page|printed|exported|generated|source)\b/;
const NO_VALUE = /^([-–—]*|n\/?a)$/i;

const numberIn = (cell: string): number => Number(cell.replace(/^[x×*/] ?| ?[x×]$/i, '').replace(',', '.'));

/** Null when the line gives neither a coefficient nor a maximum mark. */
function coefficientOf(line: TestLine, problems: Problems): number | null {
  const [given, max] = [line.coefficient, line.max].map((cell) => (NO_VALUE.test(cell) ? undefined : numberIn(cell)));
  const coefficient = given ?? (max === undefined ? null : max / TOP_MARK);
  if (coefficient === null) return null;
  if (!Movement.shape.coefficient.safeParse(coefficient).success) {
    problems.add(
      line,
      given === undefined
        ? `${quoted(line.max)} isn't a maximum mark. Use 10, 20, 30 and so on.`
        : `${quoted(line.coefficient)} isn't a coefficient. Use a whole number from 1 to 10.`,
    );
  } else if (max !== undefined && max !== TOP_MARK && max !== coefficient * TOP_MARK) {
    problems.add(line, `A coefficient of ${coefficient} doesn't go with a maximum mark of ${quoted(line.max)}.`);
  }
  return coefficient;
}

const hasValue = ({ coefficient, max }: TestLine): boolean => !!(coefficient || max);

/** The lines that belong to a movement, without headings, totals and small print, and with collectives marked. */
function markedLines(lines: TestLine[]): TestLine[] {
  const first = Math.max(
    0,
    lines.findIndex(({ no }) => no !== null),
  );
  let inCollectives = false;
  let isAside = false;
  return lines.slice(first).flatMap((line) => {
    const words = plainWords(filledCells(line).join(' '));
    if (words === '') return [];
    if (line.no === null) {
      const isHeading = namesCollectives(line.text || words) && !hasValue(line);
      const isPrint = TOTAL.test(words) || SMALL_PRINT.test(words);
      inCollectives ||= isHeading;
      if (isHeading || isPrint) isAside = isPrint;
      if (isHeading || isPrint || ((isAside || !line.text) && !hasValue(line))) return [];
    }
    isAside = false;
    return { ...line, collective: inCollectives || line.collective || namesCollectives(line.text) };
  });
}

/** Numbered straight through, though a paper test often starts its collectives at 1 again. */
export function readMovements(lines: TestLine[], problems: Problems): Movement[] {
  const movements: Movement[] = [];
  let lastNo = 0;
  /** The numbered movement that an unnumbered line would carry on. */
  let open: Movement | null = null;

  for (const line of markedLines(lines)) {
    const { no, text, collective } = line;
    const coefficient = coefficientOf(line, problems) ?? 1;
    if (no === null && open && open.collective === collective) {
      if (line.max)
        problems.add(line, 'It has a mark but no number. Number it, or put it under a “Collectives” heading.');
      open.text = `${open.text} ${text}`.trim();
      open.coefficient = Math.max(open.coefficient, coefficient);
    } else {
      const restarts = collective && no === 1 && !movements.at(-1)?.collective;
      if (no !== null && no !== lastNo + 1 && !restarts) {
        problems.add(line, `Number ${no} comes where ${lastNo + 1} should. Look for a missing or repeated row.`);
      }
      lastNo = no ?? lastNo;
      const movement: Movement = { no: movements.length + 1, text, coefficient, collective };
      movements.push(movement);
      open = no === null ? null : movement;
    }
    const tooLong = Movement.shape.text.safeParse(movements.at(-1)?.text).error?.issues[0];
    if (tooLong) problems.add(line, `The wording is too long. ${tooLong.message}`);
    if (tooLong || movements.length > MOVEMENT_LIMIT) break;
  }
  if (movements.length > MOVEMENT_LIMIT)
    throw unreadable(`A test holds at most ${MOVEMENT_LIMIT} movements, and this has more.`);
  return movements;
}
