import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { SERVER_URL } from './serverAddress';
import type { SiteFrameProps } from './SiteFrame';

/** A club's pages in an iframe. The bridge reports their links, since a parent cannot stop a frame's navigation. */
export function SiteFrame({ title, url, jumpTo, onMessage, onTrouble }: SiteFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const lastLink = useRef<string>(undefined);

  const hear = useEffectEvent(({ origin, source, data }: MessageEvent) => {
    if (origin !== SERVER_URL || source !== frame.current?.contentWindow) return;
    lastLink.current = undefined;
    frame.current.contentWindow?.addEventListener('click', ({ target }) => {
      lastLink.current = (target as Element).closest('a')?.href;
    });
    onMessage(data);
  });

  useEffect(() => {
    const listener = (event: MessageEvent): void => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  useEffect(() => {
    if (!jumpTo) return;
    lastLink.current = undefined;
    frame.current?.contentWindow?.location.replace(jumpTo);
  }, [jumpTo]);

  // A parent cannot see the status. The browser's error page is on another origin, and a proxy's has no bridge.
  function checkLoaded(): void {
    if (!frame.current?.contentDocument?.querySelector('script')) onTrouble(lastLink.current);
  }

  return (
    <iframe ref={frame} title={title} src={url} onLoad={checkLoaded} style={{ flex: 1, width: '100%', border: 0 }} />
  );
}
