import { array, boolean } from 'yup';
import { getWeekEnd } from '../dates/dates.js';
import { BODY_AREAS } from '../profile/profileOptions.js';
import { createUpsert } from '../records/records.js';
import { markSessionDone } from '../sessions/logs.js';
import { effortSchema } from '../sessions/sessionSchemas.js';
import {
  UNSTARTED_RESULT,
  filterWeekSessions,
  isSessionCompleted,
  isSessionOpen,
  sortSessions,
} from '../sessions/sessions.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { MIN_SWAP_PAIN } from './pain.js';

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
  continuesRunning: boolean(),
});

/** Returns the changes that store the check-in of `answers`, and mark each of the week's `sessions` done or skipped. */
export function listCheckInChanges(answers, { weekId, sessions, date, submittedAt }) {
  const isDone = (session) =>
    isSessionCompleted(session) || answers.completedSessionIds.includes(session.id);
  const checkIn = {
    id: weekId,
    date,
    effort: answers.effort,
    jointPain: answers.jointPain,
    painArea: answers.painArea ?? null,
    completedSessionIds: sessions.filter(isDone).map(({ id }) => id),
    takesLighterWeek: answers.takesLighterWeek ?? true,
    continuesRunning: answers.continuesRunning ?? false,
    submittedAt,
  };

  function listSessionChanges(session) {
    if (isSessionCompleted(session))
      return [createUpsert('session', { ...session, state: 'done' })];
    // A session that was done before its day cannot have been done after the check-in.
    const doneDate = session.date < date ? session.date : date;
    if (isDone(session)) return markSessionDone({ ...session, date: doneDate }, submittedAt);
    return [createUpsert('session', { ...session, ...UNSTARTED_RESULT, state: 'skipped' })];
  }
  return [createUpsert('checkIn', checkIn), ...sessions.flatMap(listSessionChanges)];
}

/** Returns the week that a check-in would close: an overdue one before the active one. */
export function findCheckInWeek(weeks) {
  return (
    weeks.find((week) => week.state === 'awaitingCheckin') ??
    weeks.find((week) => week.state === 'active')
  );
}

/** Returns the day of the last session of `week`, or its Sunday if illness or pain has cut it short. */
export function getCheckInDate(week, sessions) {
  const lastSession = sortSessions(filterWeekSessions(sessions, week.id)).at(-1);
  const isInterrupted = week.override?.isIll || week.trainingState?.isRunningPaused;
  return lastSession && !isInterrupted ? lastSession.date : getWeekEnd(week.startDate);
}

/** A check-in is due from its date, unless every session is still ahead. */
export function isCheckInDue({ week, sessions, today }) {
  if (today > getWeekEnd(week.startDate)) return true;

  const weekSessions = filterWeekSessions(sessions, week.id);
  const isAhead = (session) => session.date >= today && isSessionOpen(session);
  const isAllAhead = weekSessions.length > 0 && weekSessions.every(isAhead);
  return !isAllAhead && today >= getCheckInDate(week, sessions);
}
