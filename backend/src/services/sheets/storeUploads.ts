import type { Signature } from '@equestrian/core/api/sheets';
import { and, eq, sql } from 'drizzle-orm';
import { inBatches, theRow } from '../../database/queries';
import { judges } from '../../database/schema/judges';
import { drafts, signatures } from '../../database/schema/sheets';
import type { Work } from '../context';
import type { PlacedUpload } from './placeUpload';

/** A substitute joins the event's judges, with no assignment, so that versions can name them by reference. */
export async function enrolSubstitutes({ db }: Work, uploads: PlacedUpload[]): Promise<void> {
  for (const placed of uploads) {
    const { substituteName: name, event } = placed;
    if (!name) continue;
    const [known] = await db
      .select()
      .from(judges)
      .where(and(eq(judges.eventId, event.id), eq(judges.name, name)));
    placed.judgeId = (known ?? theRow(await db.insert(judges).values({ eventId: event.id, name }).returning())).id;
  }
}

export function storeSignatures({ db }: Work, uploads: PlacedUpload[], sent: Signature[]): Promise<void> {
  const rows = sent.flatMap((signature) => {
    const signers = uploads.flatMap(({ upload, judgeId }) =>
      !upload.source && upload.signatureId === signature.id && judgeId ? [judgeId] : [],
    );
    return [...new Set(signers)].map((judgeId) => ({ ...signature, judgeId }));
  });
  return inBatches(rows, (batch) => db.insert(signatures).values(batch).onConflictDoNothing());
}

/** Keeps the highest revision from this device, in whatever order they arrive. */
export function storeDrafts({ db }: Work, deviceId: string, uploads: PlacedUpload[]): Promise<void> {
  const rows = uploads
    .flatMap(({ upload: { id: sheetId, revision }, theClass, test, judgeId, content }) =>
      test ? [{ sheetId, deviceId, revision, classId: theClass.id, testId: test.id, judgeId, content }] : [],
    )
    .sort((a, b) => a.revision - b.revision);
  const latest = [...new Map(rows.map((row) => [row.sheetId, row])).values()];
  return inBatches(latest, (batch) =>
    db
      .insert(drafts)
      .values(batch)
      .onConflictDoUpdate({
        target: [drafts.sheetId, drafts.deviceId],
        set: {
          revision: sql`excluded.revision`,
          classId: sql`excluded.class_id`,
          testId: sql`excluded.test_id`,
          judgeId: sql`excluded.judge_id`,
          content: sql`excluded.content`,
          receivedAt: sql`excluded.received_at`,
        },
        setWhere: sql`excluded.revision > ${drafts.revision}`,
      }),
  );
}
