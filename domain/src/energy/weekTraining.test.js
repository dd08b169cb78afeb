import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { createRunLog } from '../sessions/logs.js';
import { createSession } from '../sessions/sessions.js';
import { measureWeekLoad } from './weekTraining.js';

const WEEK = { id: TODAY, startDate: TODAY, firstDate: TODAY, phase: null };
const WEDNESDAY_RUN = createSession({
  id: 'planned',
  weekId: TODAY,
  date: '2027-01-06',
  focus: 'easy',
  runTarget: { distanceKm: 8, steps: [] },
});

function measureRunKm(unplannedDate) {
  const runLogs = [createRunLog({ id: 'run', date: unplannedDate, focus: 'easy', distanceKm: 7 })];
  return measureWeekLoad({ sessions: [WEDNESDAY_RUN], runLogs }, { week: WEEK }).runKm;
}

test('counts a missed run that was made up once', () => {
  assert.equal(measureRunKm('2027-01-07'), 7);
});

test('counts a planned run that follows an unplanned one', () => {
  assert.equal(measureRunKm('2027-01-05'), 15);
});

test('counts a planned run once when it was logged as unplanned on its day', () => {
  assert.equal(measureRunKm('2027-01-06'), 7);
});
