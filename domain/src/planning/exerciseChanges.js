import isDeepEqual from 'fast-deep-equal';
import { groupBy } from '../collections/collections.js';
import { LOAD_INCREASE } from '../lifting/liftProgression.js';
import { LOAD_TOLERANCE_KG } from '../lifting/loads.js';
import { getExercise } from '../sessions/exercises.js';
import { isLift } from '../sessions/sessionTypes.js';
import { sortSessions } from '../sessions/sessions.js';
import { multiplyReductions } from './reductions.js';
import { findChangeCause, findReductionReason } from './volumeChanges.js';

const HOLD_REASONS = ['missedReps', 'lowReserve', 'assumedLogs'];

// A lift's `order` changes when runs leave the layout, so its key counts only the lifts before it.
function listPlanSlots({ week, sessions }) {
  return sortSessions(sessions).flatMap(({ order, edits, exerciseSlots }) => {
    const liftIndex = week.layout.slice(0, order).filter(isLift).length;
    const hasEditedTarget = ({ id }) =>
      edits.adjustment?.isEasier ||
      edits.slots.some((edit) => edit.id === id && ('reps' in edit || 'loadKg' in edit));
    return exerciseSlots.map((slot) => ({
      ...slot,
      key: `${liftIndex} ${slot.id}`,
      isEdited: hasEditedTarget(slot),
    }));
  });
}

function listExerciseIds(slots) {
  return [...new Set(slots.map((slot) => slot.exerciseId))];
}

function findLoadedArea(exerciseId, painAreas) {
  return painAreas.find(({ area }) => getExercise(exerciseId).loadedAreas.includes(area))?.area;
}

/** Returns a 'swap' for each exercise that pain has taken out of the plan. */
function listPainSwaps({ previousSlots, slots, painAreas }) {
  const exerciseIds = listExerciseIds(slots);
  const removedSlots = previousSlots.filter(({ exerciseId }) => !exerciseIds.includes(exerciseId));
  return [...groupBy(removedSlots, (slot) => slot.exerciseId)].flatMap(([before, [{ key }]]) => {
    const area = findLoadedArea(before, painAreas);
    const after = slots.find((slot) => slot.key === key)?.exerciseId ?? null;
    return area ? [{ kind: 'swap', reason: 'pain', area, before, after }] : [];
  });
}

function findNewExerciseReason(slot, { previousPlan, plan, previousSlots, slots }) {
  const [previousState, state] = [previousPlan, plan].map(({ week }) => week.trainingState);
  const previousSlot = previousSlots.find(({ key }) => key === slot.key);
  if (slot.origin === 'swap' || slot.origin === 'added') return 'edits';
  if (findLoadedArea(slot.exerciseId, previousState.painAreas)) return 'painCleared';
  if (plan.week.override) return 'override';
  if (previousSlot?.origin === 'swap') return 'backToUsual';
  if (previousSlot && getExercise(previousSlot.exerciseId).harderVariantId === slot.exerciseId)
    return 'outgrown';
  if (state.blockIndex !== previousState.blockIndex && slot.role === 'accessory') return 'newBlock';
  return findChangeCause(
    { previousPlan, plan },
    { kind: 'liftVolume', isRise: slots.length > previousSlots.length },
  );
}

function groupByReason(kind, items, createFields) {
  return [...groupBy(items, (item) => item.reason)].map(([reason, group]) => ({
    kind,
    reason,
    ...createFields(group),
  }));
}

/** Pairs each exercise of both weeks: the same slot where it can, else its first in each week. */
function listSlotPairs(previousSlots, slots) {
  return [...groupBy(slots, (slot) => slot.exerciseId)].flatMap(([exerciseId, [slot]]) => {
    const candidates = previousSlots.filter((previous) => previous.exerciseId === exerciseId);
    const previous = candidates.find(({ key }) => key === slot.key) ?? candidates[0];
    return previous ? [{ exerciseId, previous, slot }] : [];
  });
}

function findTargetReason({ exerciseId, previous, slot }, { previousPlan, plan, progression }) {
  const exerciseReason = progression.exerciseReasons[exerciseId];
  const [previousFactor, factor] = [previousPlan, plan].map(({ week }) =>
    multiplyReductions(week.reductions, 'loadFactor'),
  );
  const isHarder = ((slot.loadKg ?? 0) - (previous.loadKg ?? 0) || slot.reps - previous.reps) > 0;

  if (slot.isEdited) return 'edits';
  if (factor < previousFactor) return findReductionReason(plan.week, 'loadFactor');
  if (exerciseReason === 'stalled' || exerciseReason === 'loggedSets') return exerciseReason;
  if (
    slot.loadKg &&
    plan.week.trainingState.blockIndex !== previousPlan.week.trainingState.blockIndex
  )
    return 'newBlock';
  if (factor > previousFactor || previous.isEdited) return 'backToUsual';
  if (exerciseReason === 'increase' && isHarder) return 'manageable';
  if (!isDeepEqual(previousPlan.week.planInputs, plan.week.planInputs)) return 'profile';
  return exerciseId in plan.week.trainingState.strength ? 'loggedSets' : 'relatedLifts';
}

function listTargetChanges(pairs, context) {
  const explainedPairs = pairs.map((pair) => ({
    ...pair,
    reason: findTargetReason(pair, context),
  }));
  const hasNewLoad = ({ previous, slot }) =>
    Math.abs((slot.loadKg ?? 0) - (previous.loadKg ?? 0)) > LOAD_TOLERANCE_KG;
  const hasNewReps = (pair) => !hasNewLoad(pair) && pair.slot.reps !== pair.previous.reps;
  const listValues = (field) => (group) => ({
    exercises: group.map(({ exerciseId, previous, slot }) => ({
      exerciseId,
      before: previous[field] ?? 0,
      after: slot[field] ?? 0,
    })),
  });
  return [
    ...groupByReason('loads', explainedPairs.filter(hasNewLoad), listValues('loadKg')),
    ...groupByReason('reps', explainedPairs.filter(hasNewReps), listValues('reps')),
  ];
}

// The earned percentage is listed also where it shows as reps, or not yet.
function addEarnedLoadChange(changes, { slots, progression }) {
  const hasIncrease = slots.some(
    (slot) => slot.loadKg && progression.exerciseReasons[slot.exerciseId] === 'increase',
  );
  if (!hasIncrease) return changes;
  const earnedChange = changes.find(
    ({ kind, reason }) => kind === 'loads' && reason === 'manageable',
  );
  return [
    { kind: 'loads', reason: 'manageable', exercises: [], ...earnedChange, change: LOAD_INCREASE },
    ...changes.filter((change) => change !== earnedChange),
  ];
}

/** Lists the exercises, loads and reps of `plan` that differ from `previousPlan`, and the loads that hold. */
export function listExerciseChanges(context) {
  const { previousPlan, plan, progression } = context;
  const [previousSlots, slots] = [previousPlan, plan].map(listPlanSlots);
  const painSwaps = listPainSwaps({
    previousSlots,
    slots,
    painAreas: plan.week.trainingState.painAreas,
  });

  const knownIds = [...listExerciseIds(previousSlots), ...painSwaps.map((swap) => swap.after)];
  const newSlots = slots
    .filter(({ exerciseId }) => !knownIds.includes(exerciseId))
    .map((slot) => ({
      ...slot,
      reason: findNewExerciseReason(slot, { ...context, previousSlots, slots }),
    }));

  const pairs = listSlotPairs(previousSlots, slots);
  const heldPairs = pairs
    .filter(({ previous, slot }) => previous.loadKg === slot.loadKg && previous.reps === slot.reps)
    .map(({ exerciseId }) => ({ exerciseId, reason: progression.exerciseReasons[exerciseId] }))
    .filter(({ reason }) => HOLD_REASONS.includes(reason));
  const pickExerciseIds = (group) => ({ exerciseIds: listExerciseIds(group) });

  return [
    ...painSwaps,
    ...groupByReason('newExercises', newSlots, pickExerciseIds),
    ...addEarnedLoadChange(listTargetChanges(pairs, context), { slots, progression }),
    ...groupByReason('heldLoads', heldPairs, pickExerciseIds),
  ];
}
