import { clubPath, siteSignInPath } from '@equestrian/core/sites/addresses';
import { sitePalette, type SitePalette } from '@equestrian/core/sites/colours';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Audience } from '../policies/sites';
import type { SiteOwner } from '../services/clubSites/clubs';
import { previewKey, type FileFacts } from '../services/clubSites/fileAccess';
import { eventsWithResults } from '../services/clubSites/happenings';
import { latestNews, listedDocuments, menuPages, type MenuItem } from '../services/clubSites/published';
import type { Visitor } from '../services/clubSites/visits';
import type { Context } from '../services/context';

/** Who is asking for which part of which site. */
export interface Visit {
  club: SiteOwner;
  visitor: (Visitor & { formToken: string }) | null;
  /** Inside the site, with its query. */
  path: string;
  /** The club's own domain, when the request came to it. */
  ownOrigin?: string;
  /** An editor's preview, with the files that it shows before they are published. */
  previewing?: Map<string, FileFacts>;
}

export interface Links {
  /** What every path inside the site starts with. */
  base: string;
  site(path: string): string;
  absolute(path: string): string;
  app(path: string): string;
  file(id: string, size?: 'small'): string;
  signIn: string;
}

/** What every page of a site is drawn with. */
export interface Scene extends Visit {
  links: Links;
  palette: SitePalette;
  menu: MenuItem[];
}

export function audienceOf({ club, visitor }: Visit): Audience {
  return { orgId: club.id, isMember: visitor?.standing === 'member' };
}

export function linksFor(context: Context, { club, path, ownOrigin, previewing }: Visit): Links {
  const { publicUrl } = context.config;
  const base = ownOrigin ? '' : clubPath(club.slug);
  const site = (to: string): string => (ownOrigin ? to : clubPath(club.slug, to));
  const app = (to: string): string => (ownOrigin ? publicUrl + to : to);
  return {
    base,
    site,
    app,
    absolute: (to) => (ownOrigin ?? publicUrl) + site(to),
    signIn: app(siteSignInPath(club.slug, path)),
    file(id, size) {
      const unpublished = previewing?.get(id);
      const query = [size, unpublished && `key=${previewKey(context, unpublished)}`].filter(Boolean).join('&');
      return site(`/files/${id}${query && `?${query}`}`);
    },
  };
}

/** A section is in the menu only while it has something to show this visitor. */
async function menuFor(context: Context, visit: Visit): Promise<MenuItem[]> {
  const audience = audienceOf(visit);
  const { contacts, address } = visit.club.theme;
  const [news, results, documents, pages] = await Promise.all([
    latestNews(context, audience, { limit: 1 }),
    eventsWithResults(context, audience.orgId, { limit: 1 }),
    listedDocuments(context, audience).limit(1).offset(0),
    menuPages(context, audience),
  ]);
  return [
    { path: '/', title: 'Home' },
    { path: '/events', title: 'Events' },
    results.items.length > 0 && { path: '/results', title: 'Results' },
    news.items.length > 0 && { path: '/news', title: 'News' },
    ...pages,
    documents.length > 0 && { path: '/documents', title: 'Documents' },
    (contacts.length > 0 || address.trim() !== '') && { path: '/contact', title: 'Contact' },
  ].filter((item) => item !== false);
}

export async function setScene(context: Context, visit: Visit): Promise<Scene> {
  const menu = await menuFor(context, visit);
  return { ...visit, menu, links: linksFor(context, visit), palette: sitePalette(visit.club.theme) };
}

export const SceneContext = createContext<Scene | null>(null);

export function useScene(): Scene {
  const scene = useContext(SceneContext);
  if (!scene) throw new Error("A site's parts are drawn only inside its document.");
  return scene;
}
