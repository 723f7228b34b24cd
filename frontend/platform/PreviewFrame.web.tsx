import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { PreviewFrameProps } from './PreviewFrame';

/** The page is swapped in place, which keeps the reader's position and adds nothing to the browser's history. */
export function PreviewFrame({ title, html }: PreviewFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [loads, setLoads] = useState(0);

  useEffect(() => {
    const shown = frame.current?.contentDocument;
    if (!shown || loads === 0) return;
    const { documentElement } = new DOMParser().parseFromString(html, 'text/html');
    // A page's own policy would outlive it here and block the next one's styles. The sandbox stops scripts.
    documentElement.querySelector('meta[http-equiv]')?.remove();
    for (const link of documentElement.querySelectorAll('a')) link.removeAttribute('href');
    const top = shown.documentElement.scrollTop;
    shown.documentElement.replaceWith(documentElement);
    shown.documentElement.scrollTo({ top, behavior: 'instant' });
  }, [html, loads]);

  return (
    <iframe
      ref={frame}
      title={title}
      sandbox="allow-same-origin"
      srcDoc="<!doctype html>"
      onLoad={() => setLoads(loads + 1)}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
