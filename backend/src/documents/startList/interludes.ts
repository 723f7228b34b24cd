import { plainWords } from '../table/rows';

const SUBJECTS =
  'break|lunch|tea|smoko|dinner|interval|drag|harrow|harrowing|rake|watering|grooming|maintenance|changeover|' +
  'presentations?|prizegiving|briefing|(sub)?totals?|count|sum|average|end|finish|vacant|tba|tbc|scratched|scratching|scr|withdrawn';
const FILLERS = `${SUBJECTS}|arena|ring|judges?|morning|afternoon|short|change|grand|class|day|of|for|and|the|rides?|riders|horses|entries|starters|mins?|minutes?|hours?|hrs?|am|pm|\\d+[a-z]*`;
const SUBJECT = new RegExp(`^(${SUBJECTS})$`);
const FILLER = new RegExp(`^(${FILLERS})$`);
const NOTE =
  /^(judges?|judged|arena|ring|penciller|steward|notes?|nb|please|printed|generated|exported|updated|created|source|page|total|end of|sponsored)\b/;

const wordsOf = (cell: string): string[] => plainWords(cell).split(' ').filter(Boolean);

/** A cell that names nobody: empty, a count, a dash, or "Lunch break (30 min)". A horse called Lunch Money is somebody. */
export const namesNobody = (cell: string): boolean => wordsOf(cell).every((word) => FILLER.test(word));

/** A break, a total or an empty slot. */
export const isInterlude = (cell: string): boolean =>
  namesNobody(cell) && wordsOf(cell).some((word) => SUBJECT.test(word));

/** A remark on a line of its own, such as "Judge: A. Lee" or "Printed 3 July". */
export const isNote = (cell: string): boolean =>
  NOTE.test(plainWords(cell)) || /^(#|\/\/|\*)/.test(cell) || wordsOf(cell).length > 7;

export const saysScratched = (cell: string): boolean =>
  /^(scr|scratch|scratched|wd|w d|withdrawn|cancelled)$/.test(plainWords(cell));
