import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  activityLogSchema,
  customExerciseSchema,
  runLogSchema,
  sessionSchema,
  setLogSchema,
  validateInput,
} from '@kilomile/domain';
import { buildHevyCsv } from '@kilomile/test/factories/historyFiles.js';
import { parseHistory, pickFields } from '@kilomile/test/server/parseHistory.js';
import fc from 'fast-check';
import { planImport } from '../planImport.js';

const RUN_OPTIONS = { seed: 20_261_201, numRuns: 150 };

const anyText = fc.string({ unit: 'binary', maxLength: 600, size: 'medium' });

const VALID_FIELDS = {
  title: anyText,
  description: anyText,
  exercise_notes: anyText,
  start_time: fc.constantFrom('1 Dec 2026, 07:00', '1 Dec 2026, 18:00', '29 Feb 2024, 23:59'),
  exercise_title: fc.constantFrom('Squat (Barbell)', 'Pull Up (Assisted)', 'Plank', 'Tyre flip'),
  superset_id: fc.constantFrom('', 0, 1),
  set_type: fc.constantFrom('normal', 'warmup', 'dropset', 'failure'),
  weight_kg: fc.integer({ min: 0, max: 400 }).map((halfKg) => halfKg / 2),
  reps: fc.integer({ min: 1, max: 50 }),
  rpe: fc.constantFrom('', 6, 7.5, 10),
};

const anyNumber = fc.oneof(fc.constant(''), fc.nat(12), fc.nat(4000), fc.double(), anyText);

const validRows = fc.array(fc.record(VALID_FIELDS), { minLength: 1, maxLength: 60, size: 'max' });

// The first row is valid, so that the file is not refused as a whole.
const anyRows = fc
  .array(
    fc.record(
      {
        ...VALID_FIELDS,
        end_time: fc.oneof(VALID_FIELDS.start_time, anyText),
        exercise_title: fc.oneof(
          VALID_FIELDS.exercise_title,
          fc.constantFrom('Running', 'Cycling', 'Treadmill'),
          anyText,
        ),
        weight_kg: anyNumber,
        reps: fc.oneof(fc.constant(''), anyNumber),
        distance_km: anyNumber,
        duration_seconds: anyNumber,
        rpe: anyNumber,
      },
      { requiredKeys: ['exercise_title', 'reps'] },
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((rows) => [{}, ...rows]);

function assertProperty(rowsArbitrary, checkHistory) {
  const property = fc.asyncProperty(rowsArbitrary, async (rows) =>
    checkHistory(await parseHistory(buildHevyCsv(rows)), rows),
  );
  return fc.assert(property, RUN_OPTIONS);
}

function validateAll(schema, values) {
  values.forEach((value) => validateInput(schema, pickFields(value, schema.fields)));
}

test('stores every valid row as one set with its load and reps', () =>
  assertProperty(validRows, ({ setLogs }, rows) => {
    assert.deepEqual(
      setLogs.map(({ loadKg, reps }) => `${Math.abs(loadKg)} × ${reps}`).sort(),
      rows.map((row) => `${row.weight_kg} × ${row.reps}`).sort(),
    );
  }));

test('builds only records that the operations accept', () =>
  assertProperty(anyRows, (history) => {
    const customExercises = history.sourceExercises.map((exercise) => exercise.customExercise);
    validateAll(sessionSchema, history.sessions);
    validateAll(setLogSchema, history.setLogs);
    validateAll(runLogSchema, history.runLogs);
    validateAll(activityLogSchema, history.activityLogs);
    validateAll(customExerciseSchema, customExercises.filter(Boolean));
  }));

test('gives no two records one id', () =>
  assertProperty(anyRows, ({ sessions, setLogs, runLogs, activityLogs }) => {
    const ids = [...sessions, ...setLogs, ...runLogs, ...activityLogs].map(({ id }) => id);
    assert.equal(new Set(ids).size, ids.length);
  }));

test('adds nothing from a file whose events are stored', () =>
  assertProperty(anyRows, (history) => {
    const storedEvents = history.entries.map(({ event }) => ({ ...event }));
    assert.deepEqual(planImport(history, storedEvents).entries, []);
  }));
