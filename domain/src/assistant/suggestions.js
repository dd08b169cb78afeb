import { isMealPending, isMealEatenOrSkipped, listMealsAndExtras } from '../nutrition/meals.js';
import { getRacePhase } from '../running/racePhases.js';
import { createAthleteContext, getDayTargets } from './athleteContext.js';
import { limitMinutes } from './coach/sessionChanges.js';
import { createTechniqueIntent, listCatalogExercises } from './coach/technique.js';
import { getWorkoutLimits, listOpenWorkouts } from './coach/workoutLookup.js';
import { INTENT_DEFAULTS } from './intents.js';

const SUGGESTED_MINUTES = 30;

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

function suggestShorterSession(context) {
  const intent = { type: 'limitMinutes', minutes: SUGGESTED_MINUTES };
  const { proposal } = limitMinutes(context, { ...INTENT_DEFAULTS.coach, ...intent });
  return proposal && { text: `I only have ${SUGGESTED_MINUTES} minutes`, intent };
}

function listCoachSuggestions(context) {
  const hasRace = getRacePhase(context.profile.raceGoal, context.today) !== null;
  return [
    createSuggestion('Why did my week change?', 'explainWeekChanges'),
    createSuggestion('How am I doing?', 'compareWithPlan'),
    suggestShorterSession(context),
    context.shownSession?.state === 'planned' &&
      createSuggestion('Move this session', 'moveSession'),
    ...listWorkoutSuggestions(context),
    createSuggestion('A lift is stuck', 'explainStalledLift'),
    hasRace && createSuggestion('How’s my race plan?', 'explainRace'),
    createSuggestion('When’s my lighter week?', 'explainLighterWeek'),
    createSuggestion('Can I run farther?', 'explainRampLimit'),
  ];
}

function listNutritionSuggestions({ records, today }) {
  const meals = listMealsAndExtras(records.meal, today);
  const openMeals = meals.filter(isMealPending);
  return [
    createSuggestion('What’s left today?', 'showRemaining'),
    openMeals.length > 0 &&
      meals.some(isMealEatenOrSkipped) &&
      createSuggestion('Fit the rest of today', 'fitRestOfDay'),
    ...openMeals.map(({ slot }) =>
      createSuggestion(`Another ${slot}`, 'chooseAnotherDish', { slot }),
    ),
  ];
}

/** Returns the common questions for `assistant` as `{ text, intent }`. They need no model. */
export function listChatSuggestions({ assistant, records, today, sessionId }) {
  const context = createAthleteContext({ records, today, request: { sessionId } });
  const suggestions = [
    ...(assistant === 'coach' ? listCoachSuggestions(context) : listNutritionSuggestions(context)),
    getDayTargets(context, today).reason &&
      createSuggestion('Why these calories today?', 'explainDayTargets'),
  ];
  return suggestions.filter(Boolean);
}
