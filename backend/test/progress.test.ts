import { expect, it } from 'vitest';
import { register } from './support/client';
import { startServer } from './support/server';
import { readyToJudge } from './support/show';

const { origin } = await startServer();

it("counts each class's sheets and flags, and notices a change after publishing", async () => {
  const { show, theClass, entries, tablet, judge } = await readyToJudge(origin, { rides: 3 });
  const empty = await show.addClass();
  const progress = async () => (await show.organiser.get(`${show.path}/progress`)).items;
  const untouched = { sheetsIn: 0, missingSheets: 0, openFlags: 0, changedSincePublished: false, publication: null };

  await tablet.sync(tablet.upload(entries[0], 7), tablet.upload(entries[1], 6, { status: 'draft' }));
  expect(await progress()).toEqual([
    { ...untouched, classId: theClass.id, sheetsIn: 1, missingSheets: 2 },
    { ...untouched, classId: empty.id },
  ]);

  await show.publish(theClass, { provisional: true });
  expect((await progress())[0]).toMatchObject({ changedSincePublished: false, publication: { provisional: true } });

  const other = await judge.newTablet();
  await other.sync(other.upload(entries[0], 5), other.upload(entries[2], 8));
  expect((await progress())[0]).toMatchObject({
    sheetsIn: 2,
    missingSheets: 1,
    openFlags: 1,
    changedSincePublished: true,
  });
});

it("is for the event's organisers alone", async () => {
  const { show, tablet } = await readyToJudge(origin);
  for (const caller of [await register(origin), tablet.api]) {
    expect([403, 404]).toContain((await caller.send('GET', `${show.path}/progress`)).status);
  }
});
