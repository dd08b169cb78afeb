import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import {
  buildPlan,
  findSlot,
  listSlots,
  submitCheckIns,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import { listWeekProblems } from '@kilomile/test/simulation/planChecks.js';
import {
  LEVELS,
  convertFromKg,
  countSets,
  estimateSessionMinutes,
  findExercise,
  generateWeek,
  roundToDecimals,
} from '../../index.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DAY_SETS = Array.from({ length: 127 }, (_, index) =>
  WEEKDAYS.filter((day) => (index + 1) & (1 << day)),
);
const LEVEL_PAIRS = LEVELS.flatMap((liftLevel) =>
  LEVELS.map((runLevel) => ({ liftLevel, runLevel })),
);
const PRIORITY_CASES = ['strength', 'running'].flatMap((trainingPriority) => [
  { trainingPriority },
  { trainingPriority, liftLevel: 'beginner' },
]);

function listTwoWeekProblems(profileOverrides) {
  const firstPlan = buildPlan({
    minutesPerDay: 45,
    equipment: ['dumbbells'],
    injuries: ['wrist'],
    ...profileOverrides,
  });
  const secondPlan = submitCheckIns(firstPlan, [{}]);
  return [...listWeekProblems(firstPlan), ...listWeekProblems(secondPlan, firstPlan.sessions)];
}

function listFocuses({ sessions }) {
  return sessions.map((session) => session.focus).sort();
}

function countPatternSets(plan, patternEnding) {
  return countSets(
    listSlots(plan).filter((slot) => findExercise(slot.exerciseId).pattern.endsWith(patternEnding)),
  );
}

for (const overrides of [...LEVEL_PAIRS, ...PRIORITY_CASES]) {
  test(`breaks no rule over two weeks on all 127 sets of days for ${JSON.stringify(overrides)}`, () => {
    const problems = DAY_SETS.flatMap((availableDays) =>
      listTwoWeekProblems({ ...overrides, availableDays }),
    );

    assert.deepEqual(problems, []);
  });
}

for (const [availableDays, expectedFocuses] of [
  [[2], ['full']],
  [
    [1, 5],
    ['full', 'long'],
  ],
  [
    [0, 2, 5],
    ['full', 'full', 'long'],
  ],
  [
    [0, 1, 3, 5],
    ['long', 'lower', 'tempo', 'upper'],
  ],
  [
    [0, 1, 2, 3, 5],
    ['easy', 'long', 'lower', 'tempo', 'upper'],
  ],
  [WEEKDAYS, ['easy', 'full', 'long', 'lower', 'tempo', 'upper']],
]) {
  test(`plans ${expectedFocuses.join(', ')} for ${availableDays.length} days`, () => {
    assert.deepEqual(listFocuses(buildPlan({ availableDays })), expectedFocuses);
  });
}

test('gives someone new to both sports five sessions, all full-body or easy-paced', () => {
  const plan = buildPlan({ availableDays: WEEKDAYS, liftLevel: 'beginner', runLevel: 'beginner' });

  assert.deepEqual(listFocuses(plan), ['easy', 'easy', 'full', 'full', 'long']);
});

test('plans a second run where two full-body lifts would be on consecutive days', () => {
  assert.deepEqual(listFocuses(buildPlan({ availableDays: [0, 1, 2] })), ['easy', 'full', 'long']);
});

test('puts the long run on the longest day', () => {
  const { sessions } = buildPlan({ minutesByDay: { 2: 150 } });

  assert.equal(sessions.find(({ focus }) => focus === 'long').date, '2027-01-06');
});

test('uses at most 85% of the minutes in the first week', () => {
  const { sessions } = buildPlan({ minutesPerDay: 40, weeklyRunKm: 60, longestRunKm: 20 });

  assert.equal(Math.max(...sessions.map(estimateSessionMinutes)), 34);
});

test('starts running from the weekly distance of the intake', () => {
  assert.equal(Math.round(sumTrainingKm(buildPlan({ weeklyRunKm: 24 }))), 24);
});

test('alternates one minute of running with two of walking for someone who cannot run yet', () => {
  const { sessions } = buildPlan({ runLevel: 'beginner', weeklyRunKm: 0, longestRunKm: 0 });

  const { steps } = sessions.find(({ kind }) => kind === 'run').runTarget;

  assert.deepEqual(steps.slice(1, 3), [
    { kind: 'run', zone: 2, durationSec: 60 },
    { kind: 'walk', zone: null, durationSec: 120 },
  ]);
});

test('plans as many pulling sets as pushing sets', () => {
  const plan = buildPlan();

  assert.deepEqual([countPatternSets(plan, 'Push'), countPatternSets(plan, 'Pull')], [9, 9]);
});

test('starts each lift with a main barbell lift in a full gym', () => {
  const lifts = buildPlan().sessions.filter(({ kind }) => kind === 'lift');

  assert.deepEqual(lifts.map((lift) => lift.exerciseSlots[0].exerciseId).sort(), [
    'back-squat',
    'bench-press',
    'deadlift',
  ]);
});

test('prescribes a load that pound plates can make', () => {
  const { loadKg } = findSlot(buildPlan({ weightUnit: 'lb' }), 'bench-press');

  assert.equal(roundToDecimals(convertFromKg(loadKg, 'lb'), 6), 110);
});

test('plans no intervals for a knee injury', () => {
  const secondPlan = submitCheckIns(buildPlan({ injuries: ['knee'] }), [{}]);

  assert.deepEqual(listFocuses(secondPlan), ['easy', 'full', 'long', 'lower', 'tempo', 'upper']);
});

test('schedules only the remaining days of a week that starts on Friday', () => {
  const { sessions } = generateWeek({ profile: buildProfile(), startDate: '2027-01-08' });

  assert.deepEqual(
    sessions.map((session) => session.date),
    ['2027-01-08', '2027-01-09'],
  );
});
