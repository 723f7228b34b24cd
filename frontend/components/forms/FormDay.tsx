import { Day } from '@equestrian/core/api/common';
import { formatDay } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { DayPicker } from '../../platform/DayPicker';
import { Field, type FieldProps } from '../primitives/Field';
import { Row } from '../primitives/Stack';
import { radius, size, space } from '../theme/scales';
import { typography } from '../theme/typography';
import { useColours, useScheme } from '../theme/useTheme';
import type { Bound } from './fields';

const { fontFamily, fontSize } = typography.body;
const BOX = { minHeight: size.input, paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.control };

/** Holds a calendar day, "2027-07-10". Give it a default: a phone's picker cannot be empty. */
export function FormDay<Values extends FieldValues, Parsed>({
  form,
  name,
  onPicked,
  ...props
}: Bound<Values, Parsed> & FieldProps & { onPicked?: (day: string, before: string) => void }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const colours = useColours();
  const scheme = useScheme();
  const error = fieldState.error?.message;
  // A browser set to American English puts the month first, so the day is also given in words.
  const inWords = Platform.OS === 'web' && Day.safeParse(field.value).success ? formatDay(field.value) : undefined;
  const pick = (day: string): void => {
    onPicked?.(day, field.value);
    field.onChange(day);
  };
  return (
    <Field hint={inWords} {...props} error={error}>
      <Row style={[BOX, { backgroundColor: colours.card, borderColor: error ? colours.error : colours.inputBorder }]}>
        <DayPicker
          label={props.label}
          value={field.value}
          onChange={pick}
          scheme={scheme}
          textStyle={{ fontFamily, fontSize, color: colours.text }}
        />
      </Row>
    </Field>
  );
}
