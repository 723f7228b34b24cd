import type { ReactNode } from 'react';
import { STATUS_LABELS, type SheetStatus } from '../../offline/sheets/status';
import type { SheetSummary } from '../../offline/sheets/view';
import { Pill, type PillProps } from '../primitives/Pill';

const LOOKS: Record<SheetStatus, Omit<PillProps, 'label'>> = {
  'not-started': { tone: 'neutral', icon: 'radio-button-unchecked' },
  draft: { tone: 'info', icon: 'edit' },
  waiting: { tone: 'warning', icon: 'schedule-send' },
  sent: { tone: 'success', icon: 'cloud-done' },
  flagged: { tone: 'warning', icon: 'flag' },
  refused: { tone: 'error', icon: 'error-outline' },
  unreadable: { tone: 'error', icon: 'error-outline' },
  practised: { tone: 'success', icon: 'check' },
};

export function SheetStatusPill({ sheet: { status, amending, ride } }: { sheet: SheetSummary }): ReactNode {
  if (amending) return <Pill label="Amending" {...LOOKS.draft} />;
  if (ride.scratched && status === 'not-started') return <Pill label="Scratched" icon="block" tone="error" />;
  return <Pill label={STATUS_LABELS[status]} {...LOOKS[status]} />;
}
