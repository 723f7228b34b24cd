import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { writePrivateFile } from '../platform/privateFiles';
import { storeSession } from '../services/sessionStorage';
import { signOut } from '../services/signOut';
import { Directory, disk } from './support/fileSystem';
import { openApp } from './support/openApp';
import { ACCOUNT, refusal, serve } from './support/server';

jest.mock('expo-file-system', () => require('./support/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.from('%PDF-1.7 rules', (letter) => letter.charCodeAt(0));
const PDF = { status: 200, data: BYTES.buffer, headers: { 'content-type': 'application/pdf' } };
const pdfView = () => waitFor(() => screen.UNSAFE_getByType('Pdf').props);

async function openDocument(path, reply = PDF) {
  disk.clear();
  const server = serve({ 'GET /site-files/f1': reply });
  await storeSession(ACCOUNT);
  openApp(`app://document?path=${encodeURIComponent(path)}&title=Rules%202026%2F27`);
  return server;
}

describe('the document viewer', () => {
  it('fetches with the session, and shows a local copy that goes when the screen does', async () => {
    const { calls } = await openDocument('/api/site-files/f1');
    const { source, trustAllCerts } = await pdfView();
    expect(calls).toContainEqual({ route: 'GET /site-files/f1', authorization: 'Bearer token-1' });
    expect([Object.keys(source), disk.get(source.uri), trustAllCerts]).toEqual([['uri'], BYTES, false]);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await waitFor(() => expect(disk.size).toBe(0));
  });

  it('saves through the folder picker on Android, and the share sheet on iOS', async () => {
    const shared = {};
    shareAsync.mockImplementation(async (uri) => (shared[uri.split('/').at(-1)] = disk.get(uri)));
    await openDocument('/api/site-files/f1');
    const { source } = await pdfView();
    const save = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save to device' })));

    if (Platform.OS === 'ios') {
      await save();
      expect(shared).toEqual({ 'Rules 2026 27.pdf': BYTES });
      expect([...disk.keys()]).toEqual([source.uri]);
    } else {
      Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
      await save();
      expect(screen.queryByText(/saved/i)).toBeNull();
      await save();
      expect(disk.get('content://downloads/Rules 2026 27.pdf')).toEqual(BYTES);
      expect(screen.getByText('Saved to your device.')).toBeOnTheScreen();
    }
  });

  it('opens a link to a PDF on a club’s site', async () => {
    serve({ 'GET /site-files/f1': PDF });
    await storeSession(ACCOUNT);
    openApp('app://club/wattle/files/f1');
    expect(disk.get((await pdfView()).source.uri)).toEqual(BYTES);
  });

  it('leaves no file after sign-out, even one from before a crash', async () => {
    await openDocument('/api/site-files/f1');
    await pdfView();
    writePrivateFile('left.pdf', BYTES);
    await act(signOut);
    await waitFor(() => expect(disk.size).toBe(0));
  });

  it.each(['https://other.example/api/x', '//other.example/x', '/api//other.example/x', '/api/../x'])(
    'sends nothing to %s',
    async (path) => {
      const { calls } = await openDocument(path);
      expect(await screen.findByText(/does not lead to one of our documents/)).toBeOnTheScreen();
      expect(calls.filter(({ route }) => route.endsWith('/x'))).toEqual([]);
    },
  );

  it('shows a refusal with Retry, and still offers a PDF that cannot be drawn', async () => {
    const { replies } = await openDocument('/api/site-files/f1', refusal(403, 'This is for members.'));
    await screen.findByText('This is for members.');
    replies['GET /site-files/f1'] = PDF;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    const { onError } = await pdfView();
    act(() => onError(new Error('Password required')));
    expect(screen.getByText('This PDF cannot be shown here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to device' })).toBeOnTheScreen();
  });
});
