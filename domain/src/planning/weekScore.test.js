import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUnplannedRun } from '@kilomile/test/factories/ownTraining.js';
import { sumTrainingKm } from '@kilomile/test/factories/plans.js';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { isCheckInDue } from './checkIn.js';

function checkInWithout(athlete, missedFocuses, answers) {
  const doneSessions = athlete
    .getPlan(1)
    .sessions.filter(({ focus }) => !missedFocuses.includes(focus));
  athlete.submitCheckIn(1, { completedSessionIds: doneSessions.map(({ id }) => id), ...answers });
}

function getBaselines(athlete) {
  const { liftVolumeFactor, runKm } = athlete.getPlan(2).week.trainingState;
  return [liftVolumeFactor, runKm];
}

for (const [missedFocuses, effort, expected] of [
  [[], 7, [1.05, 21]],
  [[], 8, [1, 20]],
  [[], 9, [0.9, 18]],
  [['upper'], 6, [1, 21]],
  [['easy'], 6, [1.05, 20]],
  [['upper', 'easy'], 6, [1, 20]],
  [['upper', 'lower', 'full'], 6, [0.9, 18]],
]) {
  test(`gives a set factor of ${expected[0]} and ${expected[1]} km at effort ${effort} without [${missedFocuses}]`, () => {
    const athlete = createAthlete();

    checkInWithout(athlete, missedFocuses, { effort });

    assert.deepEqual(getBaselines(athlete), expected);
  });
}

test('scores the week again when a run is made up on the day after the check-in', () => {
  const athlete = createAthlete();
  checkInWithout(athlete, ['easy'], { date: getPlanDate(1, 'Sat') });

  athlete.openApp(getPlanDate(1, 'Sun'));
  athlete.logSessions([athlete.findSession(1, 'easy')], { date: athlete.today });

  assert.equal(sumTrainingKm(athlete.getPlan(2)), 21);
});

function createAthleteWithMadeUpRun(skippedFocuses) {
  const athlete = createAthlete();
  for (const focus of skippedFocuses)
    athlete.sendOperation('skipSession', { sessionId: athlete.findSession(1, focus).id });
  athlete.sendOperation('saveRunLog', buildUnplannedRun({ date: getPlanDate(1, 'Sun') }));
  return athlete;
}

test('lets an unplanned run stand in for a skipped one', () => {
  const athlete = createAthleteWithMadeUpRun(['easy']);

  checkInWithout(athlete, ['easy']);

  assert.deepEqual(getBaselines(athlete), [1.05, 21]);
});

test('lets one unplanned run stand in for only one of two skipped runs', () => {
  const athlete = createAthleteWithMadeUpRun(['easy', 'long']);

  checkInWithout(athlete, ['easy', 'long']);

  assert.deepEqual(getBaselines(athlete), [1.05, 20]);
});

test('does not let a run of under half its distance stand in for the long run', () => {
  const athlete = createAthlete();
  const shortRun = buildUnplannedRun({
    date: getPlanDate(1, 'Sun'),
    distanceKm: 3,
    durationSec: 1200,
  });
  athlete.sendOperation('saveRunLog', shortRun);

  checkInWithout(athlete, ['long']);

  assert.deepEqual(getBaselines(athlete), [1.05, 20]);
});

test('holds lifting after workouts with one set of each exercise', () => {
  const athlete = createAthlete();

  athlete.completeWeek(1, {}, { listSets: ({ reps, loadKg }) => [{ reps, loadKg }] });

  assert.deepEqual(getBaselines(athlete), [1, 21]);
});

test('logs a made-up run once when the skipped one is also marked done', () => {
  const athlete = createAthleteWithMadeUpRun(['easy']);

  athlete.submitCheckIn(1);

  assert.equal(Object.keys(athlete.records.runLog).length, 3);
});

function createAthleteIllUntilSaturday() {
  const athlete = createAthlete();
  athlete.logSessions(athlete.getPlan(1).sessions.slice(0, 1));
  athlete.openApp(getPlanDate(1, 'Tue'));
  athlete.overrideWeek(1, { isIll: true });
  athlete.openApp(getPlanDate(1, 'Sat'));
  athlete.overrideWeek(1, null);
  return athlete;
}

test('keeps the long run when an illness ends on its day', () => {
  assert.equal(createAthleteIllUntilSaturday().findSession(1, 'long').date, '2027-01-09');
});

test('holds after a week with an illness that ended on Saturday', () => {
  const athlete = createAthleteIllUntilSaturday();

  athlete.submitCheckIn(1);

  assert.deepEqual(getBaselines(athlete), [1, 20]);
});

test('asks for no check-in on the Saturday on which the plan was bought', () => {
  const athlete = createAthlete({ today: getPlanDate(1, 'Sat') });

  assert.equal(isCheckInDue({ ...athlete.getPlan(1), today: athlete.today }), false);
});

test('applies the check-in of a midweek start to the full week', () => {
  const athlete = createAthlete({ today: getPlanDate(1, 'Fri') });

  athlete.submitCheckIn(1);

  assert.equal(sumTrainingKm(athlete.getPlan(2)), 21);
});

test('holds the usual volume after a race week at effort 10', () => {
  const athlete = createAthlete({ raceGoal: { distance: 'tenK', date: getPlanDate(1, 'Sun') } });

  athlete.submitCheckIn(1, { effort: 10 });

  assert.deepEqual(getBaselines(athlete), [1, 20]);
});
