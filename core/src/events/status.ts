export const EVENT_STATUSES = ['draft', 'open', 'closed', 'running', 'completed'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** A show whose entries were taken elsewhere goes straight from draft to running. */
export const EVENT_MOVES: Record<EventStatus, readonly EventStatus[]> = {
  draft: ['open', 'running'],
  open: ['closed', 'running'],
  closed: ['running', 'open'],
  running: ['completed', 'closed'],
  completed: ['running'],
};

export const DISCIPLINES = ['dressage', 'jumping', 'eventing', 'showing', 'other'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const ENTRY_STATUSES = [
  'pending_payment',
  'confirmed',
  'withdrawn',
  'scratched',
  'waitlisted',
  'released',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];
