import { useProfileTimeZone } from '../hooks/useProfileTimeZone.js';
import { useWidgetLinks } from '../hooks/useWidgetLinks.js';
import { useOpenRunEffects } from '../screens/recording/useOpenRunEffects.js';
import { useHealthUpdates } from '../screens/health/useHealthUpdates.js';
import { useReminderPresses } from '../screens/reminders/useReminderPresses.js';
import { useReminderSchedule } from '../screens/reminders/useReminderSchedule.js';
import { useStreakGapScreen } from '../screens/streak/useStreakGapScreen.js';
import { useStorePurchases } from '../screens/subscription/useStorePurchases.js';
import { useUpdatePrompt } from '../screens/update/useUpdatePrompt.js';
import { useStreakCheckpointUpdates } from '../stores/useStreak.js';

/** Runs the signed-in account's background work. As a component, it re-renders without the tabs. */
export function AccountEffects() {
  useOpenRunEffects();
  useHealthUpdates();
  useProfileTimeZone();
  useReminderPresses();
  useReminderSchedule();
  useStorePurchases();
  useStreakCheckpointUpdates();
  useStreakGapScreen();
  useUpdatePrompt();
  useWidgetLinks();
  return null;
}
