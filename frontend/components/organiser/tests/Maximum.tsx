import { maxPointsOfRows, TestForm } from '@equestrian/core/tests/testForm';
import { useEffect, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Banner } from '../../feedback/Banner';
import { FormNumber } from '../../forms/fields';
import { Pill } from '../../primitives/Pill';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import type { EditorForm } from './editorForm';

export function PrintedMaximum({ form }: { form: EditorForm }): ReactNode {
  const { control, setValue } = form;
  const [rows, printedMax] = useWatch({ control, name: ['movements', 'printedMax'] });
  const maxPoints = maxPointsOfRows(rows);
  const isFaulted = !!useFormState({ control, name: 'printedMax' }).errors.printedMax;
  // Its fault is usually mended in another field, which would leave the message behind.
  useEffect(() => {
    if (isFaulted) setValue('printedMax', printedMax, { shouldValidate: true });
  }, [isFaulted, maxPoints, printedMax, setValue]);
  return (
    <FormNumber
      form={form}
      name="printedMax"
      label="Printed maximum"
      icon="functions"
      hint="The total on the paper test. It catches a missing row or a wrong coefficient before anyone rides."
    />
  );
}

/** What the rows add up to as they are typed, against the printed maximum. */
export function MaximumCheck({ form: { control } }: { form: EditorForm }): ReactNode {
  const [rows, printedMax] = useWatch({ control, name: ['movements', 'printedMax'] });
  const maxPoints = maxPointsOfRows(rows);
  return (
    <Column gap="none" grow aria-live="polite">
      <Text variant="heading" tabular>{`Maximum ${maxPoints}`}</Text>
      {printedMax === maxPoints && <Pill label="Matches the print" icon="check-circle" tone="success" />}
      {!!printedMax && printedMax !== maxPoints && (
        <Pill label={`Printed ${printedMax}`} icon="error-outline" tone="error" />
      )}
    </Column>
  );
}

/** The field at fault may be a long scroll away, so the first fault is repeated beside Save. */
export function SaveProblem({ form: { control }, refusal }: { form: EditorForm; refusal: string | null }): ReactNode {
  const { submitCount } = useFormState({ control });
  const values = useWatch({ control });
  const fault = submitCount > 0 ? TestForm.safeParse(values).error?.issues[0] : undefined;
  const [, index, part] = fault?.path ?? [];
  const message =
    fault && typeof index === 'number'
      ? `Movement ${index + 1}'s ${part === 'text' ? 'wording' : 'coefficient'}: ${fault.message}`
      : (fault?.message ?? refusal);
  return message && <Banner tone="error" message={message} style={{ width: '100%' }} />;
}
