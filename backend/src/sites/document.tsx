import { createHash } from 'node:crypto';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { BRIDGE_SCRIPT } from './bridge';
import { Frame } from './parts/Frame';
import { SceneContext, type Scene } from './scene';
import { stylesheet } from './styles/stylesheet';

/** One page of a site, without the header, menu and footer that all share. */
export interface View {
  /** Left out for the home page. */
  title?: string;
  description?: string;
  pictureId?: string | null;
  /** The token that should have opened the site was turned down. */
  isRefusal?: boolean;
  content: VNode;
}

const hashOf = (text: string): string => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
const BRIDGE_HASH = hashOf(BRIDGE_SCRIPT);

function Sharing({ scene: { club, links, path }, view }: { scene: Scene; view: View }): VNode {
  const { tagline, bannerId } = club.theme;
  const description = view.description || tagline || `Events, results and news from ${club.name}.`;
  const pictureId = view.pictureId ?? bannerId;
  return (
    <>
      <meta name="description" content={description} />
      <link rel="canonical" href={links.absolute(path)} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={club.name} />
      <meta property="og:title" content={view.title ?? club.name} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={links.absolute(path)} />
      <meta property="og:image" content={links.absolute(pictureId ? `/files/${pictureId}` : '/share.png')} />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}

/** A page's HTML, and the Content-Security-Policy that allows its own stylesheet and script and nothing else. */
export function renderDocument(scene: Scene, view: View): { html: string; policy: string } {
  const { club, links, palette, previewing, visitor } = scene;
  const style = stylesheet(scene);
  const rules = [
    "default-src 'none'",
    `script-src ${previewing ? "'none'" : BRIDGE_HASH}`,
    `style-src ${hashOf(style)}`,
    ...['img-src', 'font-src', 'connect-src', 'form-action'].map((directive) => `${directive} 'self'`),
    "base-uri 'none'",
  ].join('; ');
  const state = view.isRefusal ? 'refused' : visitor ? 'signed-in' : 'signed-out';
  const page = (
    <html lang="en-AU" data-base={links.base} data-state={state} data-title={view.title ?? club.name}>
      <head>
        <meta charset="utf-8" />
        {previewing && <meta http-equiv="content-security-policy" content={rules} />}
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{view.title ? `${view.title} · ${club.name}` : club.name}</title>
        <meta name="theme-color" content={palette.deep} />
        <link rel="icon" href={club.theme.logoId ? links.file(club.theme.logoId, 'small') : links.site('/icon.svg')} />
        <Sharing scene={scene} view={view} />
        <style dangerouslySetInnerHTML={{ __html: style }} />
        {!previewing && <script dangerouslySetInnerHTML={{ __html: BRIDGE_SCRIPT }} />}
      </head>
      <SceneContext.Provider value={scene}>
        <Frame isHome={view.title === undefined}>{view.content}</Frame>
      </SceneContext.Provider>
    </html>
  );
  return { html: `<!doctype html>${render(page)}`, policy: `${rules}; frame-ancestors 'self'` };
}
