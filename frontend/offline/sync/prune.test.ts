import { DAY } from '@equestrian/core/time/durations';
import { describe, expect, it } from 'vitest';
import { DEVICE_KEY } from '../storage/keys';
import { downloaded, FOLDER, ride, submit, type Rig } from '../test/rig';
import { marked, sheetId, SHOW_DAY, uuid } from '../test/show';

const daysOn = (days: number): number => Date.parse(SHOW_DAY) + days * DAY;

async function keptAfter(rig: Rig, days: number) {
  rig.server.now = new Date(daysOn(days)).toISOString();
  await (await rig.launch()).sender.send();
  return (await rig.launch()).store.folder(FOLDER)?.sheets.map((sheet) => [sheet.sheetId, sheet.status]);
}

describe('sent sheets', () => {
  it('stay 30 days, and then go with their event and signature', async () => {
    const app = await downloaded();
    app.actions.sign(FOLDER, 'M1 1L2 2');
    await submit(app, ride(0));
    expect(await keptAfter(app.rig, 29)).toContainEqual([sheetId(0), 'sent']);
    expect(await keptAfter(app.rig, 31)).toBeUndefined();
    expect([...app.rig.disk.texts.keys()]).toEqual([DEVICE_KEY]);
  });

  it("take no notice of the tablet's clock", async () => {
    const app = await downloaded();
    app.rig.clock.origin = daysOn(-4000);
    await submit(app, ride(0));
    app.rig.clock.origin = daysOn(4000);
    expect(await keptAfter(app.rig, 1)).toContainEqual([sheetId(0), 'sent']);
  });

  it('start their 30 days again when the server is restored', async () => {
    const app = await downloaded();
    await submit(app, ride(0));
    app.rig.server.epoch = uuid(77);
    expect(await keptAfter(app.rig, 40)).toContainEqual([sheetId(0), 'sent']);
    expect(app.rig.sent()).toHaveLength(2);
  });

  it('leave drafts and unsent sheets behind them, however old', async () => {
    const app = await downloaded();
    await submit(app, ride(0));
    app.rig.sessions = [];
    await submit(app, ride(1));
    app.actions.edit(ride(2), marked(5));
    await app.store.flush();
    expect(await keptAfter(app.rig, 4000)).toEqual([
      [sheetId(1), 'waiting'],
      [sheetId(2), 'draft'],
    ]);
  });
});
