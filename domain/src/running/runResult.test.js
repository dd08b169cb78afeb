import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLoggedRun } from '@kilomile/test/factories/calendar.js';
import { METRIC_UNITS, convertToKm } from '../units/units.js';
import { calculateRunPace } from './runLog.js';
import { compareRunResult, createRunAchievement } from './runResult.js';

for (const [distanceKm, durationSec, expectedOutcome] of [
  [6, 2160, 'onTarget'],
  [6.3, 2200, 'onTarget'],
  [5, 1800, 'shorter'],
  [7, 2520, 'longer'],
  [6, 1980, 'faster'],
  [6, 2340, 'slower'],
]) {
  test(`classifies ${distanceKm} km in ${durationSec} s as ${expectedOutcome} for 6 km in 36 min`, () => {
    const { outcome } = compareRunResult(buildLoggedRun({ distanceKm, durationSec }), METRIC_UNITS);

    assert.equal(outcome, expectedOutcome);
  });
}

for (const [durationSec, repeatSec, expectedOutcome] of [
  [2340, 300, 'onTarget'],
  [2160, 330, 'slower'],
]) {
  test(`classifies 6 km in ${durationSec} s as ${expectedOutcome} by its repeat at ${repeatSec} s per km`, () => {
    const { session, runLog } = buildLoggedRun({ distanceKm: 6, durationSec });
    const paceRange = { minSec: 289, maxSec: 312 };
    const steps = [{ kind: 'work', distanceKm: 1, durationSec: repeatSec, paceRange }];
    const run = { session, runLog: { ...runLog, recording: { steps } } };

    assert.equal(compareRunResult(run, METRIC_UNITS).outcome, expectedOutcome);
  });
}

test('classifies a tempo run that is 4% slower than planned as slower', () => {
  const { session, runLog } = buildLoggedRun({ distanceKm: 6, durationSec: 2246 });
  const run = { session, runLog: { ...runLog, focus: 'tempo' } };

  assert.equal(compareRunResult(run, METRIC_UNITS).outcome, 'slower');
});

test('compares a time trial that was logged alone with the trial step', () => {
  const { session, runLog } = buildLoggedRun({ distanceKm: 3, durationSec: 850 });
  const steps = [{ kind: 'work', zone: 5, durationSec: 858, paceSecPerKm: 286 }];
  const trial = {
    ...session,
    workoutType: 'timeTrial',
    runTarget: { ...session.runTarget, steps },
  };

  assert.equal(compareRunResult({ session: trial, runLog }, METRIC_UNITS).outcome, 'onTarget');
});

test('compares distance, time and pace with the target', () => {
  const run = buildLoggedRun({ distanceKm: 4.5, durationSec: 1350 });

  assert.deepEqual(compareRunResult(run, METRIC_UNITS).measures, [
    { label: 'Distance', actual: '4.5 km', target: '6 km', ratio: 0.75 },
    { label: 'Time', actual: '22:30', target: '36:00', ratio: 0.625 },
    { label: 'Pace', actual: '5:00 /km', target: '6:00 /km', ratio: 1.2 },
  ]);
});

test('has no comparison for an unplanned run', () => {
  assert.equal(compareRunResult(buildLoggedRun({ weekId: null }), METRIC_UNITS), null);
});

for (const distanceKm of [null, NaN, 0]) {
  test(`has no pace for a distance of ${distanceKm}`, () => {
    assert.equal(calculateRunPace({ distanceKm, durationSec: 1500 }), null);
  });
}

test('describes an achievement in the athlete’s unit', () => {
  const run = buildLoggedRun({ distanceKm: convertToKm(5, 'mi'), durationSec: 3000 });

  assert.deepEqual(createRunAchievement(run, { distanceUnit: 'mi' }).stats, [
    { value: '5', label: 'miles' },
    { value: '50:00', label: 'time' },
    { value: '10:00', label: 'per mile' },
  ]);
});

for (const [distanceKm, durationSec, expectedTitle] of [
  [6, 2100, '1:10 under your target'],
  [6, 2170, 'Right on your target'],
  [6, 2200, '0:30 over your target'],
  [3, 1000, 'Shorter than planned'],
]) {
  test(`describes ${distanceKm} km in ${durationSec} s of a 6 km race for 2170 s as "${expectedTitle}"`, () => {
    const { session, runLog } = buildLoggedRun({ distanceKm, durationSec });
    const runTarget = { ...session.runTarget, steps: [{ durationSec: 2170 }] };
    const race = { ...session, focus: 'race', runTarget };

    assert.equal(compareRunResult({ session: race, runLog }, METRIC_UNITS).title, expectedTitle);
  });
}

test('labels a walk’s achievement as a walk', () => {
  const { session, runLog } = buildLoggedRun({ distanceKm: 2, durationSec: 1200 });
  const walk = { session, runLog: { ...runLog, workoutType: 'walk' } };

  assert.equal(createRunAchievement(walk, METRIC_UNITS).label, 'Walk');
});
