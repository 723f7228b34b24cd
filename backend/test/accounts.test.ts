import { DAY, MINUTE } from '@equestrian/core/time/durations';
import { afterEach, describe, expect, it } from 'vitest';
import { apiClient, newEmail, register } from './support/client';
import { startServer } from './support/server';

const { origin, stranger, clock, emailTo, mailTo, provedAccount } = await startServer();
afterEach(() => (clock.offset = 0));

const statusOfMe = async (token) => (await apiClient(origin, token).send('GET', '/me')).status;
const logIn = (email, password) => stranger.send('POST', '/auth/login', { email, password });

async function magicEmail(email, next?) {
  await stranger.post('/auth/magic', { email, next });
  return emailTo(email, /Sign in/);
}

describe('passwords', () => {
  it('signs in whatever the case or padding of the address', async () => {
    const { email, password, id } = await register(origin);
    expect((await logIn(` ${email.toUpperCase()} `, password)).body.user.id).toBe(id);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await register(origin);
    const wrong = await logIn(email, 'not the password');
    expect(wrong.status).toBe(422);
    expect(await logIn(newEmail(), 'not the password')).toEqual(wrong);
  });

  it('names each field at fault', async () => {
    const { status, body } = await stranger.send('POST', '/auth/register', {
      name: ' ',
      email: 'nope',
      password: 'short',
    });
    expect([status, body.message, Object.keys(body.fields).sort()]).toEqual([
      422,
      'Enter your name.',
      ['email', 'name', 'password'],
    ]);
  });

  it('refuses a second account on one address', async () => {
    const { email } = await register(origin);
    await expect(register(origin, { email })).rejects.toThrow('409');
  });

  it('stops guessing after ten tries, for 15 minutes', async () => {
    const { email, password } = await register(origin);
    for (let i = 0; i < 10; i++) await logIn(email, `guess ${i}`);
    expect((await logIn(email, password)).status).toBe(429);
    clock.offset = 16 * MINUTE;
    expect((await logIn(email, password)).status).toBe(200);
  });

  it('ends other sessions when the password changes', async () => {
    const account = await register(origin);
    const other = (await logIn(account.email, account.password)).body;
    expect(
      (await account.send('POST', '/auth/password', { current: 'wrong', password: 'a new password' })).status,
    ).toBe(422);
    await account.post('/auth/password', { current: account.password, password: 'a new password' });
    expect([await statusOfMe(account.token), await statusOfMe(other.token)]).toEqual([200, 401]);
  });

  it('resets by email, ending every session', async () => {
    const account = await provedAccount();
    await stranger.post('/auth/reset', { email: account.email });
    const { token } = await emailTo(account.email, /Reset/);
    await stranger.post('/auth/reset/confirm', { secret: { token }, password: 'a new password' });
    expect(await statusOfMe(account.token)).toBe(401);
    expect((await logIn(account.email, account.password)).status).toBe(422);
    expect((await logIn(account.email, 'a new password')).status).toBe(200);
  });
});

describe('sessions', () => {
  it('end at sign-out', async () => {
    const account = await register(origin);
    await account.post('/auth/logout');
    expect(await statusOfMe(account.token)).toBe(401);
  });

  it('last 90 days from their last use', async () => {
    const [used, idle] = [await register(origin), await register(origin)];
    clock.offset = 80 * DAY;
    await used.get('/me');
    clock.offset = 100 * DAY;
    expect([await statusOfMe(used.token), await statusOfMe(idle.token)]).toEqual([200, 401]);
  });
});

describe('sign-in links', () => {
  it('work once, survive a mail scanner, and remember where they lead', async () => {
    const { email, id } = await provedAccount();
    const { link, token } = await magicEmail(email, '/entry/1');
    await fetch(link);
    const replies = await Promise.all([1, 2, 3].map(() => stranger.send('POST', '/auth/magic/confirm', { token })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect(replies.find(({ status }) => status === 200).body).toMatchObject({ user: { id }, next: '/entry/1' });
  });

  it('take the code as people type it', async () => {
    const { email, id } = await provedAccount();
    const typed = (await magicEmail(email)).code
      .toLowerCase()
      .replace('-', ' ')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    expect((await stranger.post('/auth/magic/confirm', { email, code: typed })).user.id).toBe(id);
  });

  it('expire after 30 minutes', async () => {
    const { token } = await magicEmail((await provedAccount()).email);
    clock.offset = 31 * MINUTE;
    expect((await stranger.send('POST', '/auth/magic/confirm', { token })).status).toBe(422);
  });

  it.each(['https://example.org/', '//example.org', '/\\example.org'])('never lead to %s', async (next) => {
    expect((await stranger.send('POST', '/auth/magic', { email: newEmail(), next })).status).toBe(422);
  });

  it('are accepted but not sent for an unknown address', async () => {
    const unknown = newEmail();
    expect((await stranger.send('POST', '/auth/magic', { email: unknown })).status).toBe(202);
    await magicEmail((await register(origin)).email);
    expect(mailTo(unknown)).toEqual([]);
  });
});

describe('proving an address', () => {
  it('locks out whoever registered it without proof', async () => {
    const impostor = await register(origin);
    const owner = await stranger.post('/auth/magic/confirm', { token: (await magicEmail(impostor.email)).token });
    expect(owner.user).toMatchObject({ emailProved: true, hasPassword: false });
    expect([await statusOfMe(impostor.token), (await logIn(impostor.email, impostor.password)).status]).toEqual([
      401, 422,
    ]);
  });

  it("needs that account's own session, and leaves the link usable otherwise", async () => {
    const [account, other] = [await register(origin), await register(origin)];
    const { token } = await emailTo(account.email, /Confirm/);
    expect((await stranger.send('POST', '/auth/proof/confirm', { token })).status).toBe(401);
    expect((await other.send('POST', '/auth/proof/confirm', { token })).status).toBe(422);
    expect((await stranger.send('POST', '/auth/magic/confirm', { token })).status).toBe(422);
    expect(await account.post('/auth/proof/confirm', { token })).toMatchObject({
      emailProved: true,
      hasPassword: true,
    });
  });
});
