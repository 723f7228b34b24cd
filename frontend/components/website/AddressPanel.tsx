import { ClubRename, type Site } from '@equestrian/core/api/sites';
import { useState, type ReactNode } from 'react';
import { useWriteForm } from '../../hooks/useWriteForm';
import { useRenameClub } from '../../hooks/website/useClubAdmin';
import { FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { Button } from '../primitives/Button';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Panel } from './Panel';

export function AddressPanel({ site, isAdmin }: { site: Site; isAdmin: boolean }): ReactNode {
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Panel icon="link" title="Name and web address">
      <Column gap="xs">
        <Text variant="strong">{site.name}</Text>
        <Text selectable variant="small" colour="muted">
          {site.url}
        </Text>
      </Column>
      {isAdmin && (
        <Button label="Change name or address" variant="outlined" size="small" onPress={() => setRenaming(true)} />
      )}
      {isRenaming && <RenameDialog site={site} onClose={() => setRenaming(false)} />}
    </Panel>
  );
}

function RenameDialog({ site: { id, name, slug }, onClose }: { site: Site; onClose: () => void }): ReactNode {
  const form = useWriteForm({
    schema: ClubRename,
    defaultValues: { name, slug },
    write: useRenameClub(id),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title="Name and web address" submitLabel="Save" onClose={onClose}>
      <FormText form={form} name="name" label="Club name" />
      <FormText
        form={form}
        name="slug"
        label="Web address"
        hint="The part after /club/. Links to the old address keep working."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
