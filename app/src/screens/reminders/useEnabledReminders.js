import {
  applyRestPreferences,
  createRestReminder,
  listCheckInReminders,
  listSessionReminders,
  listSessions,
  listStreakReminders,
} from '@kilomile/domain';
import { useMemo } from 'react';
import { useIsPremium } from '../../hooks/usePremium.js';
import { useProfile, useRecordList, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useRecordStore, useRestTimerStore } from '../../stores/AppContext.js';
import { getFirstPreloadedDate } from '../../stores/syncStore.js';
import { useStreak } from '../../stores/useStreak.js';

/** Returns the reminders that the account's state calls for, or null while the streak loads. */
export function useEnabledReminders({ enabledKinds, sessionMinuteOfDay: minuteOfDay }) {
  const today = useToday();
  const firstDate = getFirstPreloadedDate(today);
  const sessions = useRecords((records) =>
    listSessions(records).filter(({ date }) => date >= firstDate),
  );
  const preferences = useRecordStore((state) => state.records.exercisePreference);
  const canCheckIn = useIsPremium();
  const weeks = useRecordList('week', (week) => canCheckIn && week.startDate >= firstDate);
  const { distanceUnit } = useProfile();
  const streak = useStreak();
  const restTimer = useRestTimerStore((state) => state.restTimer);

  const planReminders = useMemo(
    () => [
      ...listSessionReminders({
        sessions: sessions.map((session) => applyRestPreferences(session, preferences)),
        today,
        minuteOfDay,
        distanceUnit,
      }),
      ...listCheckInReminders({ weeks, sessions, today }),
    ],
    [sessions, preferences, weeks, today, minuteOfDay, distanceUnit],
  );

  return useMemo(() => {
    if (!streak) return null;
    // First in the list, because the app has only seconds to schedule it in the background.
    const restReminders = restTimer ? [createRestReminder(restTimer)] : [];
    return [...restReminders, ...planReminders, ...listStreakReminders({ streak, today })].filter(
      (reminder) => enabledKinds.includes(reminder.kind),
    );
  }, [restTimer, planReminders, streak, today, enabledKinds]);
}
