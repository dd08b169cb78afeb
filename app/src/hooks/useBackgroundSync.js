import { useEffect } from 'react';
import { useAuthStore, useSyncStore } from '../stores/AppContext.js';
import { subscribeToResume } from '../utils/appResume.js';
import { useToday } from './useToday.js';

/** Syncs on sign-in, on a new day, on a change of connection, and when the app resumes. */
export function useBackgroundSync() {
  const credentials = useAuthStore((state) => state.credentials);
  const syncInBackground = useSyncStore((state) => state.syncInBackground);
  const isOnline = useSyncStore((state) => state.isOnline);
  const today = useToday();

  useEffect(() => {
    if (!credentials) return undefined;
    syncInBackground();
    return subscribeToResume(syncInBackground);
  }, [credentials, isOnline, today, syncInBackground]);
}
