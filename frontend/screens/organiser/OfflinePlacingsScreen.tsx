import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Dialog } from '../../components/feedback/Dialog';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DeskPage, NotDownloaded } from '../../components/organiser/offlineDesk/DeskPage';
import { placingsPage } from '../../components/organiser/offlineDesk/placingsPage';
import { SheetDialog } from '../../components/organiser/offlineDesk/SheetDialog';
import { SheetRows } from '../../components/organiser/offlineDesk/SheetRows';
import { missingIn, progressOf, sheetName } from '../../components/organiser/offlineDesk/wording';
import { Button } from '../../components/primitives/Button';
import { Section } from '../../components/primitives/Section';
import { ConcernPills } from '../../components/results/ConcernPills';
import { ResultsTable } from '../../components/results/ResultsTable';
import { useOfflineDesk, type OfflineDesk } from '../../hooks/judging/useOfflineDesk';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import type { ScreenProps } from '../../navigation/routes/types';
import type { DeskClass } from '../../offline/desk/collation';
import { printPage } from '../../platform/printPage';

export function OfflinePlacingsScreen({ params: { eventId, classId } }: ScreenProps<'OfflinePlacings'>): ReactNode {
  const desk = useOfflineDesk(eventId);
  if (!desk) return <NotDownloaded eventId={eventId} />;
  const deskClass = desk.classes.find(({ results }) => results.classId === classId);
  if (deskClass?.results.rows.length) return <Placings desk={desk} deskClass={deskClass} />;
  return (
    <DeskPage desk={desk} title={deskClass?.results.className ?? 'Placings'}>
      <EmptyState icon="event-note" title="No rides here" message="Update the download when you have signal." />
    </DeskPage>
  );
}

function Placings({ desk, deskClass }: { desk: OfflineDesk; deskClass: DeskClass }): ReactNode {
  const { results, sheetsByRow, missing, undecided, leftOut, provisional, concerns } = deskClass;
  const [open, setOpen] = useState<{ rowId?: string; sheetId?: string }>({});
  const print = useDeviceWrite(() => printPage(placingsPage(deskClass, new Date())));
  const close = (): void => setOpen({});
  const openSheet = (sheetId: string): void => setOpen({ sheetId });
  const sheet = [...sheetsByRow.values()].flat().find(({ sheetId }) => sheetId === open.sheetId);
  const panel = sheetsByRow.get(open.rowId ?? '');
  const toType = missing.flatMap((each) => (each.sheet?.versions.length === 0 ? each.sheet : []));

  function openRow(rowId: string): void {
    const [first, ...others] = sheetsByRow.get(rowId) ?? [];
    setOpen(others.length > 0 ? { rowId } : { sheetId: first?.sheetId });
  }
  function concernOf(rowId: string): ReactNode {
    const concern = concerns.find(({ entryId }) => entryId === rowId);
    return concern && <ConcernPills {...concern} lead={results.positions[0]} />;
  }

  return (
    <DeskPage
      desk={desk}
      title={results.className}
      button={<Button label="Print" icon="print" variant="outlined" onPress={() => print.send()} />}
    >
      <Banner
        tone={provisional ? 'warning' : 'success'}
        title={`${provisional ? 'Provisional' : 'Complete'}: ${progressOf(deskClass)}`}
        message={missing.length > 0 ? missingIn(deskClass) : undefined}
      />
      {leftOut.length > 0 && (
        <Banner
          tone="warning"
          title="Kept, but not in these placings"
          message={`${leftOut.map(sheetName).join('; ')}. The ride is scratched, or has changed since it was marked.`}
        />
      )}
      {undecided.length > 0 && (
        <Section title="To decide">
          <SheetRows sheets={undecided} onOpen={openSheet} />
        </Section>
      )}
      <ResultsTable
        results={results}
        note={({ entryId }) => concernOf(entryId)}
        onPressRow={({ entryId }) => openRow(entryId)}
      />
      {toType.length > 0 && (
        <Section title="Missing sheets">
          <SheetRows sheets={toType} onOpen={openSheet} />
        </Section>
      )}
      {panel && (
        <Dialog title="Sheets for this ride" onClose={close}>
          <SheetRows sheets={panel} onOpen={openSheet} />
        </Dialog>
      )}
      {sheet && <SheetDialog key={sheet.sheetId} desk={desk} sheet={sheet} onClose={close} />}
    </DeskPage>
  );
}
