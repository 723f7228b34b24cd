import type { ImportedRow } from '@equestrian/core/api/imports';
import { labelledDateTime, type Zone } from '@equestrian/core/time/zones';
import type { Ride } from '../entries/rides';
import type { PlannedRide } from './planImport';

type Value = string | number | null | undefined;

function changesTo(held: Ride, ride: PlannedRide, zone: Zone): ImportedRow['changes'] {
  const isRetimed = held.startTime !== ride.startTime;
  const time = (instant: string | null): Value => (isRetimed && instant ? labelledDateTime(instant, zone) : null);
  const heldExtras = new Map(Object.entries(held.extras));
  const compared: [what: string, from: Value, to: Value][] = [
    ['Rider', held.riderName, ride.rider.name],
    ['Horse', held.horseName, ride.horse.name],
    ['Bridle number', held.bridleNo, ride.horse.tag],
    ['Time', time(held.startTime), time(ride.startTime)],
    ['Draw', held.drawOrder, ride.drawOrder],
    ['Email', held.email, ride.rider.tag],
    ...Object.entries(ride.extras).map(([header, value]): [string, Value, Value] => [
      header,
      heldExtras.get(header),
      value,
    ]),
  ];
  return compared
    .filter(([, from, to]) => from !== to)
    .map(([what, from, to]) => ({ what, from: from?.toString() ?? null, to: to?.toString() ?? 'none' }));
}

export function describeRide(ride: PlannedRide, zone: Zone): ImportedRow {
  const { listed, held } = ride;
  const changes = held ? changesTo(held, ride, zone) : [];
  const ifHeld = changes.length > 0 ? 'changed' : 'unchanged';
  return {
    place: listed.place,
    className: listed.theClass.name,
    riderName: ride.rider.name,
    horseName: ride.horse.name,
    bridleNo: ride.horse.tag,
    startTime: ride.startTime,
    action: ride.question?.answer === null ? 'question' : held ? ifHeld : 'new',
    questionId: ride.question?.id ?? null,
    changes,
    status: held?.status ?? 'confirmed',
  };
}
