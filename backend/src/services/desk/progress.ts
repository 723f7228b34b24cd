import type { AwaitedSheet, LiveArena } from '@equestrian/core/api/desk';
import { MINUTE } from '@equestrian/core/time/durations';
import { calendarDay, type Zone } from '@equestrian/core/time/zones';

/** One ride from one position, and how far it has come. Lists of these are in running order. */
export interface Slot extends AwaitedSheet {
  classId: string;
  judgeId: string | null;
  startTime: string | null;
  intervalMin: number;
  /** `unneeded` when the lead judge ended the ride early. */
  state: 'in' | 'flagged' | 'unneeded' | 'awaited';
  marked: number;
  movements: number;
  /** When a tablet last sent marks for it. Typed, relayed and imported sheets say nothing about when it was ridden. */
  heardAt: string | null;
}

const isAwaited = ({ state }: Slot): boolean => state === 'awaited';

/** The ride that was last heard of. A tablet coming back into range sends many at once, so of those it is the furthest. */
function lastHeard(slots: Slot[]): Slot | undefined {
  const timeOf = ({ heardAt }: Slot): number => (heardAt ? Date.parse(heardAt) : -Infinity);
  const latest = Math.max(...slots.map(timeOf));
  const recent = slots.filter((slot) => timeOf(slot) > latest - MINUTE);
  const newest = recent.find((slot) => timeOf(slot) === latest && isAwaited(slot));
  return newest ?? recent.at(-1);
}

/** Of one judge's slots, the one being marked, or else the next to be. */
export function currentOf(slots: Slot[]): Slot | null {
  const last = lastHeard(slots);
  if (last && isAwaited(last)) return last;
  return (
    slots.slice(slots.findLastIndex(({ state }) => state === 'in' || state === 'flagged') + 1).find(isAwaited) ?? null
  );
}

/** Of one judge's slots, those left empty behind them. */
export function passedOverIn(slots: Slot[]): Slot[] {
  const current = currentOf(slots);
  const reached = slots.findLastIndex(({ state }) => state === 'in');
  return slots.filter((slot, index) => index < reached && isAwaited(slot) && slot !== current);
}

/** Marks for a ride are due within its time in the running order, and the finished sheet at the end of it. */
export function paceOf(slots: Slot[], zone: Zone): LiveArena['pace'] {
  const last = lastHeard(slots);
  if (!last?.heardAt || !last.startTime || !slots.slice(slots.indexOf(last)).some(isAwaited)) return null;
  const { heardAt, startTime, intervalMin, marked, movements } = last;
  if (calendarDay(heardAt, zone) !== calendarDay(startTime, zone)) return null;
  const share = isAwaited(last) ? marked / movements : 1;
  const minutesIn = (Date.parse(heardAt) - Date.parse(startTime)) / MINUTE;
  return { minutesLate: Math.round(minutesIn - share * intervalMin), asOf: heardAt };
}
