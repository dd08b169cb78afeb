import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlan, submitCheckIns, sumTrainingKm } from '@kilomile/test/factories/plans.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { canRestartLighter } from './restart.js';

const listGoodWeeks = (length) => Array.from({ length }, () => ({}));
const listReasons = ({ week }) => week.reductions.map(({ reason }) => reason);

test('makes the week after five build weeks 30% lighter than the earned 25.5 km', () => {
  assertBetween(sumTrainingKm(submitCheckIns(buildPlan(), listGoodWeeks(5))), 17.6, 18.1);
});

test('skips the lighter week when the athlete switches it off', () => {
  const plan = submitCheckIns(buildPlan(), [...listGoodWeeks(4), { takesLighterWeek: false }]);

  assert.deepEqual(listReasons(plan), []);
});

test('resumes from the earned distance after a lighter week', () => {
  assertBetween(sumTrainingKm(submitCheckIns(buildPlan(), listGoodWeeks(6))), 25.3, 27.1);
});

test('does not count weeks without training as build weeks', () => {
  const athlete = createAthlete();

  [2, 3, 4, 5].map((weekNumber) => getPlanDate(weekNumber)).forEach(athlete.openApp);
  athlete.submitCheckIn(5);

  assert.deepEqual(listReasons(athlete.getPlan(6)), []);
});

function isRestartOffered({ records }, weekNumber) {
  return canRestartLighter({
    week: records.week[getPlanDate(weekNumber)],
    sessions: Object.values(records.session),
    runLogs: Object.values(records.runLog),
  });
}

function createAthleteBackOnSunday() {
  const athlete = createAthlete();
  athlete.completeWeek(1);
  athlete.openApp(getPlanDate(6, 'Sun'));
  athlete.openApp(getPlanDate(7, 'Mon'));
  return athlete;
}

test('still offers a lighter restart on the Monday after a return on Sunday', () => {
  assert.equal(isRestartOffered(createAthleteBackOnSunday(), 7), true);
});

test('ends the offer of a lighter restart with the first session back', () => {
  const athlete = createAthleteBackOnSunday();

  athlete.logSessions(athlete.getPlan(7).sessions.slice(0, 1));

  assert.equal(isRestartOffered(athlete, 7), false);
});

test('keeps a lighter restart when the due check-in is submitted after it', () => {
  const athlete = createAthleteBackOnSunday();
  athlete.restartLighter();

  athlete.submitCheckIn(6, { date: athlete.today });

  assert.deepEqual(listReasons(athlete.getPlan(7)), ['restart']);
});

test('does not treat a draft as a return while the week before it has only begun', () => {
  assert.equal(createAthlete().getPlan(2).week.trainingState.isReturning, false);
});

test('offers a lighter restart after a week marked as ill', () => {
  const athlete = createAthlete();
  athlete.overrideWeek(1, { isIll: true });

  athlete.openApp(getPlanDate(2));

  assert.equal(isRestartOffered(athlete, 2), true);
});

const createRacer = () =>
  createAthlete({ raceGoal: { distance: 'halfMarathon', date: getPlanDate(1, 'Sun') } });

test('plans no recovery after a skipped race', () => {
  const athlete = createRacer();

  athlete.sendOperation('skipSession', { sessionId: athlete.findSession(1, 'race').id });

  assert.deepEqual(listReasons(athlete.getPlan(2)), []);
});

test('keeps the recovery of a finished race when its goal is removed', () => {
  const athlete = createRacer();
  athlete.completeWeek(1);

  athlete.updateProfile({ raceGoal: null });

  assert.deepEqual(listReasons(athlete.getPlan(2)), ['recovery']);
});

test('plans no heavy leg work in race week after Monday', () => {
  const laterSessions = createRacer()
    .getPlan(1)
    .sessions.filter(({ date }) => date > '2027-01-04');

  assert.deepEqual(
    laterSessions.filter(({ focus }) => ['lower', 'full'].includes(focus)),
    [],
  );
});
