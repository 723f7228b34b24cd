import { Replacement, type ListedJudge } from '@equestrian/core/api/judges';
import type { ReactNode } from 'react';
import { useReplaceJudge } from '../../../hooks/organiser/useJudges';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { FormToggle } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { Text } from '../../primitives/Text';
import { JudgeFields, TypedEmail } from './JudgeFields';

const TypedReplacement = Replacement.extend({ email: TypedEmail });

interface ReplaceJudgeDialogProps {
  eventId: string;
  judge: ListedJudge;
  onClose: () => void;
}

export function ReplaceJudgeDialog({ eventId, judge, onClose }: ReplaceJudgeDialogProps): ReactNode {
  const form = useWriteForm({
    schema: TypedReplacement,
    defaultValues: { name: '', email: '', revokeTablets: false },
    write: useReplaceJudge(eventId, judge.id),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={`Replace ${judge.name}`} submitLabel="Replace judge" onClose={onClose}>
      <Text>
        The new judge takes over their classes and any drafts that have reached us. Sheets already in still count, and
        any that come later are flagged for you.
      </Text>
      <JudgeFields form={form} />
      {judge.tablets > 0 && (
        <FormToggle
          form={form}
          name="revokeTablets"
          kind="checkbox"
          label={`Also revoke ${judge.name}'s ${judge.tablets > 1 ? 'tablets' : 'tablet'}`}
          hint="Unsent sheets can then come only by rescue file."
        />
      )}
    </FormDialog>
  );
}
