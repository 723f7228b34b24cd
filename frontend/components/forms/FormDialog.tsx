import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FormStatus } from '../../hooks/useWriteForm';
import { Banner } from '../feedback/Banner';
import { Dialog } from '../feedback/Dialog';
import type { DialogFrameProps } from '../feedback/DialogFrame';
import { FormError, SubmitButton } from './submit';

interface FormDialogProps extends DialogFrameProps {
  form: FormStatus;
  submitLabel: string;
}

/** A form in a dialog. `footer` adds buttons before the submit button. */
export function FormDialog({ form, submitLabel, footer, ...dialog }: FormDialogProps): ReactNode {
  const buttons = (
    <>
      {(form.disabled || !!form.error) && (
        <View style={{ width: '100%' }}>
          {form.disabled ? (
            <Banner tone="warning" icon="cloud-off" message="You can save this when you are back online." />
          ) : (
            <FormError form={form} />
          )}
        </View>
      )}
      {footer}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return <Dialog {...dialog} unsaved={form.unsaved} footer={buttons} />;
}
