import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, THRESHOLD_PACE_SEC_PER_KM } from '@kilomile/test/factories/calendar.js';
import { validateInput } from '../../validation/validateInput.js';
import { sessionSchema } from '../sessionSchemas.js';
import { createSessionForRunLog } from './unplannedSession.js';

for (const [focus, actualSec] of [
  ['tempo', 60],
  ['tempo', 86_400],
  ['interval', 60],
  ['interval', 86_400],
  ['long', 86_400],
]) {
  test(`creates a valid session for an unplanned ${focus} run of ${actualSec} s`, () => {
    const session = createSessionForRunLog({
      id: 'run',
      date: DATES.monday,
      focus,
      actualSec,
      thresholdPaceSecPerKm: THRESHOLD_PACE_SEC_PER_KM,
    });

    assert.doesNotThrow(() => validateInput(sessionSchema, session));
  });
}
