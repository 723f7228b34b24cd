import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { VNode } from 'preact';
import { notFound } from '../../refusal';
import type { FileFacts } from '../../services/clubSites/fileAccess';
import { comingEvents, eventsWithResults } from '../../services/clubSites/happenings';
import { latestNews, listedDocuments } from '../../services/clubSites/published';
import type { Context } from '../../services/context';
import { page } from '../../services/paging';
import type { View } from '../document';
import { EventList, ResultsList } from '../parts/events';
import { NewsList } from '../parts/news';
import { Inner, MembersTag, Pager } from '../parts/small';
import { audienceOf, useScene, type Scene } from '../scene';

interface List<Item> {
  title: string;
  size: number;
  read(context: Context, scene: Scene, query: PageQuery): Promise<Page<Item>>;
  show(items: Item[]): VNode;
}

type ListPage = (context: Context, scene: Scene, number: number) => Promise<View>;

function paged<Item>({ title, size, read, show }: List<Item>): ListPage {
  return async (context, scene, number) => {
    const { items, next } = await read(context, scene, { limit: size, cursor: String((number - 1) * size) });
    if (number > 1 && items.length === 0) throw notFound('page');
    const content = (
      <Inner title={title}>
        {show(items)}
        <Pager at={`/${title.toLowerCase()}`} number={number} hasMore={next !== null} />
      </Inner>
    );
    return { title, content };
  };
}

function CalendarLinks(): VNode {
  const { links } = useScene();
  return (
    <div class="chips">
      <a href={links.absolute('/events.ics').replace(/^https?/, 'webcal')}>Subscribe in your calendar</a>
      <a href={links.site('/events.ics')}>Download the calendar</a>
    </div>
  );
}

const formatSize = (bytes: number): string =>
  bytes < 1024 ** 2 ? `${Math.ceil(bytes / 1024)} kB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`;

function DocumentList({ files }: { files: FileFacts[] }): VNode {
  const { links } = useScene();
  if (files.length === 0) return <p class="empty">There are no documents yet.</p>;
  return (
    <ul class="rows">
      {files.map((file) => (
        <li>
          <div class="date">PDF</div>
          <div class="grow">
            <h2 class="item-title">
              <a href={links.file(file.id)}>{file.title}</a>
            </h2>
            <p class="muted">
              {formatSize(file.bytes)} <MembersTag of={file} />
            </p>
          </div>
        </li>
      ))}
    </ul>
  );
}

export const LIST_PAGES: Record<string, ListPage> = {
  '/news': paged({
    title: 'News',
    size: 12,
    read: (context, scene, query) => latestNews(context, audienceOf(scene), query),
    show: (news) => <NewsList news={news} heading="h2" />,
  }),
  '/events': paged({
    title: 'Events',
    size: 30,
    read: (context, { club }, query) => comingEvents(context, club, query),
    show: (events) => (
      <>
        <EventList events={events} heading="h2" />
        <CalendarLinks />
      </>
    ),
  }),
  '/results': paged({
    title: 'Results',
    size: 12,
    read: (context, { club }, query) => eventsWithResults(context, club.id, query),
    show: (events) => <ResultsList events={events} heading="h2" />,
  }),
  '/documents': paged({
    title: 'Documents',
    size: 50,
    read: (context, scene, query) => page(listedDocuments(context, audienceOf(scene)), query),
    show: (files) => <DocumentList files={files} />,
  }),
};
