import type { AwaitedSheet, LiveArena } from '@equestrian/core/api/desk';
import { MINUTE } from '@equestrian/core/time/durations';

/** One ride from one position, and how far it has come. Lists of these are in running order. */
export interface Slot extends AwaitedSheet {
  classId: string;
  judgeId: string | null;
  startTime: string;
  intervalMin: number;
  /** `unneeded` when the lead judge ended the ride early. */
  state: 'in' | 'flagged' | 'unneeded' | 'awaited';
  marked: number;
  movements: number;
  /** When a tablet last sent marks for it. Typed, relayed and imported sheets say nothing about when it was ridden. */
  heardAt: string | null;
}

/** In minutes. Marks this far from their ride's time are a rehearsal, or were sent from home. */
const SAME_OUTING = 6 * 60;

const isAwaited = ({ state }: Slot): boolean => state === 'awaited';

/** A later ride in the same class has its sheet, however that came. */
const isOvertaken = ({ classId }: Slot, index: number, slots: Slot[]): boolean =>
  slots.findLastIndex((slot) => slot.classId === classId && slot.state === 'in') > index;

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
  const from = last ? slots.indexOf(last) : 0;
  return slots.find((slot, index) => index >= from && isAwaited(slot) && !isOvertaken(slot, index, slots)) ?? null;
}

/** Of one judge's slots, those left empty behind them. */
export function passedOverIn(slots: Slot[]): Slot[] {
  const current = currentOf(slots);
  const reached = slots.findLastIndex(({ state, heardAt }) => state === 'in' && heardAt);
  return slots.filter(
    (slot, index) => isAwaited(slot) && slot !== current && (index < reached || isOvertaken(slot, index, slots)),
  );
}

/** Marks for a ride are due within its time in the running order, and the finished sheet at the end of it. */
export function paceOf(slots: Slot[]): LiveArena['pace'] {
  const last = lastHeard(slots);
  if (!last?.heardAt || !slots.slice(slots.indexOf(last)).some(isAwaited)) return null;
  const { heardAt, startTime, intervalMin, marked, movements } = last;
  const share = isAwaited(last) ? marked / movements : 1;
  const minutesLate = Math.round((Date.parse(heardAt) - Date.parse(startTime)) / MINUTE - share * intervalMin);
  return Math.abs(minutesLate) > SAME_OUTING ? null : { minutesLate, asOf: heardAt };
}
