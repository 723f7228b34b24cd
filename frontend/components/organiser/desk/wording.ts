import type { AwaitedSheet } from '@equestrian/core/api/desk';
import { MINUTE } from '@equestrian/core/time/durations';
import { labelledDateTime, type Zone } from '@equestrian/core/time/zones';

export function rideLabel({
  riderName,
  horseName,
  bridleNo,
}: Pick<AwaitedSheet, 'riderName' | 'horseName' | 'bridleNo'>): string {
  return `${riderName} on ${horseName}${bridleNo === null ? '' : `, No. ${bridleNo}`}`;
}

export const minutesBetween = (then: string, now: string): number =>
  Math.floor((Date.parse(now) - Date.parse(then)) / MINUTE);

export function howLongAgo(then: string, now: string, zone: Zone): string {
  const minutes = minutesBetween(then, now);
  if (minutes < 1) return 'just now';
  return minutes < 90 ? `${minutes} min ago` : labelledDateTime(then, zone);
}
