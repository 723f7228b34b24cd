import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { PostEditor } from '../../components/website/PostEditor';
import { usePostDraft } from '../../hooks/website/useDraft';
import type { ScreenProps } from '../../navigation/routes/types';

const MISSING = (
  <EmptyState icon="article" title="This page is not here" message="It has been deleted, or is not yours to edit." />
);

export function EditPostScreen({ params }: ScreenProps<'EditPost'>): ReactNode {
  const { read, draft } = usePostDraft(params.id);
  if (draft) return <PostEditor draft={draft} />;
  return (
    <Page title="Website" narrow>
      <Loaded read={read} missing={MISSING}>
        {() => null}
      </Loaded>
    </Page>
  );
}
