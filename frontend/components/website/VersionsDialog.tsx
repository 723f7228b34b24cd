import type { PostVersion } from '@equestrian/core/api/sitePosts';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactNode } from 'react';
import type { PostEditing } from '../../hooks/website/useDraft';
import { usePostAction, useVersions } from '../../hooks/website/usePosts';
import { confirm } from '../../store/confirm';
import { showToast } from '../../store/toast';
import { Dialog } from '../feedback/Dialog';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { Button } from '../primitives/Button';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { Gradually } from './Gradually';

const REPLACE = {
  title: 'Replace your draft?',
  message: 'It has changes that were never published, and this version will take their place.',
  confirmLabel: 'Replace draft',
  danger: true,
};

export function VersionsDialog({ draft, onClose }: { draft: PostEditing; onClose: () => void }): ReactNode {
  const { keeper, saved, mine, isUnsaved } = draft;
  const { send, busy, disabled } = usePostAction(draft);

  async function restore(versionId: string): Promise<void> {
    if ((isUnsaved || saved.status !== 'published') && !(await confirm(REPLACE))) return;
    send({ action: 'restore', versionId }, () => {
      onClose();
      const undo = (): void => {
        keeper.edit(mine);
        void keeper.save();
      };
      showToast('Restored as a draft. Publish it when you are ready.', 'success', { label: 'Undo', onPress: undo });
    });
  }

  const row = ({ id, draft: { title, body }, publishedAt, publishedBy }: PostVersion): ReactNode => (
    <ListRow
      key={id}
      title={title}
      subtitle={`Published ${formatDistanceToNowStrict(publishedAt)} ago by ${publishedBy}`}
      trailing={
        <Button label="Restore" size="small" variant="tinted" disabled={busy || disabled} onPress={() => restore(id)} />
      }
    >
      <Text variant="small" numberOfLines={3}>
        {body
          .replace(/[\s#*]+/g, ' ')
          .trim()
          .slice(0, 300)}
      </Text>
    </ListRow>
  );
  return (
    <Dialog title="Earlier versions" maxWidth={640} onClose={onClose}>
      <Loaded read={useVersions(saved.id)}>
        {(versions) =>
          versions.length === 0 ? (
            <EmptyState icon="history" title="No versions yet" message="One is kept each time you publish." />
          ) : (
            <Gradually items={versions} row={row} />
          )
        }
      </Loaded>
    </Dialog>
  );
}
