import type { ReactNode } from 'react';
import type { Write } from '../../hooks/useWrite';
import { confirm } from '../../store/confirm';
import { IconButton } from '../primitives/IconButton';

interface RemoveButtonProps {
  id: string;
  name: string;
  verb?: string;
  /** What will follow. */
  message: string;
  write: Write<string>;
}

export function RemoveButton({ id, name, verb = 'Remove', message, write }: RemoveButtonProps): ReactNode {
  async function ask(): Promise<void> {
    if (await confirm({ title: `${verb} ${name}?`, message, confirmLabel: verb, danger: true })) write.send(id);
  }
  return <IconButton icon="close" label={`${verb} ${name}`} disabled={write.disabled} onPress={ask} />;
}
