import type { PushMessages, PushName } from '@equestrian/core/api/notifications';
import { and, eq } from 'drizzle-orm';
import { memberships } from '../database/schema/organisations';
import type { EventRow } from '../policies/organisers';
import type { Work } from '../services/context';

type Event = Pick<EventRow, 'id' | 'orgId'>;

async function tellAdmins<Name extends PushName>(
  work: Work,
  { orgId }: Event,
  name: Name,
  message: PushMessages[Name],
): Promise<void> {
  const admins = await work.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.orgId, orgId), eq(memberships.role, 'admin')));
  work.afterCommit(() =>
    work.push.send(
      admins.map(({ userId }) => userId),
      name,
      message,
    ),
  );
}

export const tellOrganisers = (work: Work, event: Event): Promise<void> =>
  tellAdmins(work, event, 'sheets:changed', { eventId: event.id });

export function tellDesk(work: Work, event: Event, inClasses: { arena: string }[]): Promise<void> {
  const arenas = [...new Set(inClasses.map(({ arena }) => arena))];
  return tellAdmins(work, event, 'desk:changed', { eventId: event.id, arenas });
}
