import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import {
  addChatExchange,
  buildChatRecords,
  findPlannedSession,
} from '@kilomile/test/factories/chats.js';
import { buildRunLog } from '../../../../test/factories/calendar.js';
import { findExercise } from '../../index.js';

function buildRecords(profile) {
  return buildChatRecords({ profile, meals: [] });
}

function askCoach(intent, records = buildRecords(), options) {
  return addChatExchange(records, { assistant: 'coach', intent, ...options });
}

function requestSwaps(exercises, records) {
  return askCoach({ type: 'swapExercises', exercises }, records);
}

function listSwappedIds({ proposal }) {
  return proposal.swapExercises.map(({ before, after }) => [before.exerciseId, after.exerciseId]);
}

function listNewExercises({ proposal }) {
  return proposal.swapExercises.map(({ after }) => findExercise(after.exerciseId));
}

test('swaps an exercise for the one that is named', () => {
  const reply = requestSwaps([{ name: 'bench press', replacement: 'push-ups' }]);

  assert.deepEqual(listSwappedIds(reply), [['bench-press', 'push-up']]);
});

test('resolves a misspelled exercise name', () => {
  const reply = requestSwaps([{ name: 'romanain deadlift' }]);

  assert.equal(listSwappedIds(reply)[0][0], 'romanian-deadlift');
});

test('converts the load to the new exercise', () => {
  const reply = requestSwaps([{ name: 'back squat', replacement: 'front squat' }]);

  const [{ before, after }] = reply.proposal.swapExercises;
  assert.deepEqual([before.loadKg, after.loadKg], [62.5, 52.5]);
});

test('puts several swaps in one proposal', () => {
  const reply = requestSwaps([
    { name: 'back squat', replacement: 'leg press' },
    { name: 'barbell row', replacement: 'cable row' },
  ]);

  assert.deepEqual(listSwappedIds(reply), [
    ['back-squat', 'leg-press'],
    ['barbell-row', 'seated-cable-row'],
  ]);
});

test('asks back about an ambiguous exercise name', () => {
  const reply = requestSwaps([{ name: 'press' }]);

  assert.equal(
    reply.text,
    'Which “press” do you mean: Bench press, Dumbbell bench press or Overhead press?',
  );
});

test('completes the swap from the answer to its question', () => {
  const question = requestSwaps([{ name: 'press', replacement: 'push-up' }]);

  const reply = askCoach(question.suggestions[1].intent);

  assert.deepEqual(listSwappedIds(reply), [['dumbbell-bench-press', 'push-up']]);
});

const REFUSED_SWAPS = [
  [
    'missing equipment',
    { name: 'back squat', replacement: 'kettlebell swing' },
    'Kettlebell swing needs equipment that isn’t on your list: kettlebell.',
  ],
  [
    'an unknown replacement',
    { name: 'back squat', replacement: 'flying kick' },
    'I don’t know an exercise called “flying kick”.',
  ],
  [
    'an unplanned exercise',
    { name: 'hack squat' },
    'I can’t find “hack squat” in your upcoming workouts.',
  ],
  [
    'a duplicate in the workout',
    { name: 'back squat', replacement: 'RDL' },
    'Romanian deadlift is already in that workout.',
  ],
];
for (const [reason, request, expectedText] of REFUSED_SWAPS) {
  test(`refuses a swap with ${reason}`, () => {
    const { text, proposal } = requestSwaps([request]);

    assert.deepEqual(
      { text, proposal },
      { text: `${expectedText} Nothing has changed.`, proposal: null },
    );
  });
}

test('refuses a replacement that loads an injured area', () => {
  const reply = requestSwaps(
    [{ name: 'bench press', replacement: 'leg press' }],
    buildRecords({ injuries: ['knee'] }),
  );

  assert.equal(
    reply.text,
    'Leg press loads your knee, which your plan is protecting. Nothing has changed.',
  );
});

test('uses nothing but dumbbells when the athlete has only those', () => {
  const reply = askCoach({ type: 'limitEquipment', equipment: ['dumbbells'], day: 'today' });

  assert.deepEqual(
    new Set(listNewExercises(reply).flatMap(({ equipment }) => equipment)),
    new Set(['dumbbells']),
  );
});

test('swaps only the exercises that need the missing equipment', () => {
  const reply = askCoach({ type: 'avoidEquipment', equipment: ['barbell'] });

  assert.deepEqual(listSwappedIds(reply), [
    ['deadlift', 'dumbbell-romanian-deadlift'],
    ['front-squat', 'goblet-squat'],
  ]);
});

test('says when the named equipment is not on the list', () => {
  const reply = askCoach({ type: 'limitEquipment', equipment: ['kettlebell'] });

  assert.match(reply.text, /Your equipment list has no kettlebell/);
});

test('refers pain to a professional', () => {
  const reply = askCoach({ type: 'reportPain' });

  assert.match(reply.text, /see a physical therapist or a doctor/);
});

test('refers pain to a professional when the model does not', () => {
  const reply = askCoach({ type: 'answer' }, buildRecords(), {
    question: 'I have a sharp pain in my shin',
    modelText: 'Shorten your stride.',
  });

  assert.match(reply.text, /see a physical therapist or a doctor/);
});

test('offers a workout that spares the painful area', () => {
  const [{ intent }] = askCoach({ type: 'reportPain', bodyArea: 'knee' }).suggestions;

  const loadedAreas = listNewExercises(askCoach(intent)).flatMap(
    (exercise) => exercise.loadedAreas,
  );

  assert.equal(loadedAreas.includes('knee'), false);
});

test('explains a movement with its catalog steps', () => {
  const reply = askCoach({ type: 'explainExercise', exercises: [{ name: 'squats' }] });

  assert.match(
    reply.text,
    /^Back squat, for your quads and glutes:\n1\. Set the bar on your upper back/,
  );
});

test('explains the week from its stored adjustments, in the athlete’s units', () => {
  const records = buildRecords({ distanceUnit: 'mi' });
  records.week[TODAY].adjustments = [
    { kind: 'runVolume', reason: 'pain', area: 'knee', before: 25, after: 20 },
  ];

  const reply = askCoach({ type: 'explainWeekChanges' }, records);

  assert.match(reply.text, /Because your knee hurts:\n• Less running: 15.5 → 12.4 mi$/);
});

test('compares the logged distance with the plan', () => {
  const records = buildRecords();
  const run = findPlannedSession(records, 'tempo');
  run.state = 'done';
  records.runLog[run.id] = buildRunLog(run, { distanceKm: 6 });

  const reply = askCoach({ type: 'compareWithPlan' }, records);

  assert.match(reply.text, /• 1 of 6 sessions\n• 0 of \d+ sets\n• 6 km of/);
});

test('names a missed session', () => {
  const reply = askCoach({ type: 'compareWithPlan' }, buildRecords(), { today: '2027-01-05' });

  assert.match(reply.text, /^You haven’t done yesterday’s tempo run, with 5 sessions to go/);
});

test('does not name a missed session that an unplanned run made up', () => {
  const records = buildRecords();
  const missedRun = findPlannedSession(records, 'tempo');
  records.runLog.extra = buildRunLog(missedRun, { id: 'extra', sessionId: null });

  const reply = askCoach({ type: 'compareWithPlan' }, records, { today: '2027-01-05' });

  assert.match(reply.text, /^You’re on plan, with 5 sessions to go/);
});

const RACE_ANSWERS = [
  ['2027-03-14', /You’re in the build phase[^]*69 days to go[^]*Peak phase from Monday 8 February/],
  ['2027-04-11', /Taper phase from Monday 29 March/],
  ['2027-01-17', /You’re in the taper phase/],
  [TODAY, /That’s today/],
];
for (const [date, expectedText] of RACE_ANSWERS) {
  test(`explains the phase of a half marathon on ${date}`, () => {
    const records = buildRecords({ raceGoal: { distance: 'halfMarathon', date } });

    assert.match(askCoach({ type: 'explainRace' }, records).text, expectedText);
  });
}

const LIGHTER_WEEK_ANSWERS = [
  [{ buildWeekCount: 1 }, /building for 2 weeks\./],
  [{ buildWeekCount: 4 }, /building for 5 weeks, so your next check-in offers a lighter one/],
  [{ isLighter: true }, /You have a lighter week this week/],
];
for (const [stateFields, expectedText] of LIGHTER_WEEK_ANSWERS) {
  test(`explains lighter weeks for ${JSON.stringify(stateFields)}`, () => {
    const records = buildRecords();
    Object.assign(records.week[TODAY].trainingState, stateFields);

    assert.match(askCoach({ type: 'explainLighterWeek' }, records).text, expectedText);
  });
}

test('states the ramp limit as 110% of the longest run', () => {
  const reply = askCoach(
    { type: 'explainRampLimit' },
    buildRecords({ weeklyRunKm: 25, longestRunKm: 10 }),
  );

  assert.match(reply.text, /^Your limit for one run this week is 11 km/);
});

test('offers no distance while pain has paused running', () => {
  const records = buildRecords();
  records.week[TODAY].trainingState.isRunningPaused = true;

  assert.match(askCoach({ type: 'explainRampLimit' }, records).text, /^Running is paused/);
});

test('answers a question about the race with the pause in running first', () => {
  const records = buildRecords({ raceGoal: { distance: 'marathon', date: '2027-05-09' } });
  records.week[TODAY].trainingState.isRunningPaused = true;

  assert.match(askCoach({ type: 'explainRace' }, records).text, /^Running is paused/);
});

test('explains the extra calories of a long-run day', () => {
  const records = buildRecords({ hasLevelDays: false });

  const reply = askCoach({ type: 'explainDayTargets' }, records, {
    today: findPlannedSession(records, 'long').date,
  });

  assert.match(reply.text, /Average day: 2,759 kcal\n• \d+ g more carbs for your long run/);
});

test('says that the taper pauses a deficit', () => {
  const records = buildRecords({
    goal: 'lose',
    raceGoal: { distance: 'tenK', date: '2027-01-17' },
  });

  assert.match(askCoach({ type: 'explainDayTargets' }, records).text, /deficit is paused/);
});

test('points an athlete without a plan to Today', () => {
  const reply = askCoach(
    { type: 'explainWeekChanges' },
    { ...buildRecords(), week: {}, session: {} },
  );

  assert.match(reply.text, /^You don’t have a plan yet/);
});

test('offers only related exercises for a vague replacement', () => {
  const reply = requestSwaps([{ name: 'bench press', replacement: 'dumbbells' }]);

  assert.doesNotMatch(reply.text, /deadlift|hip thrust/);
});

test('warns that a race is too soon', () => {
  const records = buildRecords({ raceGoal: { distance: 'marathon', date: '2027-02-14' } });

  assert.match(askCoach({ type: 'explainRace' }, records).text, /That date is too soon/);
});
