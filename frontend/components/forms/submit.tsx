import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useWriteForm';
import { Banner } from '../feedback/Banner';
import { Button, type ButtonProps } from '../primitives/Button';

export function FormError({ form }: { form: FormStatus }): ReactNode {
  return form.error && <Banner tone="error" message={form.error} />;
}

export function SubmitButton({ form, ...button }: { form: FormStatus } & Omit<ButtonProps, 'onPress'>): ReactNode {
  return <Button {...button} busy={form.busy} disabled={form.disabled || button.disabled} onPress={form.submit} />;
}
