import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRunLog } from '../sessions/logs.js';
import { getDefaultWorkoutType } from '../sessions/workoutTypes.js';
import { calibrateThresholdPace } from './paceCalibration.js';
import { createTimedRunTarget } from './runSteps.js';

const THRESHOLD_PACE = 318;

/** `paceRatio` is the logged pace divided by the planned average pace. */
function buildLoggedRun({
  focus,
  workoutType = getDefaultWorkoutType(focus),
  paceRatio,
  ...fields
}) {
  const runner = { thresholdPaceSecPerKm: THRESHOLD_PACE };
  const runTarget = createTimedRunTarget(workoutType, { durationMin: 40, runner });
  const result = { distanceKm: runTarget.distanceKm, durationSec: 2400 * paceRatio };
  return { runTarget, runLog: createRunLog({ focus, workoutType, ...result, ...fields }) };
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
  ['an assumed tempo run', { focus: 'tempo', paceRatio: 0.9, isAssumed: true }, 318],
  ['a time trial 10% faster', { focus: 'interval', workoutType: 'timeTrial', paceRatio: 0.9 }, 287],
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
  const runLog = { ...run.runLog, distanceKm: run.runLog.distanceKm / 2 };

  assert.equal(calibrateThresholdPace(THRESHOLD_PACE, [{ ...run, runLog }]), THRESHOLD_PACE);
});

test('moves the threshold by more than 3% after a 5K race in 23:00', () => {
  const runLog = createRunLog({ focus: 'race', distanceKm: 5, durationSec: 1380 });

  assert.equal(calibrateThresholdPace(THRESHOLD_PACE, [{ runLog }]), 292);
});

// The planned work is 15 minutes at 322.8 s/km, and the whole run is logged at its planned average.
for (const [description, { workKm, workSec, measuredShare }, expectedPace] of [
  ['was 2.7% faster', { workKm: 2.866, workSec: 900, measuredShare: 1 }, 310],
  ['was faster but cut to a third', { workKm: 1, workSec: 290, measuredShare: 1 }, 318],
  [
    'was faster by a GPS that the athlete corrected',
    { workKm: 3.1, workSec: 900, measuredShare: 1.1 },
    318,
  ],
]) {
  test(`sets the threshold to ${expectedPace} s/km when the recorded work ${description}`, () => {
    const run = buildLoggedRun({ focus: 'tempo', paceRatio: 1, effort: 7 });
    const recording = {
      measuredKm: run.runLog.distanceKm * measuredShare,
      steps: [{ kind: 'work', distanceKm: workKm, durationSec: workSec }],
    };

    assert.equal(
      calibrateThresholdPace(THRESHOLD_PACE, [{ ...run, runLog: { ...run.runLog, recording } }]),
      expectedPace,
    );
  });
}
