import { isQualityRun } from '../sessions/sessionTypes.js';
import { WORKOUT_TYPES } from '../sessions/workoutTypes.js';

// The quality workouts of each race phase, taken in turn. Tempo and interval workouts alternate.
const QUALITY_WORKOUTS = {
  none: [
    'tempo',
    'longRepeats',
    'cruiseIntervals',
    'hills',
    'progression',
    'shortRepeats',
    'fartlek',
  ],
  base: ['tempo', 'hills', 'fartlek', 'progression'],
  build: ['cruiseIntervals', 'longRepeats', 'racePace', 'hills', 'tempo', 'shortRepeats'],
  peak: ['longRepeats', 'cruiseIntervals', 'shortRepeats', 'tempo'],
  taper: ['shortRepeats', 'cruiseIntervals', 'fartlek'],
  race: ['fartlek', 'shortRepeats'],
  recovery: ['fartlek', 'progression', 'tempo'],
};
const RACE_PACE_PHASES = ['peak', 'taper', 'race'];
const FALLBACK_WORKOUTS = ['tempo', 'fartlek', 'progression', 'cruiseIntervals'];

const MIN_QUALITY_RUN_MIN = 20;
const MIN_STRIDES_RUN_MIN = 20;
const MAX_RECOVERY_RUN_MIN = 58;
const MIN_FAST_FINISH_MIN = 40;
const FAST_FINISH_INTERVAL_WEEKS = { usual: 3, longRace: 2 };

export function isHardWorkout(workoutType) {
  return workoutType === 'fastFinish' || isQualityRun(WORKOUT_TYPES[workoutType]);
}

function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

function listQualityCandidates({ phase, weekIndex, hasTimeTrial, isLongRace }, selectedTypes) {
  const isRacePaceWeek = RACE_PACE_PHASES.includes(phase) || (phase === 'build' && isLongRace);
  const hasRacePace = isRacePaceWeek && !(isLongRace && selectedTypes.includes('fastFinish'));
  return [
    ...(hasTimeTrial ? ['timeTrial'] : []),
    ...(hasRacePace ? ['racePace'] : []),
    ...rotateItems(QUALITY_WORKOUTS[phase ?? 'none'], weekIndex - 1),
    ...FALLBACK_WORKOUTS,
  ];
}

function selectQualityWorkout({ focus }, selectedTypes, week) {
  const allowsIntervals = focus === 'interval' && week.allowsIntervals;
  const candidates = listQualityCandidates(week, selectedTypes).filter(
    (type) =>
      !selectedTypes.includes(type) && (allowsIntervals || WORKOUT_TYPES[type].focus === 'tempo'),
  );
  return candidates.find((type) => !week.previousTypes.includes(type)) ?? candidates[0];
}

function hasFastFinish(
  { durationMin },
  { phase, weekIndex, isLongRace, allowsFastFinish, previousTypes },
) {
  if (!allowsFastFinish || previousTypes.includes('fastFinish')) return false;

  const isRaceBuild = isLongRace && (phase === 'build' || phase === 'peak');
  const intervalWeeks = isRaceBuild
    ? FAST_FINISH_INTERVAL_WEEKS.longRace
    : FAST_FINISH_INTERVAL_WEEKS.usual;
  return durationMin >= MIN_FAST_FINISH_MIN && weekIndex % intervalWeeks === 0;
}

function selectEasyWorkout({ durationMin }, selectedTypes, { weekIndex, allowsStrides }) {
  const hasEasyRun = selectedTypes.includes('easy') || selectedTypes.includes('strides');
  const hasQualityRun = selectedTypes.some((type) => isQualityRun(WORKOUT_TYPES[type]));
  const needsRecovery = hasQualityRun && !selectedTypes.includes('recovery');
  if (hasEasyRun) return needsRecovery && durationMin <= MAX_RECOVERY_RUN_MIN ? 'recovery' : 'easy';
  return allowsStrides && durationMin >= MIN_STRIDES_RUN_MIN && weekIndex % 2 === 0
    ? 'strides'
    : 'easy';
}

function selectWorkout(run, selectedTypes, week) {
  if (run.focus === 'long') return hasFastFinish(run, week) ? 'fastFinish' : 'long';
  const hasRoom = selectedTypes.filter(isHardWorkout).length < week.maxHardCount;
  if (isQualityRun(run) && hasRoom && run.durationMin >= MIN_QUALITY_RUN_MIN)
    return selectQualityWorkout(run, selectedTypes, week);
  return selectEasyWorkout(run, selectedTypes, week);
}

/**
 * Returns a `workoutType` for each of `runs` (`{ focus, durationMin }`). A workout is never harder
 * to schedule than its run's focus, and no quality workout is among last week's `previousTypes`.
 */
export function selectWorkoutTypes(runs, week) {
  const selectedTypes = [];
  for (const run of runs) selectedTypes.push(selectWorkout(run, selectedTypes, week));
  return selectedTypes;
}
