import { and, eq } from 'drizzle-orm';
import { memberships } from '../database/schema/organisations';
import type { EventRow } from '../policies/organisers';
import type { Work } from '../services/context';

export async function tellOrganisers(work: Work, event: Pick<EventRow, 'id' | 'orgId'>): Promise<void> {
  const admins = await work.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.orgId, event.orgId), eq(memberships.role, 'admin')));
  work.afterCommit(() =>
    work.push.send(
      admins.map(({ userId }) => userId),
      'sheets:changed',
      { eventId: event.id },
    ),
  );
}
