import { randomUUID } from 'node:crypto';
import type { SheetContent } from '@equestrian/core/api/sheets';
import type { Answer, JudgingSession } from '../../../frontend/offline/ports';
import { startSession } from '../../src/services/accounts/sessions';
import { transact } from '../../src/services/context';
import { insertRides } from '../../src/services/entries/insertRides';
import type { startServer } from '../support/server';
import { createShow, plainMovements } from '../support/show';
import { backupsOf } from './backups';
import type { Chance } from './chance';

const RIDES = 5;

export interface Call {
  url: string;
  method?: 'PATCH' | 'PUT';
  token?: string;
  body?: object;
}

export interface ServerSheets {
  versions: {
    sheetId: string;
    content: SheetContent;
    counted: boolean;
    flagged: boolean;
    author: string;
    source: string;
    isAmendment: boolean;
    /** A judge's sheet whose marks were relayed first. */
    addsWords: boolean;
  }[];
  drafts: { sheetId: string; content: SheetContent }[];
}

type App = Awaited<ReturnType<typeof startServer>>;

/** One class with judges at C and E, who each have an account. Set up once, and rolled back to for every seed. */
async function setUpShow(app: App) {
  const show = await createShow(app.origin);
  const movements = plainMovements(3);
  const theClass = await show.addClass({ test: { movements } });
  const correctedTest = await show.addTest({ name: 'Corrected test', movements });
  const rides = Array.from({ length: RIDES }, (_, index) => ({
    ...{ id: randomUUID(), riderId: randomUUID(), horseId: randomUUID() },
    ...{ classId: theClass.id, drawOrder: index + 1 },
  }));
  await transact(app.context, (work) =>
    insertRides(work, show.event.id, {
      riders: rides.map(({ riderId, drawOrder }) => ({ id: riderId, name: `Rider ${drawOrder}`, email: null })),
      horses: rides.map(({ horseId, drawOrder }) => ({ id: horseId, name: `Horse ${drawOrder}` })),
      bridleNumbers: rides.map(({ horseId, drawOrder }) => ({ horseId, number: drawOrder })),
      entries: rides,
    }),
  );
  const judges = [];
  for (const position of ['C', 'E']) {
    const account = await app.provedAccount({});
    const judge = await show.addJudge([theClass], { position, email: account.email });
    await app.emailTo(account.email, /judg/i);
    judges.push({ id: judge.id, account });
  }
  await show.setStatus('running');
  return { show, theClass, correctedTest, rides, judges };
}

/** The real API, called in-process. */
export async function showServer(app: App) {
  const { show, theClass, correctedTest, rides, judges } = await setUpShow(app);
  const newBackup = await backupsOf(app.engine);
  const [morning, latest] = [await newBackup('morning'), await newBackup('latest')];
  const eventId: string = show.event.id;
  let backup = morning;
  let day = 0;

  async function call({ url, token, body, method }: Call): Promise<Answer> {
    const reply = await app.server.inject({
      method: method ?? (body ? 'POST' : 'GET'),
      url: `/api${url}`,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body,
      // Each seed is another showground, with its own allowance of sign-ins.
      remoteAddress: `10.${(day >> 16) & 255}.${(day >> 8) & 255}.${day & 255}`,
    });
    return { status: reply.statusCode, body: reply.body ? reply.json() : null };
  }

  const asOrganiser = (request: Call) => call({ body: {}, ...request, token: show.organiser.token });
  const bodyOf = async (answer: Promise<Answer>) => (await answer).body as { token: string; code: string };

  async function signInTablet(judgeId: string | null) {
    if (!judgeId) return { token: (await bodyOf(asOrganiser({ url: `${show.path}/tablet` }))).token, eventId, judgeId };
    const { code } = await bodyOf(asOrganiser({ url: `${show.path}/judges/${judgeId}/code` }));
    return { token: (await bodyOf(call({ url: '/auth/tablet', body: { code } }))).token, eventId, judgeId };
  }

  const morningSessions = await Promise.all([...judges.map(({ id }) => id), null].map(signInTablet));
  const signInOrganiser = async (): Promise<JudgingSession> => {
    const userId = show.organiser.id;
    return { token: await startSession(app.context, { userId }), userId };
  };
  const deskSession = await signInOrganiser();
  await morning.take();

  return {
    eventId,
    judgeIds: judges.map(({ id }) => id) as [string, string],
    morningSessions,
    deskSession,
    signInOrganiser,
    now: app.context.now,
    passTime: (milliseconds: number) => (app.clock.offset += milliseconds),
    call,

    async reset() {
      day += 1;
      app.clock.offset = 0;
      backup = morning;
      await morning.restore();
      if (day % 20 === 0) await app.engine.executeSql('vacuum');
    },

    async backUp() {
      backup = latest;
      await latest.take();
    },

    async restore() {
      await backup.restore();
      await app.engine.executeSql('update server set epoch = gen_random_uuid()');
    },

    async signIn(judgeId: string | null, route: 'code' | 'account'): Promise<JudgingSession> {
      const account = judges.find(({ id }) => id === judgeId)?.account;
      if (account && route === 'account') {
        return { token: await startSession(app.context, { userId: account.id }), userId: account.id };
      }
      return signInTablet(judgeId);
    },

    /** The server may refuse any of these, as it would an organiser. */
    changeShow(chance: Chance) {
      const changes: Call[] = [
        { method: 'PATCH', url: `/entries/${chance.pick(rides)?.id}`, body: { status: 'scratched' } },
        { method: 'PATCH', url: `/classes/${theClass.id}`, body: { testId: correctedTest.id } },
        { method: 'PATCH', url: show.path, body: { status: 'completed' } },
        {
          method: 'PUT',
          url: `${show.path}/judges/${judges[1]?.id}`,
          body: { name: 'Judge E', email: judges[1]?.account.email, assignments: [] },
        },
      ];
      return asOrganiser(chance.pick(changes) as Call);
    },

    addReserveJudge: (name: string) => asOrganiser({ url: `${show.path}/judges`, body: { name, assignments: [] } }),

    async sheets(): Promise<ServerSheets> {
      const versions = await app.engine.executeSql(`
        select v.sheet_id as "sheetId", v.content, j.name as author, v.source,
          v.reason is not null as "isAmendment", v.origin_id is not null as "addsWords",
          exists (select from counted_sheets where version_id = v.id) as counted,
          exists (select from flags where version_id = v.id and decision is null) as flagged
        from sheet_versions v left join judges j on j.id = v.judge_id`);
      const drafts = await app.engine.executeSql('select sheet_id as "sheetId", content from drafts');
      return { versions: versions.rows, drafts: drafts.rows } as ServerSheets;
    },
  };
}

export type ShowServer = Awaited<ReturnType<typeof showServer>>;
