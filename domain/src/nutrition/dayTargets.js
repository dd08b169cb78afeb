import { findMaxBy, sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, getWeekStart, getWeekdayIndex, listDates } from '../dates/dates.js';
import { findEffectiveRecord } from '../records/records.js';
import { needsRecoveryGap } from '../sessions/doubleDays.js';
import { KCAL_PER_GRAM, MIN_LOSS_KCAL, areNutrientsEqual, calculateMinCarbsG } from './targets.js';

const KCAL_FRACTION_PER_POINT = 0.05;
const MAX_KCAL_FRACTION = 0.15;
const LONG_RUN_MINUTES_PER_POINT = 30;
const MIN_EXPLAINED_SHIFT_G = 10;

const REST_DEMAND = { points: -1 };
const DEMANDS_BY_FOCUS = {
  race: { points: 3, purpose: 'for race day' },
  long: { points: 2, purpose: 'for your long run' },
  interval: { points: 1, purpose: 'for your intervals' },
  tempo: { points: 1, purpose: 'for your tempo run' },
  lower: { points: 1, purpose: 'for your lower-body session' },
  full: { points: 1, purpose: 'for your full-body session' },
  upper: { points: 0, purpose: 'for your upper-body session' },
  easy: { points: 0, purpose: 'for your easy run' },
};
const DEMANDS_BY_NEXT_DAY_FOCUS = {
  race: { points: 3, purpose: 'ahead of your race' },
  long: { points: 1.5, purpose: 'ahead of your long run' },
};

function getSessionDemand({ focus, runTarget }) {
  const demand = DEMANDS_BY_FOCUS[focus];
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

function listWeekDemands(sessions, dates) {
  const sessionsByDay = dates.map((date) =>
    sessions.filter((session) => session.date === date && session.state !== 'skipped'),
  );
  return sessionsByDay.slice(0, DAYS_PER_WEEK).map((daySessions, dayIndex) => {
    const demands = [
      ...daySessions.map(getSessionDemand),
      getDoubleDayDemand(daySessions),
      ...sessionsByDay[dayIndex + 1].map(({ focus }) => DEMANDS_BY_NEXT_DAY_FOCUS[focus]),
    ];
    return findMaxBy(demands.filter(Boolean), (demand) => demand.points) ?? REST_DEMAND;
  });
}

/** Returns how far a day can drop before it reaches the carb floor or the kcal floor. */
export function calculateSpareKcal(targets) {
  const spareCarbsKcal = (targets.carbsG - calculateMinCarbsG(targets)) * KCAL_PER_GRAM.carbs;
  return Math.max(0, Math.min(spareCarbsKcal, targets.kcal - MIN_LOSS_KCAL));
}

/** One scale serves the whole week, so that its shifts sum to zero under every limit. */
function calculateCarbShifts(targets, demands) {
  const meanPoints = sumBy(demands, (demand) => demand.points) / DAYS_PER_WEEK;
  const offsets = demands.map((demand) => demand.points - meanPoints);
  if (offsets.every((offset) => offset === 0)) return offsets;

  const maxRiseKcal = targets.kcal * MAX_KCAL_FRACTION;
  const maxDropKcal = Math.min(maxRiseKcal, calculateSpareKcal(targets));
  const kcalPerPoint = Math.min(
    targets.kcal * KCAL_FRACTION_PER_POINT,
    maxRiseKcal / Math.max(...offsets),
    maxDropKcal / -Math.min(...offsets),
  );
  return offsets.map((offset) => Math.trunc((offset * kcalPerPoint) / KCAL_PER_GRAM.carbs));
}

function shiftCarbs({ kcal, proteinG, carbsG, fatG }, carbShiftG) {
  return {
    kcal: kcal + carbShiftG * KCAL_PER_GRAM.carbs,
    proteinG,
    carbsG: carbsG + carbShiftG,
    fatG,
    carbShiftG,
  };
}

function createLevelDay(targets) {
  return { ...shiftCarbs(targets, 0), reason: null };
}

function describeShift(carbShiftG, demand) {
  if (Math.abs(carbShiftG) < MIN_EXPLAINED_SHIFT_G) return null;
  if (carbShiftG > 0) return `${carbShiftG} g more carbs ${demand.purpose}.`;
  const dayName = demand === REST_DEMAND ? 'Rest day' : 'Lighter day';
  return `${dayName}: ${-carbShiftG} g of carbs move to your harder days.`;
}

/**
 * Returns `{ kcal, proteinG, carbsG, fatG, carbShiftG, reason }` for `date`, with a null `reason`
 * for a shift under 10 g. `targets` is the record in effect on `date`. `sessions` must include
 * those of its week and of the Monday after.
 */
export function calculateDayTargets({ targets, sessions, date }) {
  const dates = listDates(getWeekStart(date), DAYS_PER_WEEK + 1);
  // Without a plan, a day with no session is unknown and not a rest day.
  const isPlannedWeek = sessions.some(
    (session) => session.weekId !== null && session.date >= dates[0] && session.date < dates.at(-1),
  );
  if (targets.hasLevelDays || !isPlannedWeek) return createLevelDay(targets);

  const demands = listWeekDemands(sessions, dates);
  const dayIndex = getWeekdayIndex(date);
  const carbShiftG = calculateCarbShifts(targets, demands)[dayIndex];
  if (carbShiftG === 0) return createLevelDay(targets);
  return {
    ...shiftCarbs(targets, carbShiftG),
    reason: describeShift(carbShiftG, demands[dayIndex]),
  };
}

/** Returns the shift of `targets` that `meal` was portioned for, or null if they were others. */
function getPortionedShiftG({ dayTargets }, targets) {
  if (dayTargets === null) return null;
  const { carbShiftG = dayTargets.carbsG - targets.carbsG } = dayTargets;
  return areNutrientsEqual(dayTargets, shiftCarbs(targets, carbShiftG)) ? carbShiftG : null;
}

/** An edited or skipped meal is not replanned, so the last other one has the latest shift. */
function findPortionedMeal(meals, targets) {
  const portionedMeals = meals.filter((meal) => getPortionedShiftG(meal, targets) !== null);
  return (
    portionedMeals.findLast((meal) => !meal.isEdited && !meal.isSkipped) ?? portionedMeals.at(-1)
  );
}

function getPortionedTargets(meal, targets) {
  const carbShiftG = getPortionedShiftG(meal, targets);
  const shiftedTargets = shiftCarbs(targets, carbShiftG);
  if (Math.abs(carbShiftG) < MIN_EXPLAINED_SHIFT_G) return { ...shiftedTargets, reason: null };
  const reason =
    carbShiftG > 0
      ? `${carbShiftG} g more carbs for your training.`
      : `${-carbShiftG} g of carbs moved to your harder days.`;
  return { ...shiftedTargets, reason };
}

/**
 * Returns the day targets of `date` under the record of `targetsList` in effect then. A day before
 * `today` needs its own `meals` in slot order. It ignores `sessions`, which can still change, unless
 * its menu predates that record. A day is level if its entry in `weeks` is marked as ill.
 */
export function resolveDayTargets({ date, today, targetsList, sessions, weeks = [], meals }) {
  const targets = findEffectiveRecord(targetsList, date);
  if (date < today) {
    if (meals.every((meal) => meal.dayTargets === null)) return createLevelDay(targets);
    const portionedMeal = findPortionedMeal(meals, targets);
    if (portionedMeal) return getPortionedTargets(portionedMeal, targets);
  }
  if (weeks.some((week) => week.startDate === getWeekStart(date) && week.override?.isIll))
    return createLevelDay(targets);
  return calculateDayTargets({ targets, sessions, date });
}
