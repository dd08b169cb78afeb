import { findMaxBy, sumBy } from '../collections/collections.js';
import { needsRecoveryGap } from '../sessions/doubleDays.js';
import { isRunning } from '../sessions/workoutTypes.js';

// A demand is `{ points, purpose }`: how hard a day is beside an easy one, and why.

const LONG_RUN_MINUTES_PER_POINT = 30;
// About an easy run of 5 km, which is one point above rest.
const EXTRA_KCAL_PER_KG_PER_POINT = 5;

export const REST_DEMAND = { points: -1, purpose: 'for your training' };
const DEMANDS_BY_FOCUS = {
  race: { points: 3, purpose: 'for race day' },
  long: { points: 2, purpose: 'for your long run' },
  interval: { points: 1, purpose: 'for your hard run' },
  tempo: { points: 1, purpose: 'for your hard run' },
  lower: { points: 1, purpose: 'for your lower-body session' },
  full: { points: 1, purpose: 'for your full-body session' },
  upper: { points: 0, purpose: 'for your upper-body session' },
  easy: { points: 0, purpose: 'for your run' },
};
const DEMANDS_BY_NEXT_DAY_FOCUS = {
  race: { points: 3, purpose: 'ahead of your race' },
  long: { points: 1.5, purpose: 'ahead of your long run' },
};

function getSessionDemand({ focus, workoutType, runTarget }) {
  const demand = DEMANDS_BY_FOCUS[focus];
  if (!isRunning({ workoutType })) return { ...demand, purpose: `for your ${workoutType}` };
  if (focus !== 'long' || !runTarget) return demand;
  const durationPoints = runTarget.durationMin / LONG_RUN_MINUTES_PER_POINT;
  return { ...demand, points: Math.max(demand.points, durationPoints) };
}

// Points count from an easy day, so a second session adds its own and the easy day's one.
function getDoubleDayDemand(daySessions) {
  if (!needsRecoveryGap(daySessions)) return null;
  return {
    points: sumBy(daySessions, (session) => getSessionDemand(session).points) + 1,
    purpose: 'for training twice',
  };
}

/** Other activities and unplanned runs add to the `sessionDemand` of their day. */
function addExtraDemand(sessionDemand, extraKcalPerKg) {
  const extraPoints = Math.round(extraKcalPerKg / EXTRA_KCAL_PER_KG_PER_POINT);
  if (extraPoints === 0) return sessionDemand;
  return { points: sessionDemand.points + extraPoints, purpose: 'for your extra training' };
}

function findHighestDemand(demands) {
  return findMaxBy(demands.filter(Boolean), (demand) => demand.points);
}

/** Takes two consecutive entries of `listDailyTraining`. */
export function getDayDemand({ sessions, extraKcalPerKg }, nextDay) {
  const sessionDemand = findHighestDemand([
    REST_DEMAND,
    ...sessions.map(getSessionDemand),
    getDoubleDayDemand(sessions),
  ]);
  return findHighestDemand([
    addExtraDemand(sessionDemand, extraKcalPerKg),
    ...nextDay.sessions.map(({ focus }) => DEMANDS_BY_NEXT_DAY_FOCUS[focus]),
  ]);
}
