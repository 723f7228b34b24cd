import { inBatches } from '../../database/queries';
import { bridleNumbers, entries, horses, riders } from '../../database/schema/entries';
import { attachByEmail } from '../accounts/attachByEmail';
import type { Work } from '../context';

/** The new rows that a start list brings. Its entries may also use riders and horses that the event already has. */
export interface NewRides {
  riders: { id: string; name: string; email: string | null }[];
  horses: { id: string; name: string }[];
  bridleNumbers: { horseId: string; number: number }[];
  entries: Omit<typeof entries.$inferInsert, 'eventId' | 'status' | 'imported'>[];
}

export async function insertRides(work: Work, eventId: string, rides: NewRides): Promise<void> {
  const { db } = work;
  const imported = { eventId, status: 'confirmed', imported: true } as const;
  await inBatches(rides.riders, (batch) => db.insert(riders).values(batch));
  await inBatches(rides.horses, (batch) => db.insert(horses).values(batch));
  await inBatches(rides.bridleNumbers, (batch) =>
    db.insert(bridleNumbers).values(batch.map((row) => ({ ...row, eventId }))),
  );
  await inBatches(rides.entries, (batch) => db.insert(entries).values(batch.map((row) => ({ ...row, ...imported }))));
  await attachByEmail(
    work,
    rides.riders.flatMap(({ email }) => email ?? []),
  );
}
