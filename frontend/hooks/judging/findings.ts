import { plural } from '@equestrian/core/text/plural';
import type { StorageState } from '../../offline/sheetStore';
import type { OfflineStart } from '../../platform/offlineFitnessTypes';
import type { DeviceChecks } from '../../store/deviceChecks';
import type { JudgeEvent } from './useJudgeEvents';

/** One line of the "ready for the day" check. Judging can go ahead on a caution, and should not on a failure. */
export interface Finding {
  id: string;
  level: 'passed' | 'pending' | 'caution' | 'failed';
  title: string;
  advice?: string;
}

type Wording = Omit<Finding, 'id'>;

const CANNOT_SAVE: Wording = {
  level: 'failed',
  title: 'This device cannot save marks',
  advice: 'Keep the app open and free some space. If that does not help, export the sheets and use another device.',
};

const MAY_BE_CLEARED: Wording = {
  level: 'caution',
  title: 'The browser may clear saved sheets if space runs low',
  advice: 'Choose Install or Add to Home Screen in the browser’s menu, and do not judge in a private window.',
};

const IN_SAFARI_TAB: Wording = {
  level: 'caution',
  title: 'Safari clears saved sheets after a week unused',
  advice:
    'Send any sheets from here first. Then tap Share and Add to Home Screen, and sign in from the new icon. A tablet code will need replacing.',
};

const OFFLINE_START: Record<OfflineStart, Wording> = {
  ready: { level: 'passed', title: 'The app opens with no signal' },
  preparing: { level: 'pending', title: 'Saving the app on this device', advice: 'Stay in signal for a moment.' },
  missing: {
    level: 'failed',
    title: 'The app will not reopen with no signal',
    advice: 'Where there is signal, close the app and open it again. Until then, keep it open.',
  },
  unsupported: {
    level: 'failed',
    title: 'The app will not reopen with no signal',
    advice: 'Use its https address, outside a private window, or the installed app. Until then, keep this page open.',
  },
};

export function deviceFindings({ writable, keepsStorage, offlineStart, needsHomeScreen }: DeviceChecks): Finding[] {
  const kept: Wording = keepsStorage ? { level: 'passed', title: 'Saved sheets will not be cleared' } : MAY_BE_CLEARED;
  return [
    { id: 'writable', ...(writable ? { level: 'passed', title: 'Marks save on this device' } : CANNOT_SAVE) },
    { id: 'offline-start', ...OFFLINE_START[offlineStart] },
    { id: 'kept', ...(needsHomeScreen ? IN_SAFARI_TAB : kept) },
  ];
}

/** What the sheet store has met in use, which outranks a trial write. */
export function storageFindings({ phase, failing, unreadable }: StorageState): Finding[] {
  const cannotRead = (title: string, advice: string): Finding => ({ id: 'readable', level: 'failed', title, advice });
  if (phase === 'failed')
    return [cannotRead('This device’s storage cannot be read', 'Nothing has been erased. Restart the device.')];
  const damaged = cannotRead(
    `${plural(unreadable, 'saved item')} cannot be read`,
    'Download the event again. If this stays, export the sheets for the organiser and use a spare sheet.',
  );
  return [...(failing ? [{ id: 'writable', ...CANNOT_SAVE }] : []), ...(unreadable > 0 ? [damaged] : [])];
}

function downloadWording({ event, assigned, folder }: JudgeEvent): Wording {
  if (!folder)
    return { level: 'failed', title: `${event.name} is not downloaded`, advice: 'Download it while you have signal.' };
  const isHeld = (classId: string): boolean => folder.classes.some(({ id }) => id === classId);
  const missing = new Set(assigned?.classes.filter(({ id }) => !isHeld(id)).map(({ name }) => name));
  if (missing.size > 0) {
    const advice = 'Download again. If that does not bring it in, ask the organiser to give the class a test.';
    return { level: 'failed', title: `Not on this device: ${[...missing].join(', ')}`, advice };
  }
  if (folder.sheets.length > 0) return { level: 'passed', title: `${event.name} is downloaded` };
  const advice = 'Download again once the organiser has added the start list and your classes.';
  return { level: 'caution', title: `${event.name} has no rides for you yet`, advice };
}

export const downloadFinding = (each: JudgeEvent): Finding => ({ id: each.event.id, ...downloadWording(each) });
