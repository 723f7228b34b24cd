import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { api } from '../services/client';
import { connection } from '../services/connection';
import { Refusal, Unreachable } from '../services/errors';
import { checkHealth } from '../services/health';
import { beginSession, currentSession, holdSession, loadSession } from '../services/session';
import { storeSession } from '../services/sessionStorage';
import { revokeOldTokens, signOut } from '../services/signOut';
import { ACCOUNT, forgetMemory, json, noSignal, refusal, serve, SERVER } from './support/server';

const ENDED = refusal(401, 'Sign in again.');
const settle = () => new Promise((resolve) => setTimeout(resolve, 10));
const afterRestart = () => (forgetMemory(), loadSession());

beforeEach(async () => {
  forgetMemory();
  await beginSession(ACCOUNT);
});
afterEach(() => jest.useRealTimers());

describe('the stored session', () => {
  it('comes back after a restart with no network', async () => {
    serve({ '*': noSignal });
    expect(await afterRestart()).toEqual(ACCOUNT);
  });

  it('keeps its token only in the keychain, readable while the device is locked', async () => {
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), ACCOUNT.token, {
      keychainAccessible: 'after first unlock',
    });
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(ACCOUNT.token);
  });

  it('is not lost when the keychain cannot be read', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
    await expect(afterRestart()).rejects.toThrow('locked');
    expect(await loadSession()).toEqual(ACCOUNT);
  });

  it("follows its server's new epoch, but never another server", async () => {
    const { replies } = serve({ 'GET /health': json({ status: 'ok', ...SERVER, epoch: 'epoch-2' }) });
    await checkHealth();
    replies['GET /health'] = json({ status: 'ok', serverId: 'server-2', epoch: 'epoch-3' });
    await checkHealth();
    expect((await afterRestart()).server).toEqual({ ...SERVER, epoch: 'epoch-2' });
  });
});

describe('a 401', () => {
  it('clears the session', async () => {
    serve({ 'GET /me': ENDED });
    await expect(api.get('/me')).rejects.toBeInstanceOf(Refusal);
    expect(currentSession()).toBeNull();
    expect(await afterRestart()).toBeNull();
  });

  it('waits until the last hold is released', async () => {
    serve({ 'GET /me': ENDED });
    const leaveFirstSheet = holdSession();
    await api.get('/me').catch(() => {});
    leaveFirstSheet();
    const leaveSecondSheet = holdSession();
    await settle();
    expect(currentSession()).toEqual(ACCOUNT);
    leaveSecondSheet();
    await settle();
    expect(currentSession()).toBeNull();
  });

  it('for an earlier token leaves the new session alone', async () => {
    serve({ 'GET /me': () => beginSession({ ...ACCOUNT, token: 'token-2' }).then(() => ENDED) });
    await api.get('/me').catch(() => {});
    expect((await afterRestart()).token).toBe('token-2');
  });

  it('leaves alone a session that another tab has stored since', async () => {
    serve({ 'GET /me': ENDED });
    await storeSession({ ...ACCOUNT, token: 'token-2' });
    await api.get('/me').catch(() => {});
    expect((await afterRestart()).token).toBe('token-2');
  });
});

describe('offline', () => {
  const page = (status) => ({ status, data: '<h1>Showground Wi-Fi</h1>', headers: { 'content-type': 'text/html' } });

  it.each([
    ['no network', noSignal],
    ["a captive portal's 200", page(200)],
    ["a captive portal's 401", page(401)],
    ["a proxy's 502", page(502)],
    ["someone else's JSON", json({ error: 'Log in to the Wi-Fi' }, 401)],
  ])('is what %s means, and the session stays', async (_, reply) => {
    serve({ '*': reply });
    await expect(api.get('/me')).rejects.toBeInstanceOf(Unreachable);
    expect(connection.getState().status).toBe('offline');
    expect(currentSession()).toEqual(ACCOUNT);
  });

  it('begins when a call has taken 15 seconds', async () => {
    jest.useFakeTimers();
    serve({ '*': ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)) });
    const failure = api.get('/me').catch((error) => error);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(connection.getState().status).not.toBe('offline');
    await jest.advanceTimersByTimeAsync(1);
    expect(await failure).toBeInstanceOf(Unreachable);
  });

  it('ends only when the health check gives our own JSON', async () => {
    serve({ 'GET /health': json({ status: 'ok' }) });
    await checkHealth();
    expect(connection.getState().status).toBe('offline');
    serve();
    await checkHealth();
    expect(connection.getState().status).toBe('online');
  });
});

it('signs out with no network, and tells the server once when it is back', async () => {
  serve({ '*': noSignal });
  await signOut();
  await settle();
  expect(await afterRestart()).toBeNull();

  const { calls } = serve();
  await revokeOldTokens();
  await revokeOldTokens();
  expect(calls).toEqual([{ route: 'POST /auth/logout', authorization: `Bearer ${ACCOUNT.token}` }]);
});
