import {
  createRunLog,
  createSession,
  createTimedRunTarget,
  generateWeek,
  getDefaultWorkoutType,
  getFocusKind,
  getWeekStart,
} from '@kilomile/domain';
import { NOW, TODAY, buildProfile } from './athletes.js';

export const THRESHOLD_PACE_SEC_PER_KM = 318;

/** The week of TODAY, and the days on either side of it. */
export const DATES = {
  lastSunday: '2027-01-03',
  monday: '2027-01-04',
  tuesday: '2027-01-05',
  wednesday: '2027-01-06',
  thursday: '2027-01-07',
  friday: '2027-01-08',
  saturday: '2027-01-09',
  sunday: '2027-01-10',
  nextMonday: '2027-01-11',
};

const PUSH_UP_SLOT = {
  id: 'slot',
  exerciseId: 'push-up',
  role: 'main',
  origin: 'plan',
  sets: 4,
  reps: 10,
  loadKg: null,
  restSec: 80,
};

/** A planned session with its `focus` as its id: a lift of 4 sets, or a run of `durationMin`. */
export function buildDatedSession(
  focus,
  date,
  { durationMin = 40, runWalkStage, ...overrides } = {},
) {
  const workoutType = runWalkStage === undefined ? getDefaultWorkoutType(focus) : 'runWalk';
  const runner = { runWalkStage, thresholdPaceSecPerKm: THRESHOLD_PACE_SEC_PER_KM };
  const prescription =
    getFocusKind(focus) === 'lift'
      ? { exerciseSlots: [PUSH_UP_SLOT] }
      : { runTarget: createTimedRunTarget(workoutType, { durationMin, runner }) };
  const weekId = getWeekStart(date);
  return { ...createSession({ id: focus, weekId, date, focus, ...prescription }), ...overrides };
}

/** The `{ session, runLog }` of a finished easy run whose target was 6 km in 36 minutes. */
export function buildLoggedRun({ distanceKm = 6, durationSec = 2160, ...overrides } = {}) {
  const run = buildDatedSession('easy', TODAY, { durationMin: 36 });
  const result = { state: 'done', logState: 'recorded', effort: 4, finishedAt: NOW };
  const session = {
    ...run,
    runTarget: { ...run.runTarget, distanceKm: 6 },
    ...result,
    ...overrides,
  };
  return { session, runLog: buildRunLog(session, { distanceKm, durationSec }) };
}

/** The log of the run `session`, by default as prescribed. */
export function buildRunLog({ id, date, focus, workoutType, effort, runTarget }, overrides) {
  const result = { distanceKm: runTarget.distanceKm, durationSec: runTarget.durationMin * 60 };
  return createRunLog({
    id,
    sessionId: id,
    date,
    focus,
    workoutType,
    effort,
    loggedAt: NOW,
    ...result,
    ...overrides,
  });
}

/** The active week of TODAY, for an athlete with 90 minutes on each day from Monday to Saturday. */
export function buildActiveWeek(profileOverrides) {
  return generateWeek({ profile: buildProfile(profileOverrides), startDate: TODAY }).week;
}
