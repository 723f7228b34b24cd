import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ClassResults } from '@equestrian/core/api/results';
import { panelOf } from '@equestrian/core/scoring/collate';
import { and, eq } from 'drizzle-orm';
import { entries } from '../../database/schema/entries';
import { classes } from '../../database/schema/events';
import { assignments } from '../../database/schema/judges';
import { blankSheetPart } from '../../documents/pdf/blankSheets';
import { classResultsPart } from '../../documents/pdf/classResults';
import { makePdf, type Part } from '../../documents/pdf/paper';
import { scoreSheetParts } from '../../documents/pdf/scoreSheets';
import { asCsv, asWorkbook, resultsTable, type ResultsTable } from '../../documents/results/spreadsheets';
import type { Account } from '../../policies/actor';
import { managedClass, managedEvent, type ClassInEvent, type ClassRow, type EventRow } from '../../policies/organisers';
import { conflict } from '../../refusal';
import type { Context } from '../context';
import { ridesWhere } from '../entries/rides';
import { activeAssignments } from '../judges/assignments';
import { currentPublications } from '../results/publications';
import { organiserResults } from '../results/readResults';
import { testsById } from '../tests/tests';
import { readScoreSheet, scoreSheetsOf } from './scoreSheets';

export interface MadeFile {
  title: string;
  content: Buffer;
}

/** What a file covers: one class or a whole event, which the caller organises. */
export interface Scope {
  name: string;
  event: EventRow;
  classes: ClassRow[];
}

export async function classScope({ db }: Context, account: Account, classId: string): Promise<Scope> {
  const { event, theClass } = await managedClass(db, account, classId);
  return { name: theClass.name, event, classes: [theClass] };
}

export async function eventScope({ db }: Context, account: Account, eventId: string): Promise<Scope> {
  const event = await managedEvent(db, account, eventId);
  const all = db.select().from(classes).where(eq(classes.eventId, eventId));
  return { name: event.name, event, classes: await all.orderBy(classes.startTime, classes.arena, classes.name) };
}

/** The embedded database never yields by itself, so sync gets a turn after each class. */
async function classByClass<Item>(
  { event, classes }: Scope,
  read: (inEvent: ClassInEvent) => Promise<Item[]>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const theClass of classes) {
    items.push(...(await read({ event, theClass })));
    await nextTurn();
  }
  return items;
}

async function pdfOf(title: string, parts: Part[], whyEmpty: string): Promise<MadeFile> {
  if (parts.length === 0) throw conflict('nothing-to-print', whyEmpty);
  return { title, content: await makePdf(title, parts) };
}

export async function riderSheetPdf(context: Context, account: Account, entryId: string): Promise<MadeFile> {
  const ride = await readScoreSheet(context, account, entryId);
  const title = `${ride.result.horseName} ${ride.className} score sheet`;
  return { title, content: await makePdf(title, scoreSheetParts(ride)) };
}

export async function scoreSheetsPdf(context: Context, scope: Scope): Promise<MadeFile> {
  const rides = await classByClass(scope, async (inEvent) => {
    const [publication] = await currentPublications(context, [inEvent.theClass.id]);
    return publication ? scoreSheetsOf(context, inEvent, publication, publication.rows) : [];
  });
  return pdfOf(
    `${scope.name} score sheets`,
    rides.flatMap(scoreSheetParts),
    'Score sheets are ready once results are published.',
  );
}

/** One pile for each judge of each class, in running order. */
export async function blankSheetsPdf(context: Context, scope: Scope): Promise<MadeFile> {
  const parts = await classByClass(scope, async ({ event, theClass: { id, name: className, arena, testId } }) => {
    const rides = await ridesWhere(context, and(eq(entries.classId, id), eq(entries.status, 'confirmed')));
    const seats = await activeAssignments(context, eq(assignments.classId, id));
    const [test = null] = (await testsById(context, [testId])).values();
    return panelOf([], seats).flatMap((position) => {
      const judgeName = seats.find((seat) => seat.position === position)?.judgeName ?? null;
      return rides.map((ride) => blankSheetPart({ ...ride, event, className, arena, test, position, judgeName }));
    });
  });
  return pdfOf(
    `${scope.name} blank sheets`,
    parts,
    'There are no rides to make sheets for. Import the start list first.',
  );
}

const liveResults = (context: Context, scope: Scope): Promise<ClassResults[]> =>
  classByClass(scope, async (inEvent) => [await organiserResults(context, inEvent)]);

export async function resultsPdf(context: Context, scope: Scope): Promise<MadeFile> {
  const ridden = (await liveResults(context, scope)).filter(({ rows }) => rows.length > 0);
  const parts = ridden.map((results) => classResultsPart(scope.event, results, context.now()));
  return pdfOf(`${scope.name} results`, parts, 'There are no rides yet, so there are no results to print.');
}

function resultsAs(format: (table: ResultsTable) => Buffer | Promise<Buffer>) {
  return async (context: Context, scope: Scope): Promise<MadeFile> => {
    const results = await liveResults(context, scope);
    const rides = await classByClass(scope, async ({ theClass }) =>
      ridesWhere(context, eq(entries.classId, theClass.id)),
    );
    return { title: `${scope.name} results`, content: await format(resultsTable(results, rides)) };
  };
}

export const resultsCsv = resultsAs(asCsv);
export const resultsWorkbook = resultsAs(asWorkbook);
