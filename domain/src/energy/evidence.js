import { formatSeries } from '../assistant/replyText.js';
import { DAYS_PER_WEEK, getWeekStart } from '../dates/dates.js';
import { formatCount } from '../numbers/numberText.js';
import { MIN_WEIGH_IN_COUNT } from './weightTrend.js';

const EVIDENCE_DAY_COUNT = 6 * DAYS_PER_WEEK;
const MIN_LOGGED_DAY_COUNT = 14;
const MIN_WEIGHED_WEEK_COUNT = 3;

const MISSING_NOUNS = {
  loggedDays: ['more fully logged day'],
  weighIns: ['more weigh-in'],
  weighedWeeks: ['more week with a weigh-in', 'more weeks with a weigh-in'],
};

/** Returns `{ kind, count, minCount }` for each thing that the last six weeks of `days` must hold. */
export function measureEvidence(days) {
  const recentDays = days.slice(-EVIDENCE_DAY_COUNT);
  const weighIns = recentDays.filter((day) => day.weightKg !== null);
  const weighedWeeks = new Set(weighIns.map((day) => getWeekStart(day.date)));
  const loggedDayCount = recentDays.filter((day) => day.intakeKcal > 0).length;
  return [
    { kind: 'loggedDays', count: loggedDayCount, minCount: MIN_LOGGED_DAY_COUNT },
    { kind: 'weighIns', count: weighIns.length, minCount: MIN_WEIGH_IN_COUNT },
    { kind: 'weighedWeeks', count: weighedWeeks.size, minCount: MIN_WEIGHED_WEEK_COUNT },
  ];
}

/** Formats as "3 more fully logged days and 1 more weigh-in". Returns null if nothing is missing. */
export function describeMissingEvidence(evidence) {
  const parts = evidence
    .filter(({ count, minCount }) => count < minCount)
    .map(({ kind, count, minCount }) => formatCount(minCount - count, ...MISSING_NOUNS[kind]));
  return parts.length > 0 ? formatSeries(parts) : null;
}
