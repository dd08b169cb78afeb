import { useEffect, useState } from 'react';
import { useBackgroundSync } from './hooks/useBackgroundSync.js';
import { useDeviceEvents } from './hooks/useDeviceEvents.js';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { useAuthStore } from './stores/AppContext.js';
import { useAppFonts } from './theme/useAppFonts.js';

/** Loads the fonts and the stored session behind the splash screen, then shows the navigator. */
export function AppRoot({ onReady }) {
  const hasFonts = useAppFonts();
  const isRestored = useAuthStore((state) => state.isRestored);
  const restoreSession = useAuthStore((state) => state.restoreSession);
  const [restoreError, setRestoreError] = useState(null);
  useDeviceEvents();
  useBackgroundSync();

  useEffect(() => {
    if (!isRestored) restoreSession().catch(setRestoreError);
  }, [isRestored, restoreSession]);

  if (restoreError) throw restoreError;
  return hasFonts && isRestored ? <RootNavigator onReady={onReady} /> : null;
}
