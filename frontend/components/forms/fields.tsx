import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Choices, type ChoiceProps } from '../primitives/Choices';
import { Select } from '../primitives/Select';
import { TextField, type TextFieldProps } from '../primitives/TextField';
import { Toggle, type ToggleProps } from '../primitives/Toggle';

export interface Bound<Values extends FieldValues, Parsed> {
  form: { control: Control<Values, unknown, Parsed>; submit?: () => void };
  name: Path<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

/** Enter submits the form. */
export function FormText<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & Unbound<TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      onSubmitEditing={props.multiline ? undefined : form.submit}
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Text that is not a plain number becomes NaN, which the schema refuses; it is never guessed at. */
function numberIn(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\s*-?(\d+\.?\d*|\.\d+)\s*$/.test(text) ? Number(text) : NaN;
}

/** Holds a number, or null when empty. Pass `inputMode="decimal"` to allow a point. */
export function FormNumber<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & Unbound<TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const [typed, setTyped] = useState('');
  const type = (text: string): void => {
    setTyped(text);
    onChange(numberIn(text));
  };
  return (
    <TextField
      inputMode="numeric"
      onSubmitEditing={form.submit}
      {...props}
      ref={ref}
      value={Object.is(numberIn(typed), value) ? typed : String(value ?? '')}
      onChangeText={type}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoice<Values extends FieldValues, Parsed, Value>({
  form,
  name,
  layout = 'chips',
  ...props
}: Bound<Values, Parsed> & Unbound<ChoiceProps<Value>> & { layout?: 'chips' | 'list' | 'select' }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const bound = { ...props, value: field.value, onChange: field.onChange, error: fieldState.error?.message };
  return layout === 'select' ? <Select<Value> {...bound} /> : <Choices<Value> {...bound} layout={layout} />;
}

export function FormToggle<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & Unbound<ToggleProps>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return <Toggle {...props} value={!!field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
