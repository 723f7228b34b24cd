import type { ImportReport, NearMatch, NearMatchAnswers } from '@equestrian/core/api/imports';
import { eq } from 'drizzle-orm';
import { entries } from '../../database/schema/entries';
import { classes } from '../../database/schema/events';
import { readStartList } from '../../documents/startList/readStartList';
import { Problems } from '../../documents/table/problems';
import { readTable } from '../../documents/table/readTable';
import type { Account } from '../../policies/actor';
import { managedEvent } from '../../policies/organisers';
import { Refusal } from '../../refusal';
import { transact, type Context } from '../context';
import { ridesWhere } from '../entries/rides';
import { refuseIfCompleted } from '../events/saveEvent';
import { findContradictions } from './contradictions';
import { describeRide } from './describePlan';
import { matchRides } from './matchRides';
import { planImport } from './planImport';
import { writePlan } from './writePlan';

export interface StartListUpload {
  bytes: Buffer;
  answers: NearMatchAnswers;
  preview: boolean;
}

function refuseIfUnanswered(questions: NearMatch[]): void {
  const open = questions.find(({ answer }) => answer === null);
  if (!open) return;
  const [inFile, inEvent] = [open.inFile, open.inEvent].map(
    ({ riderName, horseName }) => `${riderName} on ${horseName}`,
  );
  throw new Refusal(
    422,
    'near-match',
    `Is ${inFile} the entry for ${inEvent}? Preview the file and answer its questions first.`,
  );
}

/** All of the file or none of it. A preview takes every step but the last. */
export async function importStartList(
  context: Context,
  account: Account,
  eventId: string,
  { bytes, answers, preview }: StartListUpload,
): Promise<ImportReport> {
  refuseIfCompleted(await managedEvent(context.db, account, eventId));
  const sheets = await readTable(bytes);

  return transact(context, async (work) => {
    // A second import waits here, and then sees the first one's rides.
    const event = await managedEvent(work.db, account, eventId, { lock: !preview });
    refuseIfCompleted(event);
    const classQuery = work.db
      .select()
      .from(classes)
      .where(eq(classes.eventId, eventId))
      .orderBy(classes.startTime, classes.id);
    const eventClasses = await (preview ? classQuery : classQuery.for('no key update'));
    if (eventClasses.length === 0)
      throw new Refusal(422, 'no-classes', "Add the event's classes first, named as they are in the start list.");

    const problems = new Problems();
    const { rides, skipped } = readStartList(sheets, event, eventClasses, problems);
    findContradictions(rides, problems);
    problems.refuseIfAny();

    const heldRides = await ridesWhere(work, eq(entries.eventId, eventId));
    const { matches, questions } = matchRides(rides, heldRides, answers);
    const plan = planImport(matches, heldRides, problems);
    problems.refuseIfAny();
    if (!preview) {
      refuseIfUnanswered(questions);
      await writePlan(work, eventId, plan);
    }

    const classNames = new Map(eventClasses.map(({ id, name }) => [id, name]));
    return {
      rows: plan.rides.map((ride) => describeRide(ride, event.timezone)),
      questions,
      notInFile: plan.leftOut
        .filter(({ held }) => held.status === 'confirmed')
        .map(({ held }) => ({ ...held, className: classNames.get(held.classId) ?? '' })),
      skipped,
    };
  });
}
