import { describe, expect, it } from 'vitest';
import { downloaded, ride, submit } from '../test/rig';
import { at, CLASS, JUDGE, marked, OTHER_JUDGE, showOf } from '../test/show';
import { asHeld, firstUnfinished, progressOf } from './runningOrder';

describe('the running order', () => {
  it('offers the first unfinished ride, passing over scratchings that have no marks', async () => {
    const show = showOf(4);
    at(show.sheets, 1).scratched = true;
    const engine = await downloaded(show);
    const sheets = () => at(engine.store.folders(), 0).sheets;
    await submit(engine, ride(0));
    expect(firstUnfinished(sheets())?.ride.bridleNo).toBe(3);
    expect(progressOf(sheets())).toEqual({ submitted: 1, rides: 3 });

    engine.actions.edit(ride(1), marked(6));
    expect(firstUnfinished(sheets())?.ride.bridleNo).toBe(2);
    await submit(engine, ride(1), ride(2), ride(3));
    expect(firstUnfinished(sheets())).toBeUndefined();
    expect(progressOf(sheets())).toEqual({ submitted: 4, rides: 4 });
  });

  it('shows a whole-event tablet one position of a panel: the holder’s, or the replaced judge’s', async () => {
    const show = showOf(2, null);
    at(show.judges, 1).assignments = [{ classId: CLASS, position: 'E' }];
    show.sheets.push(...show.sheets.map((each) => ({ ...each, id: `${each.entryId}-E`, position: 'E' as const })));
    const { store, actions, folderId } = await downloaded(show);
    const positions = (replaced?: string) =>
      asHeld(at(store.folders(), 0), replaced).sheets.map((sheet) => sheet.ride.position);

    expect(positions()).toEqual(['C', 'C', 'E', 'E']);
    actions.handTo(folderId, { id: JUDGE, name: 'Marion Vale' });
    expect(positions(OTHER_JUDGE)).toEqual(['C', 'C']);
    actions.handTo(folderId, { id: null, name: 'Noor Haddad' });
    expect(positions(OTHER_JUDGE)).toEqual(['E', 'E']);
  });
});
