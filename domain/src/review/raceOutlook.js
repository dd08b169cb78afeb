import { groupBy } from '../collections/collections.js';
import { countDaysBetween, getWeekEnd } from '../dates/dates.js';
import { roundToStep } from '../numbers/numbers.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { estimateFinishRange } from '../running/raceDemands.js';
import { listRaceWeeks } from '../running/racePhases.js';
import { SEC_PER_HOUR, SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';

const SHORT_RACE_STEP_SEC = 15;

/** Returns `{ phase, startDate, endDate, weekCount }` for each phase from `today`'s week on. */
export function listPhasePeriods(raceGoal, today) {
  const weeksByPhase = groupBy(listRaceWeeks(raceGoal, today), ({ phase }) => phase);
  return [...weeksByPhase].map(([phase, weeks]) => ({
    phase,
    startDate: weeks[0].startDate,
    endDate: getWeekEnd(weeks.at(-1).startDate),
    weekCount: weeks.length,
  }));
}

/** Returns the days to or since the race as `{ value, label }`. */
export function describeRaceCountdown(raceGoal, today) {
  const dayCount = countDaysBetween(today, raceGoal.date);
  if (dayCount === 0) return { value: 'Today', label: 'is race day' };

  const unit = Math.abs(dayCount) === 1 ? 'day' : 'days';
  return { value: String(Math.abs(dayCount)), label: `${unit} ${dayCount > 0 ? 'to go' : 'ago'}` };
}

/** Returns the estimated finish as `{ timeRange, paceRange }`, rounded to claim no false precision. */
export function describeFinishEstimate({ distance, thresholdPaceSecPerKm, distanceUnit }) {
  const { fastestSec, slowestSec } = estimateFinishRange(distance, thresholdPaceSecPerKm);
  const stepSec = slowestSec < SEC_PER_HOUR ? SHORT_RACE_STEP_SEC : SEC_PER_MIN;
  const formatRange = (formatBound) => [fastestSec, slowestSec].map(formatBound).join('–');
  return {
    timeRange: formatRange((finishSec) => formatDuration(roundToStep(finishSec, stepSec))),
    paceRange: formatRange((finishSec) =>
      formatPace(finishSec / RACE_DISTANCES[distance].distanceKm, distanceUnit),
    ),
  };
}
