import type { EventWithClasses, ShowClass } from '@equestrian/core/api/events';
import { asTyped, classFormSchema, nextClass } from '@equestrian/core/events/classForm';
import type { PanelRounding, TieBreak } from '@equestrian/core/scoring/vocabulary';
import { ZONES } from '@equestrian/core/time/zones';
import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useDeleteClass, useSaveClass } from '../../../hooks/organiser/useEventBuilder';
import { useTests } from '../../../hooks/useTests';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { confirm } from '../../../store/confirm';
import { showToast } from '../../../store/toast';
import { FieldRow } from '../../forms/FieldRow';
import { FormChoice, FormNumber, FormText } from '../../forms/fields';
import { FormDay } from '../../forms/FormDay';
import { FormDialog } from '../../forms/FormDialog';
import { Button } from '../../primitives/Button';
import type { Option } from '../../primitives/Choices';
import { Select } from '../../primitives/Select';

const TIE_BREAKS: Option<TieBreak>[] = [
  { value: 'collectives', label: 'Higher collectives win', description: 'Rides that are still level share the place.' },
  { value: 'median', label: "Middle judge's score wins", description: 'For panels of three or more judges.' },
  { value: 'none', label: 'Share the place', description: 'Two riders are both second, and the next is fourth.' },
];
const ROUNDINGS: Option<PanelRounding>[] = [
  { value: 'once', label: 'Average, then round', description: 'The same total points always give the same score.' },
  { value: 'each-judge', label: 'Round each judge first', description: 'The score can differ by 0.001%.' },
];
const NO_TEST = {
  value: null,
  label: 'No test yet',
  description: 'The class cannot be judged on a tablet until it has one.',
};

interface ClassDialogProps {
  event: EventWithClasses;
  theClass?: ShowClass;
  onClose: () => void;
}

export function ClassDialog({ event, theClass, onClose }: ClassDialogProps): ReactNode {
  const tests = useTests(event.orgId).data ?? [];
  const remove = useDeleteClass();
  const addsAnother = useRef(false);
  const saving = useWriteForm({
    schema: classFormSchema(event),
    defaultValues: theClass ? asTyped(theClass, event) : nextClass(event, event.classes.at(-1)),
    write: useSaveClass(event.id, theClass?.id),
    onDone(saved) {
      if (!addsAnother.current) return onClose();
      showToast(`${saved.name} added.`);
      saving.reset(nextClass(event, saved));
    },
  });
  function submit(another: boolean): void {
    addsAnother.current = another;
    saving.submit();
  }
  const form = { ...saving, submit: () => submit(false) };
  const test = useController({ control: form.control, name: 'testId' });

  const testOptions: Option<string | null>[] = tests.map(({ id, name }) => ({ value: id, label: name }));
  if (theClass?.testId && !tests.some(({ id }) => id === theClass.testId)) {
    testOptions.push({ value: theClass.testId, label: `${theClass.testName} (earlier edition)` });
  }

  function chooseTest(testId: string | null): void {
    const nameOf = (id: string | null): string => tests.find((each) => each.id === id)?.name ?? '';
    const isUnnamed = !theClass && ['', nameOf(test.field.value)].includes(form.getValues('name'));
    if (isUnnamed) form.setValue('name', nameOf(testId), { shouldValidate: testId !== null });
    test.field.onChange(testId);
  }

  async function askToDelete({ id, name }: ShowClass): Promise<void> {
    const question = { title: `Delete ${name}?`, message: 'Only a class with no entries can be deleted.' };
    if (await confirm({ ...question, confirmLabel: 'Delete class', danger: true })) remove.send(id, onClose);
  }

  const disabled = saving.disabled || saving.busy;
  return (
    <FormDialog
      form={form}
      title={theClass ? 'Edit class' : 'New class'}
      submitLabel="Save class"
      maxWidth={760}
      onClose={onClose}
      footer={
        theClass ? (
          <Button
            label="Delete"
            variant="danger"
            busy={remove.busy}
            disabled={disabled}
            onPress={() => askToDelete(theClass)}
          />
        ) : (
          <Button label="Save, add another" variant="tinted" disabled={disabled} onPress={() => submit(true)} />
        )
      }
    >
      <FieldRow minWidth={240}>
        <Select
          label="Test"
          options={[...testOptions, NO_TEST]}
          value={test.field.value}
          onChange={chooseTest}
          error={test.fieldState.error?.message}
        />
        <FormText form={form} name="name" label="Class name" hint="As it is written in your start list." />
      </FieldRow>
      <FieldRow minWidth={150}>
        <FormText form={form} name="arena" label="Arena" />
        <FormDay form={form} name="startDay" label="Day" />
        <FormText form={form} name="startClock" label="First ride" hint={`${ZONES[event.timezone]} time`} />
        <FormNumber form={form} name="intervalMin" label="Minutes per ride" />
      </FieldRow>
      <FieldRow minWidth={150}>
        <FormText form={form} name="fee" label="Entry fee" placeholder="0 if free" inputMode="decimal" />
        <FormNumber form={form} name="capacity" label="Most entries" />
        <FormDay form={form} name="closesDay" label="Entries close on" />
        <FormText form={form} name="closesClock" label="Entries close at" />
      </FieldRow>
      <FieldRow minWidth={240}>
        <FormChoice form={form} name="tieBreak" label="When rides tie" layout="select" options={TIE_BREAKS} />
        <FormChoice form={form} name="panelRounding" label="With several judges" layout="select" options={ROUNDINGS} />
      </FieldRow>
    </FormDialog>
  );
}
