import { getWeekStart } from '../dates/dates.js';

/**
 * Returns the day of a planned `session` once its log is deleted. A session that was postponed
 * within its week stays where it is, because going back would make it a missed one.
 */
export function getRestoredDate({ weekId, date, plannedDate }) {
  const isPostponed = date > plannedDate && getWeekStart(date) === weekId;
  return isPostponed ? date : (plannedDate ?? date);
}
