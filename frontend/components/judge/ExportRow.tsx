import type { ReactNode } from 'react';
import { useRescueExport } from '../../hooks/judging/useRescueExport';
import { ListRow } from '../primitives/ListRow';

export function ExportRow(): ReactNode {
  const { send } = useRescueExport();
  return (
    <ListRow
      icon="save-alt"
      tone="neutral"
      title="Export sheets"
      subtitle="A file for the organiser, if this device cannot send"
      onPress={() => send()}
    />
  );
}
