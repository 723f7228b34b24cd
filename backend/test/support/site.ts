// Builds a club's site through the public API, and reads it as a browser would.
import sharp from 'sharp';
import { register } from './client';
import { createClub } from './show';

export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

export const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#7a9a5a' } });

export const draftOf = (draft = {}) => ({ title: 'Untitled', body: '', pictureId: null, membersOnly: false, ...draft });

/** Redirects are not followed, so that they can be checked. */
export async function read(url, { cookie = '', ...options } = {}) {
  const response = await fetch(url, { redirect: 'manual', ...options, headers: { cookie, ...options.headers } });
  const bytes = Buffer.from(await response.arrayBuffer());
  const { status, headers } = response;
  const newCookie = headers.getSetCookie()[0]?.split(';')[0];
  return { status, headers, bytes, text: bytes.toString(), location: headers.get('location'), newCookie };
}

export async function createSite(origin, details = {}) {
  const { organiser: admin, club } = await createClub(origin, details);
  const path = `/sites/${club.id}`;
  const base = `/club/${club.slug}`;
  const open = (page = '', options = {}) => read(origin + base + page, options);

  const write = (kind, draft) => admin.post(`${path}/posts`, { kind, draft: draftOf(draft) });
  const act = (post, action, rest = {}) =>
    admin.post(`/site-posts/${post.id}/${action}`, { revision: post.revision, ...rest });
  const edit = (post, change) =>
    admin.put(`/site-posts/${post.id}`, { revision: post.revision, draft: { ...post.draft, ...change } });

  function upload(kind, bytes, { name = 'upload', membersOnly = false, as = admin } = {}) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), name);
    return as.send('POST', `${path}/files?kind=${kind}&membersOnly=${membersOnly}`, form);
  }

  async function setTheme(change) {
    const { theme, revision } = await admin.get(path);
    return admin.send('PUT', `${path}/theme`, { revision, theme: { ...theme, ...change } });
  }

  /** The account's visit to the site, with its cookie. */
  async function visit(account) {
    const { id, url } = await account.post('/sites/session', { orgId: club.id });
    const { newCookie: cookie } = await read(url);
    return { id, cookie, open: (page = '', options = {}) => open(page, { cookie, ...options }) };
  }

  async function addMember(name = 'Mina Member') {
    const member = await register(origin, { name });
    await member.post(`${path}/join`);
    await admin.put(`${path}/members/${member.id}`);
    return member;
  }

  return {
    admin,
    club,
    path,
    base,
    open,
    write,
    act,
    edit,
    upload,
    setTheme,
    visit,
    addMember,
    host: { organiser: admin, club },
    publish: async (kind, draft) => act(await write(kind, draft), 'publish'),
    addPicture: async () => (await upload('picture', await picture().png().toBuffer())).body,
    addDocument: async (options = {}) => (await upload('document', PDF, options)).body,
  };
}
