import { sumBy } from '../collections/collections.js';
import { getFocusKind, isDemanding, isLift, isTrainingRun } from './sessionTypes.js';
import { getDefaultWorkoutType, isWorkoutOfFocus } from './workoutTypes.js';

export const MAX_SLOT_COUNT = 40;
export const MAX_SET_COUNT = 40;

/**
 * The result fields of a session that has not been started. `logState` becomes 'recorded' with the
 * first real log, or 'assumed' when the session is marked done without one.
 */
export const UNSTARTED_RESULT = {
  state: 'planned',
  logState: 'none',
  effort: null,
  startedAt: null,
  finishedAt: null,
};

/**
 * What the athlete changed, which the planner applies to each new prescription.
 * - `slots`: for each edited slot, its `id` and the changed fields.
 * - `slotIds`: the exact slots and their order, or null for the planner's.
 * - `adjustment`: see `applyAdjustment`. `unadjusted` is the prescription from before it.
 */
export const NO_EDITS = {
  slots: [],
  removedSlotIds: [],
  slotIds: null,
  isSkipped: false,
  adjustment: null,
  unadjusted: null,
};

function resolveWorkoutType({ focus, workoutType, runTarget }) {
  if (!runTarget) return null;
  if (isWorkoutOfFocus(workoutType, focus)) return workoutType;
  return runTarget.steps.some(({ zone }) => zone === null)
    ? 'runWalk'
    : getDefaultWorkoutType(focus);
}

/** A session added by hand has no `weekId` and no `plannedDate`. `name` replaces its type's label. */
export function createSession({
  id,
  weekId = null,
  date,
  focus,
  name = null,
  order = 0,
  exerciseSlots = [],
  runTarget = null,
  workoutType,
}) {
  return {
    id,
    weekId,
    date,
    plannedDate: weekId === null ? null : date,
    kind: getFocusKind(focus),
    focus,
    workoutType: resolveWorkoutType({ focus, workoutType, runTarget }),
    name,
    order,
    exerciseSlots,
    runTarget,
    edits: NO_EDITS,
    note: null,
    ...UNSTARTED_RESULT,
  };
}

export function isSessionStarted(session) {
  return session.state === 'inProgress' || session.state === 'done';
}

export function isSessionOpen(session) {
  return session.state === 'planned' || session.state === 'inProgress';
}

/** A workout with a logged set counts, also if the athlete never tapped Finish. */
export function isSessionCompleted(session) {
  return session.state === 'done' || session.logState === 'recorded';
}

export function isSessionMoved(session) {
  return session.date !== session.plannedDate;
}

export function filterWeekSessions(sessions, weekId) {
  return sessions.filter((session) => session.weekId === weekId);
}

// A demanding run needs fresh legs more than a lift does.
function getDayRank(session) {
  if (!isDemanding(session)) return 2;
  return isLift(session) ? 1 : 0;
}

/** By date. Within a day, a demanding run or lift comes first, and then the more important session. */
export function sortSessions(sessions) {
  return [...sessions].sort((first, second) => {
    if (first.date !== second.date) return first.date < second.date ? -1 : 1;
    return getDayRank(first) - getDayRank(second) || first.order - second.order;
  });
}

export function countSets(exerciseSlots) {
  return sumBy(exerciseSlots, (slot) => slot.sets);
}

export function countPrescribedSets(sessions) {
  return sumBy(sessions, (session) => countSets(session.exerciseSlots));
}

/** Leaves out a race. */
export function sumPrescribedKm(sessions) {
  return sumBy(sessions.filter(isTrainingRun), (session) => session.runTarget.distanceKm);
}
