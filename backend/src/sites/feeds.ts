import { DAY, later } from '@equestrian/core/time/durations';
import { createEvents, type DateArray, type EventAttributes } from 'ics';
import { h } from 'preact';
import { render } from 'preact-render-to-string';
import type { EventRow } from '../policies/organisers';
import { calendarEvents } from '../services/clubSites/happenings';
import { publicPaths } from '../services/clubSites/published';
import type { Context } from '../services/context';
import { setScene, type Visit } from './scene';

function dayParts(day: string, daysLater = 0): DateArray {
  const date = later(new Date(day), daysLater * DAY);
  return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
}

/** Events take whole days, so they fall on the venue's dates in any time zone. */
export async function calendarFeed(context: Context, { club }: Visit): Promise<string> {
  const asEntry = ({ id, name, venue, state, startDate, endDate }: EventRow): EventAttributes => ({
    uid: id,
    title: name,
    location: `${venue}, ${state}`,
    description: `${context.config.publicUrl}/event/${id}`,
    start: dayParts(startDate),
    // A calendar's end date is the first day after.
    end: dayParts(endDate, 1),
  });
  const entries = (await calendarEvents(context, club)).map(asEntry);
  const { error, value } = createEvents(entries, { calName: club.name, productId: 'Equestrian' });
  if (!value) throw error;
  return value;
}

/** The protocol allows 50,000 addresses in all. */
const MOST_POSTS = 49_000;

/** The same for everyone: what a stranger can read. */
export async function sitemap(context: Context, visit: Visit): Promise<string> {
  const { menu, links, club } = await setScene(context, { ...visit, visitor: null });
  const paths = new Set([...menu.map(({ path }) => path), ...(await publicPaths(context, club.id, MOST_POSTS))]);
  const urls = [...paths].map((path) => h('url', null, h('loc', null, links.absolute(path))));
  return `<?xml version="1.0" encoding="UTF-8"?>${render(h('urlset', { xmlns: 'http://www.sitemaps.org/schemas/sitemap/0.9' }, urls))}`;
}
