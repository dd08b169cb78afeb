import { isExerciseAllowed } from '../../lifting/exerciseSelection.js';
import { rankAlternatives } from '../../lifting/exerciseSwaps.js';
import { getAreaName } from '../../profile/profileOptions.js';
import { getExercise } from '../../sessions/exercises.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply, joinParagraphs } from '../replyText.js';
import {
  NO_WORKOUT_TEXT,
  applySwaps,
  createSwap,
  createSwapReply,
  describeMissingAlternative,
  formatEquipment,
  formatWorkoutName,
} from './swapProposal.js';
import { getWorkoutLimits, hasLoggedSets, listOpenWorkouts } from './workoutLookup.js';

/** Swaps every unstarted exercise of `session` that `limits` rule out. `condition` names them. */
function fitWorkout({ records, profile, today }, { session, limits, condition }) {
  const workoutName = formatWorkoutName(session, today);
  const slots = session.exerciseSlots.filter(
    (slot) =>
      !isExerciseAllowed(getExercise(slot.exerciseId), limits) &&
      !hasLoggedSets(records, session.id, slot),
  );
  if (slots.length === 0)
    return createReply(`Good news: ${workoutName} already works ${condition}.`);

  const swaps = [];
  const problems = [];
  for (const slot of slots) {
    const [exercise] = rankAlternatives({
      slot,
      session: applySwaps(session, swaps),
      profile,
      ...limits,
    });
    if (exercise) swaps.push(createSwap({ session, slot, exercise, records }));
    else problems.push(describeMissingAlternative(slot));
  }
  return createSwapReply({ introduction: `Here’s ${workoutName} ${condition}.`, swaps, problems });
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
