import { gunzipSync } from 'node:zlib';
import { renderHook, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import '../hooks/judging/backgroundSender';
import { judging } from '../hooks/judging/engine';
import { useSender } from '../hooks/judging/useSender';
import { createEngine } from '../offline/engine';
import { ManualClock } from '../offline/test/manualClock';
import { ride, TABLET } from '../offline/test/rig';
import { EPOCH, EVENT, JUDGE, marked, SERVER, SHOW_DAY, showOf } from '../offline/test/show';
import { randomId } from '../platform/randomId';
import { sheetStorage } from '../platform/sheetStorage';
import { judgingTransport } from '../services/judging';
import { storeSession } from '../services/sessionStorage';
import { json, noSignal, serve } from './support/server';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
const server = { serverId: SERVER, epoch: EPOCH };

/** Another run of the app, which shares nothing with the background task but the phone's storage. */
async function anotherLaunch() {
  const ports = { storage: sheetStorage, transport: judgingTransport, newId: randomId, sessions: async () => [] };
  const engine = createEngine({ ...ports, clock: new ManualClock(Date.parse(SHOW_DAY)) });
  await engine.store.open();
  return engine;
}

function serveShow() {
  const received = [];
  const { replies, calls } = serve({
    'GET /health': json({ ...server, status: 'ok', demo: false, sendsMail: false, now: SHOW_DAY }),
    [`GET /events/${EVENT}/sheets`]: json(showOf(2)),
    'POST /sheets/sync': ({ data }) => {
      const { sheets } = JSON.parse(gunzipSync(Buffer.from(data)).toString());
      received.push(...sheets);
      return json({ ...server, results: sheets.map(({ id, revision }) => ({ id, revision, result: 'saved' })) });
    },
  });
  return { replies, calls, received };
}

it('sends a waiting sheet with no screen open, once there is signal and the keychain can be read', async () => {
  const { replies, calls, received } = serveShow();
  const earlier = await anotherLaunch();
  await earlier.download(TABLET, { eventId: EVENT });
  replies['*'] = noSignal;
  earlier.actions.edit(ride(0), marked(7, 6.5, 8));
  earlier.actions.submit(ride(0));
  await Promise.all([earlier.store.flush(), earlier.sender.send()]);
  const judge = { id: JUDGE, name: 'Marion Vale' };
  await storeSession({ kind: 'tablet', token: TABLET.token, server, event: { id: EVENT, name: 'Show' }, judge });

  expect(await runTask()).toBe(Failed);
  delete replies['*'];
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked.'));
  expect(await runTask()).toBe(Failed);
  expect(received).toEqual([]);

  expect(await runTask()).toBe(Success);
  expect(received).toMatchObject([{ ...marked(7, 6.5, 8), status: 'submitted' }]);
  expect(calls.at(-1)).toEqual({ route: 'POST /sheets/sync', authorization: `Bearer ${TABLET.token}` });
  // The system may end the process as soon as the task returns, so the receipt is stored by then.
  expect((await anotherLaunch()).store.sheet(ride(0)).status).toBe('sent');
});

it('is scheduled once the device holds an event', async () => {
  serveShow();
  const { unmount } = renderHook(useSender);
  await judging.download(TABLET, { eventId: EVENT });
  await waitFor(() =>
    expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 15 }]]),
  );
  unmount();
});
