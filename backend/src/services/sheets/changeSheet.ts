import { randomUUID } from 'node:crypto';
import type { SheetChange } from '@equestrian/core/api/sheetHistory';
import { marksKey, whyNotSubmittable, withWordsOf } from '@equestrian/core/sheets/content';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Account } from '../../policies/actor';
import { conflict, invalid } from '../../refusal';
import { transact, type Context, type Work } from '../context';
import { managedSheet, type ManagedSheet } from './managedSheet';
import { addVersions, countedAsSeen, descendant, hashed, type NewVersion, type VersionRow } from './versions';

type Change<Kind> = Extract<SheetChange, { kind: Kind }>;

const placeOf = ({ sheetId, ride, position }: ManagedSheet): Pick<VersionRow, 'sheetId' | 'entryId' | 'position'> => ({
  sheetId,
  entryId: ride.id,
  position,
});

/** By number, because a version holds no names. */
const labelOf = ({ ride: { bridleNo }, position }: ManagedSheet): string =>
  `${bridleNo === null ? 'another ride' : `No. ${bridleNo}`} at ${position}`;

function checkCanTakeMarks({ ride, position, positions }: ManagedSheet, field: string): void {
  if (ride.status !== 'confirmed')
    throw invalid(field, 'That ride is scratched. Reinstate it on the start list first.');
  if (!positions.includes(position)) throw invalid(field, `This class has no judge at ${position}. Add one first.`);
}

function typed(
  account: Account,
  sheet: ManagedSheet,
  { content, reason }: Change<'type'>,
  counted?: VersionRow,
): NewVersion {
  const problem = whyNotSubmittable(sheet.test, content);
  if (problem) throw invalid('content', problem);
  const made = { testId: sheet.test?.id ?? null, addedBy: account.userId, reason: reason || null };
  if (!counted) {
    checkCanTakeMarks(sheet, 'content');
    const { theClass, judgeId } = sheet;
    return {
      id: randomUUID(),
      ...placeOf(sheet),
      ...hashed(content),
      ...made,
      source: 'typed',
      classId: theClass.id,
      judgeId,
    };
  }
  if (!reason) throw invalid('reason', 'Enter the reason.');
  if (marksKey(content) === marksKey(counted.content))
    throw invalid('content', 'These are the marks that already count.');
  // The judge did not sign these marks.
  const corrected = { ...hashed(withWordsOf(content, counted.content)), signatureId: null };
  return descendant(counted, { ...made, ...corrected, source: 'corrected' });
}

async function moved(
  work: Work,
  account: Account,
  from: ManagedSheet,
  change: Change<'move'>,
  counted: VersionRow,
): Promise<NewVersion[]> {
  const to = await managedSheet(work, account, change.to);
  if (to.theClass.id !== from.theClass.id || to.sheetId === from.sheetId)
    throw invalid('to', 'Choose another ride or position in this class.');
  checkCanTakeMarks(to, 'to');
  const displaced = await countedAsSeen(work, to.sheetId, change.seenThere);
  const because = (words: string): Pick<VersionRow, 'addedBy' | 'reason'> => ({
    addedBy: account.userId,
    reason: `${words}: ${change.reason}`,
  });
  return [
    descendant(counted, { source: 'moved', ...placeOf(to), ...because(`From ${labelOf(from)}`) }),
    displaced
      ? descendant(displaced, { source: 'moved', ...placeOf(from), ...because(`From ${labelOf(to)}`) })
      : descendant(counted, { source: 'voided', ...because(`Moved to ${labelOf(to)}`) }),
  ];
}

async function versionsFor(
  work: Work,
  account: Account,
  sheet: ManagedSheet,
  change: SheetChange,
): Promise<NewVersion[]> {
  const counted = await countedAsSeen(work, sheet.sheetId, change.seen);
  if (change.kind === 'type') return [typed(account, sheet, change, counted)];
  if (!counted) throw conflict('no-sheet', `There is no sheet here to ${change.kind}.`);
  if (change.kind === 'move') return moved(work, account, sheet, change, counted);
  return [descendant(counted, { source: 'voided', addedBy: account.userId, reason: change.reason })];
}

/** Types in, corrects, voids or moves a sheet, always by adding versions. */
export function changeSheet(context: Context, account: Account, sheetId: string, change: SheetChange): Promise<void> {
  return transact(context, async (work) => {
    const sheet = await managedSheet(work, account, sheetId, { lock: true });
    await addVersions(work, sheet.event.id, await versionsFor(work, account, sheet, change));
    await tellOrganisers(work, sheet.event);
  });
}
