import { checkSet, renderWorkout } from '@kilomile/test/app/renderWorkout.js';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildWorkout } from '@kilomile/test/factories/workouts.js';
import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { ExerciseTitle } from './components/ExerciseTitle.jsx';

jest.mock('expo-keep-awake');
// Every exercise card renders one title, so its calls count the renders of each card.
jest.mock('./components/ExerciseTitle.jsx', () => ({
  ExerciseTitle: jest.fn(jest.requireActual('./components/ExerciseTitle.jsx').ExerciseTitle),
}));

const listRenderedSlotIds = () => [
  ...new Set(ExerciseTitle.mock.calls.map(([{ slot }]) => slot.id)),
];

test('logging a set re-renders no other exercise card', async () => {
  await renderWorkout();
  ExerciseTitle.mockClear();

  await checkSet(1);

  expect(screen.getByText('1 of 5 sets')).toBeOnTheScreen();
  expect(listRenderedSlotIds()).toEqual([]);
});

test('a timer tick re-renders no exercise card', async () => {
  const { setClock } = await renderWorkout();
  await checkSet(1);
  ExerciseTitle.mockClear();

  await setClock({ now: '2027-01-04T09:00:01.000Z' });

  expect(screen.getByRole('timer')).toHaveTextContent(/1:29$/);
  expect(listRenderedSlotIds()).toEqual([]);
});

test.each([
  ['planned', false],
  ['inProgress', true],
])('a workout in the state %s keeps the screen awake: %s', async (state, expected) => {
  useKeepAwake.mockClear();

  await renderWorkout({ session: buildWorkout({ state, startedAt: NOW }) });

  expect(useKeepAwake.mock.calls.length > 0).toBe(expected);
});
