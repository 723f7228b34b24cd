import type { JudgedSheet, ScoreSheet } from '@equestrian/core/api/scoreSheets';
import { formatPercent, formatPlace } from '@equestrian/core/scoring/wording';
import { labelledDateTime } from '@equestrian/core/time/zones';
import { remarksOn, scoreWords } from '../results/wording';
import { drawLetterhead } from './letterhead';
import { FULL_WIDTH, makeRoom, write, type Part, type Words } from './paper';
import { drawClosing, drawMovements, drawParties, runningHead } from './sheetParts';

function panelWords({ result }: ScoreSheet): string {
  if (result.judges.length < 2 || result.percent === null) return '';
  const each = result.judges.map(({ position, percent }) => `${position}\u00a0${formatPercent(percent ?? 0)}`);
  return `The result is the mean of the judges: ${each.join(', ')}.`;
}

function judgesPart(ride: ScoreSheet, sheet: JudgedSheet): Part {
  const { result, event, className, publishedAt } = ride;
  const parties = { ...result, ...sheet };
  const placing = [scoreWords(result), result.place && formatPlace(result.place)].filter(Boolean).join(' · ');
  const published = result.provisional ? 'Provisional, published' : 'Published';
  return {
    head: runningHead(parties),
    foot: `${published} ${labelledDateTime(publishedAt, event.timezone)} · ${className} · ${event.name}`,
    draw(paper) {
      drawLetterhead(paper, ride, 'Score sheet', result.provisional ? 'Provisional' : '');
      drawParties(paper, parties, { label: 'Result', value: ['brand', placing] });
      drawMovements(paper, sheet.movements);
      if (sheet.remarks.trim()) {
        makeRoom(paper, 40);
        write(
          paper,
          [
            ['label', "Judge's remarks"],
            ['comment', sheet.remarks],
          ],
          FULL_WIDTH,
        );
        paper.y += 12;
      }
      const aside = [...sheet.notes, panelWords(ride), remarksOn(result)].map((note): Words => ['small', note]);
      drawClosing(paper, { ...sheet, parties, aside });
    },
  };
}

/** Each judge's sheet starts a page. */
export const scoreSheetParts = (ride: ScoreSheet): Part[] => ride.sheets.map((sheet) => judgesPart(ride, sheet));
