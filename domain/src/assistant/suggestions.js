import { isMealPending, listDayMeals } from '../nutrition/meals.js';
import { getRacePhase } from '../running/racePhases.js';
import { createAthleteContext, getDayTargets } from './athleteContext.js';
import { createTechniqueIntent, listCatalogExercises } from './coach/technique.js';
import { getWorkoutLimits, listOpenWorkouts } from './coach/workoutLookup.js';

function createSuggestion(text, type, fields) {
  return { text, intent: { type, ...fields } };
}

function listWorkoutSuggestions(context) {
  const [workout] = listOpenWorkouts(context);
  if (!workout) return [];

  const [exercise] = listCatalogExercises(workout.exerciseSlots);
  const { equipment } = getWorkoutLimits(context, workout);
  return [
    createSuggestion('Swap an exercise', 'swapExercises'),
    exercise && { text: `${exercise.name} technique`, intent: createTechniqueIntent(exercise) },
    equipment.includes('dumbbells') &&
      equipment.length > 1 &&
      createSuggestion('I only have dumbbells', 'limitEquipment', { equipment: ['dumbbells'] }),
  ];
}

function listCoachSuggestions(context) {
  const hasRace = getRacePhase(context.profile.raceGoal, context.today) !== null;
  return [
    createSuggestion('Why did my week change?', 'explainWeekChanges'),
    createSuggestion('How am I doing?', 'compareWithPlan'),
    ...listWorkoutSuggestions(context),
    hasRace && createSuggestion('How’s my race plan?', 'explainRace'),
    createSuggestion('When’s my lighter week?', 'explainLighterWeek'),
    createSuggestion('Can I run further?', 'explainRampLimit'),
  ];
}

function listNutritionSuggestions({ records, today }) {
  const openMeals = listDayMeals(records.meal, today).filter(isMealPending);
  return [
    createSuggestion('What’s left today?', 'showRemaining'),
    ...openMeals.map(({ slot }) =>
      createSuggestion(`Another ${slot}`, 'chooseAnotherDish', { slot }),
    ),
  ];
}

/** Returns the common questions for `assistant` as `{ text, intent }`. They need no model. */
export function listChatSuggestions({ assistant, records, today }) {
  const context = createAthleteContext({ records, today });
  const suggestions = [
    ...(assistant === 'coach' ? listCoachSuggestions(context) : listNutritionSuggestions(context)),
    getDayTargets(context, today).reason &&
      createSuggestion('Why these calories today?', 'explainDayTargets'),
  ];
  return suggestions.filter(Boolean);
}
