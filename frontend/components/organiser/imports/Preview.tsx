import type { ShowEvent } from '@equestrian/core/api/events';
import type { ImportReport } from '@equestrian/core/api/imports';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { StartListImport } from '../../../hooks/organiser/useStartListImport';
import { Banner } from '../../feedback/Banner';
import { Card } from '../../primitives/Card';
import { ListRow } from '../../primitives/ListRow';
import { Segments } from '../../primitives/Segments';
import { Column } from '../../primitives/Stack';
import { space } from '../../theme/scales';
import { Tiles } from '../Tiles';
import { FailureList } from './FailureList';
import { NearMatchQuestion } from './NearMatchQuestion';
import { PREVIEW_PARTS, previewLines, type PreviewLine, type PreviewPart } from './previewLines';
import { PreviewRow } from './PreviewRow';

const NOTES: Partial<Record<PreviewPart, string>> = {
  absent: 'These stay entered. Scratch any that are not riding from the start list.',
  skipped: 'These rows were read as titles, breaks, totals or scratchings, and not as rides.',
};

interface PreviewProps {
  event: ShowEvent;
  report: ImportReport;
  job: Pick<StartListImport, 'answers' | 'answer' | 'failure'>;
}

/** What an import will do. Only the rows in view are drawn. */
export function Preview({ event, report, job: { answers, answer, failure } }: PreviewProps): ReactNode {
  const lines = previewLines(report, answers);
  const [chosen, setChosen] = useState<PreviewPart>('question');
  const part = lines[chosen].length > 0 ? chosen : 'all';
  const parts = (Object.keys(PREVIEW_PARTS) as PreviewPart[])
    .map((value) => ({ value, label: PREVIEW_PARTS[value], count: lines[value].length }))
    .filter(({ count }) => count > 0);

  function draw(line: PreviewLine): ReactNode {
    switch (line.kind) {
      case 'ride':
        return <PreviewRow row={line.row} event={event} />;
      case 'question': {
        const { id } = line.question;
        return (
          <NearMatchQuestion question={line.question} answer={answers[id]} onAnswer={(given) => answer(id, given)} />
        );
      }
      case 'absent':
        return <ListRow title={`${line.ride.riderName} on ${line.ride.horseName}`} subtitle={line.ride.className} />;
      case 'skipped':
        return <ListRow title={line.row.place} subtitle={line.row.text} />;
    }
  }

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      {failure && <FailureList failure={failure} />}
      <Tiles
        tiles={[
          { label: 'New', value: lines.new.length, icon: 'add-circle-outline' },
          { label: 'Changed', value: lines.changed.length, icon: 'edit', tone: 'info' },
          {
            label: 'Unchanged',
            value: report.rows.filter(({ action }) => action === 'unchanged').length,
            icon: 'check',
            tone: 'neutral',
          },
          { label: 'Not in the file', value: lines.absent.length, icon: 'playlist-remove', tone: 'warning' },
        ]}
      />
      <Segments label="Preview" options={parts} value={part} onChange={setChosen} />
      {NOTES[part] && <Banner tone="neutral" message={NOTES[part]} />}
    </Column>
  );
  return (
    <FlashList
      // A refusal is shown at the top, so the list starts again from there.
      key={failure?.message}
      data={lines[part]}
      extraData={answers}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <Column style={{ paddingBottom: space.sm }}>
          <Card variant="list">{draw(item)}</Card>
        </Column>
      )}
    />
  );
}
