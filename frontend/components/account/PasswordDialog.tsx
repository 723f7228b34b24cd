import { PasswordChange } from '@equestrian/core/api/accounts';
import type { ReactNode } from 'react';
import { useChangePassword } from '../../hooks/useAccountActions';
import { useWriteForm } from '../../hooks/useWriteForm';
import { NEW_PASSWORD, PASSWORD } from '../auth/fieldKinds';
import { FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';

export function PasswordDialog({ hasPassword, onClose }: { hasPassword: boolean; onClose: () => void }): ReactNode {
  const form = useWriteForm({
    schema: PasswordChange,
    defaultValues: { current: '', password: '' },
    write: useChangePassword(),
    onDone: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={hasPassword ? 'Change password' : 'Set a password'}
      submitLabel="Save password"
      onClose={onClose}
    >
      {hasPassword && (
        <FormText
          form={form}
          name="current"
          {...PASSWORD}
          label="Current password"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormText form={form} name="password" {...NEW_PASSWORD} />
    </FormDialog>
  );
}
