import type { SheetHistory } from '@equestrian/core/api/sheetHistory';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { VERSION_SOURCES } from '@equestrian/core/sheets/sources';
import type { ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { NotYours } from '../../components/organiser/NotYours';
import { VersionsTable } from '../../components/organiser/results/VersionsTable';
import { History } from '../../components/organiser/sheets/History';
import { SheetChanges } from '../../components/organiser/sheets/SheetChanges';
import { Button } from '../../components/primitives/Button';
import { Grid } from '../../components/primitives/Grid';
import { Section } from '../../components/primitives/Section';
import { Segments } from '../../components/primitives/Segments';
import { useSheetHistory } from '../../hooks/organiser/useDesk';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

export function SheetHistoryScreen({ params: { eventId, sheetId } }: ScreenProps<'SheetHistory'>): ReactNode {
  const go = useGo();
  const read = useSheetHistory(sheetId);
  const { data } = read;

  function shown(sheet: SheetHistory): ReactNode {
    const { entryId, classId, position, positions, versions, countedId, draft, timezone } = sheet;
    const counted = versions.find(({ id }) => id === countedId);
    const present = counted ? (
      <Section title="The sheet that counts">
        <VersionsTable
          zone={timezone}
          versions={[
            {
              ...counted,
              title: VERSION_SOURCES[counted.source],
              judgeName: counted.judgeName && `Judged by ${counted.judgeName}`,
            },
          ]}
        />
      </Section>
    ) : (
      <EmptyState
        icon="hourglass-empty"
        tone="neutral"
        title={`No sheet from ${position} counts yet`}
        message={
          draft
            ? "The judge's tablet has sent a draft. Wait for them to submit it, or finish it here."
            : "Wait for the judge's tablet, or type in a paper sheet or a percentage."
        }
      />
    );
    return (
      <>
        {positions.length > 1 && (
          <Segments
            label="Judge"
            options={positions.map((value) => ({ value, label: `From ${value}` }))}
            value={position}
            onChange={(next) => go.setParams({ sheetId: sheetIdOf(entryId, next) })}
          />
        )}
        {versions.some(({ flag }) => flag && !flag.decision) && (
          <Banner tone="warning" icon="flag" message="A flagged version is waiting for you.">
            <Button
              label="Open the class"
              variant="outlined"
              size="small"
              onPress={() => go.to('ReviewResults', { eventId, classId })}
            />
          </Banner>
        )}
        {versions.length > 0 ? (
          <Grid minWidth={400}>
            <History sheet={sheet} />
            {present}
          </Grid>
        ) : (
          present
        )}
      </>
    );
  }

  return (
    <Page
      title={data ? `${data.riderName} on ${data.horseName}` : 'Sheet'}
      subtitle={
        data &&
        [data.className, data.bridleNo !== null && `No. ${data.bridleNo}`, `from ${data.position}`]
          .filter(Boolean)
          .join(' · ')
      }
      footer={data && <SheetChanges key={sheetId} sheet={data} />}
    >
      <Loaded read={read} missing={<NotYours />}>
        {shown}
      </Loaded>
    </Page>
  );
}
