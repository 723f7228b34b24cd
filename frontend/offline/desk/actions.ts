import type { SheetContent } from '@equestrian/core/api/sheets';
import type { RelayedVersion } from '@equestrian/core/relay/relayedSheet';
import { marksKey, whyNotSubmittable } from '@equestrian/core/sheets/content';
import type { Problem } from '../actions';
import { newRecord, type SheetRecord, type Submission } from '../sheets/record';
import type { SheetStore } from '../sheetStore';
import type { Download } from '../storage/downloads';
import { sheetKey } from '../storage/keys';
import { inCode, inRescueFile, targetFinder, type Arrival } from './arrivals';
import { collateEvent, type DeskClass } from './collation';
import type { Target } from './listing';
import { choiceOf, isFor, type DeskSheet } from './versions';

/** What became of a code or a file. */
export interface Intake {
  taken: number;
  known: number;
  classIds: string[];
  notes: string[];
}

type Entry = Pick<Submission, 'content' | 'source' | 'judge' | 'amendmentReason'>;

const UNREADABLE = 'This device cannot read what it saved for that sheet, and has left it untouched.';
const MISMATCH =
  'The tablet and this desk have different downloads of the ride, its horse or its test. Check the horse, then type the marks in.';

/** What a secretary can do with no network. Marks become submissions, stored and sent exactly as a judge's are. */
export class DeskActions {
  constructor(
    private readonly store: SheetStore,
    private readonly onAdded: () => void,
  ) {}

  /** Null until storage has been read, and for an event that is not downloaded. */
  classes(folderId: string): DeskClass[] | null {
    const download = this.download(folderId);
    const records = this.store.records.values().filter((record) => record.folderId === folderId);
    return download ? collateEvent(download, records) : null;
  }

  takeCode(folderId: string, text: string): Intake | string {
    return this.take(folderId, (download) => inCode(download, text));
  }

  takeRescueFile(folderId: string, text: string): Intake | string {
    return this.take(folderId, (download) => inRescueFile(download, text));
  }

  /** Typed marks count at once. Whatever they are typed over is kept. */
  type(folderId: string, sheet: DeskSheet, content: SheetContent, reason: string): Problem {
    const record = this.recordFor(folderId, sheet);
    if (!record) return UNREADABLE;
    const problem = whyNotSubmittable(sheet.test, content);
    if (problem) return problem;
    if (sheet.counted && marksKey(sheet.counted.content) === marksKey(content))
      return 'Nothing has changed on this sheet.';
    if (sheet.counted && !reason) return 'Give the reason for the correction.';
    const entry = { content, source: 'typed', judge: null, amendmentReason: reason || null } as const;
    this.save({ ...this.withEntry(record, entry), choice: choiceOf(content, sheet) });
    this.onAdded();
    return null;
  }

  /** Says which version this desk's placings use. The server gets them all, and asks the organiser again. */
  choose(folderId: string, sheet: DeskSheet, content: SheetContent): Problem {
    const record = this.recordFor(folderId, sheet);
    if (record) this.save({ ...record, revision: record.revision + 1, choice: choiceOf(content, sheet) });
    return record ? null : UNREADABLE;
  }

  private take(folderId: string, read: (download: Download) => Arrival | string): Intake | string {
    const download = this.download(folderId);
    if (!download) return 'This event is not on this device.';
    const arrival = read(download);
    if (typeof arrival === 'string') return arrival;
    const findTarget = targetFinder(download);
    const intake: Intake = { taken: 0, known: 0, classIds: [], notes: arrival.notes };
    const mismatched: string[] = [];
    for (const sheet of arrival.sheets) {
      const name = `No. ${sheet.bridleNo ?? '?'} at ${sheet.position}`;
      const target = findTarget(sheet);
      const record = target && this.recordFor(folderId, target);
      if (!target || sheet.versions.some(({ content }) => whyNotSubmittable(target.test, content)))
        mismatched.push(name);
      else if (!record) intake.notes.push(`${name} was not taken. ${UNREADABLE}`);
      else {
        const next = sheet.versions.reduce((each, version) => this.withRelayed(each, version), record);
        if (next !== record) this.save(next);
        intake[next === record ? 'known' : 'taken'] += 1;
        intake.classIds = [...new Set([...intake.classIds, target.ride.classId])];
      }
    }
    if (mismatched.length > 0) intake.notes.push(`Not taken: ${mismatched.join(', ')}. ${MISMATCH}`);
    if (intake.taken > 0) this.onAdded();
    return intake;
  }

  private withRelayed(record: SheetRecord, { amendment, judge, content }: RelayedVersion): SheetRecord {
    const amendmentReason = amendment > 0 ? `Judge’s amendment ${amendment}` : null;
    const isHeld = record.submissions.some(
      (each) =>
        each.source === 'relayed' &&
        each.amendmentReason === amendmentReason &&
        isFor(record, each) &&
        marksKey(each.content) === marksKey(content),
    );
    if (isHeld) return record;
    return this.withEntry(record, { content, source: 'relayed', judge: judge.name ? judge : null, amendmentReason });
  }

  private withEntry(record: SheetRecord, entry: Entry): SheetRecord {
    const { ride, test, updatedAt } = record;
    const revision = record.revision + 1;
    const fixed = { id: this.store.device.newId(), revision, updatedAt, ride, testId: test?.id ?? null };
    const submission = { ...entry, ...fixed, signatureId: null, receipt: null };
    return { ...record, revision, submissions: [...record.submissions, submission] };
  }

  private recordFor(folderId: string, { sheetId, ride, test }: Target): SheetRecord | null {
    const start = {
      folderId,
      sheetId,
      ride,
      test,
      judge: null,
      updatedAt: this.store.device.clock.now().toISOString(),
    };
    if (this.store.records.unreadable.has(sheetKey(start))) return null;
    return { ...(this.store.records.get(sheetKey(start)) ?? newRecord(start)), ...start };
  }

  private download(folderId: string): Download | undefined {
    return this.store.state().phase === 'ready' ? this.store.downloads.get(folderId)?.download : undefined;
  }

  private save(record: SheetRecord): void {
    this.store.records.set(sheetKey(record), record);
  }
}
