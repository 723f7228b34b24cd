import type { EventWithClasses } from '@equestrian/core/api/events';
import { Assignment, JudgeDetails, type ListedJudge } from '@equestrian/core/api/judges';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { useRemoveJudge, useSaveJudge } from '../../../hooks/organiser/useJudges';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { confirm } from '../../../store/confirm';
import { FormDialog } from '../../forms/FormDialog';
import { Button } from '../../primitives/Button';
import { AssignmentPicker } from './AssignmentPicker';
import { JudgeFields, TypedEmail } from './JudgeFields';

const TypedJudge = JudgeDetails.extend({
  email: TypedEmail,
  assignments: z.array(Assignment),
});

interface JudgeDialogProps {
  event: EventWithClasses;
  judges: ListedJudge[];
  judge?: ListedJudge;
  onClose: () => void;
}

export function JudgeDialog({ event, judges, judge, onClose }: JudgeDialogProps): ReactNode {
  const remove = useRemoveJudge(event.id);
  const form = useWriteForm({
    schema: TypedJudge,
    defaultValues: { name: judge?.name ?? '', email: judge?.email ?? '', assignments: judge?.assignments ?? [] },
    write: useSaveJudge(event.id, judge?.id),
    onDone: onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'assignments' });

  async function askToRemove({ id, name }: ListedJudge): Promise<void> {
    const message = 'Sheets that are already in still count. Any still on their tablet will arrive flagged for you.';
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove judge', danger: true }))
      remove.send(id, onClose);
  }

  return (
    <FormDialog
      form={form}
      title={judge ? 'Edit judge' : 'New judge'}
      submitLabel="Save judge"
      maxWidth={600}
      onClose={onClose}
      footer={
        judge && (
          <Button
            label="Remove"
            variant="danger"
            busy={remove.busy}
            disabled={remove.disabled}
            onPress={() => askToRemove(judge)}
          />
        )
      }
    >
      <JudgeFields form={form} />
      <AssignmentPicker
        classes={event.classes}
        others={judges.filter(({ id }) => id !== judge?.id)}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FormDialog>
  );
}
