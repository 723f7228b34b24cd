import type { RescueReport, RescueResult } from '@equestrian/core/api/rescue';
import { readRescueFile } from '../../documents/rescueFile';
import type { Account } from '../../policies/actor';
import { managedEvent } from '../../policies/organisers';
import { invalid } from '../../refusal';
import { transact, type Context } from '../context';
import type { Verdict } from './judgeSubmission';
import { takeUploads } from './sync';
import { onlyAddsWords } from './versions';

const UPLOAD_LIMIT = 5000;

function resultOf({ result, version, isDraft }: Verdict): RescueResult {
  if (result === 'refused') return result;
  if (isDraft) return 'draft';
  if (!version) return 'known';
  if (onlyAddsWords(version)) return 'words';
  return result === 'flagged' ? result : 'counted';
}

/** Takes this event's sheets from a tablet's rescue file, exactly as if the tablet had sent them. */
export async function importRescue(
  context: Context,
  account: Account,
  eventId: string,
  bytes: Uint8Array,
): Promise<RescueReport> {
  await managedEvent(context.db, account, eventId);
  const { deviceId, events, unreadable } = readRescueFile(bytes);
  const ours = events.filter((event) => event.eventId === eventId);
  const others = events.filter((event) => event.eventId !== eventId);
  const otherEvents = [...new Set(others.map(({ eventName }) => eventName ?? 'an unnamed event'))];
  if (ours.length === 0 && others.length > 0)
    throw invalid('file', `That rescue file has no sheets for this event. It is for ${otherEvents.join(' and ')}.`);
  if (ours.length + unreadable.length === 0)
    throw invalid('file', 'That rescue file is empty: the tablet held no marks.');

  const sheets = ours.flatMap((event) => event.sheets);
  const uploads = sheets.flatMap((sheet) => sheet.uploads.map((upload) => ({ ride: sheet.ride, upload })));
  if (uploads.length > UPLOAD_LIMIT)
    throw invalid('file', `A rescue file can hold up to ${UPLOAD_LIMIT} sheets for one event.`);
  const batch = {
    deviceId,
    sheets: uploads.map(({ upload }) => upload),
    signatures: ours.flatMap(({ signatures }) => signatures),
  };
  const verdicts = await transact(context, (work) => takeUploads(work, account, batch, 'rescue-file'));

  return {
    sheets: verdicts.flatMap((verdict, index) => {
      const [ride, result] = [uploads[index]?.ride, resultOf(verdict)];
      return ride
        ? [{ ...ride, result, message: result === 'flagged' || result === 'refused' ? verdict.message : undefined }]
        : [];
    }),
    otherVersions: sheets.flatMap(({ otherVersions }) => otherVersions).length,
    unreadable: unreadable.length,
    otherEvents,
  };
}
