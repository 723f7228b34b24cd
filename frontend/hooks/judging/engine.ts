import { createEngine } from '../../offline/engine';
import { warnBeforeClosing } from '../../platform/closeWarning';
import { randomId } from '../../platform/randomId';
import { sheetStorage } from '../../platform/sheetStorage';
import { judgingTransport } from '../../services/judging';
import { sendingSessions } from './sessions';

/** The device's one engine, shared by every screen and the background task. It outlives any session. */
export const judging = createEngine({
  storage: sheetStorage,
  transport: judgingTransport,
  sessions: sendingSessions,
  newId: randomId,
  clock: {
    now: () => new Date(),
    after(milliseconds, task) {
      const timer = setTimeout(task, milliseconds);
      return () => clearTimeout(timer);
    },
  },
});

warnBeforeClosing(() => judging.store.hasUnsaved());
