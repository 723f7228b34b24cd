// A class with its judge's tablet and the organiser's desk, for the tests of what the desk does.
import { randomUUID } from 'node:crypto';
import { openTablet, readyToJudge } from './show';

export async function deskAndTablet(origin, options = {}) {
  const ready = await readyToJudge(origin, options);
  const { show, theClass, entries, tablet, judge } = ready;
  const signature = { id: randomUUID(), path: 'M1 1L2 2' };
  const desk = await openTablet(show.organiser, show.event.id, '?whole=true');
  const history = (entry) => show.organiser.get(`/sheets/${entry.id}-C`);
  return {
    ...ready,
    desk,
    signature,
    entry: entries[0],
    history,
    /** The judge's own sheet, with a comment and a signature. */
    worded(entry, mark, rest = {}) {
      const sheet = tablet.upload(entry, mark, { signatureId: signature.id, judgeId: judge.id, ...rest });
      return { ...sheet, marks: sheet.marks.map((row) => ({ ...row, comment: row.no === 1 ? 'Straight' : '' })) };
    },
    submit: async (...sheets) => (await tablet.send(sheets, { signatures: [signature] })).map(({ result }) => result),
    relay: (...sheets) => desk.sync(...sheets.map((sheet) => ({ ...sheet, source: 'relayed' }))),
    /** Corrects, voids or moves the sheet from C as it stands now. */
    change: async (entry, change) =>
      show.organiser.post(`/sheets/${entry.id}-C/changes`, { seen: (await history(entry)).countedId, ...change }),
    async percents() {
      const { rows } = await show.results(theClass);
      return entries.map(({ id }) => rows.find(({ entryId }) => entryId === id)?.percent);
    },
    reasons: async () => (await show.flags()).map(({ reason }) => reason),
    settle: async (decision) => show.organiser.post(`/flags/${(await show.flags())[0].id}/settle`, decision),
    counted: async (entry) =>
      (await tablet.api.get(`${show.path}/sheets`)).sheets.find(({ entryId }) => entryId === entry.id),
    spare: (sheet) => ({
      ...sheet,
      id: `spare-${randomUUID()}`,
      ride: undefined,
      spare: { classId: theClass.id, testId: theClass.testId, position: 'C', bridleNo: 77 },
    }),
  };
}
