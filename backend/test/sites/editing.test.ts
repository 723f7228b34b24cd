import { describe, expect, test } from 'vitest';
import { newEmail, register } from '../support/client';
import { startServer } from '../support/server';
import { createShow } from '../support/show';
import { createSite, draftOf, PDF, read } from '../support/site';

const { origin, emailTo, provedAccount, stranger } = await startServer();

describe('posts', () => {
  test('only what was published shows, and an earlier version can come back', async () => {
    const site = await createSite(origin);
    let post = await site.write('page', { title: 'About', body: 'First words' });
    expect((await site.open('/about')).status).toBe(404);
    post = await site.edit(await site.act(post, 'publish'), { title: 'Secret plan', body: 'Second words' });
    expect(post).toMatchObject({ status: 'changed', path: '/about' });
    const { text } = await site.open('/about');
    expect(text).toContain('First words');
    expect(text).not.toMatch(/Second words|Secret plan/);

    post = await site.act(post, 'publish');
    const { items } = await site.admin.get(`/site-posts/${post.id}/versions`);
    expect(items.map(({ draft }) => draft.body)).toEqual(['Second words', 'First words']);
    post = await site.act(await site.edit(post, { membersOnly: true }), 'restore', { versionId: items[1].id });
    expect(post.draft).toEqual(draftOf({ title: 'About', body: 'First words', membersOnly: true }));

    expect(await site.act(post, 'unpublish')).toMatchObject({ status: 'draft', path: null });
    for (const path of ['/about', '/secret-plan']) expect((await site.open(path)).status).toBe(404);
  });

  test('of saves at one revision only one wins, the rest are told who, and a retry is no conflict', async () => {
    const site = await createSite(origin);
    const editor = await provedAccount({ name: 'Eddie Editor' });
    await site.admin.post(`${site.path}/editors`, { email: editor.email });
    const { id, revision } = await site.write('news', { title: 'Rally' });
    const save = (as, body) => as.send('PUT', `/site-posts/${id}`, { revision, draft: draftOf({ body }) });
    const replies = await Promise.all(['a', 'b', 'c', 'd'].map((body) => save(editor, body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    const kept = replies.find(({ status }) => status === 200).body;

    const clash = { status: 409, body: { code: 'edited-elsewhere', message: expect.stringContaining('Eddie Editor') } };
    expect(await save(site.admin, 'mine')).toMatchObject(clash);
    expect(await site.admin.send('POST', `/site-posts/${id}/publish`, { revision })).toMatchObject(clash);
    expect((await save(editor, kept.draft.body)).body).toEqual(kept);

    const { theme } = await editor.get(site.path);
    await editor.put(`${site.path}/theme`, { revision: 0, theme: { ...theme, tagline: 'Theirs' } });
    expect(await site.admin.send('PUT', `${site.path}/theme`, { revision: 0, theme })).toMatchObject(clash);
  });

  test('addresses come from titles, never collide, and redirect after a rename', async () => {
    const site = await createSite(origin);
    const paths = [];
    for (const title of ['News', 'Café', 'Cafe', '馬']) paths.push((await site.publish('page', { title })).path);
    expect(paths).toEqual(['/news-2', '/cafe', '/cafe-2', '/page']);
    await site.act(await site.edit(await site.publish('news', { title: 'Old' }), { title: 'New' }), 'publish');
    expect(await site.open('/news/old')).toMatchObject({ status: 308, location: `${site.base}/news/new` });
    expect((await site.open('/Cafe/')).location).toBe(`${site.base}/cafe`);
    await expect(site.publish('page', { title: ' ' })).rejects.toThrow('Give it a title');
  });

  test('the menu follows the order given', async () => {
    const site = await createSite(origin);
    const ids = [];
    for (const title of ['Alpha', 'Bravo', 'Charlie']) ids.push((await site.publish('page', { title })).id);
    await site.admin.put(`${site.path}/menu`, { ids: [ids[2], ids[0]] });
    await site.publish('page', { title: 'Delta' });
    expect((await site.open()).text.match(/Alpha|Bravo|Charlie|Delta/g).slice(0, 4)).toEqual([
      'Charlie',
      'Alpha',
      'Bravo',
      'Delta',
    ]);
  });

  test('a preview shows unsaved work and its pictures, and changes nothing', async () => {
    const site = await createSite(origin);
    const { id } = await site.addPicture();
    const theme = { ...(await site.admin.get(site.path)).theme, brand: '#123456' };
    const post = { kind: 'news', draft: draftOf({ body: '**Bold move**', pictureId: id }) };
    const { html } = await site.admin.post(`${site.path}/preview`, { theme, post });
    expect(html).toContain('<strong>Bold move</strong>');
    expect(html).toContain('--brand:#123456');
    expect(html).not.toContain('<script');
    expect((await read(origin + /class="lead" src="([^"]+)"/.exec(html)[1])).status).toBe(200);
    expect((await site.open()).text).not.toContain('#123456');
  });
});

test("a club's former address redirects, and is never another club's", async () => {
  const site = await createSite(origin, { name: 'Currawong Club' });
  const rename = (who, slug) => who.admin.send('PUT', `${who.path}/name`, { name: 'Renamed', slug });
  await rename(site, 'magpie-club');
  expect((await site.open('/news?page=2')).location).toBe('/club/magpie-club/news?page=2');
  expect(await site.admin.get('/clubs/currawong-club')).toMatchObject({ id: site.club.id, slug: 'magpie-club' });
  const namesake = await createSite(origin, { name: 'Currawong Club' });
  expect(namesake.club.slug).toMatch(/^currawong-club-\d+$/);
  expect((await rename(namesake, 'currawong-club')).status).toBe(409);
  await rename(site, 'currawong-club');
  expect((await site.open()).status).toBe(200);
});

describe('who may edit', async () => {
  const site = await createSite(origin);
  const post = await site.publish('page', { title: 'Ours' });
  const file = await site.addDocument();
  const { theme } = await site.admin.get(site.path);
  const [version] = (await site.admin.get(`/site-posts/${post.id}/versions`)).items;
  const member = await site.addMember();
  const at = { revision: post.revision };
  const editing = [
    ['GET', site.path],
    ['PUT', `${site.path}/theme`, { revision: 0, theme }],
    ['POST', `${site.path}/preview`, {}],
    ['GET', `${site.path}/posts?kind=page`],
    ['POST', `${site.path}/posts`, { kind: 'page', draft: draftOf() }],
    ['PUT', `${site.path}/menu`, { ids: [] }],
    ['GET', `${site.path}/files?kind=picture`],
    ['GET', `/site-posts/${post.id}`],
    ['PUT', `/site-posts/${post.id}`, { ...at, draft: draftOf() }],
    ['DELETE', `/site-posts/${post.id}`],
    ['POST', `/site-posts/${post.id}/publish`, at],
    ['POST', `/site-posts/${post.id}/unpublish`, at],
    ['POST', `/site-posts/${post.id}/restore`, { ...at, versionId: version.id }],
    ['GET', `/site-posts/${post.id}/versions`],
    ['PUT', `/site-files/${file.id}`, { title: 'Theirs', membersOnly: false }],
    ['DELETE', `/site-files/${file.id}`],
  ];
  const administering = [
    ['PUT', `${site.path}/name`, { name: 'Theirs', slug: 'theirs' }],
    ['GET', `${site.path}/members`],
    ['PUT', `${site.path}/members/${member.id}`],
    ['DELETE', `${site.path}/members/${member.id}`],
    ['GET', `${site.path}/editors`],
    ['POST', `${site.path}/editors`, { email: newEmail() }],
    ['DELETE', `${site.path}/editors/${member.id}`],
  ];
  async function expectForbidden(account, calls) {
    for (const call of calls) expect([call, (await account.send(...call)).status]).toEqual([call, 403]);
  }

  test("not a member, nor another club's admin", async () => {
    for (const account of [member, (await createSite(origin)).admin]) {
      await expectForbidden(account, [...editing, ...administering]);
      expect((await site.upload('document', PDF, { as: account })).status).toBe(403);
    }
  });

  test("another club's pictures and versions cannot be borrowed", async () => {
    const other = await createSite(origin);
    const { id } = await site.addPicture();
    expect((await other.setTheme({ logoId: id })).status).toBe(422);
    await expect(other.write('news', { pictureId: id })).rejects.toThrow('422');
    const theirs = await other.publish('page', { title: 'Borrowed', body: `![](upload:${id})` });
    expect((await other.open('/borrowed')).text).not.toContain(id);
    for (const club of [site, other]) expect((await club.open(`/files/${id}`)).status).toBe(404);
    await expect(other.act(theirs, 'restore', { versionId: version.id })).rejects.toThrow('404');
  });

  test('an editor needs a proved address, reaches only the site, and can be removed', async () => {
    const editor = await register(origin);
    const invitation = await site.admin.post(`${site.path}/editors`, { email: editor.email.toUpperCase() });
    expect(invitation.active).toBe(false);
    await expectForbidden(editor, editing);
    await editor.post('/auth/proof/confirm', { token: (await emailTo(editor.email, /Confirm/)).token });
    expect((await editor.get(site.path)).name).toBe(site.club.name);

    const show = await createShow(origin, { host: site.host });
    const ofTheClub = [
      ['GET', `${show.path}/entries`],
      ['PATCH', show.path, { status: 'open' }],
      ['GET', `/organisations/${site.club.id}/events`],
    ];
    await expectForbidden(editor, [...administering, ...ofTheClub]);
    await site.admin.delete(`${site.path}/editors/${invitation.id}`);
    await expectForbidden(editor, editing);
  });

  test('someone invited with no account can sign in by link', async () => {
    const email = newEmail();
    await site.admin.post(`${site.path}/editors`, { email });
    await stranger.post('/auth/magic', { email });
    await stranger.post('/auth/magic/confirm', { token: (await emailTo(email, /Sign in/)).token });
    expect((await site.admin.get(`${site.path}/editors`)).items).toContainEqual(
      expect.objectContaining({ email, active: true }),
    );
  });
});
