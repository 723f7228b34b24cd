import type { PostDraft } from '@equestrian/core/api/sitePosts';
import type { ReactNode } from 'react';
import type { PostEditing } from '../../hooks/website/useDraft';
import { useCreatePost } from '../../hooks/website/usePosts';
import { useGo } from '../../navigation/useGo';
import { showToast } from '../../store/toast';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { ClashNotice } from './ClashNotice';

const LABELS: Record<keyof PostDraft, string> = {
  title: 'Title',
  body: 'Text',
  pictureId: 'Main picture',
  membersOnly: 'Members only',
};

/** A clash or a refused save, each with a way out that loses nothing. */
export function PostTrouble({ draft }: { draft: PostEditing }): ReactNode {
  const { keeper, saved, mine, theirs, refusal } = draft;
  const go = useGo();
  const create = useCreatePost(saved.orgId);
  const save = (): void => void keeper.save();

  function saveCopy(): void {
    create.send({ kind: saved.kind, draft: mine }, ({ id }) => {
      keeper.discard();
      go.replace('EditPost', { id });
      showToast('Your version is now a separate draft.');
    });
  }

  const copy = { variant: 'outlined', busy: create.busy, disabled: create.disabled, onPress: saveCopy } as const;
  if (theirs) {
    const extra = <Button label="Keep both" {...copy} />;
    return (
      <ClashNotice
        orgId={saved.orgId}
        draft={draft}
        theirs={theirs.draft}
        labels={LABELS}
        extra={extra}
        onSettled={save}
      />
    );
  }
  return (
    !!refusal && (
      <Banner tone="error" title="Your changes are here, but not saved to the site" message={refusal}>
        <Button label="Save as a new draft" size="small" {...copy} />
        <Button label="Retry" size="small" variant="outlined" onPress={save} />
      </Banner>
    )
  );
}
