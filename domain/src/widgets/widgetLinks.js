import { listSessionsByUrgency } from '../review/daySummary.js';
import { listSessions } from '../sessions/sessionList.js';
import { findLiveWorkout } from './workoutActivity.js';

// Neither link names a session, so one that Android replays days later still opens the right one.
export const WIDGET_URL = 'kilomile://today';
export const LIVE_ACTIVITY_URL = 'kilomile://live';

export function isWidgetLink(url) {
  return url === WIDGET_URL || url === LIVE_ACTIVITY_URL;
}

/** Returns the session that the widget or live activity with `url` shows, if any. */
export function findLinkedSession(url, { records, now, today }) {
  if (url === LIVE_ACTIVITY_URL) return findLiveWorkout(records, now);
  return listSessionsByUrgency(listSessions(records), today)[0];
}
