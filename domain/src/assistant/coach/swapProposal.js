import { swapSlotExercise } from '../../lifting/exerciseSwaps.js';
import { readLiftingContext } from '../../planning/liftingContext.js';
import { EQUIPMENT_LABELS } from '../../profile/profileOptions.js';
import { getExercise } from '../../sessions/exercises.js';
import { saveSessionSlot } from '../../sessions/slotEdits.js';
import { createReply, formatDayPossessive, formatSeries, joinParagraphs } from '../replyText.js';

export const NO_WORKOUT_TEXT = 'I can’t find an upcoming workout to change.';

export function formatEquipment(equipment) {
  return formatSeries(equipment.map((item) => EQUIPMENT_LABELS[item].toLowerCase()));
}

export function formatWorkoutName(session, today) {
  return `${formatDayPossessive(session.date, today)} workout`;
}

export function describeMissingAlternative(slot, customExercises) {
  return `I found nothing suitable to replace ${getExercise(slot.exerciseId, customExercises).name}.`;
}

/** Returns one entry of a `swapExercises` proposal. */
export function createSwap({ session, slot, exercise, records }) {
  const after = swapSlotExercise({
    slot,
    exercise,
    liftingContext: readLiftingContext(records, session.date),
  });
  return { sessionId: session.id, date: session.date, focus: session.focus, before: slot, after };
}

/** Returns `session` after those of `swaps` that belong to it. */
export function applySwaps(session, swaps) {
  const slots = swaps.filter(({ sessionId }) => sessionId === session.id).map((swap) => swap.after);
  return slots.reduce((editedSession, slot) => saveSessionSlot(editedSession, slot), session);
}

/** `problems` are sentences about what could not be swapped. */
export function createSwapReply({ introduction, swaps, problems }) {
  if (swaps.length === 0) return createReply([...problems, 'Nothing has changed.'].join(' '));
  return createReply(joinParagraphs([introduction, problems.join(' ')]), {
    proposal: { swapExercises: swaps },
  });
}
