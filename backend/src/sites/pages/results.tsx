import type { ClassResults, ResultRow } from '@equestrian/core/api/results';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPercent, formatPlace } from '@equestrian/core/scoring/wording';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { VNode } from 'preact';
import type { View } from '../document';
import { Inner, Tag } from '../parts/small';

function scoreOf({ percent, outcome }: ResultRow): string {
  if (percent !== null) return formatPercent(percent);
  return outcome && outcome !== 'completed' ? OUTCOME_LABELS[outcome] : 'To come';
}

function Placing({ row, results }: { row: ResultRow; results: ClassResults }): VNode {
  const isShared = results.rows.filter(({ place }) => place === row.place).length > 1;
  const byJudge = row.judges.flatMap(({ position, percent }) =>
    percent === null ? [] : `${position}\u00a0${formatPercent(percent)}`,
  );
  return (
    <tr>
      <td class={row.place === 1 ? 'place winner' : 'place'}>
        <b>{row.place === null ? '–' : `${isShared ? '=' : ''}${formatPlace(row.place)}`}</b>
      </td>
      <th scope="row">
        {row.riderName} {row.nonCompetitive && <Tag>Non-competitive</Tag>}
        {row.tieBrokenBy && <Tag>{`Tie split on ${row.tieBrokenBy}`}</Tag>}
        <p class="muted">{row.horseName}</p>
        {results.positions.length > 1 && <p class="muted">{byJudge.join(' · ')}</p>}
      </th>
      <td class="score">{scoreOf(row)}</td>
    </tr>
  );
}

export function classResultsPage(results: ClassResults): View {
  const { className, event, publication, rows } = results;
  const content = (
    <Inner narrow title={className} above={event.name}>
      {publication && (
        <p class="muted">
          Published {labelledDateTime(publication.publishedAt, event.timezone)}{' '}
          {publication.provisional && <Tag>Provisional</Tag>}
        </p>
      )}
      <table class="placings">
        <thead>
          <tr>
            <th scope="col">Place</th>
            <th scope="col">Rider and horse</th>
            <th scope="col" class="score">
              Score
            </th>
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <Placing row={row} results={results} />
          ))}
        </tbody>
      </table>
    </Inner>
  );
  return { title: `${className} results`, description: `Placings and scores from ${event.name}.`, content };
}
