import {
  calculateOperationChanges,
  createRecordSet,
  generateNextWeek,
  generateWeek,
  mergeChanges,
  startPlan,
  sumBy,
} from '@kilomile/domain';
import { NOW, TODAY, buildProfile } from './athletes.js';

/** Returns `{ profile, week, sessions }` for a first week that starts on TODAY. */
export function buildPlan(profileOverrides) {
  const profile = buildProfile({ weeklyRunKm: 20, longestRunKm: 12, ...profileOverrides });
  return { profile, ...generateWeek({ profile, startDate: TODAY }) };
}

/** A check-in with every one of `sessions` done, effort 6 and no pain. */
export function buildCheckIn(sessions, overrides) {
  const completedSessionIds = sessions.map((session) => session.id);
  return { weekId: sessions[0].weekId, effort: 6, jointPain: 0, completedSessionIds, ...overrides };
}

/** Returns the plan after one check-in for each of `answersList`. */
export function submitCheckIns(firstPlan, answersList) {
  let plan = firstPlan;
  for (const { setLogs, ...answers } of answersList) {
    const checkIn = buildCheckIn(plan.sessions, answers);
    plan = { ...plan, ...generateNextWeek({ ...plan, checkIn, setLogs }) };
  }
  return plan;
}

export function listSlots({ sessions }) {
  return sessions.flatMap((session) => session.exerciseSlots);
}

export function findSlot(plan, exerciseId) {
  return listSlots(plan).find((slot) => slot.exerciseId === exerciseId);
}

export function sumTrainingKm({ sessions }) {
  return sumBy(
    sessions.filter(({ focus }) => focus !== 'race'),
    (session) => session.runTarget?.distanceKm ?? 0,
  );
}

/** The payload of a `logSet` for the first set of `session`, as prescribed. */
export function buildLogSetPayload(session, overrides) {
  const { id: slotId, exerciseId, reps, loadKg } = session.exerciseSlots[0];
  const setLog = {
    slotId,
    setIndex: 0,
    exerciseId,
    reps,
    loadKg,
    date: session.date,
    loggedAt: NOW,
  };
  return { session, setLog: { ...setLog, ...overrides } };
}

export function applyOperation(records, op, payload) {
  return mergeChanges(records, calculateOperationChanges({ op, payload }, records));
}

/** Returns the record set of an athlete who generated a plan on `today`. */
export function buildPlanRecords({ today = TODAY, ...profileOverrides } = {}) {
  const records = applyOperation(createRecordSet(), 'updateProfile', {
    date: today,
    changes: buildProfile(profileOverrides),
  });
  return startPlan(records, { today });
}
