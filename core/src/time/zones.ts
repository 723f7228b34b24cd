import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const STATES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'] as const;
export type AustralianState = (typeof STATES)[number];

/** A state does not give its zone: Broken Hill keeps Adelaide's time. */
export const ZONES = {
  'Australia/Sydney': 'Sydney and Canberra',
  'Australia/Melbourne': 'Melbourne',
  'Australia/Brisbane': 'Brisbane',
  'Australia/Adelaide': 'Adelaide',
  'Australia/Perth': 'Perth',
  'Australia/Hobart': 'Hobart',
  'Australia/Darwin': 'Darwin',
  'Australia/Broken_Hill': 'Broken Hill',
  'Australia/Eucla': 'Eucla',
  'Australia/Lord_Howe': 'Lord Howe Island',
} as const;
export type Zone = keyof typeof ZONES;

// Intl's own labels depend on the device's locale, so ours come from the offset.
const LABELS: Record<string, string> = {
  '+08:00': 'AWST',
  '+08:45': 'ACWST',
  '+09:30': 'ACST',
  '+10:00': 'AEST',
  '+10:30': 'ACDT',
  '+11:00': 'AEDT',
};

type Moment = Date | string;

export function zoneLabel(moment: Moment, zone: Zone): string {
  const offset = formatInTimeZone(moment, zone, 'xxx');
  if (zone === 'Australia/Lord_Howe') return offset === '+11:00' ? 'LHDT' : 'LHST';
  return LABELS[offset] ?? `UTC${offset}`;
}

/** "09:07" at the venue. */
export const clockTime = (moment: Moment, zone: Zone): string => formatInTimeZone(moment, zone, 'HH:mm');

/** "09:07 AEST". */
export const labelledTime = (moment: Moment, zone: Zone): string =>
  `${clockTime(moment, zone)} ${zoneLabel(moment, zone)}`;

/** "Sat 10 Jul, 09:07 AEST". */
export function labelledDateTime(moment: Moment, zone: Zone): string {
  return `${formatInTimeZone(moment, zone, 'EEE d MMM')}, ${labelledTime(moment, zone)}`;
}

/** "2027-07-10" at the venue. */
export const calendarDay = (moment: Moment, zone: Zone): string => formatInTimeZone(moment, zone, 'yyyy-MM-dd');

/** The instant of a venue's day and "HH:mm", or null when daylight saving skips that time. */
export function instantAt(day: string, time: string, zone: Zone): Date | null {
  const instant = fromZonedTime(`${day}T${time}:00`, zone);
  return !Number.isNaN(instant.getTime()) && clockTime(instant, zone) === time ? instant : null;
}

export const formatDay = (day: string): string => formatInTimeZone(`${day}T00:00:00Z`, 'UTC', 'EEE d MMM yyyy');

export function formatDays(startDate: string, endDate: string): string {
  return startDate === endDate ? formatDay(startDate) : `${formatDay(startDate)} to ${formatDay(endDate)}`;
}

/** Only a suggestion: Broken Hill, Eucla and Lord Howe Island differ from their states. */
export const USUAL_ZONES: Record<AustralianState, Zone> = {
  ACT: 'Australia/Sydney',
  NSW: 'Australia/Sydney',
  NT: 'Australia/Darwin',
  QLD: 'Australia/Brisbane',
  SA: 'Australia/Adelaide',
  TAS: 'Australia/Hobart',
  VIC: 'Australia/Melbourne',
  WA: 'Australia/Perth',
};
