import isDeepEqual from 'fast-deep-equal';
import { groupBy } from '../collections/collections.js';
import { isExerciseAllowed } from '../lifting/exerciseSelection.js';
import { listItemExclusions } from '../nutrition/exclusions.js';
import { assignItemIds } from '../nutrition/mealItems.js';
import { getMeal, isMealSettled } from '../nutrition/meals.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { createUpsert } from '../records/records.js';
import { getExercise } from '../sessions/exercises.js';
import { isSessionOpen } from '../sessions/sessions.js';
import { applySwaps } from './coach/swapProposal.js';
import { getWorkoutLimits, hasLoggedSets } from './coach/workoutLookup.js';

// A proposal has one of two lists. Each entry holds the values from `before` and `after` it:
//   swapExercises     { sessionId, date, focus, before, after }, with exercise slots
//   replaceMealItems  { mealId, date, slot, before, after }, with { recipeId, items, isEdited }

function reverseEntry({ before, after, ...entry }) {
  return { ...entry, before: after, after: before };
}

/** Returns the proposal that undoes an applied one. */
export function reverseProposal({ swapExercises = [], replaceMealItems = [] }) {
  return {
    swapExercises: swapExercises.map(reverseEntry),
    replaceMealItems: replaceMealItems.map(reverseEntry),
  };
}

function isSlotUnchanged({ sessionId, before }, records) {
  const session = records.session[sessionId];
  if (!session || !isSessionOpen(session)) return false;
  return session.exerciseSlots.some((slot) => isDeepEqual(slot, before));
}

function isMealUnchanged(change, records) {
  const meal = getMeal(records.meal, change);
  return !isMealSettled(meal) && isDeepEqual(meal.items, assignItemIds(change.before.items));
}

/** Returns whether the proposal's sessions and meals are still as it found them. */
export function isProposalCurrent({ swapExercises = [], replaceMealItems = [] }, records) {
  return (
    swapExercises.every((swap) => isSlotUnchanged(swap, records)) &&
    replaceMealItems.every((change) => isMealUnchanged(change, records))
  );
}

export function listProposalChanges({ swapExercises = [], replaceMealItems = [] }, records) {
  const sessions = [...groupBy(swapExercises, (swap) => swap.sessionId)].map(([sessionId, swaps]) =>
    applySwaps(records.session[sessionId], swaps),
  );
  const meals = replaceMealItems.map((change) => ({
    ...getMeal(records.meal, change),
    ...change.after,
    items: assignItemIds(change.after.items),
  }));
  return [
    ...sessions.map((session) => createUpsert('session', session)),
    ...meals.map((meal) => createUpsert('meal', meal)),
  ];
}

/** Since the reply, the athlete may have logged a set or changed equipment, injuries or diet. */
function isProposalAllowed({ swapExercises = [], replaceMealItems = [] }, records) {
  const profile = records.profile[PROFILE_ID];
  const isSwapAllowed = ({ sessionId, after }) =>
    !hasLoggedSets(records, sessionId, after) &&
    isExerciseAllowed(
      getExercise(after.exerciseId),
      getWorkoutLimits({ records, profile }, records.session[sessionId]),
    );
  const items = replaceMealItems.flatMap(({ after }) => after.items);
  return (
    swapExercises.every(isSwapAllowed) &&
    items.every((item) => listItemExclusions(item, profile.dietExclusions).length === 0)
  );
}

function canApplyProposal(proposal, records) {
  return isProposalCurrent(proposal, records) && isProposalAllowed(proposal, records);
}

/** Returns 'open', 'outdated', 'undoable', 'applied', 'undone' or 'dismissed'. */
export function getProposalStatus({ proposal, decision }, records) {
  if (decision === null) return canApplyProposal(proposal, records) ? 'open' : 'outdated';
  if (decision === 'applied' && canApplyProposal(reverseProposal(proposal), records))
    return 'undoable';
  return decision;
}

/** Returns the payload of the operations `applyProposal` and `undoProposal` for a chat message. */
export function createDecisionPayload({
  id,
  proposal: { swapExercises = [], replaceMealItems = [] },
}) {
  return {
    messageId: id,
    sessionIds: [...new Set(swapExercises.map((swap) => swap.sessionId))],
    mealIds: replaceMealItems.map((change) => change.mealId),
  };
}
