import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { buildRoutine } from '@kilomile/test/factories/ownTraining.js';
import { buildPlan, submitCheckIns } from '@kilomile/test/factories/plans.js';
import { buildRowSlot, buildSlot } from '@kilomile/test/factories/workouts.js';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { METRIC_UNITS } from '../units/units.js';
import { describeAdjustments } from './adjustmentText.js';
import { createAdjustment } from './sessionAdjustment.js';

const HIP_PAIN = { jointPain: 9, painArea: 'hip' };

function listChanges({ week }, kind) {
  return week.adjustments.filter((adjustment) => adjustment.kind === kind);
}

/** Two lifts a week, each a routine of 10 sets. */
function createRoutineAthlete() {
  const athlete = createAthlete({ liftsPerWeek: 2 });
  const exerciseSlots = [buildSlot({ sets: 5 }), buildRowSlot({ sets: 5 })];
  athlete.sendOperation('saveRoutine', buildRoutine({ isInPlan: true, exerciseSlots }));
  return athlete;
}

function adjustSession(athlete, session, changes) {
  const adjustment = createAdjustment(session, changes, 318);
  athlete.sendOperation('adjustSession', { sessionId: session.id, adjustment });
}

test('promises a routine no more sets after a good week', () => {
  const athlete = createRoutineAthlete();

  athlete.submitCheckIn(1);

  assert.deepEqual(listChanges(athlete.getPlan(2), 'liftVolume'), []);
});

test('takes 10% of the sets from a routine after a week at effort 9', () => {
  const athlete = createRoutineAthlete();

  athlete.submitCheckIn(1, { effort: 9 });

  assert.deepEqual(listChanges(athlete.getPlan(2), 'liftVolume'), [
    { kind: 'liftVolume', reason: 'tooHard', change: -0.1, before: 20, after: 18 },
  ]);
});

test('lists a second cut for pain while running is paused', () => {
  const athlete = createAthlete();
  athlete.submitCheckIn(1, HIP_PAIN);

  athlete.submitCheckIn(2, HIP_PAIN);

  assert.deepEqual(listChanges(athlete.getPlan(3), 'runVolume'), [
    { kind: 'runVolume', reason: 'pain', area: 'hip', change: -0.2 },
  ]);
});

test('names the replacement of an exercise when the same pain pauses running', () => {
  const athlete = createAthlete(COACHING_PROFILES.marathoner);

  athlete.submitCheckIn(1, HIP_PAIN);

  const [{ before, after }] = listChanges(athlete.getPlan(2), 'swap');
  assert.deepEqual([before, after], ['goblet-squat', 'leg-extension']);
});

test('does not give the schedule as the reason for a ride in place of a run in week 1', () => {
  const athlete = createAthlete();

  adjustSession(athlete, athlete.findSession(1, 'easy'), { workoutType: 'ride' });

  assert.deepEqual(athlete.getPlan(1).week.adjustments, []);
});

test('gives a trimmed run, and not the limit of the minutes, as the reason for less running', () => {
  const athlete = createAthlete(COACHING_PROFILES.homeLifter);
  athlete.submitCheckIn(1);

  adjustSession(athlete, athlete.findSession(2, 'long'), { maxMinutes: 15 });

  assert.equal(listChanges(athlete.getPlan(2), 'runVolume')[0].reason, 'edits');
});

test('gives an easier workout, and not the logs, as the reason for fewer reps', () => {
  const athlete = createAthlete();
  athlete.submitCheckIn(1, { effort: 8 });

  adjustSession(athlete, athlete.findSession(2, 'full'), { isEasier: true });

  assert.equal(listChanges(athlete.getPlan(2), 'reps')[0].reason, 'edits');
});

test('limits running after knee pain to 80% of a week in which 5.5 of 20 km were ridden', () => {
  const athlete = createAthlete();
  adjustSession(athlete, athlete.findSession(1, 'easy'), { workoutType: 'ride' });

  athlete.submitCheckIn(1, { jointPain: 6, painArea: 'knee' });

  const [{ heading, lines }] = describeAdjustments(
    listChanges(athlete.getPlan(2), 'runVolume'),
    METRIC_UNITS,
  );
  assert.deepEqual([heading, lines[0].detail], ['Because your knee hurts', '14.5 → 11.5 km']);
});

test('does not give race recovery as the reason for more running', () => {
  const raceGoal = { distance: 'halfMarathon', date: getPlanDate(1, 'Sun') };
  const athlete = createAthlete({ raceGoal });
  athlete.submitCheckIn(1);

  athlete.submitCheckIn(2);

  assert.equal(listChanges(athlete.getPlan(3), 'runVolume')[0].reason, 'gradualReturn');
});

test('does not give a new block as the reason for more reps without a load', () => {
  const plan = submitCheckIns(buildPlan({ equipment: [] }), Array(6).fill({}));

  assert.deepEqual(
    listChanges(plan, 'reps').map(({ reason }) => reason),
    ['backToUsual'],
  );
});

test('says that walking holds in a plan of walks', () => {
  const athlete = createAthlete({ ...COACHING_PROFILES.beginner, longestRunKm: 0 });
  const [, ...laterSessions] = athlete.getPlan(1).sessions;

  athlete.submitCheckIn(1, { completedSessionIds: laterSessions.map(({ id }) => id) });

  const [{ lines }] = describeAdjustments(listChanges(athlete.getPlan(2), 'hold'), METRIC_UNITS);
  assert.equal(lines[0].title, 'Your walking holds');
});

test('calls an unchanged number of sets neither more nor less', () => {
  const adjustment = { kind: 'liftVolume', reason: 'edits', before: 24, after: 24 };

  const [{ lines }] = describeAdjustments([adjustment], METRIC_UNITS);

  assert.equal(lines[0].title, 'Your lifting volume');
});

test('presents the end of a reduced week as a return, without a percentage', () => {
  const adjustment = { kind: 'runVolume', reason: 'backToUsual', before: 41.5, after: 60 };

  const [{ lines }] = describeAdjustments([adjustment], METRIC_UNITS);

  assert.deepEqual(lines, [
    {
      kind: 'runVolume',
      title: 'Back to your usual running',
      detail: '41.5 → 60 km',
      direction: 'level',
    },
  ]);
});

test('does not compare the first week of running with the walks before it', () => {
  const athlete = createAthlete({ weeklyRunKm: 0, longestRunKm: 0, injuries: ['knee'] });
  athlete.submitCheckIn(1);

  athlete.updateProfile({ injuries: [] });

  assert.equal(listChanges(athlete.getPlan(2), 'runVolume')[0].before, null);
});

test('describes a pause in running without a percentage', () => {
  const pause = { kind: 'runVolume', reason: 'paused', before: 60, after: 0 };

  const [{ lines }] = describeAdjustments([pause], METRIC_UNITS);

  assert.deepEqual(lines, [
    { kind: 'runVolume', title: 'A pause in running', detail: '60 → 0 km', direction: 'down' },
  ]);
});
