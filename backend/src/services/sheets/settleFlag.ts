import type { FlagDecision } from '@equestrian/core/api/flags';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { isWordless } from '@equestrian/core/sheets/sources';
import { and, eq } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { countedSheets, flags, sheetVersions } from '../../database/schema/sheets';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Account } from '../../policies/actor';
import { managedClass } from '../../policies/organisers';
import { conflict, found, invalid } from '../../refusal';
import { timestamp, transact, type Context, type Work } from '../context';
import { updateEntry } from '../entries/entryList';
import { rescoreSheets } from './rescore';
import { addVersions, countedAsSeen, countedVersions, countVersions, descendant, type VersionRow } from './versions';

/** If the ride already has a different sheet from that position, the two are flagged for the organiser to compare. */
async function matchSpare(
  work: Work,
  account: Account,
  spare: VersionRow,
  entryId: string | undefined,
): Promise<string> {
  const [entry] = entryId
    ? await work.db
        .select()
        .from(entries)
        .where(and(eq(entries.id, entryId), eq(entries.classId, spare.classId)))
    : [];
  if (!entry) throw invalid('entryId', "Choose the ride in this sheet's class that it belongs to.");
  const sheetId = sheetIdOf(entry.id, spare.position);
  const [standing] = await countedVersions(work, eq(countedSheets.sheetId, sheetId));
  const sameMarks = standing?.marksHash === spare.marksHash;
  if (standing?.contentHash === spare.contentHash || (sameMarks && isWordless(spare.source))) return entry.id;
  await addVersions(work, entry.eventId, [
    descendant(spare, {
      source: 'matched',
      sheetId,
      entryId: entry.id,
      addedBy: account.userId,
      reason: `Matched from the spare sheet for bridle number ${spare.spareBridleNo}.`,
      flagReason: !standing || (sameMarks && isWordless(standing.source)) ? null : 'differs',
    }),
  ]);
  return entry.id;
}

export function settleFlag(
  context: Context,
  account: Account,
  flagId: string,
  { accept, entryId, seen }: FlagDecision,
): Promise<void> {
  return transact(context, async (work) => {
    const { db } = work;
    const isThisFlag = eq(flags.id, flagId);
    const { version } = found(
      await db
        .select({ version: sheetVersions })
        .from(flags)
        .innerJoin(sheetVersions, eq(sheetVersions.id, flags.versionId))
        .where(isThisFlag),
      'flag',
    );
    const { event, theClass } = await managedClass(db, account, version.classId, { lock: true });
    const decision = accept ? 'accepted' : 'declined';
    const earlier = theRow(await db.select().from(flags).where(isThisFlag)).decision;
    if (earlier === decision) return;
    if (earlier) throw conflict('already-settled', `Someone has already ${earlier} this sheet.`);

    await db
      .update(flags)
      .set({ decision, settledBy: account.userId, settledAt: timestamp(work) })
      .where(isThisFlag);
    if (accept) {
      if (seen !== undefined) await countedAsSeen(work, version.sheetId, seen);
      await countVersions(work, [version]);
      const ridden = version.entryId ?? (await matchSpare(work, account, version, entryId));
      // Accepting says that the ride took place, even if it had been scratched.
      await updateEntry(work, ridden, { status: 'confirmed' });
      await rescoreSheets(work, account, theClass, eq(countedSheets.entryId, ridden));
    }
    await tellOrganisers(work, event);
  });
}
