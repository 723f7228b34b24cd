import type { RescueReport, RescueResult } from '@equestrian/core/api/rescue';
import { groupBy } from '@equestrian/core/lists/groupBy';
import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useRescueImport } from '../../../hooks/organiser/useDesk';
import { messageOf } from '../../../hooks/useWrite';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { List, ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { rideLabel } from './wording';

/** What needs attention comes first. */
const HEADINGS: Record<RescueResult, string> = {
  refused: 'Not imported',
  flagged: 'Flagged for you to decide',
  draft: 'Never submitted, kept as drafts',
  counted: 'Now counted',
  words: 'Marks already in, comments and signature added',
  known: 'Already here',
};

function Report({ sheets, otherVersions, unreadable, otherEvents }: RescueReport): ReactNode {
  const byResult = groupBy(sheets, ({ result }): string => result);
  const leftOut = [
    unreadable > 0 && `${plural(unreadable, 'sheet')} that the tablet could not read`,
    otherVersions > 0 && `${plural(otherVersions, 'version')} that the judge set aside or did not finish amending`,
    otherEvents.length > 0 && `sheets for ${otherEvents.join(' and ')}`,
  ].filter(Boolean);
  return (
    <>
      {leftOut.length > 0 && (
        <Banner tone="warning" title="Keep this file" message={`It also holds ${leftOut.join('; ')}.`} />
      )}
      {Object.entries(HEADINGS).map(([result, heading]) => {
        const listed = byResult.get(result);
        return (
          listed && (
            <Section key={result} title={`${heading} (${listed.length})`}>
              <List>
                {listed.map((sheet, index) => (
                  <ListRow
                    key={index}
                    title={
                      sheet.riderName && sheet.horseName ? rideLabel(sheet) : `Spare sheet for No. ${sheet.bridleNo}`
                    }
                    subtitle={[sheet.className, sheet.message].filter(Boolean).join(' · ')}
                  />
                ))}
              </List>
            </Section>
          )
        );
      })}
    </>
  );
}

export function RescueImport({ eventId }: { eventId: string }): ReactNode {
  const write = useRescueImport(eventId);
  const [report, setReport] = useState<RescueReport | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const close = (): void => setReport(null);
  function choose(): void {
    setProblem(null);
    write.run().then(setReport, (error: unknown) => setProblem(messageOf(error)));
  }
  return (
    <>
      <Banner
        tone="neutral"
        icon="tablet-mac"
        title="A tablet that cannot send"
        message="Export its rescue file and import it here. Importing it twice does no harm."
      >
        <Button
          label="Import rescue file"
          icon="upload-file"
          variant="outlined"
          size="small"
          busy={write.busy}
          disabled={write.disabled}
          onPress={choose}
        />
      </Banner>
      {!!problem && <Banner tone="error" title="That file was not imported" message={problem} />}
      {report && (
        <Dialog
          title="Rescue file imported"
          maxWidth={640}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <Report {...report} />
        </Dialog>
      )}
    </>
  );
}
