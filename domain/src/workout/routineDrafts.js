import { array, object } from 'yup';
import { sortBy } from '../collections/collections.js';
import { getRepRange } from '../lifting/liftBlocks.js';
import { prescribeSlot } from '../lifting/prescribeLifts.js';
import { getSlotsFocus, listRoutineSlots, routineSchema } from '../lifting/routines.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { isWorkingSet } from '../sessions/logs.js';
import { repsSchema } from '../sessions/sessionSchemas.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { isRestoredSlot, listSlotLogs } from './loggedSlots.js';

const MAX_NAME_LENGTH = 80;
const COPY_SUFFIX = ' copy';
const DEFAULT_SET_COUNT = 3;
const DEFAULT_REST_SEC = { compound: 120, isolation: 60 };

/** Returns why `repRange` cannot be saved, or null. An empty maximum means exactly the minimum. */
export function findRepRangeError([minReps, maxReps]) {
  if (![minReps, maxReps ?? minReps].every((reps) => repsSchema.isValidSync(reps)))
    return 'Enter a whole number from 1 to 9,999.';
  return (maxReps ?? minReps) < minReps ? 'The second number can’t be below the first.' : null;
}

export const routineFormSchema = object({
  name: routineSchema.fields.name.trim(),
  exerciseSlots: array()
    .min(1, 'Add at least one exercise.')
    .test('reps', 'Check the reps marked above.', (slots) =>
      slots.every((slot) => findRepRangeError(slot.repRange) === null),
    ),
});

/** Two phones can give two routines one position, so the id breaks ties. */
export function sortRoutines(routines) {
  return sortBy(
    sortBy(routines, (routine) => routine.id),
    (routine) => routine.position,
  );
}

/** Returns a routine that follows all of `routines`. */
export function createRoutine({ id, name = '', exerciseSlots = [] }, routines) {
  const position = Math.max(-1, ...routines.map((routine) => routine.position)) + 1;
  return { id, name, position, isInPlan: false, exerciseSlots };
}

export function duplicateRoutine({ name, exerciseSlots }, { id, routines }) {
  const isShort = name.length + COPY_SUFFIX.length <= MAX_NAME_LENGTH;
  return createRoutine({ id, name: isShort ? name + COPY_SUFFIX : name, exerciseSlots }, routines);
}

/** Returns the `{ id, position }` of each of the sorted `routines` that shifts when one moves by `offset`. */
export function moveRoutine(routines, index, offset) {
  const otherRoutines = routines.filter((_, otherIndex) => otherIndex !== index);
  otherRoutines.splice(index + offset, 0, routines[index]);
  return otherRoutines.flatMap((routine, position) =>
    routine.position === position ? [] : [{ id: routine.id, position }],
  );
}

function createSlot({ id, exerciseId, sets, repRange, restSec, supersetId = null }) {
  const fields = { role: 'accessory', origin: 'routine', reps: repRange[0], loadKg: null };
  return { id, exerciseId, sets, repRange, restSec, supersetId, ...fields };
}

export function createRoutineSlot({ id, exercise, profile }) {
  return createSlot({
    id,
    exerciseId: exercise.id,
    sets: DEFAULT_SET_COUNT,
    // Without a load, reps are what progresses, so they get the exercise's whole range.
    repRange: isLoadedExercise(exercise)
      ? getRepRange(exercise, { role: 'main', profile })
      : exercise.repRange,
    restSec: DEFAULT_REST_SEC[exercise.isCompound ? 'compound' : 'isolation'],
  });
}

/** Keeps the sets, rest and superset of `slot`, and its rep range if `exercise` counts in the same unit. */
export function swapRoutineSlot(slot, { exercise, profile, customExercises }) {
  const hasSameUnit = getExercise(slot.exerciseId, customExercises).repUnit === exercise.repUnit;
  const { repRange } = hasSameUnit ? slot : createRoutineSlot({ id: slot.id, exercise, profile });
  return createSlot({ ...slot, exerciseId: exercise.id, repRange });
}

/** Returns the edited `slots` as they are stored. The first compound exercise is the main lift. */
export function completeRoutineSlots(slots, customExercises) {
  const compoundSlots = slots.filter(
    (slot) => getExercise(slot.exerciseId, customExercises).isCompound,
  );
  return slots.map((slot) => {
    const [minReps, maxReps] = slot.repRange ?? [slot.reps];
    const otherRole = compoundSlots.includes(slot) ? 'secondary' : 'accessory';
    return {
      ...createSlot({ ...slot, repRange: [minReps, maxReps ?? minReps] }),
      role: slot === compoundSlots[0] ? 'main' : otherRole,
    };
  });
}

/** Keeps the range of `slot`, unless all of `sets` lay outside it. */
function selectRepRange(slot, sets) {
  const [minReps, maxReps] = slot.repRange ?? [slot.reps, slot.reps];
  const repCounts = sets.map((set) => set.reps).filter((reps) => reps > 0);
  const isOutside = (reps) => reps < minReps || reps > maxReps;
  return repCounts.length > 0 && repCounts.every(isOutside)
    ? [Math.min(...repCounts), Math.max(...repCounts)]
    : [minReps, maxReps];
}

/** Returns a routine's `{ name, exerciseSlots }` from a workout: as it was done, or else as planned. */
export function convertWorkoutToRoutine({ session, setLogs }, customExercises) {
  const isLogged = session.state === 'done' && setLogs.some(isWorkingSet);
  const slots = session.exerciseSlots.flatMap((slot) => {
    const sets = listSlotLogs(slot, setLogs).filter(isWorkingSet);
    if (isLogged && sets.length === 0) return [];
    const setCount = isLogged ? sets.length : slot.sets;
    // The id of a restored slot would mark its sets as done.
    const id = isRestoredSlot(slot) ? slot.id.replace(':', '-') : slot.id;
    return [{ ...slot, id, sets: setCount, repRange: selectRepRange(slot, sets) }];
  });
  return {
    name: getSessionTitle(session),
    exerciseSlots: completeRoutineSlots(slots, customExercises),
  };
}

/** Returns the `{ name, focus, exerciseSlots }` of a workout of `routine`, at the athlete's present loads. */
export function prescribeRoutine(routine, liftingContext) {
  const slots = listRoutineSlots(routine);
  return {
    name: routine.name,
    focus: getSlotsFocus(slots, liftingContext.lifter.customExercises),
    exerciseSlots: slots.map((slot) => prescribeSlot(slot, liftingContext)),
  };
}

function formatStructure({ exerciseSlots }) {
  return exerciseSlots
    .map(({ exerciseId, sets, supersetId }) => [exerciseId, sets, supersetId])
    .join();
}

/** Returns the routine with the name of `session`, if their exercises, sets or supersets differ. */
export function findChangedRoutine(session, routines) {
  const routine = routines.find(({ name }) => name === session.name);
  return routine && formatStructure(routine) !== formatStructure(session) ? routine : undefined;
}
