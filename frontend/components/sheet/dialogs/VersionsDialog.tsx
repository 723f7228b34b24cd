import type { ReactNode } from 'react';
import { judging } from '../../../hooks/judging/engine';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { confirm } from '../../../store/confirm';
import { showToast } from '../../../store/toast';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Text } from '../../primitives/Text';
import { Differences } from './Differences';
import type { SheetDialogProps } from './SheetDialogs';

const DISCARD = {
  title: 'Discard the other version?',
  message: 'Its marks cannot be brought back.',
  confirmLabel: 'Discard it',
  danger: true,
};

export function VersionsDialog({ onClose }: SheetDialogProps): ReactNode {
  const { ref } = useThisSheet();
  const { content, setAside, locked } = useSheetState(({ sheet }) => sheet);
  const [other] = setAside;
  if (!other) return null;

  const restore = (): void => {
    const problem = judging.actions.restoreVersion(ref, other);
    if (problem) showToast(problem, 'error');
    else onClose();
  };
  const discard = async (): Promise<void> => {
    if (!(await confirm(DISCARD))) return;
    judging.actions.discardVersion(ref, other);
    onClose();
  };
  const buttons = (
    <>
      <Button label="Use the other" variant="outlined" onPress={restore} />
      <Button label="Keep this sheet" onPress={() => void discard()} />
    </>
  );
  return (
    <Dialog title="Two versions" onClose={onClose} footer={buttons}>
      <Text colour="muted">
        {locked
          ? 'This sheet is submitted, so using the other version starts an amendment.'
          : 'If you use the other version, this one is set aside in its place.'}
      </Text>
      <Differences headings={['This sheet', 'The other']} versions={[content, other]} />
    </Dialog>
  );
}
