import { createUpsert } from '../../records/records.js';
import { getExerciseLimits } from './planInputs.js';
import { prescribeWeek } from './weekPrescription.js';
import { applyWorkoutEdits } from './workoutEdits.js';

// A replan keeps skipped, missed and started sessions as they are. Their layout entries get a
// `keptSession`, so that they can still take the new prescription if they return to the plan.

/** Returns the id and set count of each slot that the planner last prescribed for `session`. */
export function findBaseSlots(baseLifts, session) {
  const keptLift = baseLifts.find(({ keptSession }) => keptSession?.id === session.id);
  if (keptLift) return keptLift.keptSession.baseSlots;

  const lift = baseLifts.find(
    ({ order, focus }) => order === session.order && focus === session.focus,
  );
  return lift?.exerciseSlots.map(({ id, sets }) => ({ id, sets })) ?? [];
}

export function recordKeptSessions(week, { keptSessionsByOrder, baseLifts }) {
  const layout = week.layout.map((entry) => {
    const session = keptSessionsByOrder.get(entry.order);
    if (!session) return entry;
    const baseSlots = findBaseSlots(baseLifts, session);
    return { ...entry, keptSession: { id: session.id, baseSlots } };
  });
  return { ...week, layout };
}

function renewPrescription(week, session, { order, exerciseSlots, runTarget, keptSession }) {
  const editedSlots = applyWorkoutEdits(exerciseSlots, {
    baseSlots: keptSession.baseSlots,
    currentSlots: session.exerciseSlots,
    limits: getExerciseLimits(week.planInputs, week),
  });
  return { ...session, order, exerciseSlots: editedSlots, runTarget };
}

/**
 * Returns the changes that give the week's prescription to kept sessions that are upcoming again.
 * No session changes its day or focus, so none can break a recovery rule.
 */
export function listReturnedSessionChanges(week, { sessionsById, today }) {
  function hasReturned({ keptSession }) {
    const session = sessionsById[keptSession?.id];
    return session?.state === 'planned' && session.date >= today;
  }
  if (!week.layout.some(hasReturned)) return [];

  const sessions = prescribeWeek(week, week.layout)
    .filter(hasReturned)
    .filter(({ focus, keptSession }) => focus === sessionsById[keptSession.id].focus)
    .map((entry) => renewPrescription(week, sessionsById[entry.keptSession.id], entry));
  const layout = week.layout.map((entry) =>
    hasReturned(entry) ? { ...entry, keptSession: null } : entry,
  );
  return [
    createUpsert('week', { ...week, layout }),
    ...sessions.map((session) => createUpsert('session', session)),
  ];
}
