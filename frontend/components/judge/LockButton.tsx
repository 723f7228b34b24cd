import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { PIN_TRIES, useLock, useLockWithNewPin } from '../../hooks/judging/useTabletLock';
import { useAccount } from '../../hooks/useSession';
import { useWriteForm } from '../../hooks/useWriteForm';
import { FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { IconButton } from '../primitives/IconButton';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { Pin, PIN } from './pinField';

const NewPin = z
  .object({ pin: Pin, again: z.string() })
  .refine(({ pin, again }) => pin === again, { path: ['again'], message: 'The two PINs differ.' });

/** Locks the tablet, asking for a PIN the first time. It is a row in a list, or round for a page's header. */
export function LockButton({
  shape,
  beforeLocking,
}: {
  shape: 'row' | 'round';
  beforeLocking?: () => void;
}): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const { send } = useLock();
  function lock(): void {
    beforeLocking?.();
    send(undefined, (isLocked) => setChoosing(!isLocked));
  }
  return (
    <>
      {shape === 'round' ? (
        <IconButton icon="lock-outline" label="Lock tablet" onPress={lock} />
      ) : (
        <ListRow
          icon="lock-outline"
          title="Lock tablet"
          subtitle="Share it, and return with a PIN and no signal"
          onPress={lock}
        />
      )}
      {isChoosing && <NewPinDialog onClose={() => setChoosing(false)} />}
    </>
  );
}

function NewPinDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useWriteForm({ schema: NewPin, defaultValues: { pin: '', again: '' }, write: useLockWithNewPin() });
  const limit = useAccount() ? ' It opens judging only: the rest of your account will need a sign-in.' : '';
  return (
    <FormDialog form={form} title="Choose a PIN" submitLabel="Lock" onClose={onClose}>
      <Text colour="muted">
        {`Your PIN reopens your sheets on this device with no signal, and stops working after ${PIN_TRIES} wrong tries.${limit}`}
      </Text>
      <FormText
        form={form}
        name="pin"
        {...PIN}
        hint="4 to 8 digits."
        autoFocus
        onSubmitEditing={() => form.setFocus('again')}
      />
      <FormText form={form} name="again" {...PIN} label="PIN again" />
    </FormDialog>
  );
}
