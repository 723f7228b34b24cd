import type { SheetContent } from '@equestrian/core/api/sheets';
import { blankSheet } from '@equestrian/core/sheets/content';
import { sheetKey } from '../storage/keys';
import type { Ledger } from '../storage/ledger';
import { hasMarks, newRecord, sameContent, withSetAside, type Move, type SheetRecord } from './record';

/**
 * Two keys cannot be written as one, so each side of an exchange also records the marks that it gave away.
 * Whichever is stored first is then enough to finish the other.
 */
export function exchange(id: string, a: SheetRecord, b: SheetRecord): [SheetRecord, SheetRecord] {
  const side = (own: SheetRecord, other: SheetRecord): SheetRecord => {
    const { sheetId, ride, test } = other;
    const [gave, took] = [own.draft ?? blankSheet(), other.draft ?? blankSheet()];
    return { ...own, draft: took, moves: [...own.moves, { id, unfinished: { sheetId, ride, test, gave, took } }] };
  };
  return [side(a, b), side(b, a)];
}

const hasMove = (record: SheetRecord | undefined, id: string): boolean =>
  Boolean(record?.moves.some((move) => move.id === id));

function receive(record: SheetRecord, id: string, gave: SheetContent, took: SheetContent): SheetRecord {
  const received = { ...record, moves: [...record.moves, { id, unfinished: null }] };
  if (hasMarks(record) && (record.draft === null || record.amending)) return withSetAside(received, gave);
  const displaced = record.draft && !sameContent(record.draft, took) ? record.draft : null;
  return withSetAside({ ...received, draft: gave, revision: record.revision + 1 }, displaced);
}

function finishMove(records: Ledger<SheetRecord>, from: SheetRecord, { id, unfinished }: Move): void {
  if (!unfinished) return;
  const { folderId, judge, updatedAt } = from;
  const { sheetId, ride, test, gave, took } = unfinished;
  const otherKey = sheetKey({ folderId, sheetId });
  const other = records.get(otherKey);
  if (hasMove(records.stored(otherKey), id)) {
    const own = records.get(sheetKey(from)) ?? from;
    const moves = own.moves.map((move) => (move.id === id ? { id, unfinished: null } : move));
    records.set(sheetKey(from), { ...own, moves });
  } else if (!hasMove(other, id) && !records.unreadable.has(otherKey)) {
    records.set(
      otherKey,
      receive(other ?? newRecord({ folderId, sheetId, ride, test, judge, updatedAt }), id, gave, took),
    );
  }
}

/** Completes each exchange that a kill cut short, and lets go of the spare copies in those that are stored. */
export function finishMoves({ records }: { records: Ledger<SheetRecord> }): void {
  for (const record of records.values()) {
    for (const move of record.moves) finishMove(records, record, move);
  }
}
