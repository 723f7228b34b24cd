import type { ListedPost, PostKind } from '@equestrian/core/api/sitePosts';
import { moved } from '@equestrian/core/sites/ordering';
import { useIsFocused } from '@react-navigation/native';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactNode } from 'react';
import { useCreatePost, useOrderMenu, usePosts, useUnsentPostIds } from '../../hooks/website/usePosts';
import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { Button } from '../primitives/Button';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Section } from '../primitives/Section';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Gradually } from './Gradually';
import { OrderedRow } from './OrderedRow';
import { PostStatusPill } from './PostStatusPill';

const WORDING = {
  page: {
    title: 'Pages, in menu order',
    add: 'New page',
    icon: 'article',
    none: 'No pages yet',
    why: 'Pages hold what rarely changes. Each one that you publish joins the menu.',
  },
  news: {
    title: 'News',
    add: 'New post',
    icon: 'campaign',
    none: 'No news yet',
    why: 'The latest news appears on your home page, with its picture.',
  },
} as const;

/** The pages that most clubs want, with headings to write under. */
const OUTLINES = {
  'About us': ['Our story', 'What we do', 'The committee'],
  Membership: ['Who can join', 'Fees', 'How to join'],
  'Our grounds': ['Getting here', 'Arenas and yards', 'Ground rules'],
};

export function PostList({ orgId, kind }: { orgId: string; kind: PostKind }): ReactNode {
  const go = useGo();
  const posts = usePosts(orgId, kind);
  const create = useCreatePost(orgId);
  const order = useOrderMenu(orgId);
  const unsent = useUnsentPostIds(`${useIsFocused()} ${posts.dataUpdatedAt}`);
  const wording = WORDING[kind];
  const disabled = create.disabled || create.busy;
  const edit = ({ id }: ListedPost): void => go.to('EditPost', { id });

  function start(title = '', headings: string[] = []): void {
    const body = headings.map((heading) => `## ${heading}\n\n`).join('\n\n');
    create.send({ kind, draft: { title, body, pictureId: null, membersOnly: false } }, edit);
  }

  const row = (all: ListedPost[], post: ListedPost, index: number): ReactNode => (
    <OrderedRow
      key={post.id}
      name={post.title || 'Untitled'}
      index={index}
      count={kind === 'page' ? all.length : 1}
      disabled={order.disabled || order.busy}
      onMove={(step) => order.send(moved(all, index, step).map(({ id }) => id))}
    >
      <ListRow
        title={post.title || 'Untitled'}
        subtitle={`Edited ${formatDistanceToNowStrict(post.changedAt)} ago${post.changedBy ? ` by ${post.changedBy}` : ''}`}
        onPress={() => edit(post)}
      >
        <Row wrap gap="xs">
          <PostStatusPill status={post.status} />
          {post.membersOnly && <Pill label="Members only" icon="lock" tone="info" />}
          {unsent.includes(post.id) && <Pill label="Unsent changes" icon="cloud-off" tone="warning" />}
        </Row>
      </ListRow>
    </OrderedRow>
  );

  const isUnused = ([title]: [string, string[]]): boolean => !posts.data?.some((post) => post.title === title);
  const outlines = kind === 'page' && posts.data ? Object.entries(OUTLINES).filter(isUnused) : [];
  return (
    <Section
      title={wording.title}
      action={{ label: wording.add, icon: 'add', variant: 'filled', disabled, onPress: () => start() }}
    >
      <Loaded read={posts}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState icon={wording.icon} title={wording.none} message={wording.why} />
          ) : (
            <Gradually items={all} row={(post, index) => row(all, post, index)} />
          )
        }
      </Loaded>
      {outlines.length > 0 && (
        <Row wrap gap="sm">
          <Text variant="label" colour="muted">
            Start from an outline:
          </Text>
          {outlines.map(([title, headings]) => (
            <Button
              key={title}
              label={title}
              icon="add"
              size="small"
              variant="outlined"
              disabled={disabled}
              onPress={() => start(title, headings)}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}
