import { sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, listWeekDates } from '../dates/dates.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { generateWeek } from '../planning/generation.js';
import { isTapering } from '../running/racePhases.js';
import { findStandIns } from '../sessions/standIns.js';
import { listDailyTraining } from './trainingEnergy.js';

// A training load is `{ kcalPerKg, runKm }`: a week's mean daily energy, and its total distance.

// Each change of targets reportions the menus. This is 3.5 km of running a week, or 40 kcal a day
// at 80 kg.
const LOAD_TOLERANCE_KCAL_PER_KG = 0.5;

function measureLoad(trainingInputs, startDate) {
  const days = listDailyTraining(trainingInputs, listWeekDates(startDate));
  return {
    kcalPerKg: roundToDecimals(sumBy(days, (day) => day.kcalPerKg) / DAYS_PER_WEEK, 2),
    runKm: roundToDecimals(
      sumBy(days, (day) => day.runKm),
      1,
    ),
  };
}

/** Returns the load of an ordinary first week for `profile`, which stands for training at the intake. */
export function estimateBaselineLoad(profile, startDate) {
  const { sessions } = generateWeek({ profile: { ...profile, raceGoal: null }, startDate });
  return measureLoad({ sessions }, startDate);
}

/** A missed session that later unplanned training made up must not count beside it. */
function omitMadeUpSessions({ sessions, runLogs }, weekId) {
  const isMissing = ({ state }) => state === 'planned' || state === 'skipped';
  const standIns = findStandIns({ weekId, sessions, runLogs, isMissing });
  return sessions.filter(({ id, date }) => !standIns.has(id) || standIns.get(id).date <= date);
}

/**
 * A week that began midweek lacks its first days, so `baseline` stands in for its sessions. A taper
 * does not go below `baseline`, so that the athlete starts the race fuelled.
 */
export function measureWeekLoad(trainingInputs, { week, baseline }) {
  if (week.firstDate > week.startDate) {
    const activities = measureLoad(
      { ...trainingInputs, sessions: [], runLogs: [] },
      week.startDate,
    );
    return { ...baseline, kcalPerKg: baseline.kcalPerKg + activities.kcalPerKg };
  }
  const sessions = omitMadeUpSessions(trainingInputs, week.id);
  const load = measureLoad({ ...trainingInputs, sessions }, week.startDate);
  if (!isTapering(week.phase)) return load;
  return { ...load, kcalPerKg: Math.max(load.kcalPerKg, baseline.kcalPerKg) };
}

/** Returns the first of `knownLoads` that `load` is within tolerance of, or else `load`. */
export function snapLoad(load, knownLoads) {
  const isNear = ({ kcalPerKg }) =>
    Math.abs(kcalPerKg - load.kcalPerKg) < LOAD_TOLERANCE_KCAL_PER_KG;
  return knownLoads.filter(Boolean).find(isNear) ?? load;
}
