import { useState, type ReactNode } from 'react';
import { useHoldsEvents } from '../../hooks/judging/useFolders';
import { useSender } from '../../hooks/judging/useSender';
import { useLockedJudges, type LockedJudge } from '../../hooks/judging/useTabletLock';
import { holderOf } from '../../hooks/useSession';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { List, ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { ExportRow } from './ExportRow';
import { Outbox } from './Outbox';
import { DeviceTrouble } from './ReadyCheck';
import { UnlockDialog } from './UnlockDialog';

function subtitleOf({ session, triesLeft }: LockedJudge): string {
  if (triesLeft === 0) return 'Too many tries. Sign in again or use a new code.';
  return session.kind === 'tablet' ? `PIN for ${session.event.name}` : 'Enter your PIN. No signal is needed.';
}

/** On Sign in, above `children`: the judges who can return with a PIN. Their sheets keep sending meanwhile. */
export function SharedTablet({ children }: { children: ReactNode }): ReactNode {
  useSender();
  const { judges, unreadable, reread } = useLockedJudges();
  const holdsEvents = useHoldsEvents();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = judges.find(({ id }) => id === chosenId);
  return (
    <>
      {judges.length > 0 && (
        <Section title="This tablet is locked">
          <List>
            {judges.map((judge) => (
              <ListRow
                key={judge.id}
                icon="lock-outline"
                tone={judge.triesLeft > 0 ? 'success' : 'error'}
                title={holderOf(judge.session)}
                subtitle={subtitleOf(judge)}
                onPress={() => setChosenId(judge.id)}
              />
            ))}
          </List>
        </Section>
      )}
      {unreadable && (
        <Banner tone="error" message="This device could not read its PINs. Nothing has been erased.">
          <Button label="Retry" size="small" variant="outlined" onPress={reread} />
        </Banner>
      )}
      <DeviceTrouble />
      <Outbox own={[]} />
      <List>
        {children}
        {holdsEvents && <ExportRow />}
      </List>
      {chosen && <UnlockDialog judge={chosen} onTried={reread} onClose={() => setChosenId(null)} />}
    </>
  );
}
