import { getWeekStart } from '../../dates/dates.js';
import { getRacePhase, omitPastRace } from '../../running/racePhases.js';
import { calculateRampLimitKm } from '../../running/rampLimit.js';
import { calculateStartingRunKm } from '../../running/runVolume.js';
import { calculateProfileThresholdPace } from '../../running/zones.js';
import { createWeekTemplate } from '../scheduling/weekTemplate.js';
import { createPlanInputs } from './planInputs.js';
import { planWeekSessions } from './weekSessions.js';

const FIVE_MINUTE_RUN_KM = 0.8;
const MIN_UNEXPLAINED_RUN_FRACTION = 0.9;

function needsRunWalk({ runLevel, longestRunKm, weeklyRunKm, fiveKSeconds }) {
  if (longestRunKm !== null) return longestRunKm < FIVE_MINUTE_RUN_KM;
  return runLevel === 'beginner' && !weeklyRunKm && !fiveKSeconds;
}

/** Starts the week's running from the answers in its plan inputs, as given on `intakeDate`. */
export function startRunning(week, { intakeDate, sessions }) {
  const datedWeek = {
    ...week,
    intakeDate,
    runVolumeFactor: 1,
    runWalkStage: needsRunWalk(week.planInputs) ? 0 : null,
  };
  const limitedWeek = {
    ...datedWeek,
    rampLimitKm: calculateRampLimitKm(datedWeek, { date: week.startDate, sessions }),
  };
  return { ...limitedWeek, startingRunKm: calculateStartingRunKm(limitedWeek) };
}

function listStartingShortfall({ planInputs: { weeklyRunKm }, startingRunKm }) {
  if (startingRunKm >= weeklyRunKm * MIN_UNEXPLAINED_RUN_FRACTION) return [];
  return [{ kind: 'runVolume', reason: 'startingFit', before: weeklyRunKm, after: startingRunKm }];
}

/** Returns a plan's first `{ week, sessions }`. A midweek `startDate` schedules only the days left. */
export function generateWeek({
  profile,
  startDate,
  sessions = [],
  exercisePreferences,
  thresholdPaceSecPerKm = calculateProfileThresholdPace(profile),
}) {
  const planInputs = createPlanInputs(omitPastRace(profile, startDate), exercisePreferences);
  const week = {
    id: getWeekStart(startDate),
    startDate: getWeekStart(startDate),
    firstDate: startDate,
    index: 1,
    state: 'active',
    phase: getRacePhase(planInputs.raceGoal, startDate),
    planInputs,
    override: null,
    template: createWeekTemplate(planInputs),
    nextSessionIndex: 0,
    liftVolumeFactor: 1,
    intensityFactor: 1,
    exerciseProgress: {},
    thresholdPaceSecPerKm,
    painAreas: [],
    hasPainCut: false,
    isLighter: false,
    previousBuildWeekCount: 0,
    canRestartLighter: false,
    adjustments: [],
  };
  const startedWeek = startRunning(week, { intakeDate: startDate, sessions });
  return planWeekSessions({ ...startedWeek, adjustments: listStartingShortfall(startedWeek) });
}
