import { SECOND } from '@equestrian/core/time/durations';
import { offlineFitness } from '../../platform/offlineFitness';
import { prepareOfflineStart } from '../../platform/shell';
import { useDeviceChecks } from '../../store/deviceChecks';
import { showToast } from '../../store/toast';
import { judging } from './engine';
import { deviceFindings } from './findings';

const LOOK_AGAIN_AFTER = { preparing: SECOND / 2, missing: 3 * SECOND };

let nextLook: ReturnType<typeof setTimeout> | undefined;

async function lookAtOfflineStart(): Promise<void> {
  const offlineStart = await offlineFitness.offlineStart().catch(() => 'unsupported' as const);
  const { checks } = useDeviceChecks.getState();
  if (checks && checks.offlineStart !== offlineStart) useDeviceChecks.setState({ checks: { ...checks, offlineStart } });
  clearTimeout(nextLook);
  if (offlineStart === 'ready' || offlineStart === 'unsupported') return;
  nextLook = setTimeout(() => void lookAtOfflineStart(), LOOK_AGAIN_AFTER[offlineStart]);
}

/** Tries what offline judging depends on. Whatever has stopped working since last time is announced, on any screen. */
export async function checkDevice(): Promise<void> {
  const [writable, keepsStorage, offlineStart] = await Promise.all([
    judging.isWritable(),
    offlineFitness.keepsStorage().catch(() => false),
    offlineFitness.offlineStart().catch(() => 'unsupported' as const),
  ]);
  const before = useDeviceChecks.getState().checks;
  const checks = { writable, keepsStorage, offlineStart, needsHomeScreen: offlineFitness.needsHomeScreen() };
  useDeviceChecks.setState({ checks });

  const passed = before ? deviceFindings(before).filter(({ level }) => level === 'passed') : [];
  const lost = deviceFindings(checks).find(
    ({ id, level }) => level !== 'passed' && passed.some((was) => was.id === id),
  );
  if (lost) showToast(`${lost.title}. ${lost.advice}`, 'error');

  if (offlineStart === 'missing') prepareOfflineStart();
  if (offlineStart === 'missing' || offlineStart === 'preparing') await lookAtOfflineStart();
}
