import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { checkSet } from '@kilomile/test/app/renderWorkout.js';
import { screen } from '@testing-library/react-native';

/** A free athlete links the bench press to a custom exercise while offline, and starts the routine. */
async function startSupersetRoutine() {
  const { setIsOnline } = await renderApp();
  await setIsOnline(false);
  await pressControl('Workout', 'tab');
  await pressControl('Routines');
  await pressControl('New routine');
  await typeText('Routine name', 'Push day');

  await pressControl('Add exercise');
  await typeText('Search exercises', 'bench press');
  await pressControl('Bench press');

  await pressControl('Add exercise');
  await typeText('Search exercises', 'Viking press');
  await pressControl('Create “Viking press”');
  await pressControl('Shoulders', 'checkbox');
  await pressControl('Save exercise');

  await pressControl('Order and supersets');
  await pressControl('Link Bench press and the next exercise');
  await pressControl('Save order');
  await pressControl('Save routine');
  await pressControl('Start Push day');
}

test('opens the second exercise of a superset without a rest', async () => {
  await startSupersetRoutine();

  await checkSet(1);

  expect(screen.getByRole('button', { name: 'Options for Viking press' })).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('rests after a round of the superset, back at its first exercise', async () => {
  await startSupersetRoutine();

  await checkSet(1);
  await checkSet(1);

  expect(screen.getByRole('button', { name: 'Options for Bench press' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/1:00$/);
});
