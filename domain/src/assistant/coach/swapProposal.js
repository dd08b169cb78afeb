import { splitSwappedSlot, swapSlotExercise } from '../../lifting/exerciseSwaps.js';
import { readLiftingContext } from '../../planning/liftingContext.js';
import { EQUIPMENT_LABELS } from '../../profile/profileOptions.js';
import { getExercise } from '../../sessions/exercises.js';
import { saveSessionSlot } from '../../sessions/slotEdits.js';
import { createReply, formatDayPossessive, formatSeries, joinParagraphs } from '../replyText.js';
import { getSlotProgress } from './workoutLookup.js';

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

function createSlotId({ exerciseSlots }) {
  const ids = exerciseSlots.map((slot) => slot.id);
  const candidates = Array.from({ length: ids.length + 1 }, (_, index) => `coach:${index}`);
  return candidates.find((id) => !ids.includes(id));
}

/** Returns one entry of a `swapExercises` proposal. Logged sets stay with the old exercise. */
export function createSwap({ session, slot, exercise, records }) {
  const { id: sessionId, date, focus, name } = session;
  const loggedSetCount = getSlotProgress(records, session, slot).loggedCount;
  const after = splitSwappedSlot({
    slot,
    swappedSlot: swapSlotExercise({
      slot,
      exercise,
      liftingContext: readLiftingContext(records, date),
    }),
    loggedSetCount,
    newSlotId: createSlotId(session),
  }).at(-1);
  return { sessionId, date, focus, name, loggedSetCount, before: slot, after };
}

function applySwap(session, { before, after, loggedSetCount }) {
  if (!loggedSetCount) return saveSessionSlot(session, after);
  const index = session.exerciseSlots.findIndex(({ id }) => id === before.id);
  return saveSessionSlot(
    saveSessionSlot(session, { ...before, sets: loggedSetCount }),
    after,
    index + 1,
  );
}

/** Returns `session` after those of `swaps` that belong to it. */
export function applySwaps(session, swaps) {
  return swaps.filter(({ sessionId }) => sessionId === session.id).reduce(applySwap, session);
}

/** `problems` are sentences about what could not be swapped. */
export function createSwapReply({ introduction, swaps, problems }) {
  if (swaps.length === 0) return createReply([...problems, 'Nothing has changed.'].join(' '));
  return createReply(joinParagraphs([introduction, problems.join(' ')]), {
    proposal: { swapExercises: swaps },
  });
}
