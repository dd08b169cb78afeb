import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { buildActivityPlan } from '@kilomile/test/factories/ownTraining.js';
import { listSlots, sumTrainingKm } from '@kilomile/test/factories/plans.js';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { listWeekChangeProblems, listWeekProblems } from '@kilomile/test/simulation/planChecks.js';
import { createUnplannedSession, listMoveOptions } from '../calendar/index.js';
import { BODY_AREAS } from '../profile/profileOptions.js';
import { isCheckInDue } from './checkIn.js';
import { proposeRearrangement } from './rearrangement.js';

const SEVERE_PAIN = { jointPain: 9, painArea: 'hip' };
const KNEE_PAIN = { jointPain: 6, painArea: 'knee' };

function listPrescriptions({ sessions }) {
  return sessions
    .map(({ order, focus, exerciseSlots, runTarget }) => ({
      order,
      focus,
      exerciseSlots,
      runTarget,
    }))
    .sort((first, second) => first.order - second.order);
}

function moveSession(athlete, session, date) {
  athlete.sendOperation('moveSessions', { moves: [{ sessionId: session.id, date }] });
}

test('progresses a 16 km long run that was moved to a rest day before the check-in', () => {
  const athlete = createAthlete({ weeklyRunKm: 32, longestRunKm: 16, minutesByDay: { 5: 150 } });
  const longRun = athlete.findSession(2, 'long');
  moveSession(athlete, longRun, getPlanDate(2, 'Sun'));

  athlete.completeWeek(1);

  const { date, runTarget } = athlete.findSession(2, 'long');
  assert.equal(date, '2027-01-17');
  assertBetween(runTarget.distanceKm / longRun.runTarget.distanceKm, 1.03, 1.07);
});

test('cuts the usual 20 km to 16 km for wrist pain after a short travel week', () => {
  const athlete = createAthlete();
  athlete.overrideWeek(1, { availableDays: [1, 3], minutesPerDay: 30 });

  athlete.completeWeek(1, { jointPain: 5, painArea: 'wrist' });

  assert.equal(sumTrainingKm(athlete.getPlan(2)), 16);
});

test('rearranges the same sessions after a late check-in with knee pain as after a timely one', () => {
  const [timelyAthlete, athlete] = [createAthlete(), createAthlete()];
  timelyAthlete.submitCheckIn(1, KNEE_PAIN);
  athlete.submitCheckIn(1, { ...KNEE_PAIN, date: getPlanDate(2, 'Tue') });

  const { moves } = proposeRearrangement({
    ...athlete.getPlan(2),
    today: athlete.today,
    usesRestDays: true,
  });
  athlete.sendOperation('moveSessions', { moves });

  assert.deepEqual(
    listPrescriptions(athlete.getPlan(2)),
    listPrescriptions(timelyAthlete.getPlan(2)),
  );
});

test('has the same missed sessions after a late check-in that pauses running as after a timely one', () => {
  const [timelyAthlete, athlete] = [createAthlete(), createAthlete()];
  timelyAthlete.submitCheckIn(1, SEVERE_PAIN);

  athlete.submitCheckIn(1, { ...SEVERE_PAIN, date: getPlanDate(2, 'Wed') });

  assert.deepEqual(
    listPrescriptions(athlete.getPlan(2)),
    listPrescriptions(timelyAthlete.getPlan(2)),
  );
});

test('asks for no check-in before Sunday while running is paused', () => {
  const athlete = createAthlete();

  athlete.submitCheckIn(1, SEVERE_PAIN);

  assert.equal(isCheckInDue({ ...athlete.getPlan(2), today: getPlanDate(2, 'Sat') }), false);
});

test('applies knee pain to a skipped leg day that is put back', () => {
  const [timelyAthlete, athlete] = [createAthlete(), createAthlete()];
  const sessionId = athlete.findSession(2, 'lower').id;
  athlete.sendOperation('skipSession', { sessionId });
  timelyAthlete.submitCheckIn(1, KNEE_PAIN);
  athlete.submitCheckIn(1, KNEE_PAIN);

  athlete.sendOperation('unskipSession', { sessionId });

  assert.deepEqual(
    listPrescriptions(athlete.getPlan(2)),
    listPrescriptions(timelyAthlete.getPlan(2)),
  );
});

function createAthleteAwayFromThursday() {
  const athlete = createAthlete({ availableDays: [0, 1, 2, 5] });
  athlete.completeWeek(1);
  athlete.openApp(getPlanDate(2, 'Thu'));
  athlete.overrideWeek(2, { availableDays: [3, 4, 5], equipment: [] });
  return athlete;
}

test('fills Thursday to Saturday when they are chosen on Thursday', () => {
  const dates = createAthleteAwayFromThursday()
    .getPlan(2)
    .sessions.map(({ date }) => date);

  assert.deepEqual(dates.slice(-3), ['2027-01-14', '2027-01-15', '2027-01-16']);
});

test('lists true Week changes after an override from Thursday', () => {
  const { getPlan } = createAthleteAwayFromThursday();

  assert.deepEqual(listWeekChangeProblems(getPlan(1), getPlan(2)), []);
});

test('lists the real change of a travel week first, and the earned one without figures', () => {
  const athlete = createAthlete();
  athlete.overrideWeek(2, { availableDays: [1, 3, 5], minutesPerDay: 30 });

  athlete.completeWeek(1);

  const plan = athlete.getPlan(2);
  assert.deepEqual(
    plan.week.adjustments.filter(({ kind }) => kind === 'runVolume'),
    [
      { kind: 'runVolume', reason: 'override', before: 20, after: sumTrainingKm(plan) },
      { kind: 'runVolume', reason: 'manageable', change: 0.05 },
    ],
  );
});

test('plans around intervals that were added by hand on Wednesday', () => {
  const athlete = createAthlete();
  const session = createUnplannedSession({
    id: 'added',
    date: getPlanDate(1, 'Wed'),
    focus: 'interval',
    durationMin: 45,
    thresholdPaceSecPerKm: 318,
  });
  athlete.sendOperation('addSession', { session });

  athlete.updateProfile({ minutesPerDay: 80 });

  const limits = Object.values(athlete.records.profile)[0];
  assert.deepEqual(listWeekProblems([...athlete.getPlan(1).sessions, session], { limits }), []);
});

test('keeps the long run on the only long day when a hard match is planned every Wednesday', () => {
  const athlete = createAthlete(COACHING_PROFILES.halfMarathoner);

  athlete.sendOperation('saveActivityPlan', buildActivityPlan());

  assert.equal(athlete.findSession(2, 'long').date, '2027-01-17');
});

test('warns of a run that is moved onto race day or the day before', () => {
  const athlete = createAthlete({ raceGoal: { distance: 'tenK', date: getPlanDate(1, 'Sun') } });
  const { week, sessions } = athlete.getPlan(1);
  const session = createUnplannedSession({
    id: 'added',
    date: athlete.today,
    focus: 'tempo',
    durationMin: 30,
    thresholdPaceSecPerKm: 318,
  });

  const options = listMoveOptions({
    session,
    sessions: [...sessions, session],
    week,
    today: athlete.today,
  });

  assert.deepEqual(
    options.slice(-2).map(({ title }) => title),
    ['Too close to your race', 'Too close to your race'],
  );
});

test('changes one set when one set of a workout marked done is corrected', () => {
  const athlete = createAthlete();
  athlete.submitCheckIn(1);
  const [setLog, ...otherSetLogs] = Object.values(athlete.records.setLog);

  athlete.sendOperation('saveSetLog', { ...setLog, reps: 1 });

  assert.deepEqual(Object.values(athlete.records.setLog), [
    { ...setLog, reps: 1, isAssumed: false },
    ...otherSetLogs,
  ]);
});

test('assumes no sets when the only logged exercise of a finished workout is removed', () => {
  const athlete = createAthlete();
  const session = athlete.findSession(1, 'upper');
  const [slot] = session.exerciseSlots;
  athlete.logSessions([session], { listSets: ({ id }) => (id === slot.id ? undefined : []) });

  athlete.sendOperation('removeExerciseSlot', {
    sessionId: session.id,
    slotId: slot.id,
    setLogIds: Object.keys(athlete.records.setLog),
  });
  athlete.submitCheckIn(1, { completedSessionIds: [session.id] });

  assert.deepEqual(athlete.records.setLog, {});
});

test('plans only walks as aerobic sessions with every injury and no equipment', () => {
  const { sessions } = createAthlete({ injuries: BODY_AREAS, equipment: [] }).getPlan(1);

  assert.deepEqual(
    new Set(sessions.flatMap(({ workoutType }) => workoutType ?? [])),
    new Set(['walk']),
  );
});

test('says why the week is gentle with every injury and no equipment', () => {
  const { week } = createAthlete({ injuries: BODY_AREAS, equipment: [] }).getPlan(1);

  assert.deepEqual(
    week.adjustments.map(({ topic }) => topic),
    ['fewExercises', 'walking'],
  );
});

test('fits a missed workout to the new equipment once it moves to today', () => {
  const athlete = createAthlete();
  const session = athlete.findSession(1, 'full');
  athlete.openApp(getPlanDate(1, 'Sun'));
  athlete.updateProfile({ equipment: [] });

  moveSession(athlete, session, athlete.today);

  const loadsKg = listSlots({ sessions: [athlete.records.session[session.id]] }).map(
    ({ loadKg }) => loadKg,
  );
  assert.deepEqual(new Set(loadsKg), new Set([null]));
});

test('dates no log after the early check-in that marks its session done', () => {
  const athlete = createAthlete();

  athlete.submitCheckIn(1, { date: getPlanDate(1, 'Fri') });

  assert.equal(athlete.records.runLog[athlete.findSession(1, 'long').id].date, '2027-01-08');
});

test('moves no session for a standing swap after a lift was done a day early', () => {
  const athlete = createAthlete();
  athlete.logSessions([athlete.findSession(1, 'full')], { date: getPlanDate(1, 'Mon') });

  athlete.sendOperation('updateExercisePreference', {
    exerciseId: 'bench-press',
    changes: { replacementExerciseId: 'push-up' },
  });

  assert.equal(athlete.findSession(1, 'tempo').date, '2027-01-04');
});
