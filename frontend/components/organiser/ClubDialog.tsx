import { NewOrganisation, type OrganisationType } from '@equestrian/core/api/organisations';
import type { ReactNode } from 'react';
import { useCreateOrganisation } from '../../hooks/useOrganisation';
import { useWriteForm } from '../../hooks/useWriteForm';
import { chooseOrganisation } from '../../store/preferences';
import { FormChoice, FormText, FormToggle } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import type { Option } from '../primitives/Choices';
import { ZoneField } from './ZoneField';

const TYPES: Option<OrganisationType>[] = [
  { value: 'club', label: 'Club' },
  { value: 'school', label: 'Riding school' },
  { value: 'organiser', label: 'Event organiser' },
];

const deviceZone = (): NewOrganisation['timezone'] | undefined =>
  NewOrganisation.shape.timezone.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data;

export function ClubDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useWriteForm({
    schema: NewOrganisation,
    defaultValues: { name: '', type: 'club', timezone: deviceZone(), gstRegistered: false, abn: '' },
    write: useCreateOrganisation(),
    onDone({ id }) {
      chooseOrganisation(id);
      onClose();
    },
  });
  return (
    <FormDialog form={form} title="New club" submitLabel="Create club" onClose={onClose}>
      <FormText form={form} name="name" label="Club name" autoCapitalize="words" />
      <FormChoice form={form} name="type" label="Kind" options={TYPES} />
      <ZoneField form={form} name="timezone" hint="Where the club is based. Each event can have its own." />
      <FormText form={form} name="abn" label="ABN (optional)" inputMode="numeric" />
      <FormToggle form={form} name="gstRegistered" label="Registered for GST" />
    </FormDialog>
  );
}
