import { calendarDay, formatDay } from '@equestrian/core/time/zones';
import type { VNode } from 'preact';
import type { LivePost } from '../../services/clubSites/published';
import { summarise } from '../markdown';
import { useScene } from '../scene';
import { MembersTag, type Headed } from './small';

export function Dateline({ post }: { post: LivePost }): VNode {
  const day = calendarDay(post.publishedAt, useScene().club.timezone);
  return (
    <>
      {post.kind === 'news' && <time dateTime={day}>{formatDay(day)}</time>} <MembersTag of={post} />
    </>
  );
}

export function NewsList({ news, heading: Heading }: Headed & { news: LivePost[] }): VNode {
  const { links } = useScene();
  if (news.length === 0) return <p class="empty">There is no news yet.</p>;
  return (
    <ul class="stories">
      {news.map((post) => (
        <li>
          <div class="thumb">
            {post.content.pictureId && <img src={links.file(post.content.pictureId, 'small')} alt="" loading="lazy" />}
          </div>
          <div class="story">
            <p class="muted">
              <Dateline post={post} />
            </p>
            <Heading class="item-title">
              <a href={links.site(post.path)}>{post.content.title}</a>
            </Heading>
            <p>{summarise(post.content.body)}</p>
          </div>
        </li>
      ))}
    </ul>
  );
}
