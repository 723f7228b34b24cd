import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { SERVER_URL } from '../platform/serverAddress';
import { checkHealth } from '../services/health';
import { storeSession } from '../services/sessionStorage';
import { openApp } from './support/openApp';
import { ACCOUNT, json, noSignal, serve } from './support/server';

const mockScripts = [];
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockScripts.push(script) }));
      return createElement('WebView', props);
    },
  };
});

const CLUB = {
  id: 'c1',
  slug: 'wattle',
  name: 'Wattle Creek',
  type: 'club',
  tagline: '',
  brand: '#1b2f5b',
  logoUrl: null,
  standing: 'member',
};
const SITE = `${SERVER_URL}/club/wattle`;
const tokenUrl = (number) => `${SITE}/enter?token=${number}`;

const view = () => screen.UNSAFE_getByType('WebView').props;
const raise = (handler, nativeEvent = {}) => act(async () => view()[handler]({ nativeEvent }));
const post = (message, url = SITE) => raise('onMessage', { url, data: JSON.stringify(message) });
const showPage = (path, signedIn = true) => post({ type: 'page', path, title: '', signedIn });
const expectToken = (number) => waitFor(() => expect(view().source).toEqual({ uri: tokenUrl(number) }));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const crash = () => raise(Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone');

async function openSite(link = 'app://club/wattle/news') {
  const asked = [];
  const server = serve({
    'GET /clubs/wattle': json(CLUB),
    'POST /sites/session': ({ data }) => {
      const number = asked.push(JSON.parse(data).path);
      return json({ id: `s${number}`, url: `https://public.example/club/wattle/enter?token=${number}` });
    },
  });
  await storeSession(ACCOUNT);
  openApp(link);
  await expectToken(1);
  return { ...server, asked };
}

describe('a club’s site in the web view', () => {
  it('opens the linked page with a token of its own, in the club’s colour', async () => {
    const { asked } = await openSite();
    expect(asked).toEqual(['/news']);
    expect(view().incognito).toBe(true);
    expect(screen.getByTestId('site-header')).toHaveStyle({ backgroundColor: CLUB.brand });
  });

  it('replaces a refused token once, then shows Retry', async () => {
    const { asked } = await openSite();
    await raise('onHttpError', { statusCode: 401, url: tokenUrl(1) });
    await expectToken(2);
    await post({ type: 'refused' });
    expect(screen.getByText('This site did not open')).toBeOnTheScreen();
    expect(asked).toEqual(['/news', '/news']);

    press('Retry');
    await expectToken(3);
  });

  it('shows the site’s own 404, and renews an expired cookie on the same page', async () => {
    const { asked } = await openSite();
    await showPage('/news');
    await raise('onHttpError', { statusCode: 404, url: `${SITE}/gone` });
    await raise('onHttpError', { statusCode: 401, url: `${SITE}/minutes` });
    await expectToken(2);
    expect(asked).toEqual(['/news', '/minutes']);
  });

  it('comes back from a killed web process on the same page, but does not loop', async () => {
    const { asked, calls } = await openSite();
    await showPage('/news');
    await showPage('/fees');
    await crash();
    await expectToken(2);
    expect(asked.at(-1)).toBe('/fees');
    expect(calls.map(({ route }) => route)).toContain('DELETE /sites/session/s1');

    await showPage('/fees');
    await crash();
    expect(screen.getByText('This site did not open')).toBeOnTheScreen();
  });

  it('says when it is offline, and opens by itself afterwards', async () => {
    const { replies, asked } = await openSite();
    await showPage('/news');
    replies['*'] = noSignal;
    await raise('onError', { url: `${SITE}/fees` });
    await screen.findByText('Club sites need a connection');
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    delete replies['*'];
    await act(checkHealth);
    await expectToken(2);
    expect(asked.at(-1)).toBe('/fees');
  });

  it('loads only our own club pages, and hands web links to the system', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSite();
    const loads = (url) => view().onShouldStartLoadWithRequest({ url });
    const lookAlike = `${SERVER_URL}.other.example/club/wattle`;
    expect([`${SITE}/fees`, lookAlike, 'intent://scan', 'file:///etc/hosts'].map(loads)).toEqual([
      true,
      false,
      false,
      false,
    ]);
    await raise('onOpenWindow', { targetUrl: 'https://sponsor.example/' });
    await post({ type: 'outside', url: 'mailto:secretary@example.org' });
    await post({ type: 'outside', url: 'https://unasked.example/' }, lookAlike);
    expect(openURL.mock.calls.flat()).toEqual([lookAlike, 'https://sponsor.example/', 'mailto:secretary@example.org']);
  });

  it('opens an event and a PDF in the app’s own screens', async () => {
    const { calls } = await openSite();
    const id = '0b0e6d8e-6a39-4a7b-9d0c-3f1f3c1e5a11';
    await post({ type: 'screen', path: '/event/v1' });
    await post({ type: 'document', id, title: 'Club rules' });
    expect(await screen.findByText('Club rules')).toBeOnTheScreen();
    expect(calls.map(({ route }) => route)).toEqual(
      expect.arrayContaining(['GET /events/v1', `GET /site-files/${id}`]),
    );
  });

  it('walks back through the site before it leaves', async () => {
    await openSite();
    await showPage('/news');
    await showPage('/fees');
    press('Back');
    expect(mockScripts).toEqual([`location.replace("${SITE}/news"); true`]);
    await showPage('/news');
    press('Back');
    expect(await screen.findByLabelText('Search clubs')).toBeOnTheScreen();
  });
});
