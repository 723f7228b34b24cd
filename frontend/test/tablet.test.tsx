import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { App } from '../App';
// Loaded here, so that compiling it does not count against a test's wait.
import '../deferred';
import { judging } from '../hooks/judging/engine';
import { sendingSessions } from '../hooks/judging/sessions';
import { EPOCH, EVENT, JUDGE, marked, SERVER, sheetId, showOf } from '../offline/test/show';
import { lockedJudges } from '../services/lockedJudges';
import { beginSession, currentSession } from '../services/session';
import { storeSession } from '../services/sessionStorage';
import { lockWithNewPin, PIN_TRIES, unlock } from '../services/tabletLock';
import { ACCOUNT, forgetMemory, json, noSignal, serve, USER } from './support/server';

const mockFiles = [];
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  const fileIn = (place, name) => ({ uri: name, write: (text) => mockFiles.push({ place, name, text }) });
  const Directory = jest.fn(() => ({ create() {} }));
  Directory.pickDirectoryAsync = async () => ({ createFile: (name) => fileIn('chosen folder', name) });
  return { Directory, File: jest.fn((_folder, name) => fileIn('cache', name)), Paths: {} };
});

const show = showOf(2);
show.event.startDate = show.event.endDate = '2999-01-01';

const TABLET = {
  kind: 'tablet',
  token: 'tablet-token',
  server: { serverId: SERVER, epoch: EPOCH },
  event: { id: EVENT, name: show.event.name },
  judge: { id: JUDGE, name: 'Marion Vale' },
};

function openApp() {
  forgetMemory();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  return render(<App />);
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label, { exact: true })).at(-1), text);

beforeEach(forgetMemory);

it('downloads, locks, exports while locked and unlocks, with no network after the download', async () => {
  const { replies } = serve({
    'GET /judging/events': json({ items: [{ ...show.event, judge: TABLET.judge, classes: [] }], next: null }),
    [`GET /events/${EVENT}/sheets`]: json(show),
  });
  await storeSession(TABLET);
  const first = openApp();
  await press('Download event');
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  expect(await screen.findByText('Ready for the day')).toBeOnTheScreen();

  replies['*'] = noSignal;
  const ref = { folderId: judging.store.folders()[0].id, sheetId: sheetId(0) };
  await act(async () => judging.actions.edit(ref, marked(7, 8, 6)) ?? judging.actions.submit(ref));
  await press(/Lock tablet/);
  await type('PIN', '4829');
  await type('PIN again', '4829');
  await press('Lock');
  await screen.findByText('This tablet is locked');
  first.unmount();

  openApp();
  expect(await screen.findByText('1 sheet waiting to send')).toBeOnTheScreen();
  await press(/Export sheets/);
  await waitFor(() => expect(mockFiles).toHaveLength(1));
  const [{ place, text }] = mockFiles;
  expect(JSON.parse(text).events[0].sheets[0].uploads[0].marks.map(({ mark }) => mark)).toEqual([7, 8, 6]);
  expect([place, shareAsync.mock.calls.length]).toEqual(Platform.OS === 'ios' ? ['cache', 1] : ['chosen folder', 0]);

  await press(/Marion Vale/);
  await type('PIN', '4829');
  await press('Unlock');
  await press('Open running order');
  expect(await screen.findByText('No. 2 Horse 1')).toBeOnTheScreen();
});

describe('a PIN', () => {
  beforeEach(async () => {
    serve({ '*': noSignal });
    await beginSession(ACCOUNT);
    await lockWithNewPin(ACCOUNT, '48291375');
  });

  it('is kept hashed in the keychain, with the token and nothing else of the account', async () => {
    const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(plain).not.toContain(ACCOUNT.token);
    const kept = await SecureStore.getItemAsync(`lock.judge.${USER.id}`);
    expect(kept).toContain(ACCOUNT.token);
    for (const secret of ['48291375', USER.email]) expect(kept + plain).not.toContain(secret);
  });

  it('gives its tries back when it is right', async () => {
    await expect(unlock(USER.id, '0000')).rejects.toThrow('9 tries left');
    await unlock(USER.id, '48291375');
    expect(currentSession()).toMatchObject({ kind: 'pin', token: ACCOUNT.token });
    expect((await lockedJudges.get(USER.id)).triesLeft).toBe(PIN_TRIES);
  });

  it('is refused once its tries are spent, while the background task can still send', async () => {
    for (let tried = 0; tried < PIN_TRIES; tried += 1) await expect(unlock(USER.id, '0000')).rejects.toThrow();
    await expect(unlock(USER.id, '48291375')).rejects.toThrow('stopped working');
    expect(await sendingSessions()).toEqual([{ token: ACCOUNT.token, userId: USER.id }]);
  });

  it('is not checked unless the try can be counted', async () => {
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('The keychain is full.'));
    await expect(unlock(USER.id, '48291375')).rejects.toThrow('keychain');
    expect(currentSession()).toBeNull();
  });
});
