import { useEffect, type ReactNode } from 'react';
import * as z from 'zod';
import { PIN_SPENT, useUnlock, type LockedJudge } from '../../hooks/judging/useTabletLock';
import { holderOf } from '../../hooks/useSession';
import { useWriteForm } from '../../hooks/useWriteForm';
import { Banner } from '../feedback/Banner';
import { Dialog } from '../feedback/Dialog';
import { FormText } from '../forms/fields';
import { FormError, SubmitButton } from '../forms/submit';
import { Text } from '../primitives/Text';
import { Pin, PIN } from './pinField';

const PinTry = z.object({ pin: Pin });

interface UnlockDialogProps {
  judge: LockedJudge;
  onTried: () => void;
  onClose: () => void;
}

export function UnlockDialog({ judge, onTried, onClose }: UnlockDialogProps): ReactNode {
  const form = useWriteForm({
    schema: PinTry,
    defaultValues: { pin: '' },
    write: useUnlock(judge.id, onTried),
  });
  const { busy, setValue } = form;
  // Hidden digits cannot be corrected, so each try starts empty.
  useEffect(() => {
    if (busy) setValue('pin', '');
  }, [busy, setValue]);
  const title = holderOf(judge.session);
  if (judge.triesLeft === 0 && !busy) {
    return (
      <Dialog title={title} onClose={onClose}>
        <Banner tone="error" message={PIN_SPENT} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} maxWidth={420} onClose={onClose} footer={<SubmitButton form={form} label="Unlock" />}>
      <FormText form={form} name="pin" {...PIN} autoFocus submitBehavior="submit" />
      <FormError form={form} />
      <Text variant="small" colour="muted">
        Forgotten it? With signal, sign in again or enter a new tablet code. Your sheets will still be here.
      </Text>
    </Dialog>
  );
}
