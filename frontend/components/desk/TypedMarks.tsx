import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { scoreSheet } from '@equestrian/core/scoring/score';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPenalty, formatPercent } from '@equestrian/core/scoring/wording';
import { contentIn, markIn, type SheetFields, type TypedSheet } from '@equestrian/core/sheets/typedSheet';
import type { ReactNode } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { WriteForm } from '../../hooks/useWriteForm';
import { FieldRow } from '../forms/FieldRow';
import { FormText } from '../forms/fields';
import { Grid } from '../primitives/Grid';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Typing {
  form: WriteForm<SheetFields, TypedSheet>;
  test: DressageTest;
}

const FIGURE: TextInputProps = {
  inputMode: 'decimal',
  autoComplete: 'off',
  returnKeyType: 'next',
  selectTextOnFocus: true,
  blurOnSubmit: false,
};

export function TypedMarks({ form, test, onFinish }: Typing & { onFinish: () => void }): ReactNode {
  const { movements, technicalStep, technicalUnit } = test;
  function leave(index: number): void {
    const mark = markIn(form.getValues(`marks.${index}`));
    // Shows "65" as the 6.5 that it was taken for.
    if (mark) form.setValue(`marks.${index}`, String(mark));
  }
  const after = (index: number): Path<SheetFields> => (index + 1 < movements.length ? `marks.${index + 1}` : 'errors');
  return (
    <>
      <Text variant="small" colour="muted">
        Type each mark as the judge gave it, then Enter. 65 means 6.5. Coefficients are applied for you.
      </Text>
      <Grid minWidth={76}>
        {movements.map(({ no, coefficient, collective }, index) => (
          <FormText
            key={no}
            form={form}
            name={`marks.${index}`}
            label={`${no}${collective ? ' coll.' : ''}${coefficient > 1 ? ` ×${coefficient}` : ''}`}
            aria-label={`Movement ${no}`}
            {...FIGURE}
            autoFocus={index === 0}
            onSubmitEditing={() => {
              leave(index);
              form.setFocus(after(index));
            }}
          />
        ))}
      </Grid>
      <FieldRow minWidth={140}>
        <FormText
          form={form}
          name="errors"
          label="Errors of course"
          {...FIGURE}
          onSubmitEditing={() => form.setFocus('faults')}
        />
        <FormText
          form={form}
          name="faults"
          label="Technical faults"
          hint={`${formatPenalty(technicalStep, technicalUnit)} each`}
          {...FIGURE}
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
