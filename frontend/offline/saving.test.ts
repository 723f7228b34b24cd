import { describe, expect, it, vi } from 'vitest';
import { sheetKey } from './storage/keys';
import { settle } from './test/manualClock';
import { downloaded, FOLDER, ride, submit } from './test/rig';
import { marked, showOf } from './test/show';

describe('saving', () => {
  it('shows a mark at once, and calls it saved only once it is stored', async () => {
    const { rig, store, actions } = await downloaded();
    actions.edit(ride(0), marked(6.5));
    expect(store.sheet(ride(0))).toMatchObject({ content: marked(6.5), saveState: 'saving', status: 'draft' });
    await settle();
    expect(store.sheet(ride(0))?.saveState).toBe('saved');
    expect((await rig.launch()).store.sheet(ride(0))?.content).toEqual(marked(6.5));
  });

  it('keeps the last of many quick marks', async () => {
    const { rig, actions } = await downloaded();
    for (let mark = 0; mark <= 10; mark += 0.5) {
      actions.edit(ride(0), marked(mark));
      await Promise.resolve();
    }
    await settle();
    expect((await rig.launch()).store.sheet(ride(0))?.content).toEqual(marked(10));
  });

  it('shows a failed write, and retries it unasked', async () => {
    const { rig, store, actions } = await downloaded();
    rig.fails = (operation) => operation === 'replace';
    actions.edit(ride(0), marked(7));
    await rig.clock.advance(5000);
    expect(store.sheet(ride(0))).toMatchObject({ content: marked(7), saveState: 'failed' });
    expect(store.state().failing).toBe(true);

    rig.fails = () => false;
    await rig.clock.advance(1000);
    expect(store.state().failing).toBe(false);
    expect((await rig.launch()).store.sheet(ride(0))?.content).toEqual(marked(7));
  });

  it("does not take its own write, wrongly reported as failed, for another tab's", async () => {
    const { rig, store, actions } = await downloaded();
    rig.fails = (operation) => operation === 'replace' && 'after writing';
    actions.edit(ride(0), marked(7));
    await settle();
    rig.fails = () => false;
    actions.edit(ride(0), marked(7, 8));
    await settle();
    expect(store.sheet(ride(0))).toMatchObject({ content: marked(7, 8), saveState: 'saved', setAside: [] });
  });

  it('writes one key for a mark, and leaves the running order and other sheets alone', async () => {
    const { rig, store, actions } = await downloaded(showOf(600));
    actions.edit(ride(5), marked(7));
    await settle();
    const [folder, woken, touched] = [store.folder(FOLDER), vi.fn(), new Set()];
    store.watchOverview(woken);
    store.watchSheet(ride(6), woken);
    rig.fails = (_operation, key) => !touched.add(key);

    actions.edit(ride(5), marked(7, 8));
    await settle();
    expect([...touched]).toEqual([sheetKey(ride(5))]);
    expect(woken).not.toHaveBeenCalled();
    expect(store.folder(FOLDER)).toBe(folder);
  });
});

describe('reading', () => {
  it.each([
    ['cut short', (text: string) => text.slice(0, 40)],
    ['emptied', () => ''],
    ['written by a newer app', (text: string) => text.replace('"format":1', '"format":2')],
  ])('never takes a sheet that was %s for a blank one', async (_name, damage) => {
    const { rig, actions } = await downloaded();
    actions.edit(ride(0), marked(7));
    await settle();
    const text = damage(rig.disk.texts.get(sheetKey(ride(0))) ?? '');
    rig.disk.texts.set(sheetKey(ride(0)), text);

    const app = await rig.launch();
    expect(app.store.sheet(ride(0))).toMatchObject({ status: 'unreadable', locked: true });
    expect(app.actions.edit(ride(0), marked(1))).toMatch(/cannot read/);
    actions.edit(ride(0), marked(2));
    await settle();
    expect(rig.disk.texts.get(sheetKey(ride(0)))).toBe(text);
    expect((await app.rescueFile()).unreadable).toEqual([{ key: sheetKey(ride(0)), text }]);
  });

  it.each(['keys', 'read'])('tries again after %s fails', async (failing) => {
    const { rig, actions } = await downloaded();
    actions.edit(ride(0), marked(7));
    await settle();
    rig.fails = (operation) => operation === failing;
    const app = await rig.launch();
    expect(app.store.state()).not.toMatchObject({ phase: 'ready', unreadable: 0 });
    expect(app.actions.edit(ride(0), marked(1))).not.toBeNull();

    rig.fails = () => false;
    await rig.clock.advance(3000);
    expect(app.store.state()).toEqual({ phase: 'ready', failing: false, unreadable: 0 });
    expect(app.store.sheet(ride(0))?.content).toEqual(marked(7));
  });

  it('reports storage that will not take a trial value', async () => {
    const { rig, isWritable } = await downloaded();
    const keys = [...rig.disk.texts.keys()];
    expect(await isWritable()).toBe(true);
    expect([...rig.disk.texts.keys()]).toEqual(keys);
    rig.fails = (operation) => operation === 'replace';
    expect(await isWritable()).toBe(false);
  });
});

describe('two tabs on one sheet', () => {
  it("shows each the other's marks", async () => {
    const first = await downloaded();
    const second = await first.rig.launch();
    first.actions.edit(ride(0), marked(7));
    await settle();
    expect(second.store.sheet(ride(0))).toMatchObject({ content: marked(7), setAside: [] });
  });

  it("reads the other's submission again when the first try fails", async () => {
    const first = await downloaded();
    const { rig } = first;
    const second = await rig.launch();
    first.actions.edit(ride(0), marked(7));
    await settle();
    rig.online = false;
    rig.fails = (operation) => operation === 'read';
    await submit(first, ride(0));
    rig.fails = () => false;
    await rig.clock.advance(3000);
    expect(second.store.sheet(ride(0))).toMatchObject({ status: 'waiting', content: marked(7, 7, 7) });
  });

  async function outOfTouch() {
    const first = await downloaded();
    first.rig.disk.announces = false;
    first.rig.online = false;
    return { rig: first.rig, first, second: await first.rig.launch() };
  }

  it('sets aside marks that a tab had not seen, until someone chooses', async () => {
    const { rig, first, second } = await outOfTouch();
    first.actions.edit(ride(0), marked(7, 7));
    await settle();
    second.actions.edit(ride(0), marked(4));
    await settle();
    const { store, actions } = await rig.launch();
    expect(store.sheet(ride(0))).toMatchObject({ content: marked(4), setAside: [marked(7, 7)], hasSetAside: true });

    actions.restoreVersion(ride(0), marked(7, 7));
    expect(store.sheet(ride(0))).toMatchObject({ content: marked(7, 7), setAside: [marked(4)] });
    actions.discardVersion(ride(0), marked(4));
    expect(store.sheet(ride(0))).toMatchObject({ content: marked(7, 7), setAside: [] });
  });

  it('never unlocks a sheet that the other tab submitted', async () => {
    const { first, second } = await outOfTouch();
    await submit(first, ride(0));
    second.actions.edit(ride(0), marked(4));
    await settle();
    expect(second.store.sheet(ride(0))).toMatchObject({
      locked: true,
      content: marked(7, 7, 7),
      setAside: [marked(4)],
    });
  });

  it('sends both when both submit', async () => {
    const { rig, first, second } = await outOfTouch();
    await submit(first, ride(0));
    second.actions.edit(ride(0), marked(4, 4, 4));
    second.actions.submit(ride(0));
    await settle();
    rig.online = true;
    await (await rig.launch()).sender.send();
    expect(rig.sent()).toMatchObject([marked(7, 7, 7), marked(4, 4, 4)]);
  });

  it('does not undo a mark by filing a receipt', async () => {
    const { rig, first, second } = await outOfTouch();
    first.actions.edit(ride(0), marked(7));
    await settle();
    await second.store.reread();
    first.actions.edit(ride(0), marked(7, 8));
    await settle();
    rig.online = true;
    await second.sender.send();
    expect((await rig.launch()).store.sheet(ride(0))).toMatchObject({ content: marked(7, 8), setAside: [] });
  });
});
