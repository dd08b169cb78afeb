import { DEFAULT_REMINDER_SETTINGS } from '@kilomile/domain';
import { useLocalValue } from '../../hooks/useLocalValue.js';

/** The settings stay on this phone, as its notification permission does. */
export function useReminderSettings() {
  const [storedSettings, saveSettings] = useLocalValue('reminderSettings');
  const settings = storedSettings ?? DEFAULT_REMINDER_SETTINGS;
  const updateSettings = (changes) => saveSettings({ ...settings, ...changes });

  return {
    settings,
    updateSettings,
    saveDenial: () => updateSettings({ enabledKinds: [], isPermissionDenied: true }),
  };
}
