import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLogSetPayload, listSlots } from '@kilomile/test/factories/plans.js';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { listPlanChanges } from './planRecords.js';
import { listWeeks } from './weekLifecycle.js';

function createAthleteOn(today) {
  const athlete = createAthlete();
  athlete.openApp(today);
  return athlete;
}

const listSessionIds = ({ sessions }) => sessions.map(({ id }) => id);

for (const [today, expectedStates] of [
  ['2027-01-10', ['active', 'draft']],
  ['2027-01-11', ['awaitingCheckin', 'active', 'draft']],
  ['2027-01-13', ['awaitingCheckin', 'active', 'draft']],
  ['2027-01-14', ['closed', 'active', 'draft']],
]) {
  test(`has ${expectedStates.join(', ')} weeks on ${today}`, () => {
    assert.deepEqual(
      listWeeks(createAthleteOn(today).records).map(({ state }) => state),
      expectedStates,
    );
  });
}

test('changes nothing when replayed twice on one day', () => {
  const athlete = createAthleteOn('2027-01-14');
  const { records } = athlete;

  athlete.openApp('2027-01-14');

  assert.deepEqual(listPlanChanges(records, athlete.records), []);
});

test('says that a week closed without a check-in', () => {
  assert.deepEqual(createAthleteOn('2027-01-14').getPlan(2).week.adjustments, [
    { kind: 'hold', reason: 'noCheckIn' },
  ]);
});

test('starts on Monday, active at once, when no day is left', () => {
  const [{ startDate, state }] = listWeeks(createAthlete({ today: '2027-01-10' }).records);

  assert.deepEqual([startDate, state], ['2027-01-11', 'active']);
});

test('gives a first week that starts on Friday a lift and a run', () => {
  const { sessions } = createAthlete({ today: getPlanDate(1, 'Fri') }).getPlan(1);

  assert.deepEqual(sessions.map(({ kind }) => kind).sort(), ['lift', 'run']);
});

test('refuses the check-in of a draft week', () => {
  assert.throws(() => createAthlete().submitCheckIn(2, { date: '2027-01-10' }), {
    code: 'week_not_started',
  });
});

test('keeps the session ids of the draft on a check-in', () => {
  const athlete = createAthlete();
  const draft = athlete.getPlan(2);

  athlete.submitCheckIn(1);

  assert.deepEqual(listSessionIds(athlete.getPlan(2)), listSessionIds(draft));
});

test('never reuses the id of a removed session', () => {
  const athlete = createAthlete();
  athlete.updateProfile({ availableDays: [1] });

  athlete.updateProfile({ availableDays: [1, 5] });

  assert.equal(athlete.findSession(1, 'long').id, '2027-01-04/6');
});

test('leaves a started session of the next week as it is on a late check-in', () => {
  const athlete = createAthleteOn('2027-01-12');
  athlete.sendOperation('logSet', buildLogSetPayload(athlete.findSession(2, 'full')));
  const startedSession = athlete.findSession(2, 'full');

  athlete.submitCheckIn(1, { date: athlete.today });

  assert.deepEqual(athlete.findSession(2, 'full'), startedSession);
});

test('generates only the current week and its draft after a long absence', () => {
  const weeks = listWeeks(createAthleteOn('2027-06-09').records);

  assert.deepEqual(
    weeks.map(({ id }) => id),
    ['2027-01-04', '2027-01-11', '2027-06-07', '2027-06-14'],
  );
});

test('leaves past sessions as they are after a profile change', () => {
  const athlete = createAthleteOn('2027-01-07');
  const pastSessions = athlete.getPlan(1).sessions.slice(0, 3);

  athlete.updateProfile({ equipment: [] });

  assert.deepEqual(athlete.getPlan(1).sessions.slice(0, 3), pastSessions);
});

test('returns to the usual lifts after a week with other equipment', () => {
  const athlete = createAthlete();
  const usualSlots = listSlots(athlete.getPlan(2));

  athlete.overrideWeek(1, { equipment: ['dumbbells'] });

  assert.deepEqual(listSlots(athlete.getPlan(2)), usualSlots);
});

test('removes the remaining sessions of a week marked as ill', () => {
  const athlete = createAthleteOn('2027-01-06');

  athlete.overrideWeek(1, { isIll: true });

  assert.deepEqual(
    athlete.getPlan(1).sessions.map(({ date }) => date),
    ['2027-01-04', '2027-01-05'],
  );
});

test('returns to the earned 21 km after a week with fewer minutes in the profile', () => {
  const athlete = createAthlete();
  athlete.completeWeek(1);
  athlete.updateProfile({ minutesPerDay: 20 });
  athlete.completeWeek(2, { effort: 8 });

  athlete.updateProfile({ minutesPerDay: 90 });

  assert.equal(athlete.getPlan(3).week.trainingState.runKm, 21);
});
