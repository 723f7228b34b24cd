import { SheetUpload, type SyncReply, type SyncRequest } from '@equestrian/core/api/sheets';
import { groupBy } from '@equestrian/core/lists/groupBy';
import * as z from 'zod';
import { theRow } from '../../database/queries';
import { tellDesk, tellOrganisers } from '../../listeners/sheetsChanged';
import type { Actor } from '../../policies/actor';
import { transact, type Context, type Work } from '../context';
import { noteContact } from '../judges/contacts';
import { serverIdentity } from '../server';
import { judgeSubmission, type Verdict } from './judgeSubmission';
import { placeUpload, type PlacedUpload } from './placeUpload';
import { enrolSubstitutes, storeDrafts, storeSignatures } from './storeUploads';
import { lockAndReadFacts } from './syncFacts';
import { addVersions, type NewVersion } from './versions';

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

async function keepByEvent(work: Work, accepted: PlacedUpload[], versions: NewVersion[]): Promise<void> {
  for (const inEvent of groupBy(accepted, ({ event }) => event.id).values()) {
    const { event } = theRow(inEvent);
    const classIds = new Set(inEvent.map(({ theClass }) => theClass.id));
    const added = versions.filter(({ classId }) => classIds.has(classId));
    await addVersions(work, event.id, added);
    await tellDesk(
      work,
      event,
      inEvent.map(({ theClass }) => theClass),
    );
    if (added.length > 0) await tellOrganisers(work, event);
  }
}

/** Decides and stores each sheet, and gives one verdict for each. A rescue file is no contact from its tablet. */
export async function takeUploads(
  work: Work,
  actor: Actor,
  { deviceId, sheets, signatures = [] }: SyncBatch,
  via: 'sync' | 'rescue-file',
): Promise<Verdict[]> {
  const uploads = sheets.map(parseUpload);
  const facts = await lockAndReadFacts(work, actor, uploads.filter(isAccepted));
  const placings = uploads.map((upload) => (isAccepted(upload) ? placeUpload(facts, upload) : upload));
  const accepted = placings.filter(isAccepted);
  await enrolSubstitutes(work, accepted);

  const isFromJudge = ({ upload }: PlacedUpload): boolean => via === 'sync' && !upload.source;
  const verdicts = placings.map((placed): Verdict => {
    if (!isAccepted(placed)) return { result: 'refused', message: placed };
    if (placed.upload.status === 'draft') return { result: 'saved', isDraft: true };
    const addedBy = actor.kind === 'account' && !isFromJudge(placed) ? actor.userId : null;
    return judgeSubmission(facts, placed, { deviceId, addedBy });
  });

  await storeDrafts(
    work,
    deviceId,
    accepted.filter(({ upload }) => upload.status === 'draft'),
  );
  await storeSignatures(work, accepted, signatures);
  await keepByEvent(
    work,
    accepted,
    verdicts.flatMap(({ version }) => version ?? []),
  );
  const lastJudges = new Map(accepted.filter(isFromJudge).map(({ event, judgeId }) => [event.id, judgeId]));
  for (const [eventId, judgeId] of lastJudges) await noteContact(work, actor, eventId, judgeId);
  return verdicts;
}

export function syncSheets(context: Context, actor: Actor, batch: SyncBatch): Promise<SyncReply> {
  return transact(context, async (work) => {
    const verdicts = await takeUploads(work, actor, batch, 'sync');
    const results = verdicts.map(({ result, message }, index) => ({
      ...Echo.parse(batch.sheets[index]),
      result,
      message,
    }));
    return { ...(await serverIdentity(work)), results };
  });
}
