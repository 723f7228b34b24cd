import type { EventStatus } from '@equestrian/core/events/status';
import type { ReactNode } from 'react';
import { Pill, type PillProps } from '../primitives/Pill';

const PILLS: Record<EventStatus, PillProps> = {
  draft: { label: 'Draft', icon: 'edit', tone: 'neutral' },
  open: { label: 'Open', icon: 'lock-open', tone: 'success' },
  closed: { label: 'Entries closed', icon: 'lock-outline', tone: 'warning' },
  running: { label: 'Running', icon: 'play-circle-outline', tone: 'info' },
  completed: { label: 'Completed', icon: 'flag', tone: 'neutral' },
};

export function EventStatusPill({ status }: { status: EventStatus }): ReactNode {
  return <Pill {...PILLS[status]} />;
}
