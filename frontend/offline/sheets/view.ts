import type { DownloadedSheet, SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { blankSheet } from '@equestrian/core/sheets/content';
import { isSpareSheetId } from '@equestrian/core/sheets/identity';
import type { StoredDownload } from '../storage/downloads';
import { PRACTICE, type SheetRef } from '../storage/keys';
import type { SaveState } from '../storage/ledger';
import { hasMarks, latestContent, sameRide, type Ride, type SheetJudge, type SheetRecord } from './record';
import { standingOf, UNREADABLE, type Standing } from './status';

/** A row of the running order. It holds no marks, so a tap does not redraw the list. */
export interface SheetSummary extends SheetRef, Standing {
  kind: 'ride' | 'spare' | 'practice';
  ride: Ride;
  /** Submitted, here or elsewhere, or not fit to mark: `message` says why. */
  locked: boolean;
  /** An amendment is in the making, so the sheet is open again. */
  amending: boolean;
  hasSetAside: boolean;
}

export interface SheetView extends SheetSummary {
  /** Null when the class has no test. */
  test: DressageTest | null;
  content: SheetContent;
  saveState: SaveState;
  /** Who judged, once the sheet is touched. */
  judge: SheetJudge | null;
  /** What this device submitted, oldest first: the original, then each amendment with its reason. */
  submissions: { content: SheetContent; amendmentReason: string | null; signatureId: string | null }[];
  /** Versions that gave way to another tab's marks, for the judge to restore or discard. */
  setAside: SheetContent[];
  /** The server's counted version, when it did not come from this device. */
  submittedElsewhere: SheetContent | null;
  /** What the latest download says of the ride or test that this sheet was marked on. */
  sinceMarked: 'changed' | 'gone' | null;
}

interface Sources {
  record: SheetRecord | undefined;
  folder: StoredDownload | undefined;
  unreadable: boolean;
  saveState: SaveState;
}

type Listing = Pick<SheetView, 'ride' | 'test'>;

function listingOf({ download }: StoredDownload, sheet: DownloadedSheet): Listing {
  const { id, status, content, ...ride } = sheet;
  const showClass = download.classes.find((each) => each.id === sheet.classId);
  return {
    ride: { ...ride, className: showClass?.name ?? '', arena: showClass?.arena ?? '' },
    test: download.tests.find((test) => test.id === showClass?.testId) ?? null,
  };
}

/** Marks keep the ride and test that they were given on. Only times, order and scratchings follow a new download. */
function markedOn(record: SheetRecord, listed: Listing | undefined): Listing & Pick<SheetView, 'sinceMarked'> {
  const { ride, test } = record;
  if (!listed) return { ride, test, sinceMarked: ride.entryId ? 'gone' : null };
  if (!sameRide(ride, listed.ride)) return { ride, test, sinceMarked: 'changed' };
  return { ride: listed.ride, test, sinceMarked: listed.test?.id === test?.id ? null : 'changed' };
}

function kindOf({ folderId, sheetId }: SheetRef): SheetView['kind'] {
  if (folderId === PRACTICE.folderId) return 'practice';
  return isSpareSheetId(sheetId) ? 'spare' : 'ride';
}

export function viewOf(ref: SheetRef, { record, folder, unreadable, saveState }: Sources): SheetView | null {
  const downloaded = folder?.sheetsById.get(ref.sheetId);
  const listed = folder && downloaded && listingOf(folder, downloaded);
  const marked = record && hasMarks(record) ? record : undefined;
  const basis = record && (marked || !listed) ? markedOn(record, listed) : listed && { ...listed, sinceMarked: null };
  if (!basis) return null;

  const kind = kindOf(ref);
  const submissions = record?.submissions ?? [];
  const counted = downloaded?.status === 'submitted' ? (downloaded.content ?? blankSheet()) : null;
  const submittedElsewhere = submissions.length === 0 ? counted : null;
  const own = record && latestContent(record);
  const content = (marked ? own : (counted ?? own ?? downloaded?.content)) ?? blankSheet();
  const isOpen = marked ? marked.draft !== null : !counted;
  return {
    folderId: ref.folderId,
    sheetId: ref.sheetId,
    kind,
    ...basis,
    ...(unreadable ? UNREADABLE : standingOf({ record: marked, content, test: basis.test, submittedElsewhere, kind })),
    locked: unreadable || !basis.test || !isOpen,
    amending: record?.amending ?? false,
    hasSetAside: Boolean(record?.setAside.length),
    content,
    saveState,
    judge: record?.judge ?? null,
    submissions,
    setAside: record?.setAside ?? [],
    submittedElsewhere,
  };
}

export function summaryOf(view: SheetView): SheetSummary {
  const { folderId, sheetId, kind, ride, status, message, locked, amending, hasSetAside } = view;
  return { folderId, sheetId, kind, ride, status, message, locked, amending, hasSetAside };
}
