import { createUpsert } from '@kilomile/domain';
import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { renderWorkout } from '@kilomile/test/app/renderWorkout.js';
import { buildRoutine } from '@kilomile/test/factories/ownTraining.js';
import { buildWorkout } from '@kilomile/test/factories/workouts.js';

const UNPLANNED_WORKOUT = { session: buildWorkout({ weekId: null, plannedDate: null }) };

test('a workout note is stored with its workout', async () => {
  const { server } = await renderWorkout();
  await pressControl('Workout note');
  await typeText('Note', 'Slept badly');

  await pressControl('Save note');

  expect(server.records.session.workout.note).toBe('Slept badly');
});

test('a workout outside the plan can be renamed', async () => {
  const { server } = await renderWorkout(UNPLANNED_WORKOUT);
  await pressControl('Rename workout');
  await typeText('Name', 'Hotel gym');

  await pressControl('Save name');

  expect(server.records.session.workout.name).toBe('Hotel gym');
});

test('a set added to a workout can be saved to its routine', async () => {
  const { server } = await renderApp({
    setUp: (app) => app.server.saveChanges([createUpsert('routine', buildRoutine())]),
  });
  await pressControl('Workout', 'tab');
  await pressControl('Start Push and pull');
  await pressControl('Add set');

  await pressControl('Update the routine');
  await pressControl('Save routine');

  expect(Object.values(server.records.routine)).toMatchObject([
    { exerciseSlots: [{ sets: 4 }, { sets: 2 }] },
  ]);
});
