import { formatCount, formatNumber } from '../numbers/numberText.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { findNearestRaceDistance } from '../running/raceDemands.js';
import { isTapering } from '../running/racePhases.js';
import { WORKOUT_TYPES } from '../sessions/workoutTypes.js';
import { convertFromKm, formatDistance } from '../units/units.js';

/** Returns the label of a race `distance` for use inside a sentence. */
export function getRaceName(distance) {
  return RACE_DISTANCES[distance].label.replace(/^[A-Z]/, (letter) => letter.toLowerCase());
}

function joinParts(parts) {
  const text = parts.filter(Boolean).join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function describeVolume({ distanceKm, longestKm, hasLongRun, raceKm, liftCount }, distanceUnit) {
  const distance = distanceKm > 0 && formatDistance(distanceKm, distanceUnit);
  if (raceKm !== null) {
    const { label } = RACE_DISTANCES[findNearestRaceDistance(raceKm)];
    return distance ? `${label} + ${distance}` : label;
  }
  if (!distance) return liftCount > 0 ? formatCount(liftCount, 'lift') : 'No training';

  const longest = formatDistance(longestKm, distanceUnit);
  return joinParts([distance, `${hasLongRun ? 'long run' : 'longest'} ${longest}`]);
}

function describeLifting({ mainSlot, startsBlock, liftCount }) {
  if (!mainSlot) return liftCount > 0 && formatCount(liftCount, 'lift');
  return `${startsBlock ? 'new block of' : 'lifts'} ${mainSlot.sets} × ${mainSlot.reps}`;
}

/** Returns the `{ title, detail }` of a roadmap week. */
export function describeRoadmapWeek(week, { distanceUnit }) {
  const { isDone, runCount, liftCount, keyWorkoutType } = week;
  const runNoun = keyWorkoutType === 'walk' ? 'walk' : 'run';
  const doneCounts = [
    runCount && formatCount(runCount, runNoun),
    liftCount && formatCount(liftCount, 'lift'),
  ];
  const detail = isDone
    ? `${doneCounts.filter(Boolean).join(' and ') || 'Nothing'} done`
    : joinParts([WORKOUT_TYPES[keyWorkoutType]?.label, describeLifting(week)]);
  return { title: describeVolume(week, distanceUnit), detail };
}

function describeGrowth(weeks, distanceUnit) {
  if (isTapering(weeks[0].phase)) return 'Light training, so that you start fresh';

  const formatRise = (fromKm, toKm) =>
    `${formatNumber(convertFromKm(fromKm, distanceUnit), 1)} to ${formatDistance(toKm, distanceUnit)}`;
  const longRunsKm = weeks.filter((week) => week.hasLongRun).map((week) => week.longestKm);
  // The first week can be too short to have a long run.
  const startsWithLongRun = weeks.slice(0, 2).some((week) => week.hasLongRun);
  if (startsWithLongRun && Math.max(...longRunsKm) > longRunsKm[0])
    return `Long run builds from ${formatRise(longRunsKm[0], Math.max(...longRunsKm))}`;

  const peakKm = Math.max(...weeks.map((week) => week.distanceKm));
  return peakKm > 0
    ? `Up to ${formatDistance(peakKm, distanceUnit)} a week`
    : 'Each lifting block brings new rep ranges';
}

/** Returns the `{ title, detail }` of all projected `weeks`. `raceGoal` can be null. */
export function describeWeeksAhead(weeks, { raceGoal, distanceUnit }) {
  const duration = formatCount(weeks.length, 'week');
  return {
    title: raceGoal
      ? `${duration} to your ${getRaceName(raceGoal.distance)}`
      : `Your next ${duration}`,
    detail: describeGrowth(weeks, distanceUnit),
  };
}

/** Returns the `{ value, label }` figures of projected `weeks` without a race. */
export function listRoadmapStats(weeks, { distanceUnit }) {
  const formatPeak = (field) =>
    formatNumber(convertFromKm(Math.max(...weeks.map((week) => week[field])), distanceUnit), 1);
  const duration = { value: String(weeks.length), label: 'weeks ahead' };
  if (weeks.every((week) => week.distanceKm === 0)) {
    const liftCount = Math.max(...weeks.map((week) => week.liftCount));
    return [duration, { value: String(liftCount), label: 'lifts a week' }];
  }
  return [
    duration,
    { value: formatPeak('distanceKm'), label: `${distanceUnit} peak week` },
    { value: formatPeak('longestKm'), label: `${distanceUnit} longest` },
  ];
}
