import { getWeekStart } from '../../dates/dates.js';
import { getExerciseLimits } from '../../planning/pain.js';
import { getSetLogId } from '../../sessions/logs.js';
import { resolveDate } from '../athleteContext.js';
import { UNSPECIFIED } from '../intents.js';

/** Returns the workouts that can still change, on the intent's `day` if set. A started one is first. */
export function listOpenWorkouts({ sessions, today }, day = UNSPECIFIED) {
  const workouts = sessions.filter(({ exerciseSlots }) => exerciseSlots.length > 0);
  const weekStart = getWeekStart(today);
  const openWorkouts = [
    ...workouts.filter(({ state, date }) => state === 'inProgress' && date >= weekStart),
    ...workouts.filter(({ state, date }) => state === 'planned' && date >= today),
  ];
  if (day === UNSPECIFIED) return openWorkouts;

  const dayWorkouts = openWorkouts.filter(({ date }) => date === resolveDate(day, today));
  // Any workout can be started early, so "today" on a day without one means the next.
  return day === 'today' && dayWorkouts.length === 0 ? openWorkouts : dayWorkouts;
}

export function getWorkoutLimits({ records, profile }, session) {
  return getExerciseLimits(profile, records.week[getWeekStart(session.date)]);
}

export function hasLoggedSets(records, sessionId, slot) {
  const setLogIds = Array.from({ length: slot.sets }, (_, setIndex) =>
    getSetLogId({ sessionId, slotId: slot.id, setIndex }),
  );
  return setLogIds.some((id) => records.setLog[id] !== undefined);
}
