import { array, boolean } from 'yup';
import { DAYS_PER_WEEK, addDays, getWeekEnd } from '../../dates/dates.js';
import { BODY_AREAS } from '../../profile/profileOptions.js';
import { getRacePhase, isTapering } from '../../running/racePhases.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
} from '../../validation/fieldSchemas.js';
import { effortSchema } from '../sessionSchemas.js';
import { UNSTARTED_RESULT, filterWeekSessions, sortSessions } from '../sessions.js';

export const VOLUME_INCREASE = 0.05;
const VOLUME_DECREASE = -0.1;
const MAX_MANAGEABLE_EFFORT = 7;
const MIN_TOO_HARD_EFFORT = 9;
const MIN_COMPLETION_TO_HOLD = 0.6;
const MIN_COMPLETION_TO_INCREASE = 0.9;

export const MIN_SWAP_PAIN = 5;

const MAX_CLEAR_PAIN = 2;
const CLEAR_CHECK_INS_TO_END_SWAP = 2;
const BUILD_WEEKS_BEFORE_LIGHTER = 5;
const MAX_COMPLETED_SESSION_COUNT = 100;

export const checkInSchema = createObjectSchema({
  weekId: dateSchema,
  effort: effortSchema,
  jointPain: createIntegerSchema({ min: 0, max: 10, message: 'Choose a pain level from 0 to 10.' }),
  painArea: createEnumSchema(BODY_AREAS, 'Choose where it hurts.').when(
    'jointPain',
    ([jointPain], schema) => (jointPain >= MIN_SWAP_PAIN ? schema : schema.notRequired()),
  ),
  completedSessionIds: array(idSchema).max(MAX_COMPLETED_SESSION_COUNT).required(),
  takesLighterWeek: boolean(),
});

/** A workout left in progress counts as done if it has a logged set, and otherwise as unstarted. */
export function settleOpenWorkouts(sessions, setLogs) {
  return sessions.map((session) => {
    if (session.state !== 'inProgress') return session;
    const hasLoggedSet = setLogs.some((setLog) => setLog.sessionId === session.id);
    return hasLoggedSet ? { ...session, state: 'done' } : { ...session, ...UNSTARTED_RESULT };
  });
}

/** Marks each of the week's `sessions` done or skipped. One that is already done stays done. */
export function applyCompletion(sessions, { completedSessionIds }) {
  return sessions.map((session) => {
    const isDone = session.state === 'done' || completedSessionIds.includes(session.id);
    return { ...session, state: isDone ? 'done' : 'skipped' };
  });
}

/** Returns the `volumeChange` that the week earned, and its `reason`. */
export function judgeWeek({ week, sessions, checkIn: { effort } }) {
  if (week.override?.isIll) return { volumeChange: 0, reason: 'ill' };
  if (sessions.length === 0) return { volumeChange: 0, reason: 'noSessions' };

  const completion =
    sessions.filter((session) => session.state === 'done').length / sessions.length;
  if (effort >= MIN_TOO_HARD_EFFORT) return { volumeChange: VOLUME_DECREASE, reason: 'tooHard' };
  if (completion < MIN_COMPLETION_TO_HOLD)
    return { volumeChange: VOLUME_DECREASE, reason: 'lowCompletion' };
  if (completion < MIN_COMPLETION_TO_INCREASE)
    return { volumeChange: 0, reason: 'partialCompletion' };
  if (effort > MAX_MANAGEABLE_EFFORT) return { volumeChange: 0, reason: 'hardEnough' };
  return { volumeChange: VOLUME_INCREASE, reason: 'manageable' };
}

export function updatePainAreas(painAreas, { jointPain, painArea }) {
  const continuingAreas = painAreas
    .map(({ area, clearCheckInCount }) => ({
      area,
      clearCheckInCount: jointPain <= MAX_CLEAR_PAIN ? clearCheckInCount + 1 : 0,
    }))
    .filter(({ clearCheckInCount }) => clearCheckInCount < CLEAR_CHECK_INS_TO_END_SWAP);
  const isNewArea =
    jointPain >= MIN_SWAP_PAIN && !continuingAreas.some(({ area }) => area === painArea);
  return isNewArea
    ? [...continuingAreas, { area: painArea, clearCheckInCount: 0 }]
    : continuingAreas;
}

function isEasyPhase(phase) {
  return isTapering(phase) || phase === 'recovery';
}

/** Counts the build weeks in a row that end with `week`. */
export function countBuildWeeks(week) {
  const isBuildWeek = !week.isLighter && !week.override?.isIll && !isEasyPhase(week.phase);
  return isBuildWeek ? week.previousBuildWeekCount + 1 : 0;
}

/** Returns whether the check-in of `week` proposes a lighter week. A near taper takes its place. */
export function isLighterWeekDue(week) {
  const isTaperNear = [1, 2].some((weekCount) =>
    isEasyPhase(
      getRacePhase(week.planInputs.raceGoal, addDays(week.startDate, weekCount * DAYS_PER_WEEK)),
    ),
  );
  return countBuildWeeks(week) >= BUILD_WEEKS_BEFORE_LIGHTER && !isTaperNear;
}

/** Returns the week that a check-in would close: an overdue one before the active one. */
export function findCheckInWeek(weeks) {
  return (
    weeks.find((week) => week.state === 'awaitingCheckin') ??
    weeks.find((week) => week.state === 'active')
  );
}

/** The check-in of the week from `findCheckInWeek` is due from the day of its last session. */
export function isCheckInDue({ week, sessions, today }) {
  if (today >= getWeekEnd(week.startDate)) return true;
  const lastSession = sortSessions(filterWeekSessions(sessions, week.id)).at(-1);
  return !week.override?.isIll && lastSession !== undefined && today >= lastSession.date;
}
