import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { printAsync } from 'expo-print';
// Loaded here, so that compiling it does not count against a test's wait.
import '../deferred';
import { judging } from '../hooks/judging/engine';
import { codesFor } from '../offline/desk/codes';
import { downloaded, ride } from '../offline/test/rig';
import { EPOCH, EVENT, marked, SERVER, showOf } from '../offline/test/show';
import { storeSession } from '../services/sessionStorage';
import { openApp } from './support/openApp';
import { ACCOUNT, json, noSignal, serve } from './support/server';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///code.jpg' }] }),
}));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function codeFor(index, mark) {
  const { store, actions, folderId } = await downloaded(showOf(2));
  expect(actions.edit(ride(index), marked(mark, mark, mark)) ?? actions.submit(ride(index))).toBeNull();
  return codesFor(store, store.folder(folderId))[0].text;
}

it('scans by camera and from a picture, and prints the placings, with no network after the download', async () => {
  const { replies } = serve({ [`GET /events/${EVENT}/sheets`]: json(showOf(2, null)) });
  const memberships = [{ role: 'admin', organisation: { id: showOf(0).event.orgId, name: 'Wattle Flat' } }];
  await storeSession({ ...ACCOUNT, memberships, server: { serverId: SERVER, epoch: EPOCH } });
  openApp(`app://organise/${EVENT}/offline-desk`);
  await press('Download for the desk');
  await screen.findByText('0 of 2 sheets in');
  replies['*'] = noSignal;
  await press(/^Novice/);

  await press('Scan marks');
  const camera = await screen.findByLabelText('Camera');
  const show = (data) => act(async () => camera.props.onBarcodeScanned({ data }));
  await show('https://example.org');
  await screen.findByText(/does not hold marks/);
  const first = await codeFor(0, 6);
  await show(first);
  await show(first);
  await screen.findByText('Novice: 1 of 2 sheets in. Missing from C: No. 2.');
  expect(screen.getByText('1 sheet taken')).toBeOnTheScreen();
  await press('Done');

  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  scanFromURLAsync.mockResolvedValueOnce([{ data: await codeFor(1, 7) }]);
  await press('Scan marks');
  await screen.findByText('The camera cannot be used');
  await press('From a picture');
  await screen.findByText('Novice: 2 of 2 sheets in. None missing.');
  expect(scanFromURLAsync).toHaveBeenCalledWith('file:///code.jpg', ['qr']);
  await press('Done');

  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls[0][0].html).toMatch(/1st.*Rider 1.*70\.000%.*2nd.*Rider 0.*60\.000%/s);
  expect(judging.sender.state().waiting).toBe(2);
});
