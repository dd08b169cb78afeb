import { addDays, getWeekStart } from '../../dates/dates.js';
import { getExerciseLimits } from '../../planning/pain.js';
import { isSessionOpen } from '../../sessions/sessions.js';
import { getSlotCompletion } from '../../workout/workoutProgress.js';
import { resolveDate, resolvePastDate } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';

/** Returns the workouts that can still change: the one on screen, a started one, then those to come. */
function listCandidates({ sessions, shownSession, today }) {
  // A workout that began on Sunday evening can run into the next week.
  const isRecent = (date) => date >= getWeekStart(today) || date === addDays(today, -1);
  const candidates = new Set([
    ...sessions.filter((session) => session === shownSession && isSessionOpen(session)),
    ...sessions.filter(({ state, date }) => state === 'inProgress' && isRecent(date)),
    ...sessions.filter(({ state, date }) => state === 'planned' && date >= today),
  ]);
  return [...candidates].filter(({ exerciseSlots }) => exerciseSlots.length > 0);
}

/** Returns the workouts that an intent's `day` can mean, the likeliest first. */
export function listOpenWorkouts(context, day = UNSPECIFIED) {
  const { today } = context;
  const workouts = listCandidates(context);
  if (day === UNSPECIFIED) return workouts;
  if (day !== 'today') {
    const dates = [resolveDate(day, today), resolvePastDate(day, today)];
    return workouts.filter(({ date }) => dates.includes(date));
  }

  // Any workout can be started early, so "today" on a day without one means the next.
  const dueWorkouts = workouts.filter(({ date }) => date <= today);
  return dueWorkouts.length > 0 ? dueWorkouts : workouts;
}

export function getWorkoutLimits({ records, profile }, session) {
  return getExerciseLimits(profile, records.week[getWeekStart(session.date)]);
}

/** Returns the `loggedCount` of `slot`, and whether it `isComplete`. */
export function getSlotProgress(records, session, slot) {
  const setLogs = Object.values(records.setLog).filter(({ sessionId }) => sessionId === session.id);
  return getSlotCompletion(slot, setLogs);
}

export function listUnfinishedSlots(records, session) {
  return session.exerciseSlots.filter(
    (slot) => !getSlotProgress(records, session, slot).isComplete,
  );
}
