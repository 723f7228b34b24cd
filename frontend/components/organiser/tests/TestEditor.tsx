import type { TestReading } from '@equestrian/core/api/imports';
import type { ListedTest } from '@equestrian/core/api/tests';
import { rowsOf, TestForm, testValues } from '@equestrian/core/tests/testForm';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveTest } from '../../../hooks/useTests';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { useGo } from '../../../navigation/useGo';
import { confirm } from '../../../store/confirm';
import { Banner } from '../../feedback/Banner';
import { FormText } from '../../forms/fields';
import { SubmitButton } from '../../forms/submit';
import { Page } from '../../layout/Page';
import { Section } from '../../primitives/Section';
import { MaximumCheck, PrintedMaximum, SaveProblem } from './Maximum';
import { MovementRows } from './MovementRows';
import { Penalties } from './Penalties';
import { TestSources } from './TestSources';

const REPLACE = {
  title: 'Replace the movements?',
  message: 'The movements that are in the editor now will be lost.',
  confirmLabel: 'Replace',
  danger: true,
};

export function TestEditor({ orgId, test }: { orgId: string; test?: ListedTest }): ReactNode {
  const go = useGo();
  const saving = useWriteForm({
    schema: TestForm,
    defaultValues: testValues(test),
    write: useSaveTest(orgId, test?.id),
    onDone: (): void => leave(go.back),
  });
  const leave = useLeaveGuard(saving.unsaved);
  const form = { control: saving.control, setValue: saving.setValue };
  const rows = useFieldArray({ control: saving.control, name: 'movements' });

  async function take({ name, movements, printedMax }: TestReading): Promise<boolean> {
    const hasWork = saving.getValues('movements').some(({ text, coefficient }) => text || coefficient !== 1);
    if (hasWork && !(await confirm(REPLACE))) return false;
    rows.replace(rowsOf(movements));
    const options = { shouldDirty: true, shouldValidate: true };
    if (name && !saving.getValues('name')) saving.setValue('name', name, options);
    if (printedMax) saving.setValue('printedMax', printedMax, options);
    return true;
  }

  const footer = (
    <>
      <SaveProblem form={form} refusal={saving.error} />
      <MaximumCheck form={form} />
      <SubmitButton form={saving} label={test?.inUse ? 'Save new edition' : 'Save test'} />
    </>
  );
  return (
    <Page title={test ? 'Edit test' : 'New test'} subtitle={test?.name} footer={footer}>
      {test?.inUse && (
        <Banner
          title={`Saving makes edition ${test.edition + 1}`}
          message="Classes that use this test keep it as it is. Choose the new edition in each class that should change."
        />
      )}
      <FormText form={form} name="name" label="Test name" icon="assignment" placeholder="Preliminary 1A" />
      <Section title="Movements">
        <TestSources orgId={orgId} onRead={take} />
        <MovementRows form={form} rows={rows} />
      </Section>
      <PrintedMaximum form={form} />
      <Penalties form={form} />
    </Page>
  );
}
