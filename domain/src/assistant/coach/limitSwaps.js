import { isExerciseAllowed } from '../../lifting/exerciseSelection.js';
import { rankAlternatives } from '../../lifting/exerciseSwaps.js';
import { getAreaName } from '../../profile/profileOptions.js';
import { getExercise } from '../../sessions/exercises.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply, formatSeries, joinParagraphs } from '../replyText.js';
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

/** A custom exercise records neither its equipment nor the joints that it loads. */
function describeUncheckedSlots(slots, customExercises) {
  const names = slots.flatMap(({ exerciseId }) => customExercises[exerciseId]?.name ?? []);
  return names.length > 0 ? [`I can’t check your own ${formatSeries(names)}.`] : [];
}

/** Swaps the remaining sets of every exercise of `session` that `limits` rule out. `condition` names them. */
function fitWorkout({ records, profile, today }, { session, limits, condition }) {
  const customExercises = records.customExercise;
  const name = formatWorkoutName(session, today);
  const subject = session.state === 'inProgress' ? `the rest of ${name}` : name;
  const unfinishedSlots = listUnfinishedSlots(records, session);
  const problems = describeUncheckedSlots(unfinishedSlots, customExercises);
  const slots = unfinishedSlots.filter(
    (slot) => !isExerciseAllowed(getExercise(slot.exerciseId, customExercises), limits),
  );
  if (slots.length === 0 && problems.length === 0)
    return createReply(`Good news: ${subject} already works ${condition}.`);
  if (slots.length === 0)
    return createReply(`${problems[0]} Otherwise ${subject} already works ${condition}.`);

  const swaps = [];
  for (const slot of slots) {
    const editedSession = applySwaps(session, swaps);
    const [exercise] = rankAlternatives({ slot, session: editedSession, profile, ...limits });
    if (exercise) swaps.push(createSwap({ session: editedSession, slot, exercise, records }));
    else problems.push(describeMissingAlternative(slot, customExercises));
  }
  return createSwapReply({ introduction: `Here’s ${subject} ${condition}.`, swaps, problems });
}

export function limitEquipment(context, intent) {
  const [session] = listOpenWorkouts(context, intent.day);
  if (!session) return createReply(NO_WORKOUT_TEXT);

  const limits = getWorkoutLimits(context, session);
  const equipment = limits.equipment.filter((item) => intent.equipment.includes(item));
  const condition = `with only ${formatEquipment(equipment) || 'your body weight'}`;
  const reply = fitWorkout(context, { session, limits: { ...limits, equipment }, condition });

  const unlistedEquipment = intent.equipment.filter((item) => !equipment.includes(item));
  if (unlistedEquipment.length === 0) return reply;
  const note = `Your equipment list has no ${formatEquipment(unlistedEquipment)}. Change that in Profile, and I can use more.`;
  return { ...reply, text: joinParagraphs([reply.text, note]) };
}

export function avoidEquipment(context, intent) {
  if (intent.equipment.length === 0) return createReply('Which equipment are you missing?');
  const [session] = listOpenWorkouts(context, intent.day);
  if (!session) return createReply(NO_WORKOUT_TEXT);

  const limits = getWorkoutLimits(context, session);
  const equipment = limits.equipment.filter((item) => !intent.equipment.includes(item));
  const condition = `without the ${formatEquipment(intent.equipment)}`;
  return fitWorkout(context, { session, limits: { ...limits, equipment }, condition });
}

export function spareArea(context, { bodyArea, day }) {
  if (bodyArea === UNSPECIFIED) return createReply('Which joint shall I take the load off?');
  const [session] = listOpenWorkouts(context, day);
  if (!session) return createReply(NO_WORKOUT_TEXT);

  const limits = getWorkoutLimits(context, session);
  const restrictedAreas = [...limits.restrictedAreas, bodyArea];
  const condition = `without loading your ${getAreaName(bodyArea)}`;
  return fitWorkout(context, { session, limits: { ...limits, restrictedAreas }, condition });
}
