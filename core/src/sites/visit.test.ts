import { describe, expect, it } from 'vitest';
import { pathOnServer, placeInClub, readBridgeMessage } from './links';
import { nextVisit, startVisit } from './visit';

const granted = { type: 'granted', pass: { id: 'p', url: 'u' } };
const trouble = { type: 'trouble' };
const page = (path, signedIn = true) => ({ type: 'page', path, signedIn });
const crashed = (seconds) => ({ type: 'crashed', at: seconds * 1000 });
const after = (...events) => events.reduce(nextVisit, startVisit('/'));
const onNews = [granted, page('/'), page('/news')];

describe('a visit to a club’s site', () => {
  it('replaces a refused token once, then fails until Retry', () => {
    expect(after(granted, trouble).phase).toBe('asking');
    expect(after(granted, trouble, granted, trouble).phase).toBe('failed');
    expect(after(granted, trouble, granted, trouble, { type: 'retry' }, granted, trouble).phase).toBe('asking');
  });

  it('counts one failure once, however often it is reported', () => {
    expect(after(granted, trouble, trouble, page('/', false)).phase).toBe('asking');
  });

  it('recovers from every expired cookie, on the page that was wanted', () => {
    const again = after(...onNews, page('/fees', false), granted, page('/fees'), page('/rules', false));
    expect(again).toMatchObject({ phase: 'asking', path: '/rules', trail: ['/', '/news', '/fees'] });
  });

  it('gives up when cookies never stick', () => {
    expect(after(granted, page('/', false), granted, page('/', false)).phase).toBe('failed');
  });

  it('recovers from a crash, but not from a loop of them', () => {
    const recovered = [...onNews, crashed(0), granted, page('/news')];
    expect(after(...recovered, crashed(60))).toMatchObject({ phase: 'asking', path: '/news' });
    expect(after(...recovered, crashed(2)).phase).toBe('failed');
  });

  it('waits while offline, then opens the page that was wanted', () => {
    const offline = [...onNews, { type: 'trouble', path: '/fees' }, { type: 'unreachable' }];
    expect(after(...offline).phase).toBe('offline');
    expect(after(...offline, { type: 'reconnected' })).toMatchObject({ phase: 'asking', path: '/fees' });
    expect(after(...onNews, { type: 'reconnected' }).phase).toBe('showing');
  });

  it('walks back through links, and not through redirects', () => {
    expect(after(granted, page('/renamed')).trail).toEqual([]);
    expect(after(...onNews, { type: 'back' }).jump).toEqual({ path: '/' });
    expect(after(...onNews, { type: 'back' }, page('/moved'))).toMatchObject({ trail: [], jump: null });
  });
});

describe('a site’s links', () => {
  it.each([
    'https://club.example.evil.test/x',
    'https://club.example@evil.test/',
    'https://club.example:8443/',
    'http://club.example/',
  ])('%s is not our server', (url) => expect(pathOnServer(url, 'https://club.example')).toBeNull());

  it.each([
    ['/club/wattle', '/'],
    ['/club/wattle/news?page=2#top', '/news?page=2'],
    ['/club/wattle?x=1', '/?x=1'],
  ])('%s is inside a site', (path, inside) => expect(placeInClub(path)).toEqual({ slug: 'wattle', path: inside }));

  it.each(['{', '{"type":"outside","url":"javascript:alert(1)"}', '{"type":"screen","path":"//evil.test"}'])(
    '%s is not a message',
    (text) => expect(readBridgeMessage(text)).toBeNull(),
  );
});
