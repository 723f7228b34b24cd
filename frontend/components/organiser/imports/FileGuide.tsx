import type { EventWithClasses } from '@equestrian/core/api/events';
import { IMPORT_MEGABYTES, IMPORT_ROW_LIMIT } from '@equestrian/core/api/imports';
import type { ReactNode } from 'react';
import { EmptyState } from '../../feedback/EmptyState';
import type { ButtonProps } from '../../primitives/Button';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill } from '../../primitives/Pill';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';

export function FileGuide({ event, choose }: { event: EventWithClasses; choose: ButtonProps }): ReactNode {
  return (
    <>
      <EmptyState
        icon="upload-file"
        title="Use the list you already have"
        message={`Excel (.xlsx) or CSV, up to ${IMPORT_MEGABYTES} MB and ${IMPORT_ROW_LIMIT.toLocaleString('en-AU')} rows. You see a preview before anything changes.`}
        action={choose}
      />
      <Section title="What the file needs">
        <List>
          <ListRow
            icon="view-column"
            title="Class, Rider and Horse"
            subtitle="A header row with these columns, in any order. Name the classes as they are in this event:"
          >
            <Row wrap gap="xs">
              {event.classes.map(({ id, name }) => (
                <Pill key={id} label={name} />
              ))}
            </Row>
          </ListRow>
          <ListRow
            icon="schedule"
            title="Bridle number, Time and Email, if you have them"
            subtitle="Times are the venue's. An email address lets a rider see their rides and results. Other columns are kept."
          />
          <ListRow
            icon="sync"
            title="Import again whenever the list changes"
            subtitle="Rides keep their score sheets, and nothing is removed. Titles, breaks and totals can stay in the file."
          />
        </List>
      </Section>
    </>
  );
}
