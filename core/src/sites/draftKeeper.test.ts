import { describe, expect, it } from 'vitest';
import { DraftKeeper } from './draftKeeper';

const tidy = (fields) => ({ ...fields, title: fields.title.trim() });

function setUp() {
  const server = { record: { revision: 1, changedBy: null, fields: { title: 'Fees', body: 'Old' } } };
  function editor(name, kept = { saved: server.record, mine: server.record.fields, sent: null, theirs: null }) {
    const device = { kept: null, signal: 'good', during: () => {}, keeper: null };
    async function send(revision, fields) {
      if (device.signal === 'none') return { kind: 'unreachable' };
      if (device.signal === 'refused') return { kind: 'refused', message: 'No.' };
      if (revision !== server.record.revision) return { kind: 'behind', record: server.record };
      const record = (server.record = { revision: revision + 1, changedBy: name, fields });
      device.during();
      return device.signal === 'no replies' ? { kind: 'unreachable' } : { kind: 'saved', record };
    }
    const keep = async (next) => void (device.kept = structuredClone(next));
    device.keeper = new DraftKeeper({ fieldsOf: ({ fields }) => fields, tidy, send, keep, onChange() {} }, kept);
    return device;
  }
  return { server, editor, ann: editor('Ann'), bo: editor('Bo') };
}

function write({ keeper }, change) {
  keeper.edit(change);
  return keeper.save();
}

describe('a draft', () => {
  it('is saved tidied, while the field keeps the space just typed', async () => {
    const { server, ann } = setUp();
    expect(await write(ann, { title: 'Our ' })).toBe(true);
    expect([server.record.fields.title, ann.keeper.state.mine.title, ann.kept]).toEqual(['Our', 'Our ', null]);
  });

  it.each(['none', 'refused'])(
    'stays on the device when the save fails (%s), and goes after a restart',
    async (signal) => {
      const { server, editor, ann } = setUp();
      ann.signal = signal;
      expect(await write(ann, { body: 'New' })).toBe(false);
      expect(await editor('Ann', ann.kept).keeper.save()).toBe(true);
      expect(server.record.fields.body).toBe('New');
    },
  );

  it('does not clash with its own save whose reply was lost', async () => {
    const { server, ann } = setUp();
    ann.signal = 'no replies';
    await write(ann, { body: 'A' });
    ann.signal = 'good';
    expect(await write(ann, { body: 'AB' })).toBe(true);
    expect(server.record.fields.body).toBe('AB');
  });

  it('keeps what is typed during a save, even if a refresh overtakes the reply', async () => {
    const { server, ann } = setUp();
    ann.during = () => {
      ann.keeper.edit({ body: 'AB' });
      ann.keeper.hear(server.record);
    };
    expect(await write(ann, { body: 'A' })).toBe(false);
    expect(ann.keeper.state).toMatchObject({ mine: { body: 'AB' }, theirs: null });
  });

  it('ignores an older copy from a cache', async () => {
    const { server, ann } = setUp();
    const old = server.record;
    await write(ann, { body: 'New' });
    ann.keeper.hear(old);
    expect(ann.keeper.state.mine.body).toBe('New');
  });
});

describe('two editors', () => {
  it('who change different fields both keep their work', async () => {
    const { server, ann, bo } = setUp();
    await write(ann, { title: 'Fees 2027' });
    expect(await write(bo, { body: 'New' })).toBe(true);
    expect(server.record.fields).toEqual({ title: 'Fees 2027', body: 'New' });
  });

  it.each([
    [[], 'Bo’s, and more'],
    [['body'], 'Ann’s'],
  ])('who change the same field overwrite nothing until one chooses (taking %j)', async (taken, body) => {
    const { server, ann, bo } = setUp();
    await write(ann, { title: 'Fees 2027', body: 'Ann’s' });
    expect(await write(bo, { body: 'Bo’s' })).toBe(false);
    expect(await write(bo, { body: 'Bo’s, and more' })).toBe(false);
    expect(bo.keeper.clashes()).toEqual(['body']);
    expect([server.record.fields.body, bo.kept.mine.body]).toEqual(['Ann’s', 'Bo’s, and more']);

    bo.keeper.settle(taken);
    expect(await bo.keeper.save()).toBe(true);
    expect(server.record.fields).toEqual({ title: 'Fees 2027', body });
  });
});
