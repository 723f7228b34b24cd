import { Email } from '@equestrian/core/api/common';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import * as z from 'zod';
import { EMAIL } from '../../auth/fieldKinds';
import { FormText, type Bound } from '../../forms/fields';

export const TypedEmail = z
  .string()
  .transform((typed): string | null => typed.trim() || null)
  .pipe(Email.nullable());

export function JudgeFields<Values extends { name: string; email: string }, Parsed>({
  form,
}: Pick<Bound<Values, Parsed>, 'form'>): ReactNode {
  return (
    <>
      <FormText
        form={form}
        name={'name' as Path<Values>}
        label="Judge's name"
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name={'email' as Path<Values>}
        {...EMAIL}
        label="Email (optional)"
        autoComplete="off"
        hint="Sends an invitation to judge on their own device. A tablet code needs no email."
      />
    </>
  );
}
