import { useEffect, useId, type ReactNode } from 'react';
import { confirm } from '../../store/confirm';
import { trackDialog } from '../../store/dialogs';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { Overlays } from './Overlays';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you have entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Open for as long as it is rendered. With `unsaved`, closing asks first. */
export function Dialog({ unsaved, onClose, ...frame }: DialogFrameProps & { unsaved?: boolean }): ReactNode {
  const id = useId();
  useEffect(() => trackDialog(id), [id]);
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirm(DISCARD))) onClose();
  };
  return <DialogFrame {...frame} onClose={close} overlay={<Overlays dialogId={id} />} />;
}
