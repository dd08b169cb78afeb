import { getDateInTimeZone } from '@kilomile/domain';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 15_000;

function getTimeZone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export const clock = {
  getNow: () => new Date(),
  getTimeZone,
  getToday: () => getDateInTimeZone(new Date(), getTimeZone()),

  /** Calls `listener` regularly, and at once when the app resumes. Returns the unsubscriber. */
  subscribeToTicks(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  },
};
