import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import type { PostEditing } from '../../hooks/website/useDraft';
import { usePostAction } from '../../hooks/website/usePosts';
import { showToast } from '../../store/toast';
import { Button } from '../primitives/Button';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PostStatusPill } from './PostStatusPill';

function savingWords({ isUnsaved, isOnDevice, refusal, theirs }: PostEditing, isOffline: boolean): string {
  if (!isUnsaved) return 'All changes saved';
  if (!isOffline && !refusal && !theirs) return 'Saving…';
  return isOnDevice ? 'Kept on this device' : 'Not saved: this device is full';
}

export function PostBar({ draft, swap }: { draft: PostEditing; swap: ReactNode }): ReactNode {
  const { saved, isUnsaved, theirs } = draft;
  const { send, busy, disabled } = usePostAction(draft);
  const status = saved.status === 'published' && isUnsaved ? 'changed' : saved.status;
  return (
    <Row grow gap="sm">
      <Column grow gap="xs">
        <PostStatusPill status={status} />
        <Text variant="caption" colour="muted" aria-live="polite">
          {savingWords(draft, useIsOffline())}
        </Text>
      </Column>
      {swap}
      <Button
        label="Publish"
        busy={busy}
        disabled={disabled || !!theirs || status === 'published'}
        onPress={() => send({ action: 'publish' }, () => showToast('Published. It is on your site now.'))}
      />
    </Row>
  );
}
