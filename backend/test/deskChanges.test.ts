import { describe, expect, it } from 'vitest';
import { deskAndTablet } from './support/desk';
import { startServer } from './support/server';
import { plainMovements } from './support/show';

const { origin } = await startServer();

const marked = (mark, rest = {}) => ({
  marks: [1, 2, 3, 4, 5].map((no) => ({ no, mark })),
  errors: 0,
  technicalPenalty: 0,
  ...rest,
});
const percentage = (typedPercent) => marked(0, { marks: [], typedPercent });
const correction = (mark) => ({ kind: 'type', content: marked(mark), reason: 'Misread' });
const voiding = { kind: 'void', reason: 'Wrong horse' };
const sources = ({ versions }) => versions.map(({ source }) => source);

describe('a correction', () => {
  it('counts, keeps the comments and the original, and outlasts a late repeat', async () => {
    const { entry, worded, submit, relay, change, history, percents, reasons } = await deskAndTablet(origin);
    await submit(worded(entry, 7));
    await change(entry, correction(8));
    await submit(worded(entry, 7));
    await relay(worded(entry, 7));
    expect([await percents(), await reasons()]).toEqual([[80, null], []]);
    const { versions, countedId } = await history(entry);
    expect(versions).toMatchObject([
      { source: 'judge', judgeName: 'Judge C', addedByName: null },
      { source: 'corrected', id: countedId, reason: 'Misread', addedByName: 'Olive Organiser' },
    ]);
    expect(versions.map(({ content }) => content.marks[0])).toEqual(
      [7, 8].map((mark) => ({ no: 1, mark, comment: 'Straight' })),
    );
  });

  it("of relayed marks stands when the judge's sheet comes, and takes its comments", async () => {
    const { entry, worded, submit, relay, change, percents, reasons, counted } = await deskAndTablet(origin);
    await relay(worded(entry, 7));
    await change(entry, correction(8));
    expect([await submit(worded(entry, 7)), await percents(), await reasons()]).toEqual([['saved'], [80, null], []]);
    expect((await counted(entry)).content.marks[0]).toEqual({ no: 1, mark: 8, comment: 'Straight' });
  });

  it("of a slip in typing takes the words of the judge's sheet that agrees with it", async () => {
    const { entry, worded, submit, change, reasons, counted } = await deskAndTablet(origin);
    await change(entry, { kind: 'type', content: marked(7) });
    await change(entry, correction(8));
    expect([await submit(worded(entry, 8)), await reasons()]).toEqual([['saved'], []]);
    expect((await counted(entry)).content.marks[0]).toEqual({ no: 1, mark: 8, comment: 'Straight' });
  });

  it('is taken from only one of two people who saw the same sheet', async () => {
    const { show, entry, worded, submit, history } = await deskAndTablet(origin);
    await submit(worded(entry, 7));
    const { countedId: seen, sheetId } = await history(entry);
    const replies = await Promise.all(
      [8, 9].map((mark) => show.organiser.send('POST', `/sheets/${sheetId}/changes`, { seen, ...correction(mark) })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(sources(await history(entry))).toEqual(['judge', 'corrected']);
  });

  it('needs a reason, a difference and every mark', async () => {
    const { entry, worded, submit, change, percents } = await deskAndTablet(origin);
    await submit(worded(entry, 7));
    await expect(change(entry, { ...correction(8), reason: ' ' })).rejects.toThrow('Enter the reason');
    await expect(change(entry, correction(7))).rejects.toThrow('already count');
    await expect(change(entry, correction(null))).rejects.toThrow('Give a mark');
    expect(await percents()).toEqual([70, null]);
  });

  it('cannot be displaced by accepting a flag from an old screen', async () => {
    const { show, entry, worded, submit, change, settle, percents, reasons } = await deskAndTablet(origin);
    await submit(worded(entry, 7), worded(entry, 6));
    const [{ counted }] = await show.flags();
    await change(entry, correction(8));
    await expect(settle({ accept: true, seen: counted.id })).rejects.toThrow('sheet-changed');
    expect([await percents(), await reasons()]).toEqual([[80, null], ['differs']]);
  });
});

describe('a void', () => {
  it('leaves the sheet missing, with no old draft, and a new submission waits for the organiser', async () => {
    const { entry, worded, submit, change, settle, history, percents, reasons, counted } = await deskAndTablet(origin);
    await submit(worded(entry, 7, { status: 'draft' }), worded(entry, 7));
    await change(entry, voiding);
    await submit(worded(entry, 7));
    expect([await percents(), await reasons(), (await counted(entry)).status]).toEqual([[null, null], [], 'blank']);

    expect([await submit(worded(entry, 6)), await reasons()]).toEqual([['flagged'], ['voided']]);
    await settle({ accept: true });
    expect(await percents()).toEqual([60, null]);
    expect((await history(entry)).versions.at(-1).flag).toMatchObject({
      decision: 'accepted',
      settledByName: 'Olive Organiser',
    });
  });
});

describe('a move', () => {
  const moveTo = (entry, seenThere = null) => ({ kind: 'move', to: `${entry.id}-C`, seenThere, reason: 'Rode early' });

  it('takes the marks, and words that come later, to the other ride', async () => {
    const { entries, entry, worded, submit, relay, change, history, percents, counted } = await deskAndTablet(origin);
    await relay(worded(entry, 7));
    await change(entry, moveTo(entries[1]));
    await submit(worded(entry, 7));
    expect(await percents()).toEqual([null, 70]);
    expect((await counted(entries[1])).content.marks[0].comment).toBe('Straight');
    expect((await history(entry)).versions[1].reason).toBe('Moved to No. 2 at C: Rode early');
  });

  it('swaps with a sheet that was seen there, and with no other', async () => {
    const { entries, entry, worded, submit, change, history, percents } = await deskAndTablet(origin);
    await submit(worded(entry, 7), worded(entries[1], 6));
    await expect(change(entry, moveTo(entries[1]))).rejects.toThrow('sheet-changed');
    await change(entry, moveTo(entries[1], (await history(entries[1])).countedId));
    expect(await percents()).toEqual([60, 70]);
  });

  it("goes to no other class, unjudged position, scratched ride or other club's ride", async () => {
    const { show, entries, entry, worded, submit, change, percents } = await deskAndTablet(origin);
    await submit(worded(entry, 7));
    const [elsewhere] = await show.addRides(await show.addClass(), 1);
    await expect(change(entry, moveTo(elsewhere))).rejects.toThrow('in this class');
    await expect(change(entry, { ...moveTo(entry), to: `${entry.id}-E` })).rejects.toThrow('no judge at E');
    await expect(change(entry, moveTo((await deskAndTablet(origin)).entry))).rejects.toThrow('403');
    await show.organiser.patch(`/entries/${entries[1].id}`, { status: 'scratched' });
    await expect(change(entry, moveTo(entries[1]))).rejects.toThrow('scratched');
    expect((await percents())[0]).toBe(70);
  });
});

it("averages a paper sheet with another judge's typed percentage", async () => {
  const { show, theClass, entry, change, percents } = await deskAndTablet(origin);
  await show.addJudge([theClass], { position: 'E' });
  await change(entry, { kind: 'type', content: marked(7, { errors: 1 }) });
  await show.organiser.post(`/sheets/${entry.id}-E/changes`, { kind: 'type', seen: null, content: percentage(71.125) });
  expect(await percents()).toEqual([68.563, null]);
});

describe('rescoring', () => {
  const doubled = plainMovements(5).map((each) => ({ ...each, coefficient: each.no === 1 ? 2 : 1 }));
  async function corrected(rides, test = {}) {
    const ready = await deskAndTablet(origin, { rides });
    const { show, theClass } = ready;
    const edition = await show.organiser.put(`/tests/${theClass.testId}`, {
      name: 'Practice test',
      movements: doubled,
      ...test,
    });
    const rescore = (testId = edition.id) => show.organiser.post(`/classes/${theClass.id}/rescore`, { testId });
    return { ...ready, edition, rescore };
  }
  const MARKS = [10, 7, 7, 7, 7];

  it('keeps the marks of sheets that are in, flagged, in draft or still on a tablet', async () => {
    const { entries, judge, edition, worded, submit, change, settle, rescore, percents, reasons } = await corrected(5);
    const [counted, flagged, late, typed, draft] = entries;
    await submit(
      worded(counted, MARKS),
      worded(flagged, 6),
      worded(flagged, MARKS),
      worded(draft, [9], { status: 'draft' }),
    );
    await change(typed, { kind: 'type', content: percentage(65) });
    expect(await percents()).toEqual([76, 60, null, 65, null]);

    expect([await rescore(), await rescore()]).toEqual([
      { rescored: 2, typedPercents: 1 },
      { rescored: 0, typedPercents: 0 },
    ]);
    expect(await submit(worded(late, MARKS), worded(counted, MARKS))).toEqual(['saved', 'saved']);
    await settle({ accept: true });
    expect([await percents(), await reasons()]).toEqual([[80, 80, 80, 65, null], []]);
    const { download } = await judge.newTablet();
    expect([download.classes[0].testId, download.sheets[4].content.marks[0].mark]).toEqual([edition.id, 9]);
  });

  it("prices each technical fault at the new edition's rate", async () => {
    const { entries, worded, submit, rescore, percents, reasons } = await corrected(2, {
      technicalStep: 0.5,
      technicalUnit: 'percent',
    });
    const [before, after] = entries.map((entry) => worded(entry, MARKS, { technicalPenalty: 4 }));
    await submit(before);
    await rescore();
    await submit(before, after, after);
    expect([await percents(), await reasons()]).toEqual([[79, 79], []]);
  });

  it('is refused for other movements, another test, or a ride left half marked', async () => {
    const longer = await corrected(1, { movements: plainMovements(6) });
    await expect(longer.rescore()).rejects.toThrow('no longer line up');
    await expect(longer.rescore((await longer.show.addTest()).id)).rejects.toThrow('later edition');

    const { show, theClass, entry, worded, submit, rescore } = await corrected(1, { errorPenalties: [2, 4, 8] });
    await submit(worded(entry, [7], { errors: 3 }));
    await expect(rescore()).rejects.toThrow('eliminated part-way');
    expect((await show.organiser.get(`/classes/${theClass.id}/editions`)).test.id).toBe(theClass.testId);
  });
});
