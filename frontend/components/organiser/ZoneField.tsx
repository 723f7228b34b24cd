import { ZONES } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormChoice, type Bound } from '../forms/fields';

const OPTIONS = Object.entries(ZONES).map(([value, label]) => ({ value, label }));

export function ZoneField<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed> & { hint: string },
): ReactNode {
  return <FormChoice {...props} label="Time zone" layout="select" options={OPTIONS} />;
}
