import { findMaxBy, groupBy, sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK } from '../dates/dates.js';
import { formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { calculateMean, calculateMedian } from '../numbers/statistics.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { convertFromKg, formatDistance, formatWeight } from '../units/units.js';
import { calculateProvenMaxKg, canSetRecord } from '../workout/workoutRecords.js';

// Each rule compares the last four weeks (`after`) with the four before them (`before`).

const PERIOD_WEEK_COUNT = 4;
const PERIOD_DAY_COUNT = PERIOD_WEEK_COUNT * DAYS_PER_WEEK;
export const LIFT_INSIGHT_DAY_COUNT = 2 * PERIOD_DAY_COUNT;

const MIN_WORKOUT_COUNT = 3;
const MIN_LOGGED_DAY_COUNT = 14;
const MIN_WEIGH_IN_COUNT = 3;
const MIN_STRENGTH_GAIN = 0.02;
const MIN_WEIGHT_LOSS = 0.01;
const MIN_DEFICIT_KCAL = 250;
const LOW_PROTEIN_G_PER_KG = 1.6;
const MIN_DISTANCE_GAIN = 0.2;
const MIN_DISTANCE_GAIN_KM = 5;

function splitPeriods(entries, days) {
  const [firstDate, middleDate] = [LIFT_INSIGHT_DAY_COUNT, PERIOD_DAY_COUNT].map(
    (dayCount) => days.at(-dayCount).date,
  );
  return [
    entries.filter(({ date }) => date >= firstDate && date < middleDate),
    entries.filter(({ date }) => date >= middleDate),
  ];
}

/** Returns `{ name, beforeKg, afterKg }` with the best maximums of each regular, loaded compound lift. */
function listComparedLifts({ records, profile, days }) {
  const sets = Object.values(records.setLog).filter((set) => canSetRecord(set) && set.loadKg > 0);
  return [...groupBy(sets, (set) => set.exerciseId)].flatMap(([exerciseId, exerciseSets]) => {
    const exercise = getExercise(exerciseId, records.customExercise);
    const periods = splitPeriods(exerciseSets, days);
    const isRegular = periods.every(
      (periodSets) => new Set(periodSets.map((set) => set.date)).size >= MIN_WORKOUT_COUNT,
    );
    if (!exercise.isCompound || !isLoadedExercise(exercise) || !isRegular) return [];

    const [beforeKg, afterKg] = periods.map((periodSets) =>
      Math.max(...periodSets.map((set) => calculateProvenMaxKg(set, { exercise, profile }))),
    );
    return { name: exercise.name, beforeKg, afterKg };
  });
}

function describeDeficit({ loggedDays, estimatedKcal }) {
  if (estimatedKcal === null || loggedDays.length < MIN_LOGGED_DAY_COUNT) return null;
  const deficitKcal = estimatedKcal - calculateMean(loggedDays, (day) => day.eaten.kcal);
  if (deficitKcal < MIN_DEFICIT_KCAL) return null;
  return {
    kind: 'stalledInDeficit',
    circumstance: 'during a deficit',
    figures: `eating ${formatNumber(deficitKcal)} kcal a day less than you burned`,
  };
}

function describeLowProtein({ loggedDays, targets }) {
  if (loggedDays.length < MIN_LOGGED_DAY_COUNT) return null;
  const proteinG = calculateMean(loggedDays, (day) => day.eaten.proteinG);
  const lowProteinG = LOW_PROTEIN_G_PER_KG * targets.derivation.macroWeightKg;
  if (proteinG >= lowProteinG) return null;
  return {
    kind: 'stalledOnLowProtein',
    circumstance: 'while protein was low',
    figures: `protein ${formatNumber(proteinG)} g a day, under the usual ${formatNumber(lowProteinG)} g`,
  };
}

function describeRisingDistance({ records, profile, days }) {
  const [beforeKm, afterKm] = splitPeriods(Object.values(records.runLog), days).map(
    (runLogs) => sumBy(runLogs, (runLog) => runLog.distanceKm) / PERIOD_WEEK_COUNT,
  );
  if (afterKm - beforeKm < Math.max(MIN_DISTANCE_GAIN_KM, beforeKm * MIN_DISTANCE_GAIN))
    return null;
  const [before, after] = [beforeKm, afterKm].map((km) => formatDistance(km, profile.distanceUnit));
  return {
    kind: 'stalledWithMoreRunning',
    circumstance: 'while running rose',
    figures: `running ${before} to ${after} a week`,
  };
}

function listStallInsights(lifts, context) {
  const stalledLifts = lifts.filter(({ beforeKg, afterKg }) => afterKg <= beforeKg);
  const lift = findMaxBy(stalledLifts, ({ beforeKg }) => beforeKg);
  if (!lift) return [];

  const [before, after] = [lift.beforeKg, lift.afterKg].map((maxKg) =>
    formatWeight(maxKg, context.profile.weightUnit),
  );
  const strength = before === after ? `still ${after}` : `${before} to ${after}`;
  return [describeDeficit(context), describeLowProtein(context), describeRisingDistance(context)]
    .filter(Boolean)
    .map(({ kind, circumstance, figures }) => ({
      kind,
      title: `${lift.name} stalled ${circumstance}`,
      detail: `Last 4 weeks: estimated max ${strength}, ${figures}`,
    }));
}

function listGainInsights(lifts, { profile: { weightUnit }, days }) {
  const strongerLifts = lifts.filter(
    (lift) => lift.afterKg >= lift.beforeKg * (1 + MIN_STRENGTH_GAIN),
  );
  const lift = findMaxBy(strongerLifts, ({ beforeKg, afterKg }) => afterKg - beforeKg);
  const periods = splitPeriods(
    days.filter((day) => day.weightKg !== null),
    days,
  );
  if (!lift || periods.some((weighIns) => weighIns.length < MIN_WEIGH_IN_COUNT)) return [];

  const [beforeKg, afterKg] = periods.map((weighIns) =>
    calculateMedian(weighIns.map((day) => day.weightKg)),
  );
  if (afterKg > beforeKg * (1 - MIN_WEIGHT_LOSS)) return [];
  const formatChange = (changeKg) =>
    `${formatSignedNumber(convertFromKg(changeKg, weightUnit), 1)} ${weightUnit}`;
  return [
    {
      kind: 'strongerWhileLighter',
      title: 'Stronger while lighter',
      detail: `${lift.name} ${formatChange(lift.afterKg - lift.beforeKg)}, weight ${formatChange(afterKg - beforeKg)} in 4 weeks`,
    },
  ];
}

/** `estimatedKcal` is the measured expenditure, or null while there is too little evidence. */
export function listLiftInsights(records, { days, targets, estimatedKcal }) {
  const loggedDays = days.slice(-PERIOD_DAY_COUNT).filter((day) => day.eaten);
  const profile = records.profile[PROFILE_ID];
  const context = { records, profile, days, loggedDays, targets, estimatedKcal };
  const lifts = listComparedLifts(context);
  return [...listGainInsights(lifts, context), ...listStallInsights(lifts, context)];
}
