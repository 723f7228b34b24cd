import { DocumentChange, type SiteFile } from '@equestrian/core/api/siteFiles';
import { useState, type ReactNode } from 'react';
import { useWriteForm } from '../../hooks/useWriteForm';
import { useChangeDocument, useDeleteFile, useSiteFiles, useUpload } from '../../hooks/website/useSiteFiles';
import { useGo } from '../../navigation/useGo';
import { pickFile } from '../../platform/filePicker';
import type { PickedFile } from '../../platform/pickedFile';
import { confirm } from '../../store/confirm';
import { showToast } from '../../store/toast';
import { Dialog } from '../feedback/Dialog';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { FormText, FormToggle } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Section } from '../primitives/Section';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Toggle } from '../primitives/Toggle';
import { Gradually } from './Gradually';

export function DocumentList({ orgId }: { orgId: string }): ReactNode {
  const go = useGo();
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [edited, setEdited] = useState<SiteFile | null>(null);
  const pick = (): void =>
    void pickFile(['application/pdf']).then(setPicked, () => showToast('That file could not be opened.', 'error'));

  const row = (file: SiteFile): ReactNode => (
    <ListRow
      key={file.id}
      icon="picture-as-pdf"
      title={file.title}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="visibility"
            label={`Open ${file.title}`}
            onPress={() => go.to('Document', { path: `/api/site-files/${file.id}`, title: file.title })}
          />
          <IconButton icon="edit" label={`Edit ${file.title}`} onPress={() => setEdited(file)} />
        </Row>
      }
    >
      {file.membersOnly ? <Pill label="Members only" icon="lock" tone="info" /> : <Pill label="Public" icon="public" />}
    </ListRow>
  );
  return (
    <Section title="Documents" action={{ label: 'Add a PDF', icon: 'upload-file', variant: 'filled', onPress: pick }}>
      <Loaded read={useSiteFiles(orgId, 'document')}>
        {(files) =>
          files.length === 0 ? (
            <EmptyState
              icon="folder"
              title="No documents yet"
              message="Add rules, forms and minutes as PDFs of up to 25 MB."
            />
          ) : (
            <Gradually items={files} row={row} />
          )
        }
      </Loaded>
      {picked && <UploadDialog orgId={orgId} file={picked} onClose={() => setPicked(null)} />}
      {edited && <DocumentDialog file={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}

/** Asks who may read it first, since a document is on the site as soon as it arrives. */
function UploadDialog({ orgId, file, onClose }: { orgId: string; file: PickedFile; onClose: () => void }): ReactNode {
  const { send, busy, disabled } = useUpload(orgId);
  const [membersOnly, setMembersOnly] = useState(false);
  const add = (
    <Button
      label="Add to the site"
      busy={busy}
      disabled={disabled}
      onPress={() => send({ file, kind: 'document', membersOnly }, onClose)}
    />
  );
  return (
    <Dialog title="Add a PDF" footer={add} onClose={onClose}>
      <Text variant="strong">{file.name}</Text>
      <Toggle
        label="Members only"
        hint="Otherwise anyone can read it."
        value={membersOnly}
        disabled={busy}
        onChange={setMembersOnly}
      />
    </Dialog>
  );
}

function DocumentDialog({
  file: { id, title, membersOnly },
  onClose,
}: {
  file: SiteFile;
  onClose: () => void;
}): ReactNode {
  const form = useWriteForm({
    schema: DocumentChange,
    defaultValues: { title, membersOnly },
    write: useChangeDocument(id),
    onDone: onClose,
  });
  const { send, busy, disabled } = useDeleteFile();

  async function remove(): Promise<void> {
    const question = {
      title: `Delete ${title}?`,
      message: 'It leaves the site at once.',
      confirmLabel: 'Delete PDF',
      danger: true,
    };
    if (await confirm(question)) send(id, onClose);
  }

  const footer = <Button label="Delete" variant="danger" busy={busy} disabled={disabled} onPress={remove} />;
  return (
    <FormDialog form={form} title="Document" submitLabel="Save" footer={footer} onClose={onClose}>
      <FormText form={form} name="title" label="Title" />
      <FormToggle form={form} name="membersOnly" label="Members only" />
    </FormDialog>
  );
}
