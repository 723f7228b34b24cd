import { PostDraft, type Post } from '@equestrian/core/api/sitePosts';
import { SiteTheme, type Site } from '@equestrian/core/api/sites';
import {
  DraftKeeper,
  type DraftState,
  type Kept,
  type Revision,
  type SaveAnswer,
} from '@equestrian/core/sites/draftKeeper';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { draftShelf } from '../../services/draftStorage';
import { Refusal, Unreachable } from '../../services/errors';
import { currentSession, sessionState } from '../../services/session';
import { fetchPost, fetchSite, savePost, saveTheme } from '../../services/website';
import { messageOf } from '../useWrite';

export interface DraftKind<Saved, Fields> {
  name: string;
  schema: ZodType<Fields>;
  fieldsOf: (record: Saved) => Fields;
  fetch: (id: string) => Promise<Saved>;
  save: (id: string, revision: number, fields: Fields) => Promise<Saved>;
}

export const POST: DraftKind<Post, PostDraft> = {
  name: 'post',
  schema: PostDraft,
  fieldsOf: (post) => post.draft,
  fetch: fetchPost,
  save: (id, revision, draft) => savePost(id, { revision, draft }),
};

export const THEME: DraftKind<Site, SiteTheme> = {
  name: 'theme',
  schema: SiteTheme,
  fieldsOf: (site) => site.theme,
  fetch: fetchSite,
  save: (id, revision, theme) => saveTheme(id, { revision, theme }),
};

export interface OpenDraft<Saved extends Revision, Fields extends object> {
  keeper: DraftKeeper<Saved, Fields>;
  states: StoreApi<DraftState<Saved, Fields>>;
}

// A draft outlives its screen, so that a save under way finishes and two screens never hold one draft each.
const open = new Map<string, unknown>();
sessionState.subscribe(({ session }, before) => session?.token !== before.session?.token && open.clear());

async function answerTo<Saved>(save: () => Promise<Saved>, fetch: () => Promise<Saved>): Promise<SaveAnswer<Saved>> {
  try {
    return await save().then(
      (record) => ({ kind: 'saved', record }),
      async (error: unknown) => {
        if (!(error instanceof Refusal && error.code === 'edited-elsewhere')) throw error;
        return { kind: 'behind', record: await fetch() };
      },
    );
  } catch (error) {
    return error instanceof Unreachable ? { kind: 'unreachable' } : { kind: 'refused', message: messageOf(error) };
  }
}

/** The signed-in account's draft: the one in memory, or on the device, or else a new one from `record`. */
export async function openDraft<Saved extends Revision, Fields extends object>(
  kind: DraftKind<Saved, Fields>,
  id: string,
  record?: Saved,
): Promise<OpenDraft<Saved, Fields> | null> {
  const session = currentSession();
  if (session?.kind !== 'account') return null;
  const key = `${session.user.id}/${kind.name}/${id}`;
  const shelf = draftShelf(session.user.id, kind.name);
  // With no wait once it is open, or a screen would miss what is typed meanwhile.
  const stored = open.has(key) ? null : await shelf.read<Kept<Saved, Fields>>(id).catch(() => null);
  if (open.has(key)) return open.get(key) as OpenDraft<Saved, Fields>;

  const kept = stored ?? (record && { saved: record, mine: kind.fieldsOf(record), sent: null, theirs: null });
  if (!kept) return null;
  const tidy = (fields: Fields): Fields => kind.schema.safeParse(fields).data ?? fields;
  const keeper: DraftKeeper<Saved, Fields> = new DraftKeeper(
    {
      fieldsOf: (saved) => tidy(kind.fieldsOf(saved)),
      tidy,
      keep: (draft) => shelf.write(id, draft),
      onChange: (state) => states.setState(state, true),
      // One person's words must never go out under the next person's session.
      send: async (revision, fields) =>
        currentSession()?.token === session.token
          ? answerTo(
              () => kind.save(id, revision, fields),
              () => kind.fetch(id),
            )
          : { kind: 'unreachable' },
    },
    kept,
  );
  const states = createStore(() => keeper.state);
  open.set(key, { keeper, states });
  return { keeper, states };
}

export async function unsentPostIds(): Promise<string[]> {
  const session = currentSession();
  return session?.kind === 'account' ? draftShelf(session.user.id, POST.name).ids() : [];
}

/** Sends the posts that were typed with no signal, whether or not their screens are open. */
export async function sendUnsentPosts(): Promise<void> {
  for (const id of await unsentPostIds()) await (await openDraft(POST, id))?.keeper.save();
}
