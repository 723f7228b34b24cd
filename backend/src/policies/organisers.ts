import type { Role } from '@equestrian/core/api/organisations';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../database/engine';
import { classes, events } from '../database/schema/events';
import { memberships } from '../database/schema/organisations';
import { forbidden, found } from '../refusal';
import type { Account } from './actor';

export type EventRow = typeof events.$inferSelect;
export type ClassRow = typeof classes.$inferSelect;

export async function hasRole(db: Db, userId: string, orgId: string, roles: Role[]): Promise<boolean> {
  const mine = and(eq(memberships.userId, userId), eq(memberships.orgId, orgId), inArray(memberships.role, roles));
  return (await db.select({ role: memberships.role }).from(memberships).where(mine)).length > 0;
}

export const isAdmin = (db: Db, account: Account, orgId: string): Promise<boolean> =>
  hasRole(db, account.userId, orgId, ['admin']);

export async function requireAdmin(db: Db, account: Account, orgId: string): Promise<void> {
  if (!(await isAdmin(db, account, orgId))) throw forbidden("Only this organisation's admins can do that.");
}

/** With `lock`, other changes to the same record wait for this transaction. Lock an event before its classes. */
interface Locking {
  lock?: boolean;
}

export async function managedEvent(
  db: Db,
  account: Account,
  eventId: string,
  { lock }: Locking = {},
): Promise<EventRow> {
  const query = db.select().from(events).where(eq(events.id, eventId));
  const event = found(await (lock ? query.for('no key update') : query), 'event');
  await requireAdmin(db, account, event.orgId);
  return event;
}

export interface ClassInEvent {
  theClass: ClassRow;
  event: EventRow;
}

export async function findClass(db: Db, classId: string, { lock }: Locking = {}): Promise<ClassInEvent> {
  const query = db
    .select({ theClass: classes, event: events })
    .from(classes)
    .innerJoin(events, eq(events.id, classes.eventId))
    .where(eq(classes.id, classId));
  return found(await (lock ? query.for('no key update', { of: classes }) : query), 'class');
}

export async function managedClass(
  db: Db,
  account: Account,
  classId: string,
  locking?: Locking,
): Promise<ClassInEvent> {
  const inEvent = await findClass(db, classId, locking);
  await requireAdmin(db, account, inEvent.event.orgId);
  return inEvent;
}
