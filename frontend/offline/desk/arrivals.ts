import { RescueFile } from '@equestrian/core/api/rescue';
import { readCode } from '@equestrian/core/relay/codes';
import { eventTag, relayedFrom, rideTag, spareTag, type RelayedSheet } from '@equestrian/core/relay/relayedSheet';
import { NO_RIDER } from '../sheets/record';
import type { Download } from '../storage/downloads';
import { classesIn, targetOf, type Target } from './listing';

/** Sheets for this event, and a sentence on anything that came with them and is not taken. */
export interface Arrival {
  sheets: RelayedSheet[];
  notes: string[];
}

export function inCode({ serverId, event }: Download, text: string): Arrival | string {
  const code = readCode(text);
  if (typeof code === 'string') return code;
  if (code.event !== eventTag(serverId, event.id)) return `That code is for another event, not ${event.name}.`;
  return { sheets: code.sheets, notes: [] };
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function inRescueFile({ serverId, event }: Download, text: string): Arrival | string {
  const { data, error } = RescueFile.safeParse(jsonIn(text));
  if (!data) {
    const aboutKind = error.issues.find(({ path }) => path[0] === 'kind' || path[0] === 'version');
    return aboutKind?.message ?? 'This is not a rescue file, or it is damaged. Export it again.';
  }
  const rescued = data.events
    .filter((each) => each.serverId === serverId && each.eventId === event.id)
    .flatMap(({ sheets }) => sheets);
  if (rescued.length === 0) return `That file has no sheets for ${event.name}.`;
  const byJudges = rescued.filter(({ uploads }) => uploads.every(({ source }) => !source));
  const drafts = byJudges.filter(({ uploads }) => uploads.some(({ status }) => status === 'draft'));
  const notes = [
    drafts.length > 0 &&
      `Never submitted, so not taken: ${drafts.map(({ ride }) => `No. ${ride.bridleNo}`).join(', ')}.`,
    byJudges.length < rescued.length && 'Sheets that another desk scanned or typed were not taken.',
    data.unreadable.length > 0 && 'The tablet could not read some of its sheets. Keep this file.',
  ];
  return {
    sheets: byJudges.flatMap(({ uploads, ride }) => relayedFrom(uploads, ride.bridleNo)),
    notes: notes.filter((note) => note !== false),
  };
}

/** Finds what a relayed sheet is marks for. A bridle number is never enough: the whole tag must match. */
export function targetFinder(download: Download): (sheet: RelayedSheet) => Target | undefined {
  const classes = classesIn(download);
  const rides = new Map<string, Target>();
  for (const listed of classes) {
    for (const sheet of listed.sheets)
      rides.set(rideTag(sheet.id, { ...sheet, testId: listed.testId }), targetOf(listed, sheet));
  }
  return ({ tag, spareId, position, bridleNo }) => {
    if (!spareId) return rides.get(tag);
    const listed = classes.find(({ id, testId }) => testId && spareTag({ classId: id, testId }) === tag);
    if (!listed) return undefined;
    const ride = { ...NO_RIDER, classId: listed.id, className: listed.name, arena: listed.arena, position, bridleNo };
    return { sheetId: spareId, ride, test: listed.test };
  };
}
