import { useState, type ReactNode } from 'react';
import type { PostEditing } from '../../hooks/website/useDraft';
import { useDeletePost, usePostAction } from '../../hooks/website/usePosts';
import { useGo } from '../../navigation/useGo';
import { confirm } from '../../store/confirm';
import { showToast } from '../../store/toast';
import { Page } from '../layout/Page';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { TextField } from '../primitives/TextField';
import { Toggle } from '../primitives/Toggle';
import { BodyField } from './BodyField';
import { LivePreview } from './LivePreview';
import { PictureField } from './PictureField';
import { PostBar } from './PostBar';
import { PostTrouble } from './PostTrouble';
import { VersionsDialog } from './VersionsDialog';
import { usePanes, Workbench } from './Workbench';

export function PostEditor({ draft }: { draft: PostEditing }): ReactNode {
  const {
    keeper,
    mine,
    errors,
    saved: { orgId, kind },
  } = draft;
  const { shown, swap } = usePanes();
  const [showsVersions, setShowsVersions] = useState(false);
  return (
    <Page
      title={kind === 'page' ? 'Edit page' : 'Edit news'}
      scroll={false}
      offlineMessage="Keep writing. Your draft is kept on this device and sent when the signal returns."
      actions={<IconButton icon="history" label="Earlier versions" onPress={() => setShowsVersions(true)} />}
      footer={<PostBar draft={draft} swap={swap} />}
    >
      <PostTrouble draft={draft} />
      <Workbench shown={shown} preview={<LivePreview orgId={orgId} of={{ post: { kind, draft: mine } }} />}>
        <TextField
          label="Title"
          value={mine.title}
          error={errors.title}
          onChangeText={(title) => keeper.edit({ title })}
        />
        <BodyField orgId={orgId} text={mine.body} error={errors.body} onChange={(body) => keeper.edit({ body })} />
        <PictureField
          label="Main picture"
          shape="photo"
          orgId={orgId}
          id={mine.pictureId}
          onChange={(pictureId) => keeper.edit({ pictureId })}
        />
        <Toggle
          label="Members only"
          hint="Only approved members can read it."
          value={mine.membersOnly}
          onChange={(membersOnly) => keeper.edit({ membersOnly })}
        />
        <Withdrawal draft={draft} />
      </Workbench>
      {showsVersions && <VersionsDialog draft={draft} onClose={() => setShowsVersions(false)} />}
    </Page>
  );
}

function Withdrawal({ draft }: { draft: PostEditing }): ReactNode {
  const go = useGo();
  const action = usePostAction(draft);
  const remove = useDeletePost(draft);

  async function askToDelete(): Promise<void> {
    const message = 'It leaves the site, and its earlier versions are deleted too. This cannot be undone.';
    const title = `Delete ${draft.mine.title || 'this draft'}?`;
    if (await confirm({ title, message, confirmLabel: 'Delete for good', danger: true }))
      remove.send(undefined, go.back);
  }

  return (
    <Row wrap gap="sm">
      {draft.saved.status !== 'draft' && (
        <Button
          label="Unpublish"
          icon="visibility-off"
          variant="outlined"
          size="small"
          busy={action.busy}
          disabled={action.disabled}
          onPress={() =>
            action.send({ action: 'unpublish' }, () => showToast('It is off the site, and kept as a draft.'))
          }
        />
      )}
      <Button
        label="Delete"
        icon="delete-outline"
        variant="danger"
        size="small"
        busy={remove.busy}
        disabled={remove.disabled}
        onPress={askToDelete}
      />
    </Row>
  );
}
