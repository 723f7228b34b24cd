import { whyNotSubmittable } from '@equestrian/core/sheets/content';
import type { Key } from '@equestrian/core/sheets/keyboard';
import { overLongNotes } from '@equestrian/core/sheets/review';
import { TICK_SIGNATURE } from '@equestrian/core/sheets/signature';
import { use, useState, type ReactNode } from 'react';
import { judging } from '../../../hooks/judging/engine';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { HardwareKeys } from '../../../platform/HardwareKeys';
import { showToast } from '../../../store/toast';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { FolderContext, rideName, useNextRide, useTurnTo } from '../folder';
import { Working } from '../Working';
import { Differences } from './Differences';
import { ReviewChecks } from './ReviewChecks';
import type { SheetDialogProps } from './SheetDialogs';
import { SignaturePad } from './SignaturePad';

export function ReviewDialog({ onClose }: SheetDialogProps): ReactNode {
  const open = useThisSheet();
  const folder = use(FolderContext);
  const next = useNextRide();
  const turnTo = useTurnTo();
  const { ride, test, content, amending, submissions, submittedElsewhere } = useSheetState(({ sheet }) => sheet);
  // Null while the judge's kept signature stands.
  const [drawn, setDrawn] = useState(folder?.signature ? null : '');
  const [reason, setReason] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const isReady = !whyNotSubmittable(test, content) && overLongNotes(content).length === 0;
  const original = amending && (submissions.at(-1)?.content ?? submittedElsewhere);

  async function submit(): Promise<void> {
    if (drawn === '') return setProblem('Sign first: draw in the box, or use a tick.');
    const refusal = (folder && drawn && judging.actions.sign(folder.id, drawn)) || open.submit(reason);
    setProblem(refusal);
    if (refusal) return;
    if (!next || amending) return;
    turnTo(next.sheetId);
    if (await judging.store.flush()) showToast(`${rideName(ride)} is submitted.`);
  }

  function hear(key: Key): boolean {
    if (key !== '=' && key !== 'Submit') return false;
    if (isReady && drawn === '') setDrawn(TICK_SIGNATURE);
    else if (isReady) void submit();
    return true;
  }

  const footer = (
    <>
      {problem && <Banner tone="error" message={problem} style={{ width: '100%' }} />}
      <Button label="Back to the sheet" variant="outlined" onPress={onClose} />
      <Button
        label={amending ? 'Submit amendment' : 'Sign and submit'}
        icon="check"
        disabled={!isReady}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Dialog title={`Review ${rideName(ride)}`} maxWidth={580} unsaved={reason !== ''} onClose={onClose} footer={footer}>
      {!amending && <HardwareKeys onKey={hear} />}
      {original && (
        <>
          <TextField
            label="What was wrong?"
            hint="The organiser sees this beside both versions."
            autoFocus
            value={reason}
            onChangeText={setReason}
            onSubmitEditing={() => void submit()}
          />
          <Differences headings={['Submitted', 'Amended']} versions={[original, content]} />
        </>
      )}
      <ReviewChecks />
      <Working isReview />
      {isReady && <Signing drawn={drawn} setDrawn={setDrawn} />}
    </Dialog>
  );
}

function Signing({
  drawn,
  setDrawn,
}: {
  drawn: string | null;
  setDrawn: (next: (drawn: string | null) => string) => void;
}): ReactNode {
  const folder = use(FolderContext);
  const name = folder?.judge?.name ?? 'The judge';
  if (drawn === null) {
    return (
      <Row wrap>
        <SignaturePad path={folder?.signature?.path ?? ''} />
        <Text
          variant="small"
          style={{ flexGrow: 1, flexBasis: 140 }}
        >{`${name} confirms these marks. Submitting locks the sheet.`}</Text>
        <Button label="Sign again" variant="plain" size="small" onPress={() => setDrawn(() => '')} />
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Row wrap gap="xs">
        <Text variant="label" style={{ flexGrow: 1 }}>{`${name} signs`}</Text>
        <Button label="Use a tick" variant="plain" size="small" onPress={() => setDrawn(() => TICK_SIGNATURE)} />
        <Button label="Clear" variant="plain" size="small" disabled={!drawn} onPress={() => setDrawn(() => '')} />
      </Row>
      <SignaturePad path={drawn} onDraw={(piece) => setDrawn((path) => (path ?? '') + piece)} />
    </Column>
  );
}
