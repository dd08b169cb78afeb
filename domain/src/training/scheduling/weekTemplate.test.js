import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { countWeeklySessions } from './weekTemplate.js';

for (const [description, availableDays, expectedCounts] of [
  ['three days apart', [0, 2, 5], { liftCount: 2, runCount: 1 }],
  ['three days in a row', [0, 1, 2], { liftCount: 1, runCount: 2 }],
]) {
  test(`counts ${expectedCounts.liftCount} of ${description} as lifting days`, () => {
    assert.deepEqual(countWeeklySessions(buildProfile({ availableDays })), expectedCounts);
  });
}
