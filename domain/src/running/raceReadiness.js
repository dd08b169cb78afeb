import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { formatCount } from '../numbers/numberText.js';
import { getAvailableMinutes } from '../profile/profileOptions.js';
import { VOLUME_INCREASE } from '../training/plan/checkIn.js';
import { getUsualWeek, prescribeWeek } from '../training/plan/weekPrescription.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { RACE_DEMANDS } from './raceDemands.js';
import { countWeeksToRace, getRacePhase, isTapering } from './racePhases.js';
import { MAX_RAMP_FACTOR } from './rampLimit.js';
import { RUN_WALK_STAGES } from './runSteps.js';
import { MAX_MINUTES_BY_FOCUS } from './runVolume.js';
import { getTypicalPace } from './zones.js';

const MIN_WEEKLY_RUN_COUNT = { fiveK: 1, tenK: 2, halfMarathon: 2, marathon: 3 };

/** Returns `{ startDate, phase }` for each week from `today` to the recovery week. */
export function listRaceWeeks(raceGoal, today) {
  const weekCount = Math.max(0, countWeeksToRace(raceGoal, today) + 2);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startDate = addDays(getWeekStart(today), weekIndex * DAYS_PER_WEEK);
    return { startDate, phase: getRacePhase(raceGoal, startDate) };
  });
}

function countGrowthWeeks(fromKm, toKm, weeklyGrowth) {
  return Math.max(0, Math.ceil(Math.log(toKm / fromKm) / Math.log(weeklyGrowth)));
}

/**
 * Returns `{ kind, title, message }` for each reason why good weeks from `week` on cannot prepare
 * the athlete for `raceGoal`. Without a plan, pass the week from `generateWeek`.
 */
export function listReadinessProblems({ week, raceGoal, today, distanceUnit }) {
  const planInputs = { ...week.planInputs, raceGoal };
  const runs = prescribeWeek({
    ...getUsualWeek(week),
    planInputs,
    phase: 'build',
    rampLimitKm: Infinity,
  }).filter((entry) => entry.runTarget);
  const longRun = runs.find(({ focus }) => focus === 'long');
  const problems = [];

  const minRunCount = MIN_WEEKLY_RUN_COUNT[raceGoal.distance];
  if (runs.length < minRunCount) {
    const message = `This race needs at least ${formatCount(minRunCount, 'run')} a week, and you have ${runs.length}. Add a day, or make running your priority.`;
    problems.push({ kind: 'runCount', title: 'Too few runs', message });
  }
  if (!longRun) return problems;

  const minutesPerKm = getTypicalPace(week.thresholdPaceSecPerKm, 2) / SEC_PER_MIN;
  const readyKm = Math.min(
    RACE_DEMANDS[raceGoal.distance].readyLongRunKm,
    MAX_MINUTES_BY_FOCUS.long / minutesPerKm,
  );
  const readyDistance = formatDistance(readyKm, distanceUnit);
  const readyMinutes = Math.round(readyKm * minutesPerKm);
  const availableMinutes = getAvailableMinutes(planInputs, longRun.day);
  if (availableMinutes < readyMinutes) {
    const message = `A long run of ${readyDistance} takes you about ${readyMinutes} minutes, and your longest day has ${availableMinutes}.`;
    problems.push({ kind: 'minutes', title: 'Not enough time for the long run', message });
  }

  const neededWeekCount = Math.max(
    countGrowthWeeks(longRun.runTarget.distanceKm, readyKm, 1 + VOLUME_INCREASE),
    countGrowthWeeks(week.rampLimitKm, readyKm, MAX_RAMP_FACTOR),
    week.runWalkStage === null ? 0 : RUN_WALK_STAGES.length - week.runWalkStage,
  );
  const growthWeeks = listRaceWeeks(raceGoal, today)
    .slice(1, -1)
    .filter(({ phase }) => !isTapering(phase));
  if (growthWeeks.length < neededWeekCount) {
    const delay = formatCount(neededWeekCount - growthWeeks.length, 'more week');
    const message = `Building safely to a long run of ${readyDistance} takes at least ${delay} than you have. Choose a later date or a shorter race.`;
    problems.push({ kind: 'date', title: 'That date is too soon', message });
  }
  return problems;
}
