import type { ClassResults } from '@equestrian/core/api/results';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../../hooks/useConnection';
import { Button } from '../../primitives/Button';
import { Row } from '../../primitives/Stack';
import { TypeMissing } from '../sheets/TypeMissing';
import { RescoreDialog } from './RescoreDialog';

export function ClassTools({ results }: { results: ClassResults }): ReactNode {
  const disabled = useIsOffline();
  const [open, setOpen] = useState<'type' | 'rescore' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Row wrap gap="sm">
      {results.rows.some(({ missing }) => missing.length > 0) && (
        <Button
          label="Type in sheets"
          icon="keyboard"
          variant="tinted"
          size="small"
          disabled={disabled}
          onPress={() => setOpen('type')}
        />
      )}
      <Button
        label="Rescore"
        icon="calculate"
        variant="outlined"
        size="small"
        disabled={disabled}
        onPress={() => setOpen('rescore')}
      />
      {open === 'type' && <TypeMissing results={results} onClose={close} />}
      {open === 'rescore' && <RescoreDialog classId={results.classId} onClose={close} />}
    </Row>
  );
}
