import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import {
  buildActivityChanges,
  buildRunChanges,
  buildWorkoutChanges,
} from '@kilomile/test/factories/progressHistory.js';
import { screen } from '@testing-library/react-native';

const HISTORY = [
  ...buildWorkoutChanges({ date: '2022-03-07', sets: [{ loadKg: 80, reps: 6 }] }),
  ...buildActivityChanges({ date: '2024-06-01' }),
  // Dated yesterday, so that no lost-streak screen covers the tabs.
  ...buildRunChanges({ date: '2027-01-03', distanceKm: 10, durationSec: 3600 }),
];

async function renderOfflineHistory() {
  const app = await renderApp({ setUp: ({ server }) => server.saveChanges(HISTORY) });
  await app.setIsOnline(false);
  await pressControl('Profile', 'tab');
  await pressControl('History');
}

test('opens a workout from five years ago', async () => {
  await renderOfflineHistory();
  await pressControl('Workouts', 'radio');

  await pressControl(/^Full body, 1 set/);

  expect(screen.getByText('Monday 7 March 2022')).toBeOnTheScreen();
  expect(screen.getByLabelText('480 kg lifted')).toBeOnTheScreen();
});

test('Back asks about a set that was added to an old workout but not checked', async () => {
  await renderOfflineHistory();
  await pressControl('Workouts', 'radio');
  await pressControl(/^Full body, 1 set/);
  await pressControl('Edit sets');
  await pressControl('Add set');
  await typeText('Set 2 reps', '5');

  await pressControl('Back');

  expect(screen.getByText('Save what you entered?')).toBeOnTheScreen();
});

test('returns to the list without a workout whose log was deleted', async () => {
  await renderOfflineHistory();
  await pressControl('Workouts', 'radio');
  await pressControl(/^Full body, 1 set/);

  await pressControl(/^Delete/);
  await pressControl('Delete log');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

test('deletes an old activity from its row', async () => {
  await renderOfflineHistory();
  await pressControl('Other', 'radio');
  await pressControl(/^Swim, 40 min/);

  await pressControl('Delete activity');

  expect(screen.getByText('No other activities yet')).toBeOnTheScreen();
});
