import { sumBy } from '../collections/collections.js';
import { listActivities } from '../sessions/activities.js';
import { estimateLiftMinutes } from '../sessions/sessionDuration.js';
import { isLift } from '../sessions/sessionTypes.js';

import { isReplacedSession } from '../sessions/standIns.js';

// Training energy is net of resting energy, and per kg of body weight so that a weigh-in does not
// outdate it. One MET is 1 kcal per kg and hour.

const MIN_PER_HOUR = 60;
const RUN_KCAL_PER_KG_KM = 1;
const KCAL_PER_KG_KM_BY_WORKOUT_TYPE = { walk: 0.5, runWalk: 0.75 };
const LIFT_METS = 4;
const METS_BY_ACTIVITY_TYPE = {
  ride: 7,
  swim: 6,
  walk: 3.5,
  hike: 6,
  class: 6,
  match: 7,
  other: 5,
};
const TYPICAL_EFFORT = 5;
const CHANGE_PER_EFFORT_POINT = 0.08;
// A little more than a marathon, so that a mistyped log cannot ask for an impossible menu.
const MAX_DAY_KCAL_PER_KG = 50;

function calculateTimedKcalPerKg(mets, durationMin) {
  return ((mets - 1) * durationMin) / MIN_PER_HOUR;
}

function calculateRunKcalPerKg({ workoutType, distanceKm }) {
  return distanceKm * (KCAL_PER_KG_KM_BY_WORKOUT_TYPE[workoutType] ?? RUN_KCAL_PER_KG_KM);
}

function calculateLiftKcalPerKg({ exerciseSlots }) {
  return calculateTimedKcalPerKg(LIFT_METS, estimateLiftMinutes(exerciseSlots));
}

function calculateActivityKcalPerKg({ type, durationMin, effort }) {
  const effortFactor = 1 + ((effort ?? TYPICAL_EFFORT) - TYPICAL_EFFORT) * CHANGE_PER_EFFORT_POINT;
  return calculateTimedKcalPerKg(METS_BY_ACTIVITY_TYPE[type], durationMin) * effortFactor;
}

function measureTrainingDay({ sessions, runLogs, activities }) {
  const unloggedRuns = sessions
    .filter(({ id, runTarget }) => runTarget && !runLogs.some((runLog) => runLog.id === id))
    .map(({ workoutType, runTarget }) => ({ workoutType, distanceKm: runTarget.distanceKm }));
  const runs = [...runLogs, ...unloggedRuns];
  const unplannedRuns = runLogs.filter(({ sessionId }) => sessionId === null);
  const activityKcalPerKg = sumBy(activities, calculateActivityKcalPerKg);
  const kcalPerKg =
    sumBy(runs, calculateRunKcalPerKg) +
    sumBy(sessions.filter(isLift), calculateLiftKcalPerKg) +
    activityKcalPerKg;
  return {
    sessions,
    runKm: sumBy(runs, (run) => run.distanceKm),
    kcalPerKg: Math.min(kcalPerKg, MAX_DAY_KCAL_PER_KG),
    extraKcalPerKg: sumBy(unplannedRuns, calculateRunKcalPerKg) + activityKcalPerKg,
  };
}

/**
 * Returns `{ sessions, runKm, kcalPerKg, extraKcalPerKg }` for each of the consecutive `dates`.
 * `extraKcalPerKg` is the part of `kcalPerKg` that is outside `sessions`. A run counts as logged,
 * or else as prescribed, and a skipped or replaced session does not count.
 */
export function listDailyTraining(
  { sessions, runLogs = [], activityLogs = [], activityPlans = [] },
  dates,
) {
  const activities = listActivities(
    { activityLogs, activityPlans },
    { fromDate: dates[0], toDate: dates.at(-1) },
  );
  const isCounted = (session) =>
    session.state !== 'skipped' && !isReplacedSession(session, { sessions, runLogs });
  return dates.map((date) => {
    const isOnDate = (entry) => entry.date === date;
    return measureTrainingDay({
      sessions: sessions.filter(isOnDate).filter(isCounted),
      runLogs: runLogs.filter(isOnDate),
      activities: activities.filter(isOnDate),
    });
  });
}
