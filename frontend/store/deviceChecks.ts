import { create } from 'zustand';
import type { OfflineStart } from '../platform/offlineFitnessTypes';

export interface DeviceChecks {
  writable: boolean;
  keepsStorage: boolean;
  offlineStart: OfflineStart;
  needsHomeScreen: boolean;
}

/** Null until the device has been checked. */
export const useDeviceChecks = create<{ checks: DeviceChecks | null }>(() => ({ checks: null }));
