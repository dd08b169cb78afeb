import { MUSCLE_LABELS, findExercise, searchExercises } from '../../catalog/exercises/index.js';
import { listConflictingAreas } from '../../lifting/exerciseSelection.js';
import { getExerciseLimits } from '../../planning/pain.js';
import { getAreaName } from '../../profile/profileOptions.js';
import { MAX_CHOICE_COUNT, narrowMatches } from '../nameMatching.js';
import { createReply, formatBulletList, formatSeries, joinParagraphs } from '../replyText.js';
import { listOpenWorkouts } from './workoutLookup.js';

export function createTechniqueIntent({ name }) {
  return { type: 'explainExercise', exercises: [{ name }] };
}

/** Only catalog exercises have a technique to explain. */
export function listCatalogExercises(slots) {
  return slots.flatMap((slot) => findExercise(slot.exerciseId) ?? []);
}

function offerExercises(text, exercises) {
  const suggestions = exercises
    .slice(0, MAX_CHOICE_COUNT)
    .map((exercise) => ({ text: exercise.name, intent: createTechniqueIntent(exercise) }));
  return createReply(text, { suggestions });
}

function describeTechnique({ profile, week }, exercise) {
  const muscles = exercise.primaryMuscles.map((muscle) => MUSCLE_LABELS[muscle].toLowerCase());
  const steps = exercise.steps.map((step, index) => `${index + 1}. ${step}`);
  const areas = listConflictingAreas(exercise, getExerciseLimits(profile, week).restrictedAreas);
  return joinParagraphs([
    [`${exercise.name}, for your ${formatSeries(muscles)}:`, ...steps].join('\n'),
    formatBulletList('Think', exercise.cues),
    formatBulletList('Avoid', exercise.mistakes),
    areas.length > 0 &&
      `It loads your ${formatSeries(areas.map(getAreaName))}, so your plan leaves it out for now.`,
  ]);
}

export function explainExercise(context, { exercises }) {
  const name = exercises[0]?.name ?? '';
  const matches = narrowMatches(searchExercises(name), name);
  if (matches.length === 1) return createReply(describeTechnique(context, matches[0]));
  if (matches.length > 1) return offerExercises(`Which “${name}” do you mean?`, matches);

  const slots = listOpenWorkouts(context)[0]?.exerciseSlots ?? [];
  return offerExercises(
    name ? `I don’t know an exercise called “${name}”.` : 'Which exercise shall I explain?',
    listCatalogExercises(slots),
  );
}
