import { formatLongDate, formatWeekday } from '../dates/dateFormats.js';
import { sumNutrients } from '../nutrition/mealItems.js';
import { hasItems, listMealsAndExtras } from '../nutrition/meals.js';
import { countBuildWeeks } from '../planning/blockProgression.js';
import { getExerciseLimits } from '../planning/pain.js';
import { calculateAge } from '../profile/profileOptions.js';
import { getExercise } from '../sessions/exercises.js';
import { getSessionTitle, summarizeSession, summarizeSlot } from '../sessions/sessionText.js';
import { formatPaceWithUnit } from '../units/durations.js';
import { formatDistance, formatHeight, formatWeight } from '../units/units.js';
import { getAverageTargets, getDayTargets, listWeekSessions } from './athleteContext.js';
import { explainRace, explainWeekChanges } from './coach/planExplanations.js';

// In characters. See chatPrompt.js for the whole budget.
const MAX_SESSIONS_LENGTH = 1300;
const MAX_MEALS_LENGTH = 1000;
const MAX_ADJUSTMENTS_LENGTH = 600;

export function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

function formatValues(values) {
  return values.join(', ') || 'none';
}

function summarizeProfile({ profile, week, today }) {
  const { equipment, restrictedAreas } = getExerciseLimits(profile, week);
  const body = [
    profile.sex,
    `age ${calculateAge(profile.birthYear, today)}`,
    formatHeight(profile.heightCm, profile.heightUnit),
    formatWeight(profile.weightKg, profile.weightUnit),
  ];
  return [
    `Athlete: ${formatValues(body)}. Goal: ${profile.goal} weight.`,
    `Lifting: ${profile.liftLevel}. Running: ${profile.runLevel}.`,
    `Equipment: ${formatValues(equipment)}. Injured or painful: ${formatValues(restrictedAreas)}.`,
    `Never eats: ${formatValues(profile.dietExclusions)}.`,
  ].join(' ');
}

function summarizeSessionLine(session, { profile, records: { customExercise } }) {
  const exercises = session.exerciseSlots.map(
    (slot) =>
      `${getExercise(slot.exerciseId, customExercise).name} ${summarizeSlot(slot, profile, customExercise)}`,
  );
  const details = exercises.join('; ') || summarizeSession(session, profile);
  return `${formatWeekday(session.date)}, ${getSessionTitle(session)} (${session.state}): ${details}`;
}

function summarizePlan(context) {
  const { week, profile, today } = context;
  if (!week) return 'No training plan yet.';

  const { distanceUnit } = profile;
  const sessionLines = listWeekSessions(context, today).map((session) =>
    summarizeSessionLine(session, context),
  );
  return [
    `Plan week ${week.index}. Lighter week: ${week.trainingState.isLighter ? 'yes' : 'no'}. Build weeks in a row: ${countBuildWeeks(week)}; a lighter week follows 5.`,
    `Longest run allowed: ${formatDistance(week.trainingState.rampLimitKm, distanceUnit)} (110% of the longest in 30 days). Threshold pace: ${formatPaceWithUnit(week.trainingState.thresholdPaceSecPerKm, distanceUnit)}.`,
    profile.raceGoal ? explainRace(context).text : 'No race goal.',
    truncateText(sessionLines.join('\n'), MAX_SESSIONS_LENGTH),
    truncateText(explainWeekChanges(context).text, MAX_ADJUSTMENTS_LENGTH),
  ].join('\n');
}

function summarizeMealLine({ slot, items, checked, isSkipped }) {
  if (isSkipped) return `${slot} (skipped)`;
  const foods = items.map(({ food, grams }) =>
    grams > 0 ? `${food} ${Math.round(grams)} g` : food,
  );
  return `${slot} (${checked ? 'eaten' : 'planned'}, ${sumNutrients(items).kcal} kcal): ${foods.join('; ')}`;
}

function summarizeNutrition(context) {
  const { records, today } = context;
  const { kcal, proteinG, carbsG, fatG, reason } = getDayTargets(context, today);
  const mealLines = listMealsAndExtras(records.meal, today).filter(hasItems).map(summarizeMealLine);
  return [
    `Targets today: ${kcal} kcal, ${proteinG} g protein, ${carbsG} g carbs, ${fatG} g fat. Average day: ${getAverageTargets(context, today).kcal} kcal. ${reason ?? ''}`,
    truncateText(mealLines.join('\n'), MAX_MEALS_LENGTH),
  ].join('\n');
}

/** Returns all that the model learns about the athlete. It has no name, address or id. */
export function summarizeAthlete(context) {
  return [
    `Today is ${formatLongDate(context.today)}.`,
    summarizeProfile(context),
    summarizePlan(context),
    summarizeNutrition(context),
  ].join('\n');
}
