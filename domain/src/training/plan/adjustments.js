import { groupBy } from '../../collections/collections.js';

// An adjustment is `{ kind, reason }` with, by kind:
//   liftVolume, runVolume   before, after (sets or km); `change` if it is an earned percentage
//   loads, reps             exercises: [{ exerciseId, before, after }]; `change` if earned
//   heldLoads, newExercises exerciseIds
//   swap                    before, after (exercise ids; null for one left out or brought in)
//   pace, kcal, runWalk     before, after (s/km, kcal, or stage index)
//   phase                   after
//   hold                    nothing more
// The reason 'pain' also has an `area`.

const MIN_LISTED_VOLUME_CHANGE = 0.005;
const VOLUME_KINDS = ['liftVolume', 'runVolume'];

/** Returns a list with one adjustment, or an empty list if `before` equals `after`. */
export function listValueChange({ kind, before, after, ...details }) {
  return Math.abs(after - before) < MIN_LISTED_VOLUME_CHANGE
    ? []
    : [{ kind, before, after, ...details }];
}

/** `field` is 'loadKg' or 'reps'. `before` and `after` come from `summarizePrescription`. */
export function listExerciseChanges(field, before, after) {
  const previousSlots = groupBy(before.slots, (slot) => slot.exerciseId);
  return [...groupBy(after.slots, (slot) => slot.exerciseId)]
    .filter(([exerciseId]) => previousSlots.has(exerciseId))
    .map(([exerciseId, [slot]]) => ({
      exerciseId,
      before: previousSlots.get(exerciseId)[0][field],
      after: slot[field],
    }))
    .filter((change) => change.before !== change.after);
}

export function listLoadAndRepChanges(before, after, reason) {
  return [
    { kind: 'loads', reason, exercises: listExerciseChanges('loadKg', before, after) },
    { kind: 'reps', reason, exercises: listExerciseChanges('reps', before, after) },
  ].filter((adjustment) => adjustment.exercises.length > 0);
}

/** Returns each distinct `{ before, after }` pair of exercise ids that differ in one slot. */
export function listSwaps(before, after) {
  const mapExerciseIds = ({ slots }) =>
    new Map(slots.map((slot) => [`${slot.order} ${slot.id}`, slot.exerciseId]));
  const previousIds = mapExerciseIds(before);
  const nextIds = mapExerciseIds(after);
  const swaps = [...new Set([...previousIds.keys(), ...nextIds.keys()])]
    .map((slotKey) => ({
      kind: 'swap',
      before: previousIds.get(slotKey) ?? null,
      after: nextIds.get(slotKey) ?? null,
    }))
    .filter((swap) => swap.before !== swap.after);
  return [...new Map(swaps.map((swap) => [`${swap.before} ${swap.after}`, swap])).values()];
}

// A replan may rebuild every session, so it lists the exercises that are new, not slot by slot.
export function listNewExercises(before, after, reason) {
  const listIds = ({ slots }) => [...new Set(slots.map((slot) => slot.exerciseId))];
  const exerciseIds = listIds(after).filter((exerciseId) => !listIds(before).includes(exerciseId));
  return exerciseIds.length > 0 ? [{ kind: 'newExercises', reason, exerciseIds }] : [];
}

/** Lists all that differs between two summaries of one week, under one `reason`. */
export function listReplanChanges(before, after, reason) {
  return [
    ...listValueChange({
      kind: 'liftVolume',
      reason,
      before: before.setCount,
      after: after.setCount,
    }),
    ...listValueChange({ kind: 'runVolume', reason, before: before.runKm, after: after.runKm }),
    ...listNewExercises(before, after, reason),
    ...listLoadAndRepChanges(before, after, reason),
  ];
}

/** Appends `change`. If it continues a volume change with the same reason, only their net remains. */
export function appendAdjustment(adjustments, change) {
  const lastChange = adjustments.findLast(({ kind }) => kind === change.kind);
  if (!VOLUME_KINDS.includes(change.kind) || lastChange?.reason !== change.reason)
    return [...adjustments, change];
  return [
    ...adjustments.filter((adjustment) => adjustment !== lastChange),
    ...listValueChange({ ...change, before: lastChange.before }),
  ];
}
