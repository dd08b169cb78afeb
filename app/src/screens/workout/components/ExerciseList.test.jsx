import { createUpsert } from '@kilomile/domain';
import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { buildWorkout } from '@kilomile/test/factories/workouts.js';
import { screen } from '@testing-library/react-native';

async function renderWorkout() {
  const app = await renderApp({
    setUp: ({ server }) => server.saveChanges([createUpsert('session', buildWorkout())]),
  });
  await pressControl('Workout', 'tab');
  return app;
}

async function removeBenchPress() {
  await pressControl('Options for Bench press');
  await pressControl('Remove exercise');
}

function failNextQuery({ database }) {
  const [sqlite] = database.filesByName.values();
  jest.spyOn(sqlite, 'exec').mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
}

test('lists only the exercises of the selected muscle group', async () => {
  await renderWorkout();
  await pressControl('Add exercise');

  await pressControl('Core', 'radio');

  expect(screen.getByRole('button', { name: /^Cable crunch/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dumbbell bench press/ })).toBeNull();
});

test('opens the Error sheet when the history of an added exercise cannot be read', async () => {
  const { services } = await renderWorkout();
  await pressControl('Add exercise');
  await typeText('Search exercises', 'goblet squat');
  failNextQuery(services);

  await pressControl(/^Goblet squat/);

  expect(screen.getByText('Code: device_error')).toBeOnTheScreen();
});

test('saves no permanent replacement after the error of a failed swap is closed', async () => {
  const { server, services } = await renderWorkout();
  await pressControl('Options for Bench press');
  await pressControl('Swap exercise');
  await pressControl('From now on', 'radio');
  services.database.isFull = true;
  await pressControl(/^Dumbbell bench press/);
  services.database.isFull = false;

  await pressControl('Close');

  expect(server.records.exercisePreference).toEqual({});
});

describe('the toast of a removed exercise', () => {
  test('stays visible after the options sheet closes', async () => {
    await renderWorkout();

    await removeBenchPress();

    expect(screen.getByText('Bench press removed')).toBeOnTheScreen();
  });

  test('is hidden when a sheet opens', async () => {
    await renderWorkout();
    await removeBenchPress();

    await pressControl('Options for Barbell row');

    expect(screen.queryByText('Bench press removed')).toBeNull();
  });

  test('is hidden when a screen opens', async () => {
    await renderWorkout();
    await removeBenchPress();
    await pressControl('Profile', 'tab');

    await pressControl(/^Progress/);

    expect(screen.queryByText('Bench press removed')).toBeNull();
  });
});
