import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory } from '../navigation/links';
import { ROUTES } from '../navigation/routes/table';
import { pathOfLink } from '../platform/links';
import { api } from '../services/client';
import { pendingLink, rememberLink } from '../services/pendingLink';
import { storeSession } from '../services/sessionStorage';
import { openApp } from './support/openApp';
import { ACCOUNT, json, noSignal, refusal, serve, USER } from './support/server';

const ENTRY = {
  id: 'e1',
  className: 'Novice 2A',
  riderName: USER.name,
  horseName: 'Paper Moon',
  arena: 'Arena 1',
  status: 'confirmed',
  bridleNo: 104,
  drawOrder: 2,
  startTime: '2027-07-09T23:07:00Z',
  result: null,
  event: { id: 'v1', name: 'Winter Dressage', venue: 'Bellbird', timezone: 'Australia/Adelaide' },
};

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('Email'), USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'saddle soap 42');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

afterEach(() => jest.useRealTimers());

describe('on a phone', () => {
  it('a link waits for sign-in, even across a restart, and is used once', async () => {
    serve({ 'GET /entries/e1': json(ENTRY) });
    const first = openApp('app://entry/e1');
    await screen.findByLabelText('Email');
    first.unmount();

    openApp(null);
    await signIn();
    expect(await screen.findByText('08:37 ACST')).toBeOnTheScreen();
    expect(await pendingLink()).toBeNull();
  });

  it('a 401 returns to Sign in, and signing in returns to the same screen', async () => {
    const { replies } = serve({ 'GET /entries/e1': json(ENTRY), 'GET /ended': refusal(401, 'Sign in again.') });
    await storeSession(ACCOUNT);
    openApp('app://entry/e1');
    await screen.findByText('Paper Moon');

    await act(() => api.get('/ended').catch(() => {}));
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    replies['POST /auth/login'] = json({ token: 'token-2', user: USER });
    await signIn();
    expect(await screen.findByText('Paper Moon')).toBeOnTheScreen();
  });

  it('the app opens signed in with no network', async () => {
    serve({ '*': noSignal });
    await storeSession(ACCOUNT);
    openApp(null);
    expect(await screen.findByText(`Hello, ${USER.name}`)).toBeOnTheScreen();
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('an emailed sign-in link is spent only by a press', async () => {
    const { calls } = serve({ 'POST /auth/magic/confirm': json({ token: 'token-3', user: USER }) });
    openApp('app://sign-in/link?token=abc');
    const button = await screen.findByRole('button', { name: 'Continue' });
    expect(calls.map(({ route }) => route)).not.toContain('POST /auth/magic/confirm');
    fireEvent.press(button);
    expect(await screen.findByText(`Hello, ${USER.name}`)).toBeOnTheScreen();
  });
});

describe('the link table', () => {
  const directory = new Directory(ROUTES);

  it.each(
    ROUTES.map(({ name, path }) => [
      name,
      `/${path.replace(/:\w+(\([^)]*\))?\??/g, (_, only) => only?.match(/[\w-]+/)[0] ?? 'a1')}`,
    ]),
  )('leads to %s at %s', (name, path) => {
    expect(directory.find(path).route.name).toBe(name);
  });

  it.each(['//example.org/entry/1', 'https://example.org/entry/1', '/no-such-screen'])('refuses %s', (path) => {
    expect(directory.find(path)).toBeNull();
  });

  it('reads only our own scheme', () => {
    expect(['app://entry/1', 'app:///entry/1', 'other://entry/1'].map(pathOfLink)).toEqual([
      '/entry/1',
      '/entry/1',
      null,
    ]);
  });

  it('drops a link that has waited over an hour', async () => {
    await rememberLink('/entry/1');
    jest.useFakeTimers({ now: Date.now() + 61 * 60_000 });
    expect(await pendingLink()).toBeNull();
  });
});
