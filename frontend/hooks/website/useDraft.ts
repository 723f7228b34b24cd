import type { Post, PostDraft } from '@equestrian/core/api/sitePosts';
import type { Site, SiteTheme } from '@equestrian/core/api/sites';
import type { DraftKeeper, DraftState, Revision } from '@equestrian/core/sites/draftKeeper';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { onReconnect } from '../../services/connection';
import { isGone, useRead, type Read } from '../useRead';
import { RefreshReads } from '../useWrite';
import { openDraft, POST, sendUnsentPosts, THEME, type DraftKind, type OpenDraft } from './openDrafts';

const PAUSE_IN_TYPING = 800;

export interface Draft<Saved extends Revision, Fields extends object> extends DraftState<Saved, Fields> {
  keeper: DraftKeeper<Saved, Fields>;
  isUnsaved: boolean;
  clashes: (keyof Fields)[];
  /** What is wrong with each field. */
  errors: Partial<Record<keyof Fields, string>>;
}

interface Opened<Saved extends Revision, Fields extends object> {
  read: Read<Saved>;
  draft: Draft<Saved, Fields> | null;
}

export type PostEditing = Draft<Post, PostDraft>;
export type ThemeEditing = Draft<Site, SiteTheme>;

function useDraft<Saved extends Revision, Fields extends object>(
  kind: DraftKind<Saved, Fields>,
  id: string,
): Opened<Saved, Fields> {
  const read = useRead(['site', kind.name, id], () => kind.fetch(id));
  const [shown, setShown] = useState<{
    keeper: OpenDraft<Saved, Fields>['keeper'];
    state: DraftState<Saved, Fields>;
  }>();
  const record = read.data;

  useEffect(() => {
    const listening = openDraft(kind, id, record).then((opened) => {
      if (!opened) return undefined;
      const { keeper, states } = opened;
      if (record) keeper.hear(record);
      setShown({ keeper, state: keeper.state });
      return states.subscribe((state) => setShown({ keeper, state }));
    });
    return () => void listening.then((stop) => stop?.());
  }, [kind, id, record]);

  if (!shown) return { read, draft: null };
  const { keeper, state } = shown;
  const isUnsaved = keeper.isUnsaved(state);
  // Unsent words stay in view even when what they belonged to has been deleted.
  if (isGone(read.error) && !isUnsaved) return { read, draft: null };
  const issues = kind.schema.safeParse(state.mine).error?.issues ?? [];
  const errors = Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
  return { read, draft: { ...state, keeper, isUnsaved, errors, clashes: keeper.clashes(state) } };
}

/** A theme goes live when it is saved, so its draft stays on the device until it is published. */
export const useThemeDraft = (orgId: string): Opened<Site, SiteTheme> => useDraft(THEME, orgId);

/** Saves itself at each pause in typing, and on leaving the screen. */
export function usePostDraft(id: string): Opened<Post, PostDraft> {
  const opened = useDraft(POST, id);
  const refreshReads = use(RefreshReads);
  const { keeper, mine } = opened.draft ?? {};

  useEffect(() => {
    const timer = setTimeout(() => void keeper?.save(), PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [keeper, mine]);

  const leave = useEffectEvent(() => void keeper?.save().then(refreshReads));
  useEffect(() => () => leave(), []);
  return opened;
}

export function useUnsentPosts(): void {
  useEffect(() => {
    const send = (): void => void sendUnsentPosts().catch(() => undefined);
    send();
    return onReconnect(send);
  }, []);
}
