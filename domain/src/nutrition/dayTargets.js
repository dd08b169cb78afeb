import { DAYS_PER_WEEK, getWeekStart, getWeekdayIndex, listDates } from '../dates/dates.js';
import { listDailyTraining } from '../energy/trainingEnergy.js';
import { findEffectiveRecord } from '../records/records.js';
import { CARB_LOADING_G_PER_KG } from './carbLoading.js';
import { calculateFloorShiftG, listCarbShiftsG } from './carbShifts.js';
import { REST_DEMAND, getDayDemand } from './dayDemands.js';
import { KCAL_PER_GRAM } from './macros.js';
import { findRaceFuel } from './raceFuel.js';
import { areNutrientsEqual } from './targets.js';

const MIN_EXPLAINED_SHIFT_G = 10;

function shiftCarbs({ kcal, proteinG, carbsG, fatG }, carbShiftG, reason = null) {
  return {
    kcal: kcal + carbShiftG * KCAL_PER_GRAM.carbs,
    proteinG,
    carbsG: carbsG + carbShiftG,
    fatG,
    carbShiftG,
    reason: Math.abs(carbShiftG) < MIN_EXPLAINED_SHIFT_G ? null : reason,
  };
}

function applyCarbLoading(dayTargets, { targets, date }) {
  if (!targets.derivation?.carbLoadingDates.includes(date)) return dayTargets;
  const loadingG = Math.ceil(CARB_LOADING_G_PER_KG * targets.derivation.weightKg);
  const carbShiftG = Math.max(dayTargets.carbShiftG, loadingG - targets.carbsG);
  return shiftCarbs(targets, carbShiftG, `Carb loading: ${carbShiftG} g more ahead of your race.`);
}

function describeShift(carbShiftG, demand) {
  if (carbShiftG > 0) return `${carbShiftG} g more carbs ${demand.purpose}.`;
  const dayName = demand === REST_DEMAND ? 'Rest day' : 'Lighter day';
  return `${dayName}: ${-carbShiftG} g of carbs move to your harder days.`;
}

function shiftForTraining({ targets, date, ...trainingInputs }) {
  const dates = listDates(getWeekStart(date), DAYS_PER_WEEK + 1);
  // Without a plan, a day with no session is unknown and not a rest day.
  const isPlannedWeek = trainingInputs.sessions.some(
    (session) => session.weekId !== null && session.date >= dates[0] && session.date < dates.at(-1),
  );
  if (!isPlannedWeek) return shiftCarbs(targets, 0);

  const trainingDays = listDailyTraining(trainingInputs, dates);
  const days = trainingDays.slice(0, DAYS_PER_WEEK).map((trainingDay, dayIndex) => ({
    demand: getDayDemand(trainingDay, trainingDays[dayIndex + 1]),
    floorShiftG: calculateFloorShiftG(targets, trainingDay),
  }));
  const dayIndex = getWeekdayIndex(date);
  const { demand, floorShiftG } = days[dayIndex];
  const carbShiftG = targets.hasLevelDays
    ? Math.max(0, floorShiftG)
    : listCarbShiftsG(targets, days)[dayIndex];
  return shiftCarbs(targets, carbShiftG || 0, describeShift(carbShiftG, demand));
}

/** Returns the shift of `targets` that `meal` was portioned for, or null if they were others. */
function getPortionedShiftG({ dayTargets }, targets) {
  if (dayTargets === null) return null;
  const { carbShiftG = dayTargets.carbsG - targets.carbsG } = dayTargets;
  return areNutrientsEqual(dayTargets, shiftCarbs(targets, carbShiftG)) ? carbShiftG : null;
}

/** Returns the shift of a day's menu: 0 if it had none, and null if the menu predates `targets`. */
function findMenuShiftG(meals, targets) {
  if (meals.every((meal) => meal.dayTargets === null)) return 0;
  const portionedMeals = meals.filter((meal) => getPortionedShiftG(meal, targets) !== null);
  // An edited or skipped meal is not replanned, so the last other one has the latest shift.
  const latestMeal =
    portionedMeals.findLast((meal) => !meal.isEdited && !meal.isSkipped) ?? portionedMeals.at(-1);
  return latestMeal ? getPortionedShiftG(latestMeal, targets) : null;
}

/** A day without a sync has no stored shift, so it takes that of its `meals`. */
function findPastDayTargets({ targets, date, meals }) {
  const carbShiftG = targets.carbShiftsByDate[date] ?? findMenuShiftG(meals, targets);
  if (carbShiftG === null) return null;
  const reason =
    carbShiftG > 0
      ? `${carbShiftG} g more carbs for your training.`
      : `${-carbShiftG} g of carbs moved to your harder days.`;
  return shiftCarbs(targets, carbShiftG, reason);
}

/** Returns what `resolveDayTargets` takes from a record set. */
export function readDayTargetInputs(records) {
  return {
    targetsList: Object.values(records.targets),
    weeks: Object.values(records.week),
    sessions: Object.values(records.session),
    runLogs: Object.values(records.runLog),
    activityLogs: Object.values(records.activityLog),
    activityPlans: Object.values(records.activityPlan),
  };
}

/**
 * Returns `{ kcal, proteinG, carbsG, fatG, carbShiftG, reason, raceFuel }` for `date`, with a null
 * `reason` for a shift under 10 g. `inputs` has what `listDailyTraining` takes, for the week of
 * `date` and the Monday after. A day before `today` needs its own `meals` in slot order: it keeps
 * the shift that it ended with, if that is known, because its week's sessions can still change.
 */
export function resolveDayTargets({ today, targetsList, weeks = [], meals, ...inputs }) {
  const { date, sessions } = inputs;
  const targets = findEffectiveRecord(targetsList, date);
  const isIll = weeks.some((week) => week.override?.isIll && week.startDate === getWeekStart(date));
  const hasLevelDays = targets.hasLevelDays || isIll;
  const pastDayTargets = date < today ? findPastDayTargets({ targets, date, meals }) : null;
  const dayTargets =
    pastDayTargets ?? shiftForTraining({ ...inputs, targets: { ...targets, hasLevelDays } });
  return {
    ...applyCarbLoading(dayTargets, { targets, date }),
    raceFuel: findRaceFuel(sessions, date),
  };
}
