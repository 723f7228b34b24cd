import { SheetContent, SheetUpload, Signature, SpareRide } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { blankSheet, whyNotSubmittable } from '@equestrian/core/sheets/content';
import { spareSheetId } from '@equestrian/core/sheets/identity';
import type * as z from 'zod';
import { signingOf, type Signing } from './sheets/folder';
import { exchange, finishMoves } from './sheets/moves';
import {
  newRecord,
  NO_RIDER,
  sameContent,
  withSetAside,
  type Ride,
  type SheetJudge,
  type SheetRecord,
} from './sheets/record';
import { latestFirst, signerKey } from './sheets/signers';
import type { SheetView } from './sheets/view';
import { PRACTICE, sheetKey, type SheetRef } from './storage/keys';
import type { SheetStore } from './sheetStore';

/** Why nothing was done, worded for the judge, or null when it was done. */
export type Problem = string | null;

type MarkableSheet = SheetView & { test: DressageTest };

const LOCKED = 'This sheet is submitted. Amend it to make a change.';
const NO_JUDGE = 'Choose who is judging first.';

const problemIn = (schema: z.ZodType, value: unknown): Problem =>
  schema.safeParse(value).error?.issues[0]?.message ?? null;

/** What a judge can do. Each change shows at once and is stored afterwards; none needs a network. */
export class SheetActions {
  constructor(
    private readonly store: SheetStore,
    private readonly onSubmitted: () => void,
  ) {}

  edit(ref: SheetRef, content: SheetContent): Problem {
    return this.change(ref, (sheet, record) => (sheet.locked ? LOCKED : { ...record, draft: content }));
  }

  /** Locks the sheet under the judge's signature, if one is drawn. An amendment needs its reason. */
  submit(ref: SheetRef, amendmentReason = ''): Problem {
    const problem = this.change(ref, (sheet, record) => {
      const { judge, signature } = this.signing(ref.folderId);
      const refusal =
        this.whyNotSubmit(sheet, amendmentReason) ?? (judge || sheet.kind === 'practice' ? null : NO_JUDGE);
      if (refusal) return refusal;
      const { revision, updatedAt, ride } = record;
      const { content, test } = sheet;
      const submission = {
        ...{ id: this.store.device.newId(), revision, updatedAt, content, ride, testId: test.id, judge },
        signatureId: signature?.id ?? null,
        amendmentReason: sheet.amending ? amendmentReason : null,
        receipt: null,
      };
      return { ...record, draft: null, amending: false, submissions: [...record.submissions, submission] };
    });
    if (!problem) this.onSubmitted();
    return problem;
  }

  /** Opens a copy of a submitted sheet for `edit`. The original is still delivered. */
  beginAmendment(ref: SheetRef): Problem {
    return this.change(ref, (sheet, record) =>
      sheet.locked ? { ...record, draft: sheet.content, amending: true } : 'This sheet is still open.',
    );
  }

  cancelAmendment(ref: SheetRef): Problem {
    return this.change(ref, (sheet, record) =>
      sheet.amending ? { ...record, draft: null, amending: false } : 'This sheet has no amendment in the making.',
    );
  }

  /** Gives one draft's marks to another ride. If that ride has marks too, the two swap. */
  move(from: SheetRef, toSheetId: string): Problem {
    const a = this.markable(from);
    const b = this.markable({ folderId: from.folderId, sheetId: toSheetId });
    if (typeof a === 'string') return a;
    if (typeof b === 'string') return b;
    if (a.sheetId === b.sheetId) return 'Choose a different ride.';
    if ([a, b].some(({ locked, amending }) => locked || amending))
      return 'Marks cannot move to or from a submitted sheet.';
    const fits = ({ content }: SheetView, { test }: MarkableSheet): boolean =>
      content.marks.every(({ no }) => test.movements.some((movement) => movement.no === no));
    if (!fits(a, b) || !fits(b, a)) return "These marks do not fit the other ride's test.";

    const draftOf = (sheet: MarkableSheet): SheetRecord => ({ ...this.nextRecord(sheet), draft: sheet.content });
    for (const record of exchange(this.store.device.newId(), draftOf(a), draftOf(b))) this.save(record);
    void this.store.flush().then(() => finishMoves(this.store));
    return null;
  }

  /** Takes up a version that was set aside, and sets the present one aside. On a locked sheet it starts an amendment. */
  restoreVersion(ref: SheetRef, version: SheetContent): Problem {
    return this.change(ref, (sheet, record) => {
      const setAside = record.setAside.filter((each) => !sameContent(each, version));
      return withSetAside(
        { ...record, draft: version, amending: sheet.locked || sheet.amending, setAside },
        record.draft,
      );
    });
  }

  discardVersion(ref: SheetRef, version: SheetContent): void {
    const record = this.store.records.get(sheetKey(ref));
    if (record) this.save({ ...record, setAside: record.setAside.filter((each) => !sameContent(each, version)) });
  }

  /** A sheet for a rider who is not on the tablet. Returns the new sheet, or why there is none. */
  openSpare(folderId: string, spare: Omit<SpareRide, 'testId'>): SheetRef | string {
    const folder = this.store.folder(folderId);
    const showClass = folder?.classes.find(({ id }) => id === spare.classId);
    const test = folder?.tests.find(({ id }) => id === showClass?.testId);
    if (!showClass || !test) return 'This class has no test on this device.';
    const problem = problemIn(SpareRide, { ...spare, testId: test.id });
    if (problem) return problem;
    const ref = { folderId, sheetId: spareSheetId(this.store.device.newId()) };
    const { classId, position, bridleNo } = spare;
    const ride = { ...NO_RIDER, classId, position, bridleNo, className: showClass.name, arena: showClass.arena };
    return this.startBlank(ref, ride, test);
  }

  /** A fresh sheet that counts for nothing and is never sent. */
  startPractice(test: DressageTest): SheetRef {
    const ride: Ride = { ...NO_RIDER, classId: '', className: 'Practice', arena: '', position: 'C', bridleNo: null };
    return this.startBlank(PRACTICE, ride, test);
  }

  /** Names who judges from now on, on a tablet that holds the whole event. */
  handTo(folderId: string, judge: SheetJudge): Problem {
    if (this.store.folder(folderId)?.judgeId !== null) return 'Only a tablet with the whole event can be handed over.';
    const problem = judge.id ? null : problemIn(SheetUpload.shape.substituteName, judge.name);
    if (!problem) this.addSigner(folderId, { id: judge.id, name: judge.name.trim() }, null);
    return problem;
  }

  /** Keeps the present judge's signature for every sheet that they submit from now on. */
  sign(folderId: string, path: string): Problem {
    const { judge } = this.signing(folderId);
    if (!judge) return NO_JUDGE;
    if (problemIn(Signature.shape.path, path)) return 'That signature could not be kept. Draw it again, more simply.';
    this.addSigner(folderId, judge, path);
    return null;
  }

  private whyNotSubmit(sheet: MarkableSheet, amendmentReason: string): Problem {
    if (sheet.locked) return LOCKED;
    const problem = whyNotSubmittable(sheet.test, sheet.content) ?? problemIn(SheetContent, sheet.content);
    if (problem || !sheet.amending) return problem;
    const before = sheet.submissions.at(-1)?.content ?? sheet.submittedElsewhere;
    if (before && sameContent(before, sheet.content)) return 'Nothing has changed on this sheet.';
    return problemIn(SheetUpload.shape.amendmentReason, amendmentReason);
  }

  private change(ref: SheetRef, next: (sheet: MarkableSheet, record: SheetRecord) => SheetRecord | string): Problem {
    const sheet = this.markable(ref);
    const result = typeof sheet === 'string' ? sheet : next(sheet, this.nextRecord(sheet));
    if (typeof result === 'string') return result;
    this.save(result);
    return null;
  }

  private markable(ref: SheetRef): MarkableSheet | string {
    const sheet = this.store.sheet(ref);
    if (sheet?.test && sheet.status !== 'unreadable') return { ...sheet, test: sheet.test };
    return sheet?.message ?? 'This sheet is not on this device.';
  }

  private nextRecord({
    folderId,
    sheetId,
    ride,
    test,
  }: Pick<MarkableSheet, keyof SheetRef | 'ride' | 'test'>): SheetRecord {
    const { judge } = this.signing(folderId);
    const start = { folderId, sheetId, ride, test, judge, updatedAt: this.store.device.clock.now().toISOString() };
    const record = this.store.records.get(sheetKey(start)) ?? newRecord(start);
    return { ...record, ...start, revision: record.revision + 1 };
  }

  private startBlank(ref: SheetRef, ride: Ride, test: DressageTest): SheetRef {
    const record = this.nextRecord({ ...ref, ride, test });
    this.save({ ...record, draft: blankSheet(), amending: false, submissions: [], setAside: [] });
    return ref;
  }

  private save(record: SheetRecord): void {
    this.store.records.set(sheetKey(record), record);
  }

  private signing(folderId: string): Signing {
    const stored = this.store.downloads.get(folderId);
    if (stored) return signingOf(stored, this.store.signers.values());
    return { judge: null, signature: null };
  }

  private addSigner(folderId: string, judge: SheetJudge, path: string | null): void {
    const id = this.store.device.newId();
    const order = (latestFirst(this.store.signers.values(), folderId)[0]?.order ?? 0) + 1;
    this.store.signers.set(signerKey(id), { id, folderId, order, judge, path });
  }
}
