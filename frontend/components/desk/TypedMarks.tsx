import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { scoreSheet } from '@equestrian/core/scoring/score';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPenalty, formatPercent } from '@equestrian/core/scoring/wording';
import { contentIn, markIn, type SheetFields, type TypedSheet } from '@equestrian/core/sheets/typedSheet';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { WriteForm } from '../../hooks/useWriteForm';
import { FieldRow } from '../forms/FieldRow';
import { Grid } from '../primitives/Grid';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TextField, type TextFieldProps } from '../primitives/TextField';

interface Typing {
  form: WriteForm<SheetFields, TypedSheet>;
  test: DressageTest;
}

interface FigureProps extends Pick<Typing, 'form'>, TextFieldProps {
  name: `marks.${number}` | 'errors' | 'faults';
  onMount: (input: TextInput | null) => void;
}

function Figure({ form, name, onMount, ...field }: FigureProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      returnKeyType="next"
      blurOnSubmit={false}
      // A browser selects a moment after focusing, which would swallow the first digit of a quick typist.
      selectTextOnFocus={value !== ''}
      {...field}
      ref={(input) => {
        ref(input);
        onMount(input);
      }}
      value={value}
      onChangeText={onChange}
      // Shows "65" as the 6.5 that it was taken for.
      onBlur={() => name.startsWith('marks') && markIn(value) && onChange(String(markIn(value)))}
      error={fieldState.error?.message}
    />
  );
}

export function TypedMarks({ form, test, onFinish }: Typing & { onFinish: () => void }): ReactNode {
  const { movements, technicalStep, technicalUnit } = test;
  // The form's own setFocus waits for a timer, and the next keys would land in the field just left.
  const [inputs] = useState(() => new Map<number, TextInput | null>());
  const inTurn = (index: number): Pick<FigureProps, 'form' | 'onMount' | 'onSubmitEditing'> => ({
    form,
    onMount: (input) => void inputs.set(index, input),
    onSubmitEditing: () => inputs.get(index + 1)?.focus(),
  });
  return (
    <>
      <Text variant="small" colour="muted">
        Type each mark as the judge gave it, then Enter. 65 means 6.5. Coefficients are applied for you.
      </Text>
      <Grid minWidth={76}>
        {movements.map(({ no, coefficient, collective }, index) => (
          <Figure
            key={no}
            name={`marks.${index}`}
            label={`${no}${collective ? ' coll.' : ''}${coefficient > 1 ? ` ×${coefficient}` : ''}`}
            aria-label={`Movement ${no}`}
            {...inTurn(index)}
          />
        ))}
      </Grid>
      <FieldRow minWidth={140}>
        <Figure name="errors" label="Errors of course" placeholder="0" hint="How many" {...inTurn(movements.length)} />
        <Figure
          name="faults"
          label="Technical faults"
          placeholder="0"
          hint={`How many, at ${formatPenalty(technicalStep, technicalUnit)} each`}
          {...inTurn(movements.length + 1)}
          onSubmitEditing={onFinish}
        />
      </FieldRow>
    </>
  );
}

/** The running total, to check against the paper's. */
export function TypedTotal({ form, test, initial }: Typing & { initial?: SheetContent }): ReactNode {
  const content = useWatch({
    control: form.control,
    compute: (fields: SheetFields) => contentIn(test, fields, initial),
  });
  const { outcome, total, maxPoints, percent, unmarked } = scoreSheet(test, content);
  const result = percent === null ? `${unmarked.length} to go` : formatPercent(percent);
  return (
    <Column gap="none" grow testID="typed-total">
      <Text variant="heading" tabular>
        {outcome === 'completed' ? result : OUTCOME_LABELS[outcome]}
      </Text>
      <Text variant="small" colour="muted" tabular>{`${total} of ${maxPoints}`}</Text>
    </Column>
  );
}
