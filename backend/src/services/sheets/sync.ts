import { SheetUpload, type SyncReply, type SyncRequest } from '@equestrian/core/api/sheets';
import * as z from 'zod';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Actor } from '../../policies/actor';
import { transact, type Context } from '../context';
import { serverIdentity } from '../server';
import { judgeSubmission, type Verdict } from './judgeSubmission';
import { placeUpload } from './placeUpload';
import { enrolSubstitutes, storeDrafts, storeSignatures } from './storeUploads';
import { lockAndReadFacts } from './syncFacts';
import { addVersions } from './versions';

/** Sheets are checked one at a time, so that a malformed one cannot hold up the rest. */
export type SyncBatch = Omit<SyncRequest, 'sheets'> & { sheets: unknown[] };

const NO_ECHO = { id: '', revision: 0 };
const Echo = z
  .object({ id: z.string().max(100).catch(NO_ECHO.id), revision: z.number().catch(NO_ECHO.revision) })
  .catch(NO_ECHO);

function parseUpload(sent: unknown): SheetUpload | string {
  const { data, error } = SheetUpload.safeParse(sent);
  const [issue] = error?.issues ?? [];
  return data ?? `${issue?.message} (${issue?.path.join('.')})`;
}

const isAccepted = <Item>(item: Item | string): item is Item => typeof item !== 'string';

export function syncSheets(
  context: Context,
  actor: Actor,
  { deviceId, sheets, signatures = [] }: SyncBatch,
): Promise<SyncReply> {
  const uploads = sheets.map(parseUpload);
  return transact(context, async (work) => {
    const facts = await lockAndReadFacts(work, actor, uploads.filter(isAccepted));
    const placings = uploads.map((upload) => (isAccepted(upload) ? placeUpload(facts, upload) : upload));
    const accepted = placings.filter(isAccepted);
    await enrolSubstitutes(work, accepted);

    const verdicts = placings.map((placed): Verdict => {
      if (!isAccepted(placed)) return { result: 'refused', message: placed };
      return placed.upload.status === 'draft' ? { result: 'saved' } : judgeSubmission(facts, placed, deviceId);
    });

    await storeDrafts(
      work,
      deviceId,
      accepted.filter(({ upload }) => upload.status === 'draft'),
    );
    await storeSignatures(work, accepted, signatures);
    const versions = verdicts.flatMap(({ version }) => version ?? []);
    for (const event of new Map(accepted.map((each) => [each.event.id, each.event])).values()) {
      await addVersions(
        work,
        event.id,
        versions.filter(({ classId }) => facts.classes.get(classId)?.event.id === event.id),
      );
      await tellOrganisers(work, event);
    }
    const results = verdicts.map(({ result, message }, index) => ({ ...Echo.parse(sheets[index]), result, message }));
    return { ...(await serverIdentity(work)), results };
  });
}
