import type { TestReading } from '@equestrian/core/api/imports';
import { OFFICIAL_OUTLINES } from '@equestrian/core/scoring/presets';
import { maxPointsOf } from '@equestrian/core/scoring/score';
import { useState, type ReactNode } from 'react';
import { useTestReader } from '../../../hooks/organiser/useTestReader';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { List, ListRow } from '../../primitives/ListRow';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { FailureList } from '../imports/FailureList';

const EXAMPLE = '1. A Enter in working trot\n2. B Circle right 20 m x2\nCollectives\nPaces\nTotal 40';

interface SourceProps {
  orgId: string;
  /** Resolves false when the person keeps what they had. */
  onRead: (reading: TestReading) => Promise<boolean>;
}

type SourceDialogProps = SourceProps & { onClose: () => void };

function PasteDialog({ orgId, onRead, onClose }: SourceDialogProps): ReactNode {
  const [text, setText] = useState('');
  const { readText, failure, busy, disabled } = useTestReader(orgId, onRead);
  const read = (
    <Button label="Read the test" busy={busy} disabled={disabled || !text.trim()} onPress={() => readText(text)} />
  );
  return (
    <Dialog title="Paste a test" maxWidth={680} unsaved={text !== ''} onClose={onClose} footer={read}>
      {failure && <FailureList failure={failure} />}
      <TextField
        label="The test's text"
        hint="Copy it from a document or a spreadsheet, one movement to a line. Write x2 after a doubled one."
        placeholder={EXAMPLE}
        multiline
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={{ minHeight: 220 }}
      />
    </Dialog>
  );
}

function OutlineDialog({ onRead, onClose }: SourceDialogProps): ReactNode {
  return (
    <Dialog title="Start from an FEI outline" onClose={onClose}>
      <Text colour="muted">
        The 2026 numbers and coefficients. The wording is copyright, so add it yourself or leave it blank.
      </Text>
      <List>
        {OFFICIAL_OUTLINES.map((outline) => (
          <ListRow
            key={outline.name}
            title={outline.name}
            subtitle={`${outline.movements.length} marks · maximum ${maxPointsOf(outline.movements)}`}
            onPress={() => void onRead({ ...outline, printedMax: maxPointsOf(outline.movements) })}
          />
        ))}
      </List>
    </Dialog>
  );
}

/** The ways to fill the editor without typing. */
export function TestSources({ orgId, onRead }: SourceProps): ReactNode {
  const [open, setOpen] = useState<'paste' | 'outline' | null>(null);
  const { chooseFile, failure, busy, disabled } = useTestReader(orgId, onRead);
  const onClose = (): void => setOpen(null);
  async function readAndClose(reading: TestReading): Promise<boolean> {
    const isTaken = await onRead(reading);
    if (isTaken) onClose();
    return isTaken;
  }
  const look = { variant: 'outlined', size: 'small' } as const;
  const dialog = { orgId, onRead: readAndClose, onClose };
  return (
    <>
      <Row wrap gap="sm">
        <Button {...look} label="Paste" icon="content-paste" disabled={disabled} onPress={() => setOpen('paste')} />
        <Button
          {...look}
          label="Import a spreadsheet"
          icon="upload-file"
          busy={busy}
          disabled={disabled}
          onPress={chooseFile}
        />
        <Button {...look} label="FEI outline" icon="emoji-events" onPress={() => setOpen('outline')} />
      </Row>
      {failure && <FailureList failure={failure} />}
      {open === 'paste' && <PasteDialog {...dialog} />}
      {open === 'outline' && <OutlineDialog {...dialog} />}
    </>
  );
}
