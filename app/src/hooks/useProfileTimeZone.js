import { useEffect, useEffectEvent } from 'react';
import { useClockStore } from '../stores/AppContext.js';
import { useProfile } from './useRecords.js';
import { useUpdateProfile } from './useUpdateProfile.js';

/** Saves the phone's time zone to the profile, so that the server's day matches the athlete's. */
export function useProfileTimeZone() {
  const timeZone = useClockStore((state) => state.timeZone);
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  // A profile change does not trigger this, or two phones in different zones would overwrite each other in a loop.
  const saveTimeZone = useEffectEvent(() => {
    if (profile.timeZone !== timeZone) updateProfile({ timeZone });
  });

  useEffect(() => {
    saveTimeZone();
  }, [timeZone]);
}
