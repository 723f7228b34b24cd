import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { marksKey } from '@equestrian/core/sheets/content';
import { sameRide, type SheetRecord, type Submission } from '../sheets/record';
import type { Target } from './listing';

export interface DeskVersion {
  /** Where it came from. */
  title: string;
  judgeName: string | null;
  content: SheetContent;
  test: DressageTest | null;
  /** A spare sheet with this ride's bridle number. It never counts until someone says so. */
  isSpare?: boolean;
  isAmendment?: boolean;
}

export interface DeskSheet extends Target {
  /** No two have the same marks. */
  versions: DeskVersion[];
  counted: DeskVersion | null;
  /** It has versions that nobody has chosen between. The first counts meanwhile, as on the server. */
  undecided: boolean;
  /** `versions`, before those with the same marks were joined. */
  arrivals: DeskVersion[];
}

/** Marks given on another horse, rider or test say nothing about this ride. */
export const isFor = ({ ride, test }: Target, submission: Submission): boolean =>
  sameRide(ride, submission.ride) && submission.testId === (test?.id ?? null);

/** A record's versions, less typing that was since put right and whatever the download speaks for. */
export function heldVersions(
  target: Target,
  record: SheetRecord | undefined,
  accountedFor: Set<string>,
): DeskVersion[] {
  const held = record?.submissions.filter((each) => isFor(target, each)) ?? [];
  const lastTyped = held.filter(({ source }) => source === 'typed').at(-1);
  return held
    .filter((each) => (each.source !== 'typed' || each === lastTyped) && !(each.receipt && accountedFor.has(each.id)))
    .map(({ source, amendmentReason, judge, content }) => ({
      title: source === 'typed' ? 'Typed here' : (amendmentReason ?? 'From the tablet'),
      isAmendment: source === 'relayed' && !!amendmentReason,
      judgeName: judge?.name ?? null,
      content,
      test: target.test,
    }));
}

/** A judge may amend a sheet back to what it was, so an amendment is news even when its marks are not. */
const keysOf = (versions: DeskVersion[]): string[] =>
  versions.map(({ content, isAmendment, title }) => marksKey(content) + (isAmendment ? title : ''));

export const choiceOf = (content: SheetContent, { arrivals }: DeskSheet): SheetRecord['choice'] => ({
  marks: marksKey(content),
  among: [marksKey(content), ...keysOf(arrivals)],
});

export function deskSheet(target: Target, all: DeskVersion[], choice: SheetRecord['choice']): DeskSheet {
  const { sheetId, ride, test } = target;
  const only = all[0];
  if (all.length < 2 && !only?.isSpare)
    return { sheetId, ride, test, arrivals: all, versions: all, counted: only ?? null, undecided: false };
  const byMarks = new Map<string, DeskVersion>();
  for (const version of all) {
    const key = marksKey(version.content);
    const first = byMarks.get(key);
    const titles = new Set([...(first?.title.split(' · ') ?? []), version.title]);
    byMarks.set(key, { ...(first ?? version), title: [...titles].join(' · ') });
  }
  const versions = [...byMarks.values()];
  const chosen = choice && byMarks.get(choice.marks);
  const counted = chosen ?? versions.find(({ isSpare }) => !isSpare) ?? null;
  const isSettled = versions.length === 1 || (chosen && keysOf(all).every((key) => choice.among.includes(key)));
  return { sheetId, ride, test, arrivals: all, versions, counted, undecided: !counted || !isSettled };
}
