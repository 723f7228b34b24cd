import type { Entry } from '@equestrian/core/api/entries';
import type { ReactNode } from 'react';
import { Pill, type PillProps } from '../primitives/Pill';

const PILLS: Record<Entry['status'], PillProps> = {
  pending_payment: { label: 'Awaiting payment', icon: 'hourglass-top', tone: 'warning' },
  confirmed: { label: 'Confirmed', icon: 'check-circle', tone: 'success' },
  withdrawn: { label: 'Withdrawn', icon: 'remove-circle-outline', tone: 'neutral' },
  scratched: { label: 'Scratched', icon: 'block', tone: 'error' },
  waitlisted: { label: 'Waitlisted', icon: 'schedule', tone: 'info' },
  released: { label: 'Released', icon: 'timer-off', tone: 'neutral' },
};

export function EntryStatusPill({ status }: Pick<Entry, 'status'>): ReactNode {
  return <Pill {...PILLS[status]} />;
}
