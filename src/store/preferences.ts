import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../services/api/types';
import { deviceStorage } from '../services/storage';

export type Locale = Schemas['Locale'];
export type ThemeMode = 'system' | 'light' | 'dark';

interface Preferences {
  /** Null until the teacher or the profile sets it: the device's language applies. */
  locale: Locale | null;
  /** True while the teacher's choice has not reached the profile. */
  isLocalePending: boolean;
  themeMode: ThemeMode;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      locale: null,
      isLocalePending: false,
      themeMode: 'system',
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
    },
  ),
);

export function selectLocale(locale: Locale): void {
  usePreferences.setState({ locale, isLocalePending: true });
}
