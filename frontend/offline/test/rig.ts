import type { EventDownload, SheetUpload, SyncRequest } from '@equestrian/core/api/sheets';
import { createEngine, type JudgingEngine } from '../engine';
import type { Answer, JudgingSession, Transport } from '../ports';
import { folderIdOf, type SheetRef } from '../storage/keys';
import { ManualClock, settle } from './manualClock';
import { Disk, type Operation } from './memoryStorage';
import { EPOCH, EVENT, JUDGE, marked, SERVER, sheetId, SHOW_DAY, showOf, uuid } from './show';

export const FOLDER = folderIdOf({ serverId: SERVER, eventId: EVENT, judgeId: JUDGE });
export const TABLET: JudgingSession = { token: 'tablet', eventId: EVENT, judgeId: JUDGE };

export const ride = (index: number, folderId = FOLDER): SheetRef => ({ folderId, sheetId: sheetId(index) });
export const refusal = (status: number, message = 'No.'): Answer => ({ status, body: { code: 'refused', message } });

/** One device, and a server whose answers a test can script. The simulation uses the real one. */
export class Rig {
  readonly disk = new Disk();
  readonly clock = new ManualClock(Date.parse(SHOW_DAY));
  readonly server = { serverId: SERVER, epoch: EPOCH, now: SHOW_DAY };
  readonly requests: (SyncRequest & { token: string })[] = [];
  sessions = [TABLET];
  online = true;
  healthChecks = 0;
  assigned: unknown[] = [];
  fails: (operation: Operation, key: string) => boolean | 'after writing' = () => false;
  answer: (request: SyncRequest, token: string) => Answer | Promise<Answer> = (request) => this.reply(request);
  private show = showOf(0);
  private ids = 900_000;

  readonly transport: Transport = {
    health: async () => {
      this.healthChecks += 1;
      return this.ok({ ...this.server, status: 'ok', demo: false, sendsMail: false });
    },
    assignedEvents: async () => this.ok({ items: this.assigned, next: null }),
    download: async () => this.ok(this.show),
    sync: async (token, request) => {
      this.requests.push({ ...request, token });
      return this.answer(request, token);
    },
  };

  reply({ sheets }: SyncRequest, result: (sheet: SheetUpload) => object = () => ({})): Answer {
    const results = sheets.map((sheet) => ({
      id: sheet.id,
      revision: sheet.revision,
      result: 'saved',
      ...result(sheet),
    }));
    return this.ok({ ...this.server, results });
  }

  sent(): SheetUpload[] {
    return this.requests.flatMap(({ sheets }) => sheets);
  }

  /** Opens the app, or another tab of it. */
  async launch(): Promise<JudgingEngine> {
    const storage = this.disk.connect(async (operation, key, perform) => {
      const failure = this.fails(operation, key);
      if (failure === true) throw new Error('Storage failed.');
      const result = perform();
      if (failure) throw new Error('Storage failed, or so it says.');
      return result;
    });
    const { clock, transport } = this;
    const engine = createEngine({
      storage,
      clock,
      transport,
      newId: () => uuid(this.ids++),
      sessions: async () => this.sessions,
    });
    await engine.store.open();
    return engine;
  }

  download(engine: JudgingEngine, show: EventDownload, session = TABLET): Promise<string> {
    this.show = show;
    return engine.download(session, { eventId: EVENT });
  }

  private ok(body: unknown): Answer {
    if (!this.online) throw new Error('No signal.');
    return { status: 200, body };
  }
}

export async function downloaded(show = showOf(3)): Promise<JudgingEngine & { rig: Rig; folderId: string }> {
  const rig = new Rig();
  const engine = await rig.launch();
  return { ...engine, rig, folderId: await rig.download(engine, show) };
}

export async function submit({ actions }: Pick<JudgingEngine, 'actions'>, ...refs: SheetRef[]): Promise<void> {
  for (const ref of refs) {
    const problem = actions.edit(ref, marked(7, 7, 7)) ?? actions.submit(ref);
    if (problem) throw new Error(problem);
  }
  await settle();
}
