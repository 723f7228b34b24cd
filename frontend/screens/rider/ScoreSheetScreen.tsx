import type { ScoreSheet } from '@equestrian/core/api/scoreSheets';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/primitives/Button';
import { Segments } from '../../components/primitives/Segments';
import { ResultCard } from '../../components/results/ResultCard';
import { JudgedSheetView } from '../../components/scoreSheet/JudgedSheetView';
import { useScoreSheet } from '../../hooks/useEntries';
import { isGone } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

const NOT_AVAILABLE = (
  <EmptyState
    icon="hourglass-empty"
    title="No score sheet to show"
    message="A sheet is shown to its own rider once the organiser has published the class."
  />
);

export function ScoreSheetScreen({ params }: ScreenProps<'ScoreSheet'>): ReactNode {
  const go = useGo();
  const read = useScoreSheet(params.id);
  const ride = isGone(read.error) ? undefined : read.data;
  const subtitle = ride && `${ride.result.horseName} · ${ride.className}`;
  const pdf = ride && {
    path: `/api/entries/${ride.result.entryId}/score-sheet.pdf`,
    title: `Score sheet, ${ride.result.horseName}, ${ride.className}`,
  };
  const footer = pdf && <Button label="Open PDF" icon="picture-as-pdf" onPress={() => go.to('Document', pdf)} />;
  return (
    <Page title="Score sheet" subtitle={subtitle} footer={footer} narrow>
      <Loaded read={read} missing={NOT_AVAILABLE}>
        {(loaded) => <Sheets ride={loaded} />}
      </Loaded>
    </Page>
  );
}

function Sheets({ ride: { result, sheets } }: { ride: ScoreSheet }): ReactNode {
  const [chosen, choose] = useState<string>();
  const sheet = sheets.find(({ position }) => position === chosen) ?? sheets[0];
  const options = sheets.map(({ position }) => ({ value: position, label: `Judge at ${position}` }));
  return (
    <>
      <ResultCard result={result} />
      {sheet && sheets.length > 1 && (
        <Segments label="Judge" options={options} value={sheet.position} onChange={choose} />
      )}
      {sheet && <JudgedSheetView sheet={sheet} />}
    </>
  );
}
