import { AppError } from '@kilomile/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsInForeground } from '../../hooks/useIsInForeground.js';
import { useClockStore, useErrorStore, useServices, useStores } from '../../stores/AppContext.js';
import { createReminderScheduler } from './reminderScheduler.js';
import { useEnabledReminders } from './useEnabledReminders.js';
import { useReminderSettings } from './useReminderSettings.js';

/** Keeps the phone's reminders in step with the signed-in account. */
export function useReminderSchedule() {
  const services = useServices();
  const { authStore } = useStores();
  const showError = useErrorStore((state) => state.showError);
  const timeZone = useClockStore((state) => state.timeZone);
  const isInForeground = useIsInForeground();
  const { settings, saveDenial } = useReminderSettings();
  const reminders = useEnabledReminders(settings);
  const [scheduler] = useState(() => createReminderScheduler(services));

  async function scheduleReminders() {
    try {
      const isAllowed = await scheduler.replaceReminders(reminders, { isInForeground });
      if (!isAllowed && authStore.getState().credentials) await saveDenial();
    } catch (cause) {
      const error = new AppError('reminders_failed', 'This phone couldn’t set your reminders.', {
        cause,
      });
      showError(error, { onRetry: scheduleReminders });
    }
  }
  const handleChange = useEffectEvent(scheduleReminders);

  // A local time is another instant in a new time zone.
  useEffect(() => {
    if (reminders) handleChange();
  }, [reminders, isInForeground, timeZone]);

  // Not on unmount: that also happens when Android destroys the activity, and they must outlive it.
  useEffect(
    () =>
      authStore.subscribe(({ credentials }) => {
        if (!credentials) scheduler.cancelReminders();
      }),
    [authStore, scheduler],
  );
}
