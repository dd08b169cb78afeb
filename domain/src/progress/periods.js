import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';

export const EARLIEST_DATE = '1970-01-05';

/** A period is the current week and the `weekCount` whole weeks before it; null is all history. */
export const PROGRESS_PERIODS = {
  month: { label: '4 weeks', weekCount: 4 },
  quarter: { label: '12 weeks', weekCount: 12 },
  year: { label: 'Year', weekCount: 52 },
  all: { label: 'All', weekCount: null },
};

/** How far back a trend line looks. */
export const TREND_DAY_COUNT = 28;

export function getPeriodStart(periodId, today) {
  const { weekCount } = PROGRESS_PERIODS[periodId];
  if (weekCount === null) return EARLIEST_DATE;
  return addDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK);
}

/** Returns the first date that the trend lines of the period from `startDate` depend on. */
export function getTrendStart(startDate) {
  return addDays(startDate, -TREND_DAY_COUNT);
}
