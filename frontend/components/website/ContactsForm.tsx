import { SiteContact, Sponsor } from '@equestrian/core/api/sites';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { ThemeEditing } from '../../hooks/website/useDraft';
import { FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { EditedList, type ItemDialogProps } from './EditedList';
import { PictureField } from './PictureField';

const NO_CONTACT: SiteContact = { role: '', name: '', email: '', phone: '' };
const NO_SPONSOR: Sponsor = { name: '', url: '', logoId: null };

export function ContactsForm({ draft: { keeper, mine, errors, saved } }: { draft: ThemeEditing }): ReactNode {
  return (
    <>
      <EditedList
        title="Contacts"
        addLabel="Add a contact"
        whenEmpty="Who should people ring or write to? Anyone can read these."
        error={errors.contacts}
        items={mine.contacts}
        describe={({ role, email, phone }) => [role, email, phone].filter(Boolean).join(' · ')}
        dialog={(props) => <ContactDialog {...props} />}
        onChange={(contacts) => keeper.edit({ contacts })}
      />
      <EditedList
        title="Sponsors"
        addLabel="Add a sponsor"
        whenEmpty="Thank your sponsors with their logo and a link."
        error={errors.sponsors}
        items={mine.sponsors}
        describe={({ url }) => url}
        dialog={(props) => <SponsorDialog {...props} orgId={saved.id} />}
        onChange={(sponsors) => keeper.edit({ sponsors })}
      />
    </>
  );
}

function ContactDialog({ item = NO_CONTACT, write, removeButton, onClose }: ItemDialogProps<SiteContact>): ReactNode {
  const form = useWriteForm({ schema: SiteContact, defaultValues: item, write, onDone: onClose });
  return (
    <FormDialog form={form} title="Contact" submitLabel="Done" footer={removeButton} onClose={onClose}>
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormText form={form} name="role" label="Role (optional)" placeholder="Secretary" />
      <FormText form={form} name="email" label="Email (optional)" inputMode="email" autoCapitalize="none" />
      <FormText form={form} name="phone" label="Phone (optional)" inputMode="tel" />
    </FormDialog>
  );
}

function SponsorDialog({
  item = NO_SPONSOR,
  write,
  removeButton,
  onClose,
  orgId,
}: ItemDialogProps<Sponsor> & { orgId: string }): ReactNode {
  const form = useWriteForm({ schema: Sponsor, defaultValues: item, write, onDone: onClose });
  const logoId = useWatch({ control: form.control, name: 'logoId' });
  return (
    <FormDialog form={form} title="Sponsor" submitLabel="Done" footer={removeButton} onClose={onClose}>
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormText form={form} name="url" label="Website (optional)" inputMode="url" autoCapitalize="none" />
      <PictureField
        label="Logo"
        shape="logo"
        orgId={orgId}
        id={logoId}
        onChange={(id) => form.setValue('logoId', id, { shouldDirty: true })}
      />
    </FormDialog>
  );
}
