import { toggleItem } from '@kilomile/domain';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../stores/AppContext.js';
import { useReminderSettings } from './useReminderSettings.js';

/** Returns `toggleReminder(kind)`, which asks for permission before it turns a reminder on. */
export function useToggleReminder() {
  const { reminders } = useServices();
  const { settings, updateSettings, saveDenial } = useReminderSettings();

  const [toggleReminder] = useAsyncAction(async (kind) => {
    const enabledKinds = toggleItem(settings.enabledKinds, kind);
    const isDenied = enabledKinds.includes(kind) && !(await reminders.requestPermission());
    if (isDenied) await saveDenial();
    else await updateSettings({ enabledKinds, isPermissionDenied: false });
  });
  return toggleReminder;
}
