import { sortBy } from '../collections/collections.js';
import { countDaysBetween, listDates } from '../dates/dates.js';
import { calculateMean, calculateMedian } from '../numbers/statistics.js';
import { KCAL_PER_BODY_KG } from './weightGoal.js';
import { MIN_WEIGH_IN_COUNT, removeOutliers } from './weightTrend.js';

// A Kalman filter over two unknowns: the weight without its water swings, and the `offsetKcal` of
// daily expenditure from the formula. Each day's energy balance predicts the next weigh-in, and the
// difference corrects both. Constants with SD are standard deviations.

const FORMULA_SD_FRACTION = 0.13;
const DAILY_DRIFT_SD_KCAL = 10;
const WEIGH_IN_SD_FRACTION = 0.01;
const LOGGED_DAY_SD_KCAL = 150;
const UNLOGGED_DAY_SD_KCAL = 400;
const UNKNOWN_WEIGHT_SD_KG = 100;
// Beside the median day, less than this is a partial log, and more is a typing error.
const MIN_INTAKE_RATIO = 0.5;
const MAX_INTAKE_RATIO = 2.5;
const NEARBY_LOGGED_DAY_COUNT = 10;

function listPlausibleIntakeDays(days) {
  const loggedDays = days.filter((day) => day.intakeKcal > 0);
  if (loggedDays.length === 0) return [];
  const medianKcal = calculateMedian(loggedDays.map((day) => day.intakeKcal));
  return loggedDays.filter(
    ({ intakeKcal }) =>
      intakeKcal >= medianKcal * MIN_INTAKE_RATIO && intakeKcal <= medianKcal * MAX_INTAKE_RATIO,
  );
}

/** Returns `{ kcal, variance }` for each of `dates`. An unlogged day takes the mean of those near it. */
function listIntakes(dates, loggedDays) {
  let nextIndex = 0;
  let gapLength = 0;
  return dates.map((date) => {
    if (loggedDays[nextIndex]?.date === date) {
      nextIndex += 1;
      gapLength = 0;
      return { kcal: loggedDays[nextIndex - 1].intakeKcal, variance: LOGGED_DAY_SD_KCAL ** 2 };
    }
    gapLength += 1;
    const nearbyDays = loggedDays.slice(
      Math.max(0, nextIndex - NEARBY_LOGGED_DAY_COUNT),
      nextIndex + NEARBY_LOGGED_DAY_COUNT,
    );
    // The days of a gap, such as a holiday, err in one direction: n days total n² variances.
    const variance = (2 * gapLength - 1) * UNLOGGED_DAY_SD_KCAL ** 2;
    return { kcal: calculateMean(nearbyDays, (day) => day.intakeKcal), variance };
  });
}

function applyWeighIn(state, measuredKg) {
  const { weightKg, offsetKcal, weightVariance, offsetVariance, covariance } = state;
  const residualKg = measuredKg - weightKg;
  const residualVariance = weightVariance + (measuredKg * WEIGH_IN_SD_FRACTION) ** 2;
  const weightGain = weightVariance / residualVariance;
  const offsetGain = covariance / residualVariance;
  return {
    weightKg: weightKg + weightGain * residualKg,
    offsetKcal: offsetKcal + offsetGain * residualKg,
    weightVariance: weightVariance * (1 - weightGain),
    offsetVariance: offsetVariance - offsetGain * covariance,
    covariance: covariance * (1 - weightGain),
  };
}

function predictNextDay(state, { intake, expectedKcal }) {
  const { weightKg, offsetKcal, weightVariance, offsetVariance, covariance } = state;
  return {
    weightKg: weightKg + (intake.kcal - expectedKcal - offsetKcal) / KCAL_PER_BODY_KG,
    offsetKcal,
    weightVariance:
      weightVariance -
      (2 * covariance) / KCAL_PER_BODY_KG +
      (offsetVariance + intake.variance) / KCAL_PER_BODY_KG ** 2,
    offsetVariance: offsetVariance + DAILY_DRIFT_SD_KCAL ** 2,
    covariance: covariance - offsetVariance / KCAL_PER_BODY_KG,
  };
}

function listEstimates(formulaKcal, days) {
  const loggedDays = listPlausibleIntakeDays(days);
  const weighIns = days.filter((day) => day.weightKg > 0);
  if (loggedDays.length === 0 || weighIns.length < MIN_WEIGH_IN_COUNT) return [];

  const firstDate = loggedDays[0].date;
  const dates = listDates(firstDate, countDaysBetween(firstDate, days.at(-1).date) + 1);
  const intakes = listIntakes(dates, loggedDays);
  const weightsByDate = new Map(removeOutliers(weighIns).map((day) => [day.date, day.weightKg]));
  const trainingByDate = new Map(days.map((day) => [day.date, day.trainingChangeKcal]));

  let state = {
    weightKg: calculateMedian(weighIns.map((day) => day.weightKg)),
    offsetKcal: 0,
    weightVariance: UNKNOWN_WEIGHT_SD_KG ** 2,
    offsetVariance: (formulaKcal * FORMULA_SD_FRACTION) ** 2,
    covariance: 0,
  };
  return dates.map((date, index) => {
    if (weightsByDate.has(date)) state = applyWeighIn(state, weightsByDate.get(date));
    const expectedKcal = formulaKcal + (trainingByDate.get(date) ?? 0);
    state = predictNextDay(state, { intake: intakes[index], expectedKcal });
    return {
      date,
      kcal: Math.round(formulaKcal + state.offsetKcal),
      marginKcal: Math.round(Math.sqrt(state.offsetVariance)),
    };
  });
}

/**
 * Estimates daily expenditure from `days`, which are `{ date, intakeKcal, weightKg }` with null for
 * what was not logged. A day's optional `trainingChangeKcal` is its training beyond the training
 * that `formulaKcal` includes. Returns `{ kcal, marginKcal, history }`: `marginKcal` is one standard
 * deviation, and `history` has `{ date, kcal, marginKcal }` from the first logged day on.
 */
export function estimateExpenditure({ formulaKcal, days }) {
  const history = listEstimates(
    formulaKcal,
    sortBy(days, (day) => day.date),
  );
  const { kcal, marginKcal } = history.at(-1) ?? {
    kcal: formulaKcal,
    marginKcal: Math.round(formulaKcal * FORMULA_SD_FRACTION),
  };
  return { kcal, marginKcal, history };
}
