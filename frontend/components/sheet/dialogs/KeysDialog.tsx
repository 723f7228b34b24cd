import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '../../feedback/Dialog';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import type { SheetDialogProps } from './SheetDialogs';

const EVERYWHERE = [
  ['7   65   6.5   10', 'A mark, saved as you type it'],
  ['Letters', 'The comment, before or after its mark'],
  ['Enter', 'Ends a mark or a comment. On its own, skips a movement.'],
  ['Backspace', 'Rubs out what you are typing. On its own, goes up a movement.'],
  ['!   *', 'Error of course; technical fault'],
  ['<   >', 'Undo; redo'],
  ['=', 'Review. Again to sign and submit.'],
];

const IN_A_BROWSER = [
  ['Tab', 'As Enter, but after a mark its comment stays open'],
  ['Up   Down', 'Choose a movement. Delete clears its mark.'],
  ['Ctrl+Z   Ctrl+Y', 'Undo; redo'],
  ['Esc', 'Lets Tab reach the buttons'],
];

export function KeysDialog({ onClose }: SheetDialogProps): ReactNode {
  return (
    <Dialog title="Using a keyboard" onClose={onClose}>
      {[...EVERYWHERE, ...(Platform.OS === 'web' ? IN_A_BROWSER : [])].map(([keys, effect]) => (
        <Row key={keys} align="flex-start">
          <Text variant="label" colour="green" style={{ width: '32%' }}>
            {keys}
          </Text>
          <Text variant="small" style={{ flex: 1 }}>
            {effect}
          </Text>
        </Row>
      ))}
    </Dialog>
  );
}
