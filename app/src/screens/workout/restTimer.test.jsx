import { pressControl } from '@kilomile/test/app/renderApp.jsx';
import { checkSet, pressTwice, renderWorkout } from '@kilomile/test/app/renderWorkout.js';
import { screen } from '@testing-library/react-native';

test('a 90 s rest has 30 s left after 60 s in the background', async () => {
  const { setClock } = await renderWorkout();
  await checkSet(1);

  await setClock({ now: '2027-01-04T09:01:00.000Z' });

  expect(screen.getByRole('timer')).toHaveTextContent(/0:30$/);
});

test('a restart after two sets resumes with both sets and the timer', async () => {
  const { restartApp } = await renderWorkout();
  await checkSet(1);
  await checkSet(2);

  await restartApp();
  await pressControl('Workout', 'tab');

  expect(screen.getByText('2 of 5 sets')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/1:30$/);
});

test('two quick taps on +15 save a rest of 120 s', async () => {
  const { server } = await renderWorkout();
  await checkSet(1);

  await pressTwice('Rest 15 seconds more');

  expect(server.records.exercisePreference['bench-press'].restSec).toBe(120);
});

test('the timer goes away when the rest is over', async () => {
  const { setClock } = await renderWorkout();
  await checkSet(1);

  await setClock({ now: '2027-01-04T09:01:30.000Z' });

  expect(screen.queryByRole('timer')).toBeNull();
});

test('unchecking the set stops its timer', async () => {
  await renderWorkout();
  await checkSet(1);

  await checkSet(1);

  expect(screen.queryByRole('timer')).toBeNull();
});

test('the timer shows on another tab', async () => {
  await renderWorkout();
  await checkSet(1);

  await pressControl('Profile', 'tab');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
