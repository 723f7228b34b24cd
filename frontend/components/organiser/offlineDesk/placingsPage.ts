import type { ResultRow } from '@equestrian/core/api/results';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPercent, formatPlace, TIE_RULES } from '@equestrian/core/scoring/wording';
import { plural } from '@equestrian/core/text/plural';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { DeskClass } from '../../../offline/desk/collation';
import { judgePercent } from '../../results/scoreParts';
import { missingIn } from './wording';

const STYLE = `
  @page { size: A4; margin: 16mm }
  body { font: 11pt/1.35 system-ui, sans-serif; color: black; margin: 0 }
  h1 { font-size: 20pt; margin: 0 }
  p { margin: 2pt 0 }
  .notice { border: 1.5pt solid; padding: 6pt 8pt; margin-top: 10pt }
  table { width: 100%; border-collapse: collapse; margin: 12pt 0 }
  th, td { text-align: left; vertical-align: top; padding: 5pt; border-bottom: 0.5pt solid gray }
  th { border-bottom: 1.5pt solid black; font-size: 9pt }
  tr { break-inside: avoid }
  .name { overflow-wrap: anywhere }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  td:first-child, td:last-child { font-weight: bold }
  small { display: block; font-size: 8.5pt; font-weight: normal }`;

const text = (words: string | number): string =>
  String(words).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function scoreOf({ percent, outcome }: ResultRow): string {
  if (percent !== null) return formatPercent(percent);
  return outcome && outcome !== 'completed' ? OUTCOME_LABELS[outcome] : 'To come';
}

/** A class's placings as a page for the noticeboard. It needs no font, picture or script from anywhere. */
export function placingsPage(deskClass: DeskClass, now: Date): string {
  const { className, event, positions, rows } = deskClass.results;
  const panel = positions.length > 1 ? positions : [];
  const line = (row: ResultRow): string => {
    const isShared = rows.some((other) => other !== row && other.place === row.place);
    const note = row.tieBrokenBy ? TIE_RULES[row.tieBrokenBy] : row.nonCompetitive ? 'Non-competitive' : '';
    return `<tr><td>${row.place === null ? '' : (isShared ? '=' : '') + formatPlace(row.place)}</td>
      <td>${row.bridleNo ?? ''}</td><td class="name">${text(row.riderName)}<small>${note}</small></td>
      <td class="name">${text(row.horseName)}</td>
      ${panel.map((position) => `<td class="figure">${judgePercent(row, position)}</td>`).join('')}
      <td class="figure">${scoreOf(row)}</td></tr>`;
  };
  const doubts = [
    deskClass.missing.length > 0 ? missingIn(deskClass) : '',
    deskClass.undecided.length > 0 ? `Still to be decided: ${plural(deskClass.undecided.length, 'sheet')}.` : '',
  ];
  return `<!doctype html><html lang="en-AU"><meta charset="utf-8"><title>${text(className)}</title>
    <style>${STYLE}</style><h1>${text(className)}</h1><p>${text(event.name)}</p>
    ${deskClass.provisional ? `<p class="notice"><b>Provisional.</b> ${text(doubts.join(' '))}</p>` : ''}
    <table><thead><tr><th>Place</th><th>No.</th><th>Rider</th><th>Horse</th>
      ${panel.map((position) => `<th class="figure">Judge at ${position}</th>`).join('')}
      <th class="figure">Score</th></tr></thead><tbody>${rows.map(line).join('')}</tbody></table>
    <small>Collated at the scoring desk, ${labelledDateTime(now, event.timezone)}.</small></html>`;
}
