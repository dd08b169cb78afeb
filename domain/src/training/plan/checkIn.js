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
import { sortSessions } from '../sessions.js';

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

/** Marks each of the week's `sessions` done or skipped. A started session is never skipped. */
export function applyCompletion(sessions, { completedSessionIds }) {
  return sessions.map((session) => {
    const isDone =
      completedSessionIds.includes(session.id) ||
      session.startedAt !== null ||
      session.finishedAt !== null;
    return { ...session, state: isDone ? 'done' : 'skipped' };
  });
}

/** Returns the `volumeChange` that the week earned, and its `reason`. */
export function judgeWeek({ week, sessions, checkIn: { effort } }) {
  if (week.override?.isIll) return { volumeChange: 0, reason: 'ill' };
  if (sessions.length === 0) return { volumeChange: 0, reason: 'noSessions' };

  const completion =
    sessions.filter((session) => session.state === 'done').length / sessions.length;
  if (effort >= 9) return { volumeChange: -0.1, reason: 'tooHard' };
  if (completion < 0.6) return { volumeChange: -0.1, reason: 'lowCompletion' };
  if (completion < 0.9) return { volumeChange: 0, reason: 'partialCompletion' };
  if (effort > 7) return { volumeChange: 0, reason: 'hardEnough' };
  return { volumeChange: 0.05, reason: 'manageable' };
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
  const lastSession = sortSessions(sessions.filter((session) => session.weekId === week.id)).at(-1);
  return (
    today >= getWeekEnd(week.startDate) || (lastSession !== undefined && today >= lastSession.date)
  );
}
