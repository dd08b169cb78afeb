import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';

const EARLIEST_DATE = '2000-01-01';

/** A period is the current week and the `weekCount` whole weeks before it; null is all history. */
export const PROGRESS_PERIODS = [
  { id: 'month', label: '4 weeks', weekCount: 4 },
  { id: 'quarter', label: '12 weeks', weekCount: 12 },
  { id: 'year', label: 'Year', weekCount: 52 },
  { id: 'all', label: 'All', weekCount: null },
];

function getPeriodStart({ weekCount }, today) {
  if (weekCount === null) return EARLIEST_DATE;
  return addDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK);
}

/** Returns `summarizePeriod(startDate)` by period id, so that changing period is only a lookup. */
export function mapPeriods(today, summarizePeriod) {
  return Object.fromEntries(
    PROGRESS_PERIODS.map((period) => [period.id, summarizePeriod(getPeriodStart(period, today))]),
  );
}
