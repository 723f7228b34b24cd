import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { App } from '../App';
import { judging } from '../hooks/judging/engine';
import { TABLET } from '../offline/test/rig';
import { EPOCH, EVENT, JUDGE, SERVER, sheetId, showOf } from '../offline/test/show';
import { storeSession } from '../services/sessionStorage';
import { forgetMemory, json, noSignal, serve } from './support/server';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Each test takes rides of its own, since the engine outlives a test as it does a session. */
async function openOffline(ride) {
  const { replies } = serve({ [`GET /events/${EVENT}/sheets`]: json(showOf(8)) });
  const folderId = await judging.download(TABLET, { eventId: EVENT });
  replies['*'] = noSignal;
  const [server, event, judge] = [
    { serverId: SERVER, epoch: EPOCH },
    { id: EVENT, name: 'Show' },
    { id: JUDGE, name: 'Marion Vale' },
  ];
  await storeSession({ kind: 'tablet', token: TABLET.token, server, event, judge });
  forgetMemory();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`app://sheet/${folderId}/${sheetId(ride)}`);
  render(<App />);
  await screen.findByTestId('mark-target');
  return () => judging.store.sheet({ folderId, sheetId: sheetId(ride) });
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function mark(...marks) {
  for (const each of marks)
    await act(async () => fireEvent.press(within(screen.getByLabelText('Marks')).getByText(`${each}`)));
}

/** A field reports its whole text each time, and here every report arrives before React draws again. */
function typeInto(input, ...bursts) {
  const { onChangeText, value, defaultValue } = input.props;
  let text = value ?? defaultValue;
  return act(async () => bursts.forEach((burst) => onChangeText((text += burst))));
}

const rowsOf = (sheet) => sheet().content.marks.map(({ mark, comment }) => [mark, comment]);

it('scores, signs and locks a sheet with no signal, ticking and keeping the screen awake', async () => {
  const sheet = await openOffline(0);
  await mark(7, 6.5);
  await press('Error of course');
  expect(await screen.findByText('57.500% so far')).toBeOnTheScreen();
  await mark(8);
  await waitFor(() => expect(screen.getByTestId('total')).toHaveTextContent('19.5 of 30'));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(4);
  expect(useKeepAwake).toHaveBeenCalled();

  await press('Review and submit');
  const pad = screen.getByLabelText('Signature pad');
  await act(async () => {
    pad.props.onLayout({ nativeEvent: { layout: { width: 300 } } });
    pad.props.onResponderGrant({ nativeEvent: { locationX: 10, locationY: 20 } });
    pad.props.onResponderMove({ nativeEvent: { locationX: 400, locationY: 50 } });
  });
  await press('Sign and submit');
  expect(sheet()).toMatchObject({ status: 'waiting', locked: true });
  expect(judging.store.signature(sheet().submissions[0].signatureId).path).toBe('M20 40L20 40L600 100');
  expect(await screen.findByLabelText('Bridle number 2')).toBeOnTheScreen();
});

it('shows Eliminated at the third error, until one is taken back', async () => {
  await openOffline(2);
  for (let count = 0; count < 3; count += 1) await press('Error of course');
  expect(await screen.findByTestId('outcome')).toHaveTextContent('Eliminated');
  await press('Undo');
  await waitFor(() => expect(screen.queryByTestId('outcome')).toBeNull());
});

it('takes a whole test from a hardware keyboard, however late its keys are reported', async () => {
  const sheet = await openOffline(3);
  await typeInto(
    screen.getByTestId('hardware-keys'),
    '6',
    '5 circle 2',
    '0 m\nlate',
    '\n1',
    '\n',
    '1',
    '0\n',
    '=',
    '=',
    '=',
  );
  expect(rowsOf(sheet)).toEqual([
    [6.5, 'circle 20 m'],
    [1, 'late'],
    [10, ''],
  ]);
  await typeInto(screen.getByTestId('hardware-keys'), '=');
  expect(sheet().status).toBe('waiting');
});

it('passes on the keys that follow Enter in the comment field, and keeps handwriting as words', async () => {
  const sheet = await openOffline(5);
  await typeInto(screen.getByLabelText('Comment on movement 1'), '3 steps\n7 late', '\n', '6', '5', '\n', 'tense');
  expect(rowsOf(sheet)).toEqual([
    [6.5, '3 steps\n7 late'],
    [null, 'tense'],
  ]);
  fireEvent(screen.getByLabelText('Comment on movement 2'), 'blur');
  expect(screen.getByLabelText('Comment on movement 2')).toHaveDisplayValue('tense');
});
