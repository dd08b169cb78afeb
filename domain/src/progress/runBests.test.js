import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRunBests } from './runBests.js';

const TEN_K = { distanceKm: 10, durationSec: 3000 };

for (const [fiveKSec, expectedTitles] of [
  [1440, ['5K', '10K']],
  [1800, ['10K']],
]) {
  test(`lists ${expectedTitles.join(' and ')} for a 5K of ${fiveKSec} s and a 10K of 3000 s`, () => {
    const recordRuns = { fiveK: { distanceKm: 5, durationSec: fiveKSec }, tenK: TEN_K };

    assert.deepEqual(
      listRunBests(recordRuns, 'km').map((best) => best.title),
      expectedTitles,
    );
  });
}
