import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { StandardSchemaV1 } from '@standard-schema/spec';
import { useRef, useState } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { messageOf, Refusal, type Write } from './useWrite';

/** Any zod schema, without importing zod. */
export type FormSchema<Values, Parsed> = StandardSchemaV1<Values, Parsed>;

export interface FormStatus {
  submit: () => void;
  /** A failure that belongs to no field. */
  error: string | null;
  busy: boolean;
  disabled: boolean;
  unsaved: boolean;
}

export type WriteForm<Values extends FieldValues, Parsed = Values> = FormStatus &
  Pick<UseFormReturn<Values, unknown, Parsed>, 'control' | 'setValue' | 'getValues' | 'reset' | 'setFocus'>;

interface FormOptions<Values, Parsed, Output> {
  schema: FormSchema<Values, Parsed>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  write: Write<NoInfer<Parsed>, Output>;
  onDone?: (output: Output, sent: Parsed) => void;
}

/** A form that checks itself against a zod schema, sends a write, and puts the server's refusals beside their fields. */
export function useWriteForm<Values extends FieldValues, Parsed, Output>({
  schema,
  defaultValues,
  write,
  onDone,
}: FormOptions<Values, Parsed, Output>): WriteForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({ resolver: standardSchemaResolver(schema), defaultValues });
  const { control, setValue, getValues, reset, setFocus, setError, handleSubmit, formState } = form;
  const [error, setFormError] = useState<string | null>(null);
  const isSubmitting = useRef(false);

  const namesOnScreen = (): Path<Values>[] => [...control._names.mount] as Path<Values>[];

  /** The server may name a nested field by its last part alone. */
  const fieldFor = (key: string): Path<Values> | undefined =>
    namesOnScreen().find((name) => name === key) ?? namesOnScreen().find((name) => name.endsWith(`.${key}`));

  function showRefusal(failure: unknown): void {
    const faults = Object.entries(failure instanceof Refusal ? failure.fields : {});
    if (faults.length === 0) setFormError(messageOf(failure));
    faults.forEach(([key, message], index) => {
      const name = fieldFor(key);
      if (name) setError(name, { message }, { shouldFocus: index === 0 });
      else setFormError(message);
    });
  }

  // Without this, a fault in a value that has no field would make the button seem dead.
  async function showUnplaced(errors: object): Promise<void> {
    if (namesOnScreen().some((name) => get(errors, name))) return;
    const { issues } = await schema['~standard'].validate(getValues());
    setFormError(issues?.[0]?.message ?? null);
  }

  function submit(): void {
    if (isSubmitting.current || write.disabled) return;
    isSubmitting.current = true;
    setFormError(null);
    const send = (parsed: Parsed): Promise<void> =>
      write.run(parsed).then((output) => onDone?.(output, parsed), showRefusal);
    void handleSubmit(send, showUnplaced)().finally(() => (isSubmitting.current = false));
  }

  const status = { submit, error, busy: write.busy, disabled: write.disabled, unsaved: formState.isDirty };
  return { control, setValue, getValues, reset, setFocus, ...status };
}
