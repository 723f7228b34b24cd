import { labelledDateTime } from '@equestrian/core/time/zones';
import { describe, expect, it } from 'vitest';
import { startServer } from './support/server';
import { createShow } from './support/show';
import { fileForm } from './support/startLists';

const { origin } = await startServer();

/** Two days that end just before daylight saving begins, with a class and a timed ride on each. */
async function twoDayShow() {
  const show = await createShow(origin);
  const change = (details) => show.organiser.send('PATCH', show.path, details);
  await change({ startDate: '2027-10-01', endDate: '2027-10-02' });
  const closesAt = '2027-09-30T07:00:00.000Z';
  const friday = await show.addClass({ name: 'Prelim', startTime: '2027-09-30T23:00:00.000Z', closesAt });
  await show.addClass({ name: 'Novice', startTime: '2027-10-01T23:00:00.000Z', closesAt });
  const load = (...rows) =>
    show.organiser.post(`${show.path}/entries/import`, fileForm(['Class,Rider,Horse,Time', ...rows]));
  await load('Prelim,Ann,Ace,9:00', 'Novice,Bea,Bo,9:00');
  async function timetable() {
    const { classes, timezone } = await show.organiser.get(show.path);
    const at = (time) => time && labelledDateTime(time, timezone);
    return {
      classes: classes.map(({ startTime }) => at(startTime)),
      closes: at(classes[0].closesAt),
      rides: (await show.entries()).map(({ startTime }) => at(startTime)),
    };
  }
  return { show, friday, change, load, timetable };
}

describe("an event's timetable", () => {
  it('keeps its clock times on new days, across daylight saving', async () => {
    const { change, timetable } = await twoDayShow();
    await change({ startDate: '2027-10-08', endDate: '2027-10-09' });
    const times = ['Fri 8 Oct, 09:00 AEDT', 'Sat 9 Oct, 09:00 AEDT'];
    expect(await timetable()).toEqual({ classes: times, closes: 'Thu 7 Oct, 17:00 AEDT', rides: times });
  });

  it('keeps its clock times in a new zone', async () => {
    const { change, timetable } = await twoDayShow();
    await change({ timezone: 'Australia/Perth' });
    const times = ['Fri 1 Oct, 09:00 AWST', 'Sat 2 Oct, 09:00 AWST'];
    expect(await timetable()).toEqual({ classes: times, closes: 'Thu 30 Sep, 17:00 AWST', rides: times });
  });

  it('stays when a day is added, and refuses to lose a day that has a class', async () => {
    const { change, timetable } = await twoDayShow();
    const before = await timetable();
    expect((await change({ startDate: '2027-09-30' })).status).toBe(200);
    const refused = await change({ startDate: '2027-10-08', endDate: '2027-10-09' });
    expect(refused.status).toBe(422);
    expect(JSON.stringify(refused.body)).toContain('Novice would be on Sun 10 Oct 2027');
    expect(await timetable()).toEqual(before);
  });

  it("takes a class's rides to its new day", async () => {
    const { show, friday, timetable } = await twoDayShow();
    await show.organiser.patch(`/classes/${friday.id}`, { startTime: '2027-10-01T22:00:00.000Z' });
    expect((await timetable()).rides).toEqual(['Sat 2 Oct, 09:00 AEST', 'Sat 2 Oct, 09:00 AEST']);
  });

  it('starts a class with its first imported ride, unless some have no time', async () => {
    const { load, timetable } = await twoDayShow();
    await load('Prelim,Ann,Ace,13:37', 'Prelim,Cy,Cob,13:30', 'Novice,Bea,Bo,15:00', 'Novice,Di,Dot,');
    expect((await timetable()).classes).toEqual(['Fri 1 Oct, 13:30 AEST', 'Sat 2 Oct, 09:00 AEST']);
  });
});
