import {
  createSession,
  createTimedRunTarget,
  generateWeek,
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
  const runOptions = {
    focus,
    durationMin,
    runWalkStage,
    thresholdPaceSecPerKm: THRESHOLD_PACE_SEC_PER_KM,
  };
  const prescription =
    getFocusKind(focus) === 'lift'
      ? { exerciseSlots: [PUSH_UP_SLOT] }
      : { runTarget: createTimedRunTarget(runOptions) };
  const weekId = getWeekStart(date);
  return { ...createSession({ id: focus, weekId, date, focus, ...prescription }), ...overrides };
}

/** A finished easy run whose target was 6 km in 36 minutes. */
export function buildLoggedRun({ actualKm = 6, actualSec = 2160, ...overrides } = {}) {
  const run = buildDatedSession('easy', TODAY, { durationMin: 36 });
  const runTarget = { ...run.runTarget, distanceKm: 6, actualKm, actualSec };
  return { ...run, runTarget, state: 'done', effort: 4, finishedAt: NOW, ...overrides };
}

/** The active week of TODAY, for an athlete with 90 minutes on each day from Monday to Saturday. */
export function buildActiveWeek(profileOverrides) {
  return generateWeek({ profile: buildProfile(profileOverrides), startDate: TODAY }).week;
}
