import { Email } from '@equestrian/core/api/common';
import type { EventWithClasses } from '@equestrian/core/api/events';
import { Assignment, JudgeDetails, type ListedJudge } from '@equestrian/core/api/judges';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { useRemoveJudge, useSaveJudge } from '../../../hooks/organiser/useJudges';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { confirm } from '../../../store/confirm';
import { EMAIL } from '../../auth/fieldKinds';
import { FormText } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { Button } from '../../primitives/Button';
import { AssignmentPicker } from './AssignmentPicker';

const TypedJudge = JudgeDetails.extend({
  email: z
    .string()
    .transform((typed): string | null => typed.trim() || null)
    .pipe(Email.nullable()),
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
      <FormText form={form} name="name" label="Judge's name" icon="person-outline" autoCapitalize="words" />
      <FormText
        form={form}
        name="email"
        {...EMAIL}
        label="Email (optional)"
        autoComplete="off"
        hint="Sends an invitation to judge on their own device. A tablet code needs no email."
      />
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
