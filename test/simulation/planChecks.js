import { findExercise } from '@kilomile/domain';
import { sum } from 'es-toolkit';

// These checks restate the rules from the specification, and call no planner code.
// Each function returns a description of every problem that it finds.

const MS_PER_DAY = 86_400_000;
const LEG_FOCUSES = ['lower', 'full'];
const KEY_RUN_FOCUSES = ['long', 'interval', 'race'];
const HARD_FOCUSES = ['lower', 'full', 'tempo', 'interval'];

const getDayNumber = (date) => Date.parse(date) / MS_PER_DAY;
const countGapDays = (first, second) => getDayNumber(second.date) - getDayNumber(first.date);
const getWeekday = (date) => (new Date(date).getUTCDay() + 6) % 7;

function listFailures(prefix, resultsByProblem) {
  return Object.keys(resultsByProblem)
    .filter((problem) => resultsByProblem[problem])
    .map((problem) => `${prefix} ${problem}`);
}

function listRecoveryProblems(sessions) {
  const hardSessions = sessions
    .filter(({ focus }) => HARD_FOCUSES.includes(focus))
    .sort((first, second) => countGapDays(second, first));
  const keyRuns = sessions.filter(({ focus }) => KEY_RUN_FOCUSES.includes(focus));

  return hardSessions.flatMap((session, index) => {
    const [second, third] = hardSessions.slice(index + 1);
    return listFailures(session.id, {
      'loads the legs before a key run':
        LEG_FOCUSES.includes(session.focus) &&
        keyRuns.some((run) => [0, 1].includes(countGapDays(session, run))),
      'starts three hard sessions in a row':
        third && countGapDays(session, second) <= 1 && countGapDays(second, third) <= 1,
    });
  });
}

// A lower bound: 2 s a rep, and no rest after the last set or inside a superset.
function calculateMinMinutes({ runTarget, exerciseSlots }) {
  const getSlotSec = ({ exerciseId, sets, reps, restSec, supersetId }) =>
    sets * reps * (findExercise(exerciseId).repUnit === 'rep' ? 2 : 1) +
    (sets - 1) * restSec * (supersetId ? 0.5 : 1);
  const durationsSec =
    runTarget?.steps.map((step) => step.durationSec) ?? exerciseSlots.map(getSlotSec);
  return sum(durationsSec) / 60;
}

function listSessionProblems(session, { sessions, limits }) {
  const weekday = getWeekday(session.date);
  const daySessions = sessions.filter(({ date }) => date === session.date);
  const dayMinutes = limits.minutesByDay?.[weekday] ?? limits.minutesPerDay;
  const exercises = session.exerciseSlots.map((slot) => findExercise(slot.exerciseId));
  const mayShareDay = limits.doubleSessionDays?.includes(weekday) || limits.runLevel === 'beginner';

  return listFailures(session.id, {
    'is on an unavailable day': !limits.availableDays.includes(weekday),
    'exceeds the minutes of its day': sum(daySessions.map(calculateMinMinutes)) > dayMinutes + 0.5,
    'shares its day': daySessions.length > (mayShareDay ? 2 : 1),
    'needs missing equipment': exercises.some(({ equipment }) =>
      equipment.some((item) => !limits.equipment.includes(item)),
    ),
    'loads an injured or painful area': exercises.some(({ loadedAreas }) =>
      loadedAreas.some((area) => limits.injuries.includes(area)),
    ),
    'repeats an exercise': new Set(exercises).size < exercises.length,
    'has no exercise': session.kind === 'lift' && exercises.length === 0,
  });
}

/** Checks a week's `sessions` against the recovery rules and `limits`, which has a profile's fields. */
export function listWeekProblems(sessions, { limits, previousSessions = [] }) {
  const trainingSessions = sessions.filter(({ focus }) => focus !== 'race');
  return [
    ...listFailures(sessions[0]?.weekId, {
      'has no rest day': new Set(sessions.map(({ date }) => date)).size === 7,
    }),
    ...listRecoveryProblems([...previousSessions, ...sessions]),
    ...trainingSessions.flatMap((session) => listSessionProblems(session, { sessions, limits })),
  ];
}

function measurePlan({ sessions }) {
  const slots = sessions.flatMap((session) => session.exerciseSlots);
  const runs = sessions.filter(({ kind, focus }) => kind === 'run' && focus !== 'race');
  return {
    slots,
    exerciseIds: slots.map((slot) => slot.exerciseId),
    liftVolume: sum(slots.map((slot) => slot.sets)),
    runVolume: sum(runs.map((run) => run.runTarget.distanceKm)),
  };
}

function listVolumeProblems(kind, { adjustments, before, after }) {
  const isEqual = (first, second) => Math.abs(first - second) < 0.01;
  const lines = adjustments.filter(
    (line) => line.kind.replace('walk', 'run') === kind && line.after !== undefined,
  );
  return listFailures(kind, {
    'changes without a line': !isEqual(before[kind], after[kind]) && lines.length === 0,
    'has two lines with figures': lines.length > 1,
    'has wrong figures': lines.some(
      (line) => !isEqual(line.before, before[kind]) || !isEqual(line.after, after[kind]),
    ),
    'has a percentage of the wrong sign': lines.some(
      (line) => line.change * (after[kind] - before[kind]) < -0.0001,
    ),
  });
}

function listExerciseProblems({ adjustments, before, after }) {
  const listOfKind = (kind) => adjustments.filter((line) => line.kind === kind);
  const announcedIds = [
    ...listOfKind('newExercises').flatMap((line) => line.exerciseIds),
    ...listOfKind('swap').flatMap((line) => line.after ?? []),
  ];
  const hasSlot = ({ slots }, { exerciseId, field, value }) =>
    slots.some((slot) => slot.exerciseId === exerciseId && (slot[field] ?? 0) === value);
  const hasWrongValue =
    (field) =>
    ({ exerciseId, ...line }) =>
      !hasSlot(before, { exerciseId, field, value: line.before }) ||
      !hasSlot(after, { exerciseId, field, value: line.after });

  return listFailures('Week changes', {
    'omits a new exercise': after.exerciseIds.some(
      (id) => !before.exerciseIds.includes(id) && !announcedIds.includes(id),
    ),
    'names an absent exercise': announcedIds.some((id) => !after.exerciseIds.includes(id)),
    'removes an exercise that stays': listOfKind('swap').some((line) =>
      after.exerciseIds.includes(line.before),
    ),
    'has a wrong load': listOfKind('loads').some((line) =>
      line.exercises.some(hasWrongValue('loadKg')),
    ),
    'has wrong reps': listOfKind('reps').some((line) => line.exercises.some(hasWrongValue('reps'))),
  });
}

/** Checks that the adjustments of `plan` are its real difference from `previousPlan`. */
export function listWeekChangeProblems(previousPlan, plan) {
  const context = {
    adjustments: plan.week.adjustments,
    before: measurePlan(previousPlan),
    after: measurePlan(plan),
  };
  return [
    ...listVolumeProblems('liftVolume', context),
    ...listVolumeProblems('runVolume', context),
    ...listExerciseProblems(context),
  ].map((problem) => `${plan.week.id} ${problem}`);
}
