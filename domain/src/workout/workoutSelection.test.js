import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import { buildWorkout } from '@kilomile/test/factories/workouts.js';
import { findDefaultWorkout } from './workoutSelection.js';

const STARTED = buildWorkout({
  id: 'started',
  date: '2027-01-03',
  state: 'inProgress',
  startedAt: NOW,
});
const MISSED = buildWorkout({ id: 'missed', date: '2027-01-02' });
const PLANNED = buildWorkout({ id: 'planned' });
const DONE = buildWorkout({ id: 'done', state: 'done', startedAt: NOW });
const NEXT = buildWorkout({ id: 'next', date: '2027-01-06' });
const LATER = buildWorkout({ id: 'later', date: '2027-01-08' });
const RUN = buildWorkout({ id: 'run', kind: 'run' });

for (const [title, sessions, expectedId] of [
  ['prefers a workout in progress to today’s', [PLANNED, STARTED], 'started'],
  ['prefers today’s planned workout to today’s finished one', [DONE, PLANNED], 'planned'],
  ['prefers today’s finished workout to the next', [NEXT, DONE], 'done'],
  ['falls back to the next planned lift', [LATER, RUN, MISSED, NEXT], 'next'],
  ['finds nothing when every lift is from an earlier week', [MISSED, RUN], undefined],
]) {
  test(title, () => {
    assert.equal(findDefaultWorkout(sessions, TODAY)?.id, expectedId);
  });
}
