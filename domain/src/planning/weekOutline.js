import { sumBy } from '../collections/collections.js';
import { countDaysBetween } from '../dates/dates.js';
import { getStepPace } from '../running/runSteps.js';
import { listAvailableDays } from '../scheduling/sessionMix.js';
import { addEntryMinutes, layOutWeek } from '../scheduling/weekTemplate.js';
import { isLift, isTrainingRun } from '../sessions/sessionTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { getWholeWeekProfile } from './overrides.js';
import { getExerciseLimits } from './pain.js';
import { SCHEDULE_FIELDS, haveInputsChanged } from './planInputs.js';
import { createReduction, getWeekPhase, listReductions } from './reductions.js';
import { selectRaceWeekTypes, selectSessionTypes } from './selectSessionTypes.js';
import { calculateWeekRunKm, findUpcomingRace, getAerobicType } from './weekContexts.js';

// `week.template` is the athlete's usual week, and `week.layout` this whole week, before any day
// has passed or any session has moved. Both list `{ focus, day }` entries, most important first.

const REST_DAYS_BEFORE_RACE = 1;
const REST_DAYS_AFTER_RACE = 2;
const MIN_DAYS_FROM_QUALITY_TO_RACE = 3;
const MIN_AVERAGE_RUN_MIN = 13;
const LONG_RUN_WEIGHT = 1.5;

/** Returns a `{ focus, day }` entry for the coming race and for the last one. */
export function listRaceEntries(week) {
  const races = [findUpcomingRace(week), week.trainingState.lastRace].filter(Boolean);
  return races.map(({ date }) => ({ focus: 'race', day: countDaysBetween(week.startDate, date) }));
}

/** Returns the available days of `week`, without the rest days around a race. */
export function listTrainingDays(week, profile = getWholeWeekProfile(week)) {
  const raceDays = listRaceEntries(week).map(({ day }) => day);
  return listAvailableDays(profile).filter(({ day }) =>
    raceDays.every(
      (raceDay) => day < raceDay - REST_DAYS_BEFORE_RACE || day > raceDay + REST_DAYS_AFTER_RACE,
    ),
  );
}

// A cut in distance must not turn a run into one more lift.
function selectTypes(week, profile, customExercises) {
  return selectSessionTypes(profile, {
    runKm: Math.max(week.trainingState.runKm, week.trainingState.peakRunKm),
    aerobicType: getAerobicType(week),
    limits: { ...getExerciseLimits(profile, week), equipment: profile.equipment },
    weekIndex: week.index,
    customExercises,
  });
}

function serializeTypes(entries) {
  return entries
    .map(({ focus, routineId }) => `${focus} ${routineId ?? ''}`)
    .sort()
    .join();
}

function createTemplate(week, { earlierWeek, customExercises }) {
  const profile = { ...week.planInputs, raceGoal: findUpcomingRace(week) };
  const entries = selectTypes(week, profile, customExercises);
  const isUnchanged =
    serializeTypes(entries) === serializeTypes(earlierWeek.template) &&
    !haveInputsChanged(earlierWeek.planInputs, week.planInputs, SCHEDULE_FIELDS);
  return isUnchanged
    ? earlierWeek.template
    : layOutWeek({ entries, profile, previousLayout: earlierWeek.template });
}

function layOutOverride(week, customExercises) {
  const profile = { ...getWholeWeekProfile(week), raceGoal: findUpcomingRace(week) };
  return layOutWeek({
    entries: selectTypes(week, profile, customExercises),
    profile,
    previousLayout: week.template,
  });
}

// A week with fewer runs than usual loses their distance, and one with more shares the usual distance.
function createOverrideReduction(layout, template) {
  const sumWeights = (entries) =>
    sumBy(entries.filter(isTrainingRun), ({ focus }) => (focus === 'long' ? LONG_RUN_WEIGHT : 1));
  const usualWeight = sumWeights(template);
  const runDistanceFactor = sumWeights(layout) < usualWeight ? sumWeights(layout) / usualWeight : 1;
  return createReduction('override', { runDistanceFactor });
}

function layOutRaceWeek(week, layout) {
  const [race] = listRaceEntries(week);
  const days = listTrainingDays(week);
  const qualityDays = days
    .map(({ day }) => day)
    .filter((day) => race.day - day >= MIN_DAYS_FROM_QUALITY_TO_RACE);
  const entries = selectRaceWeekTypes(layout, { qualityDays });
  return [
    race,
    ...layOutWeek({
      entries,
      days,
      profile: week.planInputs,
      fixedEntries: [race],
      previousLayout: layout,
    }),
  ];
}

/** Drops all runs while running is paused, and the least important ones where there is too little distance. */
function removeSpareRuns(week, layout) {
  if (week.trainingState.isRunningPaused) return layout.filter(isLift);
  const zone = getAerobicType(week) === 'easy' ? 2 : null;
  const totalSec =
    calculateWeekRunKm(week) * getStepPace(week.trainingState.thresholdPaceSecPerKm, { zone });
  const runCount = Math.max(1, Math.floor(totalSec / SEC_PER_MIN / MIN_AVERAGE_RUN_MIN));
  const spareRuns = layout.filter(isTrainingRun).slice(runCount);
  return layout.filter((entry) => !spareRuns.includes(entry));
}

/**
 * Returns `week` with the `phase`, `reductions`, `template` and `layout` that follow from its inputs
 * and state. Days stay those of `earlierWeek` where they can.
 */
export function outlineWeek(week, { earlierWeek, customExercises }) {
  const phase = getWeekPhase(week);
  const template = createTemplate(week, { earlierWeek, customExercises });
  const isDifferent = week.override !== null && !week.override.isIll;
  const fullLayout = isDifferent
    ? layOutOverride({ ...week, template }, customExercises)
    : template;
  const reductions = [
    ...listReductions({ ...week, phase }),
    ...(isDifferent ? [createOverrideReduction(fullLayout, template)] : []),
  ];

  const reducedWeek = { ...week, phase, template, reductions };
  // A lift keeps its share of a day, so that it does not grow when the run beside it is removed.
  const layout = addEntryMinutes(
    phase === 'race' ? layOutRaceWeek(reducedWeek, fullLayout) : fullLayout,
    getWholeWeekProfile(week),
  );
  return { ...reducedWeek, layout: removeSpareRuns(reducedWeek, layout) };
}
