import { searchAllExercises } from '../../lifting/addedExercises.js';
import { isExerciseAllowed, listConflictingAreas } from '../../lifting/exerciseSelection.js';
import { rankAlternatives } from '../../lifting/exerciseSwaps.js';
import { getAreaName } from '../../profile/profileOptions.js';
import { getExercise } from '../../sessions/exercises.js';
import { MAX_CHOICE_COUNT, narrowMatches } from '../nameMatching.js';
import { createReply, formatSeries } from '../replyText.js';
import {
  NO_WORKOUT_TEXT,
  applySwaps,
  createSwap,
  createSwapReply,
  describeMissingAlternative,
  formatEquipment,
  formatWorkoutName,
} from './swapProposal.js';
import { getWorkoutLimits, listOpenWorkouts, listUnfinishedSlots } from './workoutLookup.js';

// A step's result has a `problem` sentence, or an `ambiguity` (`{ field, exercises }`), or its value.

function findSlot(session, exercise) {
  return session.exerciseSlots.find((slot) => slot.exerciseId === exercise.id);
}

/** A match in the shown, a started or today's workout wins over an exact match later in the week. */
function resolveSlot({ records, shownSession, today }, workouts, name) {
  const matches = searchAllExercises(name, records.customExercise);
  const matchingWorkouts = workouts.filter((session) =>
    matches.some((exercise) => findSlot(session, exercise)),
  );
  if (matchingWorkouts.length === 0)
    return { problem: `I can’t find “${name}” in your upcoming workouts.` };

  const [firstWorkout] = matchingWorkouts;
  const isCurrentWorkout =
    firstWorkout === shownSession ||
    firstWorkout.date === today ||
    firstWorkout.state === 'inProgress';
  const sessions = isCurrentWorkout ? [firstWorkout] : matchingWorkouts;
  const exercises = narrowMatches(
    matches.filter((exercise) => sessions.some((session) => findSlot(session, exercise))),
    name,
  );
  if (exercises.length > 1) return { ambiguity: { field: 'name', exercises } };

  const [exercise] = exercises;
  const session = sessions.find((entry) => findSlot(entry, exercise));
  const slot = listUnfinishedSlots(records, session).find(
    ({ exerciseId }) => exerciseId === exercise.id,
  );
  return slot
    ? { session, slot }
    : { problem: `You’ve already logged every set of ${exercise.name}.` };
}

/** Returns why `exercise` cannot join `session`, or null if it can. */
function describeConflict(exercise, { session, limits }) {
  if (findSlot(session, exercise)) return `${exercise.name} is already in that workout.`;
  if (isExerciseAllowed(exercise, limits)) return null;

  const areas = listConflictingAreas(exercise, limits.restrictedAreas);
  if (areas.length > 0)
    return `${exercise.name} loads your ${formatSeries(areas.map(getAreaName))}, which your plan is protecting.`;
  const missingEquipment = exercise.equipment.filter((item) => !limits.equipment.includes(item));
  return `${exercise.name} needs equipment that isn’t on your list: ${formatEquipment(missingEquipment)}.`;
}

function resolveReplacement({ session, slot, profile, limits, customExercises }, name) {
  const alternatives = rankAlternatives({ slot, session, profile, customExercises, ...limits });
  if (!name) {
    const [exercise] = alternatives;
    return exercise ? { exercise } : { problem: describeMissingAlternative(slot, customExercises) };
  }

  // "Rows" is an alias of the barbell row, but means another row to someone without a barbell.
  const results = searchAllExercises(name, customExercises);
  const equippedResults = results.filter(({ equipment }) =>
    equipment.every((item) => limits.equipment.includes(item)),
  );
  const matches = narrowMatches(equippedResults.length > 0 ? equippedResults : results, name);
  if (matches.length === 0) return { problem: `I don’t know an exercise called “${name}”.` };
  const allowedMatches = matches.filter(
    (exercise) => !describeConflict(exercise, { session, limits }),
  );
  if (allowedMatches.length === 0)
    return { problem: describeConflict(matches[0], { session, limits }) };

  const relatedMatches = alternatives.filter((exercise) => allowedMatches.includes(exercise));
  const exercises = relatedMatches.length > 0 ? relatedMatches : allowedMatches;
  if (exercises.length > 1) return { ambiguity: { field: 'replacement', exercises } };
  return { exercise: exercises[0] };
}

function resolveSwap(context, { workouts, earlierSwaps }, { name, replacement }) {
  const { profile } = context;
  const customExercises = context.records.customExercise;
  const { session, slot, ...slotFailure } = resolveSlot(context, workouts, name);
  if (!slot) return slotFailure;
  if (earlierSwaps.some((swap) => swap.before === slot))
    return { problem: `“${name}” came up twice, so it’s listed once.` };

  const limits = getWorkoutLimits(context, session);
  const editedSession = applySwaps(session, earlierSwaps);
  const { exercise, ...replacementFailure } = resolveReplacement(
    { session: editedSession, slot, profile, limits, customExercises },
    replacement,
  );
  return exercise
    ? { swap: createSwap({ session: editedSession, slot, exercise, records: context.records }) }
    : replacementFailure;
}

/** Each suggestion repeats the whole `intent`, with the ambiguous name of `request` made exact. */
function askWhichExercise(intent, request, { field, exercises }) {
  const suggestions = exercises.slice(0, MAX_CHOICE_COUNT).map(({ name }) => ({
    text: name,
    intent: {
      ...intent,
      exercises: intent.exercises.map((entry) =>
        entry === request ? { ...entry, [field]: name } : entry,
      ),
    },
  }));
  const names = suggestions.map(({ text }) => text);
  return createReply(`Which “${request[field]}” do you mean: ${formatSeries(names, 'or')}?`, {
    suggestions,
  });
}

function askWhatToSwap({ records, today }, intent, session) {
  const suggestions = listUnfinishedSlots(records, session).map(({ exerciseId }) => {
    const { name } = getExercise(exerciseId, records.customExercise);
    return { text: name, intent: { ...intent, exercises: [{ name }] } };
  });
  return createReply(`Which exercise in ${formatWorkoutName(session, today)} shall I swap?`, {
    suggestions,
  });
}

export function swapExercises(context, intent) {
  const workouts = listOpenWorkouts(context, intent.day);
  if (workouts.length === 0) return createReply(NO_WORKOUT_TEXT);
  const requests = intent.exercises.filter(({ name }) => name !== '');
  if (requests.length === 0) return askWhatToSwap(context, intent, workouts[0]);

  const swaps = [];
  const problems = [];
  for (const request of requests) {
    const { swap, problem, ambiguity } = resolveSwap(
      context,
      { workouts, earlierSwaps: swaps },
      request,
    );
    if (ambiguity) return askWhichExercise(intent, request, ambiguity);
    if (swap) swaps.push(swap);
    else problems.push(problem);
  }
  const subject = swaps.length === 1 ? 'Here’s the swap' : 'Here are the swaps';
  const introduction = `${subject}, matched to your strength and your equipment.`;
  return createSwapReply({ introduction, swaps, problems });
}
