import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemeChoice = 'system' | 'light' | 'dark';
export type AppRole = 'rider' | 'judge' | 'organiser';

interface Preferences {
  theme: ThemeChoice;
  /** The role last used by the person signed in. */
  role: AppRole | null;
  /** The organisation last managed. */
  orgId: string | null;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', role: null, orgId: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const chooseTheme = (theme: ThemeChoice): void => void usePreferences.setState({ theme });
export const chooseRole = (role: AppRole | null): void => void usePreferences.setState({ role });
export const chooseOrganisation = (orgId: string): void => void usePreferences.setState({ orgId });
