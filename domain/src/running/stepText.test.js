import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DATES,
  THRESHOLD_PACE_SEC_PER_KM,
  buildDatedSession,
} from '@kilomile/test/factories/calendar.js';
import { createRaceTarget, planRace } from './raceDemands.js';
import { describeRunSteps } from './stepText.js';

const SETTINGS = { thresholdPaceSecPerKm: THRESHOLD_PACE_SEC_PER_KM, distanceUnit: 'km' };

test('gives each step of an interval run its effort and pace range', () => {
  const run = buildDatedSession('interval', DATES.monday, { durationMin: 43 });

  assert.deepEqual(describeRunSteps(run, SETTINGS), [
    { zone: 2, title: 'Warm up', detail: '15 min, easy enough to talk', paceRange: '6:01–6:48' },
    { zone: 5, title: '4 × 3 min fast', detail: 'Hard, a word at a time', paceRange: '4:49–5:12' },
    {
      zone: 1,
      title: '2 min jog between',
      detail: 'Slow and relaxed',
      paceRange: '6:48–7:34',
    },
    {
      zone: 1,
      title: 'Cool down',
      detail: '10 min, slow and relaxed',
      paceRange: '6:48–7:34',
    },
  ]);
});

test('gives a walking step no pace range', () => {
  const run = buildDatedSession('easy', DATES.monday, { runWalkStage: 0 });

  assert.deepEqual(describeRunSteps(run, SETTINGS)[0], {
    zone: null,
    title: 'Warm up',
    detail: '5 min, brisk walk',
    paceRange: null,
  });
});

test('lists the shorter last repeat of a run/walk', () => {
  const run = buildDatedSession('easy', DATES.monday, { durationMin: 31, runWalkStage: 4 });

  assert.equal(describeRunSteps(run, SETTINGS)[1].title, '2 × 8 min + 4 min easy');
});

test('paces a race by its predicted finish', () => {
  const race = {
    focus: 'race',
    runTarget: createRaceTarget(planRace({ distance: 'fiveK' }, THRESHOLD_PACE_SEC_PER_KM)),
  };

  assert.equal(describeRunSteps(race, SETTINGS)[0].paceRange, '4:57–5:06');
});

test('writes a minute and a half as 90 s', () => {
  const run = buildDatedSession('easy', DATES.monday, { runWalkStage: 1 });

  assert.equal(describeRunSteps(run, SETTINGS)[2].title, '90 s walk between');
});
