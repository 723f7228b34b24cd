import { filesById } from '../../services/clubSites/fileAccess';
import { postFiles } from '../../services/clubSites/fileUse';
import type { LivePost } from '../../services/clubSites/published';
import type { Context } from '../../services/context';
import type { View } from '../document';
import { markdownToHtml, summarise } from '../markdown';
import { Dateline } from '../parts/news';
import { Inner } from '../parts/small';
import type { Scene } from '../scene';

export async function postPage(context: Context, { club, links }: Scene, post: LivePost): Promise<View> {
  const { title, body, pictureId } = post.content;
  const files = await filesById(context, club.id, postFiles(post.content));
  const picture = files.get(pictureId ?? '');
  const content = (
    <Inner narrow title={title} above={(post.kind === 'news' || post.membersOnly) && <Dateline post={post} />}>
      {picture && (
        <img
          class="lead"
          src={links.file(picture.id)}
          alt=""
          width={picture.width ?? undefined}
          height={picture.height ?? undefined}
        />
      )}
      <div class="prose" dangerouslySetInnerHTML={{ __html: markdownToHtml(body, { links, files }) }} />
      {post.kind === 'news' && (
        <div class="chips">
          <a href={links.site('/news')}>All news</a>
        </div>
      )}
    </Inner>
  );
  return { title, description: summarise(body), pictureId, content };
}
