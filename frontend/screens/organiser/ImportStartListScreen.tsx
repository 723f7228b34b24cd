import type { EventWithClasses } from '@equestrian/core/api/events';
import type { ImportReport } from '@equestrian/core/api/imports';
import { plural } from '@equestrian/core/text/plural';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { FailureList } from '../../components/organiser/imports/FailureList';
import { FileGuide } from '../../components/organiser/imports/FileGuide';
import { Preview } from '../../components/organiser/imports/Preview';
import { NotYours } from '../../components/organiser/NotYours';
import { Button } from '../../components/primitives/Button';
import { useManagedEvent } from '../../hooks/organiser/useEventBuilder';
import { useStartListImport } from '../../hooks/organiser/useStartListImport';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import { showToast } from '../../store/toast';

const TITLE = 'Import start list';

function Importer({ event }: { event: EventWithClasses }): ReactNode {
  const go = useGo();
  const job = useStartListImport(event.id);
  const { file, report, failure, unanswered } = job;
  const choose = {
    icon: 'folder-open',
    onPress: job.choose,
    disabled: job.disabled || job.isReading || job.isImporting,
  } as const;

  function finish({ rows }: ImportReport): void {
    const count = (action: string): number => rows.filter((row) => row.action === action).length;
    showToast(`Start list imported: ${count('new')} new, ${count('changed')} changed.`);
    go.backTo('ManageEvent', { eventId: event.id, part: 'start-list' });
  }

  const footer = file && (
    <>
      {report ? (
        <>
          <Button {...choose} icon={undefined} label="Change file" variant="outlined" />
          <Button
            label={
              unanswered > 0
                ? `${plural(unanswered, 'question')} to answer`
                : `Import ${plural(report.rows.length, 'ride')}`
            }
            busy={job.isImporting}
            disabled={job.disabled || unanswered > 0}
            onPress={() => job.confirm(finish)}
          />
        </>
      ) : (
        <Button {...choose} label="Choose the file again" busy={job.isReading} />
      )}
    </>
  );
  return (
    <Page
      title={TITLE}
      subtitle={file ? `${file.name} · ${event.name}` : event.name}
      footer={footer}
      scroll={!report}
      narrow={!report}
    >
      {report && <Preview event={event} report={report} job={job} />}
      {!report && failure && <FailureList failure={failure} />}
      {job.isReading && <Skeleton />}
      {!file && <FileGuide event={event} choose={{ ...choose, label: 'Choose a file' }} />}
    </Page>
  );
}

export function ImportStartListScreen({ params: { eventId } }: ScreenProps<'ImportStartList'>): ReactNode {
  const go = useGo();
  const { read, event } = useManagedEvent(eventId);
  if (event && event.status !== 'completed' && event.classes.length > 0) return <Importer event={event} />;
  return (
    <Page title={TITLE} subtitle={event?.name} narrow>
      <Loaded read={read} missing={<NotYours />}>
        {() => {
          if (!event) return <NotYours />;
          return event.status === 'completed' ? (
            <EmptyState
              icon="lock-outline"
              tone="neutral"
              title="This event is completed"
              message="To change its rides, set it back to running."
              action={{ label: 'Go to the event', onPress: () => go.backTo('ManageEvent', { eventId }) }}
            />
          ) : (
            <EmptyState
              icon="format-list-bulleted"
              title="Add the classes first"
              message="Name them as they are in your start list."
              action={{ label: 'Go to Classes', onPress: () => go.backTo('ManageEvent', { eventId, part: 'classes' }) }}
            />
          );
        }}
      </Loaded>
    </Page>
  );
}
