import { EditorInvitation } from '@equestrian/core/api/siteMembers';
import { useState, type ReactNode } from 'react';
import { useWriteForm } from '../../hooks/useWriteForm';
import { useEditors, useInviteEditor, useRemoveEditor } from '../../hooks/website/useClubAdmin';
import { Loaded } from '../feedback/Loaded';
import { FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { List, ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';
import { RemoveButton } from './RemoveButton';

const WHAT_EDITORS_DO =
  'An editor can change the website, and sees nothing else of the club: no entries, members or money.';

export function EditorList({ orgId }: { orgId: string }): ReactNode {
  const [isInviting, setInviting] = useState(false);
  const remove = useRemoveEditor(orgId);
  return (
    <Section
      title="Site editors"
      action={{ label: 'Invite an editor', icon: 'person-add', variant: 'tinted', onPress: () => setInviting(true) }}
    >
      <Loaded read={useEditors(orgId)}>
        {(editors) =>
          editors.length === 0 ? (
            <Text colour="muted">{WHAT_EDITORS_DO}</Text>
          ) : (
            <List>
              {editors.map(({ id, email, active }) => (
                <ListRow
                  key={id}
                  title={email}
                  subtitle={active ? 'Can edit the site' : 'Invited. They can edit once they confirm this address.'}
                  trailing={
                    <RemoveButton id={id} name={email} message="They can no longer edit the site." write={remove} />
                  }
                />
              ))}
            </List>
          )
        }
      </Loaded>
      {isInviting && <InviteDialog orgId={orgId} onClose={() => setInviting(false)} />}
    </Section>
  );
}

function InviteDialog({ orgId, onClose }: { orgId: string; onClose: () => void }): ReactNode {
  const form = useWriteForm({
    schema: EditorInvitation,
    defaultValues: { email: '' },
    write: useInviteEditor(orgId),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title="Invite an editor" submitLabel="Invite" onClose={onClose}>
      <FormText form={form} name="email" label="Email" hint={WHAT_EDITORS_DO} inputMode="email" autoCapitalize="none" />
    </FormDialog>
  );
}
