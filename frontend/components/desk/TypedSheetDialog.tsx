import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { OUTCOME_LABELS, OUTCOMES } from '@equestrian/core/scoring/vocabulary';
import { fieldsOf, typedSheetSchema, type TypedSheet } from '@equestrian/core/sheets/typedSheet';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Write } from '../../hooks/useWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import { FormChoice, FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { TypedMarks, TypedTotal } from './TypedMarks';

const WAYS = [
  { value: 'marks', label: 'Marks from paper' },
  { value: 'percent', label: 'Percentage only' },
];
const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

interface TypedSheetDialogProps {
  title: string;
  /** With no test, only a percentage can be typed. */
  test: DressageTest | null;
  /** The sheet being corrected. Its comments are kept. */
  initial?: SheetContent;
  asksReason?: boolean;
  write: Write<TypedSheet>;
  /** Runs after a save, in place of `onClose`. Give the next sheet's dialog a new `key`. */
  onDone?: () => void;
  onClose: () => void;
}

/** Types in a paper sheet or a percentage. Enter moves on, and saves from the last field. */
export function TypedSheetDialog({ title, write, onDone, onClose, ...props }: TypedSheetDialogProps): ReactNode {
  // What was on the screen at opening is what is being typed over, whatever arrives meanwhile.
  const [{ test, initial, asksReason = false }] = useState(props);
  const form = useWriteForm({
    schema: typedSheetSchema(test, initial, asksReason),
    defaultValues: fieldsOf(test, initial),
    write,
    onDone: () => (onDone ?? onClose)(),
  });
  const [as, outcome] = useWatch({ control: form.control, name: ['as', 'outcome'] });
  const finish = (): void => (asksReason ? form.setFocus('reason') : form.submit());
  const { setFocus } = form;
  // After a moment, because a dialog that this one replaces hands the focus back to its opener as it closes.
  useEffect(() => {
    const timer = setTimeout(() => setFocus(as === 'marks' ? 'marks.0' : 'percent'));
    return () => clearTimeout(timer);
  }, [as, setFocus]);
  const marked = as === 'marks' ? test : null;
  return (
    <FormDialog
      form={form}
      title={title}
      submitLabel="Save sheet"
      maxWidth={test ? 820 : 560}
      footer={marked && <TypedTotal form={form} test={marked} initial={initial} />}
      onClose={onClose}
    >
      {test && <FormChoice form={form} name="as" label="What you have" hideLabel options={WAYS} />}
      {marked && <TypedMarks form={form} test={marked} onFinish={finish} />}
      {!marked && outcome === 'completed' && (
        <FormText
          form={form}
          name="percent"
          label="Percentage"
          hint="This judge's final figure, with any penalties already taken off."
          inputMode="decimal"
          selectTextOnFocus={initial?.typedPercent !== undefined}
          blurOnSubmit={false}
          onSubmitEditing={finish}
        />
      )}
      <FormChoice form={form} name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
      {asksReason && <FormText form={form} name="reason" label="Reason" hint="Kept in the sheet's history." />}
    </FormDialog>
  );
}
