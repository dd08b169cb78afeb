import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import {
  applyOperation,
  buildPlan,
  buildPlanRecords,
  readWeekPlan,
  submitCheckIns,
} from '@kilomile/test/factories/plans.js';
import { changeProfile, findSession, submitCheckIn } from '@kilomile/test/factories/planEvents.js';
import { advancePlan, overrideWeek } from '../../index.js';

const WEEK_ID = '2027-01-04';
const NEXT_WEEK_ID = '2027-01-11';
const THURSDAY_RACE = { distance: 'halfMarathon', date: '2027-01-07' };
const SUMMER_RACE = { distance: 'tenK', date: '2027-06-06' };

function listFocuses(records, weekId) {
  return readWeekPlan(records, weekId).sessions.map((session) => session.focus);
}

function logRun(records, focus, paceRatio = 1) {
  const session = findSession(records, WEEK_ID, focus);
  return applyOperation(records, 'logRun', {
    session,
    date: session.date,
    finishedAt: NOW,
    actualKm: session.runTarget.distanceKm,
    actualSec: session.runTarget.durationMin * 60 * paceRatio,
    effort: 7,
  });
}

function replaceFinishedRace(raceGoal) {
  const records = logRun(buildPlanRecords({ raceGoal: THURSDAY_RACE }), 'race');
  return changeProfile(records, '2027-01-07', { raceGoal });
}

function advanceToRecoveryWeek() {
  const records = buildPlanRecords({ availableDays: [0, 2, 5], raceGoal: THURSDAY_RACE });
  return advancePlan(records, NEXT_WEEK_ID);
}

test('keeps the rest days after a finished race when its goal is removed', () => {
  assert.equal(listFocuses(replaceFinishedRace(null), WEEK_ID).at(-1), 'race');
});

test('keeps the recovery week of a finished race when the next race is set', () => {
  assert.equal(replaceFinishedRace(SUMMER_RACE).week[NEXT_WEEK_ID].phase, 'recovery');
});

test('trains for the next race after the recovery week', () => {
  const records = advancePlan(replaceFinishedRace(SUMMER_RACE), NEXT_WEEK_ID);

  assert.equal(records.week['2027-01-18'].phase, 'base');
});

test('moves a missed race day to the new date of the race', () => {
  const records = changeProfile(buildPlanRecords({ raceGoal: THURSDAY_RACE }), '2027-01-08', {
    raceGoal: { ...THURSDAY_RACE, date: '2027-01-10' },
  });

  assert.equal(findSession(records, WEEK_ID, 'race').date, '2027-01-10');
});

test('gives three balanced days a second run when a race is set', () => {
  const records = changeProfile(buildPlanRecords({ availableDays: [0, 2, 5] }), WEEK_ID, {
    raceGoal: SUMMER_RACE,
  });

  assert.deepEqual(listFocuses(records, WEEK_ID), ['full', 'tempo', 'long']);
});

test('returns three balanced days to two lifts after the recovery week of a race', () => {
  assert.deepEqual(listFocuses(advanceToRecoveryWeek(), '2027-01-18'), ['full', 'full', 'long']);
});

test('gives the end of the race as the reason for the usual mix', () => {
  const { adjustments } = advanceToRecoveryWeek().week['2027-01-18'];

  assert.equal(adjustments.at(-1).reason, 'raceOver');
});

test('keeps the usual mix after the check-in of the recovery week', () => {
  const records = submitCheckIn(advanceToRecoveryWeek(), {
    weekId: NEXT_WEEK_ID,
    today: '2027-01-17',
  });

  assert.deepEqual(listFocuses(records, '2027-01-18'), ['full', 'full', 'long']);
});

test('ignores a past race in a first week', () => {
  const raceGoal = { distance: 'tenK', date: '2026-11-01' };

  const { sessions } = buildPlan({ availableDays: [0, 2, 5], raceGoal });

  assert.deepEqual(
    sessions.map(({ focus }) => focus),
    ['full', 'full', 'long'],
  );
});

test('plans an 18-minute run on an extra day of an athlete who usually only lifts', () => {
  const records = overrideWeek(buildPlanRecords({ availableDays: [2] }), {
    weekId: WEEK_ID,
    override: { availableDays: [2, 6] },
    today: WEEK_ID,
  });

  assert.equal(findSession(records, WEEK_ID, 'long').runTarget.durationMin, 18);
});

test('does not return to run/walk when only the running level rises', () => {
  const beginnerPlan = buildPlan({ runLevel: 'beginner', weeklyRunKm: 0, longestRunKm: 0 });
  const plan = submitCheckIns(beginnerPlan, Array(9).fill({}));
  const profile = { ...plan.profile, runLevel: 'intermediate' };

  assert.equal(submitCheckIns({ ...plan, profile }, [{}]).week.runWalkStage, null);
});

test('does not recalibrate a calculator result from the runs before it', () => {
  const loggedRecords = logRun(buildPlanRecords(), 'tempo', 0.9);
  const records = changeProfile(loggedRecords, '2027-01-10', { fiveKSeconds: 1350 });

  assert.equal(submitCheckIn(records).week[NEXT_WEEK_ID].thresholdPaceSecPerKm, 286);
});
