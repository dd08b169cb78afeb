import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calibrateThresholdPace } from './paceCalibration.js';
import { createTimedRunTarget } from './runSteps.js';

const THRESHOLD_PACE = 318;

/** `paceRatio` is the logged pace divided by the planned average pace. */
function buildLoggedRun({ focus, paceRatio, effort }) {
  const target = createTimedRunTarget({
    focus,
    durationMin: 40,
    thresholdPaceSecPerKm: THRESHOLD_PACE,
  });
  return {
    focus,
    effort,
    runTarget: { ...target, actualKm: target.distanceKm, actualSec: 2400 * paceRatio },
  };
}

for (const [description, run, expectedPace] of [
  ['a tempo run as prescribed', { focus: 'tempo', paceRatio: 1, effort: 7 }, 318],
  ['a tempo run 2.5% faster', { focus: 'tempo', paceRatio: 0.975, effort: 7 }, 311],
  ['a tempo run 10% faster', { focus: 'tempo', paceRatio: 0.9, effort: 7 }, 309],
  ['a tempo run 10% slower', { focus: 'tempo', paceRatio: 1.1, effort: 7 }, 327],
  ['an easy run as prescribed', { focus: 'easy', paceRatio: 1, effort: 3 }, 318],
  ['a slow easy run that felt easy', { focus: 'easy', paceRatio: 1.2, effort: 3 }, 318],
  ['a slow easy run that felt hard', { focus: 'easy', paceRatio: 1.2, effort: 6 }, 327],
  ['a fast long run that felt easy', { focus: 'long', paceRatio: 0.85, effort: 4 }, 309],
  ['a fast long run that felt hard', { focus: 'long', paceRatio: 0.85, effort: 7 }, 318],
  ['fast intervals', { focus: 'interval', paceRatio: 0.85, effort: 8 }, 318],
]) {
  test(`sets the threshold to ${expectedPace} s/km after ${description}`, () => {
    assert.equal(calibrateThresholdPace(THRESHOLD_PACE, [buildLoggedRun(run)]), expectedPace);
  });
}

test('never slows the threshold beyond that of a 75-minute 5 km', () => {
  const run = buildLoggedRun({ focus: 'tempo', paceRatio: 1.1, effort: 7 });

  assert.equal(calibrateThresholdPace(950, [run]), 954);
});

test('ignores a tempo run that was cut to half its distance', () => {
  const run = buildLoggedRun({ focus: 'tempo', paceRatio: 0.45, effort: 7 });
  const runTarget = { ...run.runTarget, actualKm: run.runTarget.distanceKm / 2 };

  assert.equal(calibrateThresholdPace(THRESHOLD_PACE, [{ ...run, runTarget }]), THRESHOLD_PACE);
});
