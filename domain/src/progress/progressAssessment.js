import { countDaysBetween } from '../dates/dates.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import { formatHistoryDate } from './historyDates.js';
import { formatPaceChange } from './progressText.js';
import { countElapsedDays } from './series.js';

const MIN_COMPARED_DAY_COUNT = 14;
const MAX_INACTIVE_DAY_COUNT = 14;
// Daily water weight and one check-in's calibration move a value by about this fraction.
const MIN_RELATIVE_CHANGE = 0.01;
const MIN_COMPLETION_PERCENT = 60;
const WEIGHT_DIRECTIONS_BY_GOAL = { lose: -1, gain: 1 };

// A finding is `{ direction, text }`, where `direction` is 1 for better, 0 or −1 for worse.

function isComparable(series) {
  if (!series) return false;
  const { points } = series;
  return countElapsedDays(points[0], points.at(-1)) >= MIN_COMPARED_DAY_COUNT;
}

function getChangeSign({ points, change }) {
  return Math.abs(change) >= points[0].value * MIN_RELATIVE_CHANGE ? Math.sign(change) : 0;
}

function assessLifts(allLifts) {
  const lifts = allLifts.filter((lift) => isComparable(lift.series));
  if (lifts.length === 0) return null;

  const upCount = lifts.filter((lift) => lift.series.change > 0).length;
  const downCount = lifts.filter((lift) => lift.series.change < 0).length;
  const changedCount = Math.max(upCount, downCount);
  const direction = 2 * changedCount >= lifts.length ? Math.sign(upCount - downCount) : 0;
  if (changedCount === 0) return { direction, text: 'Lifts steady' };

  const subject =
    lifts.length === 1 ? lifts[0].exercise.name : `${changedCount} of ${lifts.length} lifts`;
  if (upCount === downCount) return { direction, text: `${subject} up, ${downCount} down` };
  return { direction, text: `${subject} ${upCount > downCount ? 'up' : 'down'}` };
}

function assessPace({ pace, weeks }) {
  if (weeks.overall.distance === 0 || !isComparable(pace)) return null;
  if (pace.points.at(-1).isEstimated) return null;
  const text = pace.change === 0 ? 'Pace steady' : `Pace ${formatPaceChange(pace.change)}`;
  return { direction: -getChangeSign(pace), text };
}

function assessWeight(weight, { goal, weightUnit }) {
  if (goal === 'maintain' || !isComparable(weight)) return null;
  const sign = getChangeSign(weight);
  const change = `${formatNumber(Math.abs(weight.change), 1)} ${weightUnit}`;
  const text = sign === 0 ? 'Weight steady' : `Weight ${sign > 0 ? 'up' : 'down'} ${change}`;
  return { direction: sign * WEIGHT_DIRECTIONS_BY_GOAL[goal], text };
}

// No title judges the plan, which can be off track for a race while the logs improve.
function combineFindings(findings) {
  const hasGain = findings.some(({ direction }) => direction > 0);
  const hasLoss = findings.some(({ direction }) => direction < 0);
  if (hasGain && hasLoss) return { status: 'mixed', title: 'Mixed results' };
  if (hasLoss) return { status: 'worse', title: 'You’ve lost some ground' };
  if (!hasGain) return { status: 'level', title: 'Holding steady' };
  return { status: 'better', title: 'You’ve improved' };
}

/**
 * Returns `{ status, title, message }` on how a period's logs changed. `status` is 'better',
 * 'level', 'mixed', 'worse' or 'unknown'. `progress` holds the figures of the charts below it.
 */
export function assessProgress(progress, { profile, today }) {
  const { lifts, weight, weeks, firstLogDate, lastLogDate } = progress;
  if (countDaysBetween(lastLogDate, today) > MAX_INACTIVE_DAY_COUNT) {
    const title = `No lifts or runs since ${formatHistoryDate(lastLogDate, today)}`;
    return { status: 'unknown', title, message: 'Log one to see where you stand now.' };
  }

  const findings = [assessLifts(lifts), assessPace(progress), assessWeight(weight, profile)].filter(
    Boolean,
  );
  if (
    findings.length === 0 ||
    countDaysBetween(firstLogDate, lastLogDate) < MIN_COMPARED_DAY_COUNT
  ) {
    return {
      status: 'unknown',
      title: 'Too early to tell',
      message: 'A trend takes two weeks of logs.',
    };
  }

  const { dueCount, doneCount, completionPercent } = weeks.overall;
  const texts = findings.map((finding) => finding.text);
  if (dueCount > 0 && completionPercent < MIN_COMPLETION_PERCENT)
    texts.push(`${doneCount} of ${formatCount(dueCount, 'session')} done`);
  return { ...combineFindings(findings), message: texts.join(' · ') };
}
