import type { EventTablet } from '@equestrian/core/api/desk';
import type { ShowEvent } from '@equestrian/core/api/events';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useRevokeTablet, useTablets } from '../../../hooks/organiser/useJudges';
import { confirm } from '../../../store/confirm';
import { Button } from '../../primitives/Button';
import { List, ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';

function nameOf({ kind, judgeName }: EventTablet): string {
  if (kind === 'whole-event') return `Whole-event tablet${judgeName ? `, last with ${judgeName}` : ''}`;
  return `${judgeName}'s ${kind === 'code' ? 'tablet' : 'own device'}`;
}

export function Tablets({ event }: { event: ShowEvent }): ReactNode {
  const { data: tablets = [] } = useTablets(event.id);
  const revoke = useRevokeTablet(event.id);
  const when = (instant: string): string => labelledDateTime(instant, event.timezone);

  async function askToRevoke(tablet: EventTablet): Promise<void> {
    const message =
      'It is signed out and can send no more. Its sheets stay on it, and can still come by rescue file or under a new code.';
    if (await confirm({ title: `Revoke ${nameOf(tablet)}?`, message, confirmLabel: 'Revoke tablet', danger: true }))
      revoke.send(tablet.id);
  }

  return (
    tablets.length > 0 && (
      <Section title="Tablets">
        <List>
          {tablets.map((tablet) => (
            <ListRow
              key={tablet.id}
              title={nameOf(tablet)}
              subtitle={`Signed in ${when(tablet.signedInAt)}\n${tablet.lastContact ? `Last contact ${when(tablet.lastContact)}` : 'Has not downloaded the event'}`}
              trailing={
                tablet.kind !== 'account' && (
                  <Button
                    label="Revoke"
                    aria-label={`Revoke ${nameOf(tablet)}`}
                    variant="danger"
                    size="small"
                    disabled={revoke.disabled || revoke.busy}
                    onPress={() => askToRevoke(tablet)}
                  />
                )
              }
            />
          ))}
        </List>
      </Section>
    )
  );
}
