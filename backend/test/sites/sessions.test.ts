import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterEach, describe, expect, test } from 'vitest';
import { readConfig } from '../../src/config';
import { apiClient, register } from '../support/client';
import { startServer } from '../support/server';
import { createSite, read } from '../support/site';

const { origin, clock, emailTo } = await startServer({ env: { SITE_DOMAINS: 'www.ironbark.test = ironbark-riders' } });
const site = await createSite(origin);
const mint = (account, rest = {}) => account.post('/sites/session', { orgId: site.club.id, ...rest });
const newRider = () => register(origin, { name: 'Vera Visitor' });
const formToken = ({ text }) => /name="token" value="([^"]+)"/.exec(text)[1];
afterEach(() => (clock.offset = 0));

describe('the token', () => {
  test('works once, for a cookie kept to that club, and leads to a clean address', async () => {
    const { url } = await mint(await newRider(), { path: '/news?page=2' });
    await fetch(url, { method: 'HEAD' });
    const replies = await Promise.all(Array.from({ length: 8 }, () => read(url)));
    expect(replies.map(({ status }) => status).sort()).toEqual([303, ...Array(7).fill(401)]);
    const winner = replies.find(({ status }) => status === 303);
    expect(winner.location).toBe(`${site.base}/news?page=2`);
    expect(winner.headers.get('set-cookie')).toContain(`Path=${site.base}; HttpOnly; SameSite=Lax`);
    expect(winner.headers.get('cache-control')).toBe('no-store');
  });

  test('lasts a minute, and only at its own club', async () => {
    const { url } = await mint(await newRider());
    const other = await createSite(origin);
    expect((await other.open(`/session${new URL(url).search}`)).status).toBe(401);
    clock.offset = 61_000;
    expect((await read(url)).status).toBe(401);
    clock.offset = 50_000;
    expect((await read(url)).status).toBe(303);
  });

  test("when refused, tells the bridge and drops the last user's cookie", async () => {
    const refused = await (await site.visit(await newRider())).open('/session?token=spent');
    expect(refused.text).toContain('data-state="refused"');
    expect(refused.text).not.toContain('Vera');
    expect(refused.newCookie).toBe('club_visit=');
  });

  test.each(['//example.org', 'https://example.org', '/../../api/me', '/%2E%2e/x', '/\\example.org'])(
    'cannot lead to %s',
    async (path) => {
      expect((await site.admin.send('POST', '/sites/session', { orgId: site.club.id, path })).status).toBe(422);
    },
  );
});

describe('the cookie', () => {
  test("makes a page personal and uncached, and is no good on the API or another club's site", async () => {
    const { open, cookie } = await site.visit(await newRider());
    const page = await open();
    expect(page.text).toContain('Vera Visitor');
    expect(page.headers.get('cache-control')).toBe('no-store');
    expect((await site.open()).headers.get('vary')).toContain('cookie');
    expect((await read(`${origin}/api/me`, { cookie })).status).toBe(401);
    expect((await apiClient(origin, cookie.split('=')[1]).send('GET', '/me')).status).toBe(401);
    expect((await (await createSite(origin)).open('', { cookie })).text).not.toContain('Vera');
  });

  test.each([
    ['signing out', (rider) => rider.post('/auth/logout')],
    [
      'changing password',
      (rider) => rider.post('/auth/password', { current: rider.password, password: 'another one 99' }),
    ],
    ['closing the view', (rider, id) => rider.delete(`/sites/session/${id}`)],
    ['twelve hours', () => (clock.offset = 12.1 * 3_600_000)],
  ])('ends with %s', async (_cause, end) => {
    const rider = await newRider();
    const { id, open } = await site.visit(rider);
    await site.admin.delete(`/sites/session/${id}`);
    expect((await open()).text).toContain('Vera');
    await end(rider, id);
    const { text } = await open();
    expect(text).not.toContain('Vera');
    expect(text).toContain('data-state="signed-out"');
  });

  test('follows a renamed club', async () => {
    const moving = await createSite(origin, { name: 'Moving Club' });
    const { open } = await moving.visit(await newRider());
    await moving.admin.put(`${moving.path}/name`, { name: 'Moved Club', slug: 'moved-club' });
    const moved = await open('/events');
    expect(moved.headers.get('set-cookie')).toContain('Path=/club/moved-club;');
    expect((await read(origin + moved.location, { cookie: moved.newCookie })).text).toContain('Vera');
  });
});

describe('forms', () => {
  const submit = (visit, path, token) => visit.open(path, { method: 'POST', body: new URLSearchParams({ token }) });

  test("asking to join needs the token from the visitor's own page, and tells the admin", async () => {
    const visit = await site.visit(await newRider());
    const someoneElses = formToken(await (await site.visit(await newRider())).open('/join'));
    for (const token of ['', someoneElses]) expect((await submit(visit, '/join', token)).status).toBe(403);
    expect((await submit(site, '/join', someoneElses)).status).toBe(401);
    expect((await site.admin.get(`${site.path}/members`)).items).toEqual([]);

    expect((await submit(visit, '/join', formToken(await visit.open('/join')))).status).toBe(303);
    expect((await visit.open('/join')).text).toContain('You have asked to join');
    expect((await emailTo(site.admin.email, /asks to join/)).link.pathname).toBe(`/site/${site.club.id}/members`);
  });

  test('signing out needs it too, and ends the session behind the visit', async () => {
    const rider = await newRider();
    const visit = await site.visit(rider);
    expect((await submit(visit, '/sign-out', 'forged')).status).toBe(403);
    await rider.get('/me');
    await submit(visit, '/sign-out', formToken(await visit.open()));
    expect((await rider.send('GET', '/me')).status).toBe(401);
  });
});

describe("a club's own domain", async () => {
  const ironbark = await createSite(origin, { name: 'Ironbark Riders' });
  await ironbark.publish('page', { title: 'History', body: 'Since 1950' });
  await ironbark.publish('page', { title: 'Gate', body: 'Code 4455', membersOnly: true });
  const atDomain = (path, headers = {}) =>
    new Promise((resolve) =>
      get(origin + path, { headers: { host: 'WWW.ironbark.test:80', ...headers } }, async (reply) =>
        resolve({ status: reply.statusCode, text: await text(reply) }),
      ),
    );

  test('shows its public pages at the root, even after a rename', async () => {
    await ironbark.admin.put(`${ironbark.path}/name`, { name: 'Ironbark', slug: 'ironbark' });
    const home = await atDomain('/');
    expect(home.text).toContain('href="/history"');
    expect(home.text).toContain(`href="${origin}/visit/ironbark?path=%2F"`);
    expect((await atDomain('/history')).text).toContain('Since 1950');
    expect((await atDomain('/sitemap.xml')).text).toContain('<loc>http://www.ironbark.test/history</loc>');
  });

  test('has no session, API or web app', async () => {
    const { cookie } = await ironbark.visit(ironbark.admin);
    expect((await atDomain('/gate', { cookie })).status).toBe(401);
    const { url } = await ironbark.admin.post('/sites/session', { orgId: ironbark.club.id });
    for (const path of [`/session${new URL(url).search}`, '/api/health', '/sign-in', site.base])
      expect([path, (await atDomain(path)).status]).toEqual([path, 404]);
    expect((await atDomain('/api/socket/?EIO=4&transport=polling')).status).toBe(403);
  });

  test.each(['www.example.org', 'https://example.org=club', 'a.test=b=c', '127.0.0.1=club'])(
    'is not set by "%s"',
    (SITE_DOMAINS) => {
      expect(() => readConfig({ SITE_DOMAINS }, { demo: false })).toThrow(/SITE_DOMAINS/);
    },
  );
});
