// Scripted replies at axios's edge. The browser tests run against the real server.
import { http } from '../../services/client';
import { connection } from '../../services/connection';
import { sessionState } from '../../services/session';

export const SERVER = { serverId: 'server-1', epoch: 'epoch-1' };
export const USER = {
  id: 'user-1',
  name: 'Tess Marlow',
  email: 'tess@example.org',
  emailProved: true,
  hasPassword: true,
};
export const ACCOUNT = { kind: 'account', token: 'token-1', server: SERVER, user: USER, memberships: [] };

export const json = (data, status = 200) => ({ status, data, headers: { 'content-type': 'application/json' } });
export const refusal = (status, message, fields?) => json({ code: 'refused', message, fields }, status);
export const noSignal = () => Promise.reject(new Error('Network Error'));

/** `replies` maps "GET /me" to a reply or a function; "*" answers everything. Change it as a test goes on. */
export function serve(overrides = {}) {
  const replies = {
    'GET /health': json({ status: 'ok', demo: false, sendsMail: true, now: new Date().toISOString(), ...SERVER }),
    'GET /me': json({ user: USER, memberships: [] }),
    'GET /me/entries': json({ items: [], next: null }),
    'GET /notifications': json({ items: [], next: null, unread: 0 }),
    'POST /auth/login': json({ token: ACCOUNT.token, user: USER }),
    'POST /auth/logout': { status: 204, data: '', headers: {} },
    ...overrides,
  };
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    calls.push({ route, authorization: config.headers.Authorization });
    const reply = replies['*'] ?? replies[route] ?? refusal(404, 'Not found.');
    return { ...(await (typeof reply === 'function' ? reply(config) : reply)), config };
  };
  return { replies, calls };
}

/** Forgets what is in memory and keeps what is stored, as killing the app does. */
export function forgetMemory() {
  require('../../store/arrival').useArrival.setState({ arrival: null });
  sessionState.setState({ session: null, expired: false });
  connection.setState({ status: 'checking', health: null });
}
