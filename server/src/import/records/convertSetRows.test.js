import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildHevyCsv, buildStrongCsv } from '@kilomile/test/factories/historyFiles.js';
import { parseHistory, pickFields } from '@kilomile/test/server/parseHistory.js';

const TIMED_ROW = { 'Weight (kg)': 0, Reps: 0, Seconds: 1800 };
const RUN_ROW = { ...TIMED_ROW, 'Exercise Name': 'Running', 'Distance (km)': 5 };

const SET_CASES = [
  ['a numbered set', {}, { exerciseId: 'bench-press', setType: 'working', reps: 5, loadKg: 80 }],
  ['W as a warm-up', { 'Set Order': 'W' }, { setType: 'warmUp' }],
  ['D as a drop set', { 'Set Order': 'D' }, { setType: 'drop' }],
  ['F as a failed set', { 'Set Order': 'F' }, { setType: 'failed' }],
  ['a load without a rep as a failed set', { Reps: 0 }, { setType: 'failed', reps: 0 }],
  ['10.0 reps', { Reps: '10.0' }, { reps: 10 }],
  ['a decimal comma', { 'Weight (kg)': '82,5' }, { loadKg: 82.5 }],
  ['RPE 8.5 as one rep in reserve', { RPE: 8.5 }, { repsInReserve: 1 }],
  ['a weight of 0 as no load', { 'Exercise Name': 'Pull Up', 'Weight (kg)': 0 }, { loadKg: null }],
  [
    'assistance as a negative load',
    { 'Exercise Name': 'Pull Up (Assisted)', 'Weight (kg)': 20 },
    { exerciseId: 'pull-up', loadKg: -20 },
  ],
  [
    'the seconds of a hold',
    { ...TIMED_ROW, 'Exercise Name': 'Plank', Seconds: 45 },
    { exerciseId: 'plank', reps: 45 },
  ],
  [
    'the metres of a row',
    { ...TIMED_ROW, 'Exercise Name': 'Rowing (Machine)', 'Distance (km)': 2 },
    { exerciseId: 'rowing-machine', reps: 2000 },
  ],
];

for (const [description, row, expected] of SET_CASES) {
  test(`reads ${description}`, async () => {
    const { setLogs } = await parseHistory(buildStrongCsv([row]));

    assert.deepEqual(pickFields(setLogs[0], expected), expected);
  });
}

const SKIPPED_CASES = [
  [{ Reps: 654321 }, '654,321 reps is more than a set can have.'],
  [{ 'Weight (kg)': 8000 }, 'The load can be 0 kg to 600 kg.'],
  [{ 'Weight (kg)': 0, Reps: 0 }, 'The set is empty.'],
  [{ 'Weight (kg)': 'n/a' }, 'The weight “n/a” isn’t a plain number, like 1500 or 82.5.'],
  [{ Seconds: '1.500' }, 'The time “1.500” isn’t a plain number, like 1500 or 82.5.'],
  [{ 'Exercise Name': '' }, 'The exercise has no name.'],
  [
    { Date: '01/12/2026 18:00' },
    'The date “01/12/2026 18:00” isn’t written like 2024-12-31 18:30.',
  ],
  [{ Date: '2062-12-01 18:00:00' }, 'The date 2062-12-01 is in the future.'],
  [{ Date: '1970-01-01 00:00:00' }, 'The date 1970-01-01 is too long ago.'],
];

for (const [row, reason] of SKIPPED_CASES) {
  test(`skips only the row with ${JSON.stringify(row)}`, async () => {
    const { setLogs, skippedRows } = await parseHistory(buildStrongCsv([{}, row, {}]));

    assert.equal(setLogs.length, 2);
    assert.deepEqual(skippedRows, [{ rowNumber: 3, reason }]);
  });
}

test('gives the reason for a skipped row in the athlete’s unit', async () => {
  const file = buildStrongCsv([{}, { ...RUN_ROW, Seconds: 300 }]);
  const displayUnits = { weightUnit: 'lb', distanceUnit: 'mi' };

  const { skippedRows } = await parseHistory(file, { displayUnits });

  assert.match(skippedRows[0].reason, /^1:37 \/mi is faster than the world record/);
});

const DURATION_CASES = [
  ['2h 18m', '2026-12-01T20:18:00.000Z'],
  ['1h 12min', '2026-12-01T19:12:00.000Z'],
  ['45s', '2026-12-01T18:00:45.000Z'],
  ['3000', '2026-12-01T18:50:00.000Z'],
  // Estimated: 240 s of warm-up, 25 s of work and 90 s of rest, rounded up to minutes.
  ['200h 5m', '2026-12-01T18:06:00.000Z'],
];

for (const [Duration, finishedAt] of DURATION_CASES) {
  test(`finishes a workout of ${Duration} at ${finishedAt}`, async () => {
    const { sessions } = await parseHistory(buildStrongCsv([{ Duration }]));

    assert.equal(sessions[0].finishedAt, finishedAt);
  });
}

for (const [timeZone, startedAt] of [
  ['America/Los_Angeles', '2026-12-02T02:00:00.000Z'],
  ['GMT+05:30', '2026-12-01T12:30:00.000Z'],
]) {
  test(`reads a workout's time as local to ${timeZone}`, async () => {
    const { sessions } = await parseHistory(buildStrongCsv(), { timeZone });

    assert.deepEqual([sessions[0].date, sessions[0].startedAt], ['2026-12-01', startedAt]);
  });
}

test('gives one workout the same records from Strong and from Hevy', async () => {
  const fromStrong = await parseHistory(buildStrongCsv());
  const fromHevy = await parseHistory(buildHevyCsv());

  assert.deepEqual(fromHevy.entries, fromStrong.entries);
});

test('prefers the weight unit in the header to weightUnit', async () => {
  const { setLogs } = await parseHistory(buildStrongCsv(), { weightUnit: 'lb' });

  assert.equal(setLogs[0].loadKg, 80);
});

test('prefers the weight unit in a row to weightUnit', async () => {
  const file =
    'Date;Exercise Name;Set Order;Weight;Weight Unit;Reps\n2026-12-01 18:00;Squat;1;100;lbs;5';

  const { setLogs } = await parseHistory(file, { weightUnit: 'kg' });

  assert.equal(setLogs[0].loadKg, 45.359237);
});

test('asks for the weight unit of a file that states none', async () => {
  const file = buildStrongCsv().replace('Weight (kg)', 'Weight');

  await assert.rejects(parseHistory(file), { code: 'weight_unit_required' });
});

test('reads a distance without a unit as miles when weightUnit is lb', async () => {
  const file = buildStrongCsv([RUN_ROW]).replace('Distance (km)', 'Distance');

  const { runLogs } = await parseHistory(file, { weightUnit: 'lb' });

  assert.equal(runLogs[0].distanceKm, 8.04672);
});

for (const header of [
  'Datum,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.',
  "Date,Nom de l'exercice,Ordre de la série,Poids,Réps",
]) {
  test(`reads the header ${header}`, async () => {
    const { setLogs } = await parseHistory(`${header}\n2026-12-01 18:00,Squat,1,90,3`, {
      weightUnit: 'kg',
    });

    assert.deepEqual([setLogs[0].loadKg, setLogs[0].reps], [90, 3]);
  });
}

test('neither stores nor lists a rest timer row', async () => {
  const file = buildStrongCsv([{}, { ...TIMED_ROW, 'Set Order': 'Rest Timer' }]);

  const { setLogs, skippedRows } = await parseHistory(file);

  assert.deepEqual([setLogs.length, skippedRows.length], [1, 0]);
});

test('keeps the notes of a workout and of an exercise', async () => {
  const file = buildStrongCsv([
    { 'Workout Notes': 'Tired,\r\nbut "fine" 💪' },
    { 'Set Order': 'Note', Notes: 'Wide grip' },
  ]);

  const { sessions } = await parseHistory(file);

  assert.equal(sessions[0].note, 'Tired,\nbut "fine" 💪');
  assert.equal(sessions[0].exerciseSlots[0].note, 'Wide grip');
});

test('links the exercises of a superset', async () => {
  const file = buildHevyCsv([
    { exercise_title: 'Squat (Barbell)' },
    { superset_id: 0 },
    { superset_id: 0, exercise_title: 'Pull Up' },
  ]);

  const { sessions } = await parseHistory(file);

  assert.deepEqual(
    sessions[0].exerciseSlots.map((slot) => slot.supersetId),
    [null, 'slot-1', 'slot-1'],
  );
});

test('continues the 41st set of an exercise in a second slot', async () => {
  const { sessions } = await parseHistory(buildStrongCsv(Array(41).fill({})));

  assert.deepEqual(
    sessions[0].exerciseSlots.map((slot) => slot.sets),
    [40, 1],
  );
});

test('adds up the running rows of a workout to one run', async () => {
  const { runLogs, sessions } = await parseHistory(buildStrongCsv([RUN_ROW, RUN_ROW]));

  assert.deepEqual(
    runLogs.map((run) => [run.distanceKm, run.durationSec]),
    [[10, 3600]],
  );
  assert.deepEqual(sessions, []);
});

test('reads a treadmill at 12:00 per km as a walk', async () => {
  const row = { ...RUN_ROW, 'Exercise Name': 'Treadmill', 'Distance (km)': 2.5 };

  const { activityLogs } = await parseHistory(buildStrongCsv([row]));

  assert.deepEqual([activityLogs[0].type, activityLogs[0].durationMin], ['walk', 30]);
});

test('keeps reps out of a catalog exercise that counts seconds', async () => {
  const { sourceExercises } = await parseHistory(buildStrongCsv([{ 'Exercise Name': 'Plank' }]));

  assert.deepEqual([sourceExercises[0].exerciseId, sourceExercises[0].repUnit], [null, 'rep']);
});

test('matches a custom exercise of the same name', async () => {
  const customExercises = [{ id: 'custom-1', name: 'Tyre flip', repUnit: 'rep' }];

  const { setLogs } = await parseHistory(buildStrongCsv([{ 'Exercise Name': 'Tyre Flip ' }]), {
    customExercises,
  });

  assert.equal(setLogs[0].exerciseId, 'custom-1');
});
