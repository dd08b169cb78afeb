import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSlot } from '@kilomile/test/factories/plans.js';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { createSession, getExercise } from '../sessions/index.js';
import { isSetUnusual, readLiftingContext } from './liftingContext.js';

const buildSlot = (exerciseId) => ({
  id: 'only',
  exerciseId,
  role: 'main',
  origin: 'routine',
  sets: 3,
  reps: 8,
  loadKg: null,
  restSec: 120,
});
const buildSet = (loadKg, reps, fields) => ({ loadKg, reps, ...fields });
const buildThreeSets = (...values) => [
  buildSet(...values),
  buildSet(...values),
  buildSet(...values),
];

/** An athlete whose only lift of the week is 3 × 8 of one exercise, by default at 50 kg. */
function createLifter(knownLift = { exerciseId: 'bench-press', loadKg: 50, reps: 10 }) {
  const athlete = createAthlete({ liftsPerWeek: 1, runsPerWeek: 1, knownLifts: [knownLift] });
  const exerciseSlots = [buildSlot(knownLift.exerciseId)];
  athlete.sendOperation('saveRoutine', {
    id: 'routine',
    name: 'Push',
    position: 0,
    isInPlan: true,
    exerciseSlots,
  });
  return athlete;
}

function getSlot(athlete, weekNumber) {
  return athlete.findSession(weekNumber, 'upper').exerciseSlots[0];
}

// Epley's formula, with two reps in reserve on both sides.
function getLoadForEightRepsKg(athlete, weekNumber) {
  const { loadKg, reps } = getSlot(athlete, weekNumber);
  return (loadKg * (30 + reps + 2)) / (30 + 8 + 2);
}

function completeWeek(athlete, weekNumber, sets) {
  athlete.completeWeek(weekNumber, { takesLighterWeek: false }, { listSets: () => sets });
}

function completeWeeks(athlete, weekCount, listSets) {
  for (let weekNumber = 1; weekNumber <= weekCount; weekNumber += 1)
    completeWeek(athlete, weekNumber, listSets?.(getSlot(athlete, weekNumber)));
}

test('plans 3 × 8 at 50 kg for a best set of 50 kg × 10', () => {
  const { sets, reps, loadKg } = getSlot(createLifter(), 1);

  assert.deepEqual({ sets, reps, loadKg }, { sets: 3, reps: 8, loadKg: 50 });
});

for (const [description, sets, minKg, maxKg] of [
  ['the planned sets', buildThreeSets(50, 8), 51.2, 51.3],
  ['an extra 50 × 5', [...buildThreeSets(50, 8), buildSet(50, 5)], 51.2, 51.3],
  ['50, 500 and 50 kg', [buildSet(50, 8), buildSet(500, 8), buildSet(50, 8)], 50, 51.3],
  ['70 × 5, 85 × 3 and 100 × 1', [buildSet(70, 5), buildSet(85, 3), buildSet(100, 1)], 55, 67.5],
  ['three sets of 70 × 3', buildThreeSets(70, 3), 52.5, 60],
  ['three sets of 50 × 20', buildThreeSets(50, 20), 55, 67.5],
  ['50 × 7, 50 × 7 and 30 × 12', [buildSet(50, 7), buildSet(50, 7), buildSet(30, 12)], 47.5, 50],
  ['three sets of 50 × 4', buildThreeSets(50, 4), 40, 45],
  ['all the planned reps at 80 kg', buildThreeSets(80, 8), 80, 82.5],
  [
    'a heavy warm-up set',
    [buildSet(70, 8, { setType: 'warmUp' }), ...buildThreeSets(50, 8)],
    51.2,
    51.3,
  ],
  [
    'two drop sets of many reps',
    [
      ...buildThreeSets(50, 8),
      buildSet(45, 30, { setType: 'drop' }),
      buildSet(45, 30, { setType: 'drop' }),
    ],
    51.2,
    51.3,
  ],
  ['no rep in reserve', buildThreeSets(50, 8, { repsInReserve: 0 }), 45, 50],
  ['seven reps in reserve', buildThreeSets(50, 8, { repsInReserve: 7 }), 54, 57.5],
]) {
  test(`plans ${minKg} to ${maxKg} kg for 8 reps after ${description}`, () => {
    const athlete = createLifter();

    completeWeek(athlete, 1, sets);

    assertBetween(getLoadForEightRepsKg(athlete, 2), minKg, maxKg);
  });
}

test('averages 2.5% a week over eight earned weeks', () => {
  const athlete = createLifter();

  completeWeeks(athlete, 8);

  assertBetween(getLoadForEightRepsKg(athlete, 9), 59.5, 61);
});

for (const [loadKg, isExpected] of [
  [500, true],
  [90, true],
  [70, false],
]) {
  test(`${isExpected ? 'questions' : 'accepts'} a set of ${loadKg} kg × 8`, () => {
    const { records, today } = createLifter();
    const { lifter } = readLiftingContext(records, today);

    assert.equal(
      isSetUnusual(buildSet(loadKg, 8), { exercise: getExercise('bench-press'), lifter }),
      isExpected,
    );
  });
}

const missLastRep = ({ loadKg, reps }) => [
  buildSet(loadKg, reps),
  buildSet(loadKg, reps),
  buildSet(loadKg, reps - 1),
];

test('takes 10% off after the last rep was missed in three workouts running', () => {
  const athlete = createLifter();

  completeWeeks(athlete, 3, missLastRep);

  assert.deepEqual(
    athlete.getPlan(4).week.adjustments.find(({ kind }) => kind === 'loads'),
    {
      kind: 'loads',
      reason: 'stalled',
      exercises: [{ exerciseId: 'bench-press', before: 50, after: 45 }],
    },
  );
});

test('keeps the load after the last rep was missed in two workouts', () => {
  const athlete = createLifter();

  completeWeeks(athlete, 2, missLastRep);

  assert.equal(getLoadForEightRepsKg(athlete, 3), 50);
});

test('learns from 3 × 8 at 80 kg in a workout added by hand', () => {
  const athlete = createLifter();
  const exerciseSlots = [{ ...buildSlot('bench-press'), origin: 'added', loadKg: 80 }];

  athlete.logSessions([
    createSession({ id: 'added', date: getPlanDate(1, 'Sun'), focus: 'upper', exerciseSlots }),
  ]);
  completeWeek(athlete, 1, buildThreeSets(50, 8));

  assertBetween(getLoadForEightRepsKg(athlete, 2), 77.5, 82.5);
});

test('does not raise 3 × 8 at 15 kg to the 20 kg bar', () => {
  const athlete = createLifter();

  completeWeek(athlete, 1, buildThreeSets(15, 8));

  assertBetween(getSlot(athlete, 2).loadKg, 1, 16);
});

test('forgets three mistyped sets that are corrected after the check-in', () => {
  const athlete = createLifter();
  const session = athlete.findSession(1, 'upper');
  completeWeek(athlete, 1, buildThreeSets(500, 8));

  athlete.logSessions([session], { listSets: () => buildThreeSets(50, 8) });

  assertBetween(getLoadForEightRepsKg(athlete, 2), 51.2, 51.3);
});

test('uses sets that sync after the check-in in place of the assumed ones', () => {
  const athlete = createLifter();
  const session = athlete.findSession(1, 'upper');
  athlete.submitCheckIn(1);

  athlete.logSessions([session], { listSets: () => [buildSet(50, 4), buildSet(50, 4)] });

  assertBetween(getLoadForEightRepsKg(athlete, 2), 40, 45);
});

test('raises a load only twice in a row on workouts that are just marked done', () => {
  const athlete = createLifter();

  athlete.submitCheckIn(1);
  athlete.submitCheckIn(2);
  athlete.submitCheckIn(3);
  athlete.submitCheckIn(4);

  assert.equal(getLoadForEightRepsKg(athlete, 5), 52.5);
});

test('counts added load together with body weight', () => {
  const athlete = createLifter({ exerciseId: 'pull-up', loadKg: 20, reps: 10 });

  completeWeeks(athlete, 2);

  assert.equal(findSlot(athlete.getPlan(3), 'pull-up').loadKg, 25);
});

test('lowers the assistance of a pull-up as the athlete gets stronger', () => {
  const athlete = createLifter({ exerciseId: 'pull-up', loadKg: null, reps: 1 });

  completeWeek(athlete, 1, buildThreeSets(-30, 8));
  const { loadKg: firstLoadKg } = getSlot(athlete, 2);
  completeWeek(athlete, 2);
  completeWeek(athlete, 3);

  assertBetween(getSlot(athlete, 4).loadKg, firstLoadKg + 2, firstLoadKg + 5);
});
