import type { Assignment, JudgeDetails } from '@equestrian/core/api/judges';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { inBatches } from '../../database/queries';
import { classes } from '../../database/schema/events';
import { assignments, judges } from '../../database/schema/judges';
import type { ClassRow } from '../../policies/organisers';
import { conflict, invalid } from '../../refusal';
import type { Context, Work } from '../context';

export type ActiveAssignment = Assignment & { judgeId: string; judgeName: string };

/** `where` may use assignments and judges. */
export async function activeAssignments({ db }: Context, where: SQL | undefined): Promise<ActiveAssignment[]> {
  return db
    .select({ ...getTableColumns(assignments), judgeName: judges.name })
    .from(assignments)
    .innerJoin(judges, eq(judges.id, assignments.judgeId))
    .where(and(eq(assignments.active, true), where));
}

function seatsAskedFor(
  asked: JudgeDetails['assignments'],
  eventClasses: ClassRow[],
): Map<ClassRow, Assignment['position']> {
  const seats = new Map<ClassRow, Assignment['position']>();
  for (const request of asked) {
    const chosen = eventClasses.filter(({ id, arena }) =>
      'classId' in request ? id === request.classId : arena.toLowerCase() === request.arena.toLowerCase(),
    );
    if (chosen.length === 0) throw invalid('assignments', "Choose from this event's classes and arenas.");
    for (const theClass of chosen) {
      if ((seats.get(theClass) ?? request.position) !== request.position) {
        throw invalid('assignments', `A judge can sit at only one position in ${theClass.name}.`);
      }
      seats.set(theClass, request.position);
    }
  }
  return seats;
}

/** Makes these the judge's only assignments. The caller holds the event's lock. */
export async function assign(
  work: Work,
  judge: { id: string; eventId: string },
  asked: JudgeDetails['assignments'],
): Promise<void> {
  const { db } = work;
  const seats = seatsAskedFor(asked, await db.select().from(classes).where(eq(classes.eventId, judge.eventId)));
  await db.update(assignments).set({ active: false }).where(eq(assignments.judgeId, judge.id));

  for (const taken of await activeAssignments(work, eq(judges.eventId, judge.eventId))) {
    const clash = [...seats].find(([{ id }, position]) => id === taken.classId && position === taken.position);
    if (clash)
      throw conflict('position-taken', `${taken.judgeName} already judges ${clash[0].name} at ${taken.position}.`);
  }
  const rows = [...seats].map(([{ id }, position]) => ({ classId: id, position, judgeId: judge.id }));
  const target = [assignments.classId, assignments.position, assignments.judgeId];
  await inBatches(rows, (batch) =>
    db
      .insert(assignments)
      .values(batch)
      .onConflictDoUpdate({ target, set: { active: true } }),
  );
}
