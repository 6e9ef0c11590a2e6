import { useEffect } from 'react';
import { useIsOnline } from '../store/connection';
import { usePreferences } from '../store/preferences';
import { useProfileMutation, useProfileQuery } from './queries/profile';

/** Stores the teacher's choice of language on the profile, and otherwise follows the profile. */
export function useLocaleSync(): void {
  const { locale, isLocalePending } = usePreferences();
  const profileLocale = useProfileQuery().data?.locale;
  const { mutate: updateProfile } = useProfileMutation();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (locale && isLocalePending && isOnline) {
      updateProfile(
        { locale },
        {
          onSuccess: () => usePreferences.setState({ isLocalePending: false }),
        },
      );
    }
  }, [locale, isLocalePending, isOnline, updateProfile]);

  useEffect(() => {
    if (profileLocale && !usePreferences.getState().isLocalePending) {
      usePreferences.setState({ locale: profileLocale });
    }
  }, [profileLocale]);
}
