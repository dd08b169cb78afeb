import { sumBy } from '../collections/collections.js';
import { formatWeekday } from '../dates/dateFormats.js';
import { listBatchPortions } from '../menus/batches.js';
import { createCountStat, formatCount, formatNumber } from '../numbers/numberText.js';
import { getMealName } from '../nutrition/mealNames.js';
import { MEAL_SLOT_LABELS, sumMealNutrients } from '../nutrition/meals.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { summarizeSlot } from '../sessions/sessionText.js';
import { isLift } from '../sessions/sessionTypes.js';
import { convertFromKm, formatDistance, formatWeight } from '../units/units.js';

const DISTANCE_LABELS = { km: 'km', mi: 'miles' };

function summarizeRuns(sessions) {
  const runs = sessions.filter((session) => !isLift(session));
  return {
    count: runs.length,
    noun: runs[0]?.workoutType === 'walk' ? 'walk' : 'run',
    distanceKm: sumBy(runs, (run) => run.runTarget.distanceKm),
  };
}

/** Returns up to four `{ value, label }` for a result of `previewFirstWeek`. */
export function listFirstWeekStats({ sessions, kcal }, { distanceUnit }) {
  const { count, noun, distanceKm } = summarizeRuns(sessions);
  const distance = formatNumber(convertFromKm(distanceKm, distanceUnit));
  return [
    createCountStat(sessions.filter(isLift).length, 'lift'),
    createCountStat(count, noun),
    { value: distance, label: DISTANCE_LABELS[distanceUnit] },
    { value: formatNumber(kcal), label: 'kcal a day' },
  ].filter(({ value }) => value !== '0');
}

/** Formats as "15 mi over 3 runs to start", or returns null if `sessions` have no run. */
export function describeFirstRuns(sessions, { distanceUnit }) {
  const { count, noun, distanceKm } = summarizeRuns(sessions);
  if (count === 0) return null;
  return `${formatDistance(distanceKm, distanceUnit)} over ${formatCount(count, noun)} to start`;
}

function explainLoad({ slot, exercise, knownLift, weightUnit }) {
  if (!isLoadedExercise(exercise)) return 'Reps rise as you get stronger';
  if (!knownLift?.loadKg) return 'A careful load to start from';

  const bestLoad = formatWeight(knownLift.loadKg, weightUnit);
  if (knownLift.reps > 1) return `From your best set, ${bestLoad} × ${knownLift.reps}`;
  return `${formatNumber((slot.loadKg / knownLift.loadKg) * 100)} % of your ${bestLoad} best`;
}

/** Returns `{ exercise, title, detail }` for a lift of `sessions`, a known one if possible, or null. */
export function describeMainLift(sessions, { profile, customExercises }) {
  const slots = sessions.flatMap((session) => session.exerciseSlots);
  const findKnownLift = ({ exerciseId }) =>
    profile.knownLifts.find((lift) => lift.exerciseId === exerciseId);
  const slot = slots.find(findKnownLift) ?? slots[0];
  if (!slot) return null;

  const exercise = getExercise(slot.exerciseId, customExercises);
  const { weightUnit } = profile;
  return {
    exercise,
    title: `${exercise.name} · ${summarizeSlot(slot, profile, customExercises)}`,
    detail: explainLoad({ slot, exercise, knownLift: findKnownLift(slot), weightUnit }),
  };
}

/** Returns `{ meal, title, detail }` for `meal`. */
export function describePreviewMeal(meal) {
  const { kcal, proteinG } = sumMealNutrients([meal]);
  const detail = `${MEAL_SLOT_LABELS[meal.slot]} · ${formatNumber(kcal)} kcal · ${formatNumber(proteinG)} g protein`;
  return { meal, title: getMealName(meal), detail };
}

/** Returns `{ meal, title, detail }` for today's dinner among the `meals` of `previewFirstMenu`. */
export function describeFirstDish(meals, today) {
  const dinner = meals.find(({ date, slot }) => date === today && slot === 'dinner');
  const portions = listBatchPortions(meals, dinner);
  if (portions.length < 2) return describePreviewMeal(dinner);

  const detail = `Cook ${formatWeekday(today)}, eat until ${formatWeekday(portions.at(-1).date)}`;
  return { ...describePreviewMeal(dinner), detail };
}
