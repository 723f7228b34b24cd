import type { ClassResults } from '@equestrian/core/api/results';
import { FLAG_REASONS } from '@equestrian/core/sheets/flagReasons';
import { useState, type ReactNode } from 'react';
import { useFlags } from '../../../hooks/organiser/useReview';
import { useStartList } from '../../../hooks/organiser/useStartList';
import { Loaded } from '../../feedback/Loaded';
import { List, ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { FlagDialog, flagTitle } from './FlagDialog';

/** The class's sheets that wait for a decision. */
export function Flags({ results: { classId, event, publication } }: { results: ClassResults }): ReactNode {
  const read = useFlags(event.id);
  const rides = (useStartList(event.id).data ?? []).filter((ride) => ride.classId === classId);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = read.data?.find(({ id }) => id === openId);
  return (
    <Section title="Flagged for you to decide">
      <Loaded read={read}>
        {(flags) => (
          <List>
            {flags
              .filter((flag) => flag.classId === classId)
              .map((flag) => (
                <ListRow
                  key={flag.id}
                  icon="flag"
                  tone="warning"
                  title={flagTitle(flag)}
                  subtitle={FLAG_REASONS[flag.reason]}
                  onPress={() => setOpenId(flag.id)}
                />
              ))}
          </List>
        )}
      </Loaded>
      {open && (
        <FlagDialog
          flag={open}
          rides={rides}
          zone={event.timezone}
          isPublished={!!publication}
          onClose={() => setOpenId(null)}
        />
      )}
    </Section>
  );
}
