import { useEffect, useId, type ReactNode } from 'react';
import { confirm, DISCARD } from '../../store/confirm';
import { trackDialog } from '../../store/dialogs';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { Overlays } from './Overlays';

/** Open for as long as it is rendered. With `unsaved`, closing asks first. */
export function Dialog({ unsaved, onClose, ...frame }: DialogFrameProps & { unsaved?: boolean }): ReactNode {
  const id = useId();
  useEffect(() => trackDialog(id), [id]);
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirm(DISCARD))) onClose();
  };
  return <DialogFrame {...frame} onClose={close} overlay={<Overlays dialogId={id} />} />;
}
