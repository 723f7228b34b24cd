import type { ReactNode } from 'react';
import { useQuestion } from '../../store/confirm';
import { useDialogs } from '../../store/dialogs';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { DialogFrame } from './DialogFrame';
import { ToastView } from './ToastView';

/** The toast and the confirm dialog. A dialog covers everything outside it, so they are drawn in the front one. */
export function Overlays({ dialogId }: { dialogId?: string }): ReactNode {
  const isInFront = useDialogs(({ ids }) => ids.at(-1) === dialogId);
  return (
    isInFront && (
      <>
        <ToastView />
        <ConfirmDialog />
      </>
    )
  );
}

function ConfirmDialog(): ReactNode {
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  const buttons = (
    <>
      <Button label={cancelLabel} variant="outlined" onPress={() => answer(false)} />
      <Button label={confirmLabel} variant={danger ? 'danger' : 'filled'} onPress={() => answer(true)} />
    </>
  );
  return (
    <DialogFrame title={title} maxWidth={460} footer={buttons} onClose={() => answer(false)}>
      <Text colour="muted">{message}</Text>
    </DialogFrame>
  );
}
