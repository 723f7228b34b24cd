/**
 * The only script that a site may run, allowed by its hash. It is text so that no build can alter it.
 * It sends the messages of core/sites/bridge to the app around it, and in an ordinary browser does nothing.
 */
export const BRIDGE_SCRIPT = String.raw`(() => {
  const isNative = () => !!window.ReactNativeWebView;
  const isInApp = () => isNative() || parent !== window;
  const root = document.documentElement;
  const { base, state } = root.dataset;
  const tell = (message) => {
    const text = JSON.stringify(message);
    if (isNative()) window.ReactNativeWebView.postMessage(text);
    else parent.postMessage(text, location.origin);
  };
  const report = () => {
    const path = (location.pathname.slice(base.length) || '/') + location.search;
    const page = { type: 'page', path, title: root.dataset.title, signedIn: state === 'signed-in' };
    tell(state === 'refused' ? { type: 'refused' } : page);
  };
  const follow = (link) => {
    const { origin, pathname, search, href } = new URL(link.href);
    if (origin !== location.origin || pathname.endsWith('.ics')) return tell({ type: 'outside', url: href });
    if (pathname.startsWith('/visit/')) return report();
    if (!(pathname + '/').startsWith(base + '/')) return tell({ type: 'screen', path: pathname + search });
    const [, section, id] = pathname.slice(base.length).split('/');
    if (id && section === 'results') return tell({ type: 'screen', path: '/results/' + id });
    if (id && section === 'files') return tell({ type: 'document', id, title: link.textContent });
    location.replace(href);
  };

  root.classList.toggle('in-app', isInApp());
  addEventListener('DOMContentLoaded', () => {
    if (!isInApp()) return;
    root.classList.add('in-app');
    report();
    addEventListener('click', (event) => {
      const link = event.target.closest('a[href]');
      if (!link) return;
      event.preventDefault();
      follow(link);
    });
    addEventListener('submit', (event) => {
      event.preventDefault();
      const body = new URLSearchParams(new FormData(event.target));
      fetch(event.target.action, { method: 'POST', body, redirect: 'manual' }).finally(() => location.reload());
    });
  });
})();`;
