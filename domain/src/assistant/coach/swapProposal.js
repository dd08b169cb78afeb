import { findExercise } from '../../catalog/exercises/index.js';
import { EQUIPMENT_LABELS } from '../../profile/profileOptions.js';
import { swapSlotExercise } from '../../training/lifting/exerciseSwaps.js';
import { createReply, formatDayPossessive, formatSeries, joinParagraphs } from '../replyText.js';

export const NO_WORKOUT_TEXT = 'I can’t find an upcoming workout to change.';

export function formatEquipment(equipment) {
  return formatSeries(equipment.map((item) => EQUIPMENT_LABELS[item].toLowerCase()));
}

export function formatWorkoutName(session, today) {
  return `${formatDayPossessive(session.date, today)} workout`;
}

export function describeMissingAlternative(slot) {
  return `I found nothing suitable to replace ${findExercise(slot.exerciseId).name}.`;
}

/** Returns one entry of a `swapExercises` proposal. */
export function createSwap({ session, slot, exercise, profile }) {
  const after = swapSlotExercise({ slot, exercise, profile });
  return { sessionId: session.id, date: session.date, focus: session.focus, before: slot, after };
}

/** Returns `session` after those of `swaps` that belong to it. */
export function applySwaps(session, swaps) {
  const findSwap = (slot) =>
    swaps.find(({ sessionId, after }) => sessionId === session.id && after.id === slot.id);
  const exerciseSlots = session.exerciseSlots.map((slot) => findSwap(slot)?.after ?? slot);
  return { ...session, exerciseSlots };
}

/** `problems` are sentences about what could not be swapped. */
export function createSwapReply({ introduction, swaps, problems }) {
  if (swaps.length === 0) return createReply([...problems, 'Nothing has changed.'].join(' '));
  return createReply(joinParagraphs([introduction, problems.join(' ')]), {
    proposal: { swapExercises: swaps },
  });
}
