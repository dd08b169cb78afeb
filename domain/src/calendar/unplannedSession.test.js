import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, THRESHOLD_PACE_SEC_PER_KM } from '@kilomile/test/factories/calendar.js';
import { sessionSchema } from '../sessions/sessionSchemas.js';
import { validateInput } from '../validation/validateInput.js';
import { createUnplannedSession } from './unplannedSession.js';

for (const [focus, durationMin] of [
  ['tempo', 10],
  ['tempo', 240],
  ['interval', 10],
  ['interval', 240],
  ['long', 240],
]) {
  test(`creates a valid session for an added ${focus} run of ${durationMin} minutes`, () => {
    const session = createUnplannedSession({
      id: 'run',
      date: DATES.monday,
      focus,
      durationMin,
      thresholdPaceSecPerKm: THRESHOLD_PACE_SEC_PER_KM,
    });

    assert.doesNotThrow(() => validateInput(sessionSchema, session));
  });
}
