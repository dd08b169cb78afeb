import { pressControl, typeText } from '@kilomile/test/app/renderApp.jsx';
import { checkSet, renderWorkout } from '@kilomile/test/app/renderWorkout.js';
import { buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { screen } from '@testing-library/react-native';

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

test('a swap after one set leaves that set with the old exercise', async () => {
  const { server } = await renderWorkout();
  await checkSet(1);
  await pressControl('Options for Bench press');
  await pressControl('Swap exercise');

  await pressControl(/^Dumbbell bench press/);

  expect(server.records.session.workout.exerciseSlots).toMatchObject([
    { exerciseId: 'bench-press', sets: 1 },
    { exerciseId: 'dumbbell-bench-press', sets: 2 },
    { exerciseId: 'barbell-row' },
  ]);
});

test('a swap to an exercise of the workout moves the open sets to it', async () => {
  const { server } = await renderWorkout();
  await pressControl('Options for Bench press');
  await pressControl('Swap exercise');

  await typeText('Search exercises', 'barbell row');
  await pressControl('In this workout');

  expect(server.records.session.workout.exerciseSlots).toMatchObject([
    { exerciseId: 'barbell-row', sets: 5 },
  ]);
});

test('adding a squat and a deadlift at once makes an unplanned workout full-body', async () => {
  const session = buildWorkout({ weekId: null, plannedDate: null, focus: 'upper' });
  const { server } = await renderWorkout({ session });
  await pressControl('Add exercise');
  await pressControl('Legs', 'radio');

  await pressControl('Select Back squat', 'checkbox');
  await pressControl(/^Romanian deadlift/);
  await pressControl('Add 2 exercises');

  expect(server.records.session.workout).toMatchObject({
    focus: 'full',
    exerciseSlots: { length: 4 },
  });
});

test('the rest of an unstarted workout can be changed', async () => {
  await renderWorkout();
  await pressControl('Options for Bench press');

  await pressControl('Increase rest');
  await pressControl('Close');

  expect(screen.getByText(/Rest 1:45/)).toBeOnTheScreen();
});

test('the minutes of a workout follow a changed rest', async () => {
  await renderWorkout();
  expect(screen.getByText('2 exercises · 17 min')).toBeOnTheScreen();
  await pressControl('Options for Bench press');

  await pressControl('Increase rest');
  await pressControl('Close');

  expect(screen.getByText('2 exercises · 18 min')).toBeOnTheScreen();
});

test('a custom exercise that is corrected to bodyweight loses its suggested load', async () => {
  await renderWorkout();
  await pressControl('Add exercise');
  await typeText('Search exercises', 'Zorb roll');
  await pressControl('Create “Zorb roll”');
  await pressControl('Abs', 'checkbox');
  await pressControl('Save exercise');
  await pressControl('Options for Zorb roll');
  await pressControl('Edit exercise');
  await pressControl('Bodyweight', 'radio');

  await pressControl('Save exercise');

  expect(screen.getByLabelText('Set 1 load')).toHaveDisplayValue('');
});

test('a swap uses sets that are older than the records in memory', async () => {
  const target = { sets: 3, reps: 10, loadKg: 20, repsInReserve: 2 };
  const fields = {
    sessionId: 'old',
    date: '2026-11-02',
    exerciseId: 'dumbbell-bench-press',
    target,
  };
  const setLogs = [0, 1, 2].map((setIndex) =>
    buildSetLog({ ...fields, setIndex, loadKg: 40, reps: 10 }),
  );
  await renderWorkout({ setLogs });
  await pressControl('Options for Bench press');
  await pressControl('Swap exercise');

  await pressControl(/^Dumbbell bench press/);

  expect(screen.getByLabelText('Set 1 load')).toHaveDisplayValue('40');
});

test('the plates follow the athlete’s own bar and plates', async () => {
  await renderWorkout();
  await pressControl(/^Each side/);
  await typeText('Bar', '10');
  await pressControl('25 kg', 'checkbox');

  await pressControl('Save');

  expect(screen.getByText(/^Each side: 25\skg/)).toBeOnTheScreen();
});

test('Undo puts a removed exercise back at its index', async () => {
  const { server } = await renderWorkout();
  await removeBenchPress();

  await pressControl('Undo');

  expect(server.records.session.workout).toEqual(buildWorkout());
});

test('an exercise that loads an injured area is flagged', async () => {
  await renderWorkout({ profile: { injuries: ['lowerBack'] } });

  expect(screen.getByText('Loads your lower back')).toBeOnTheScreen();
});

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

test('Add set stores one more set', async () => {
  const { server } = await renderWorkout();

  await pressControl('Add set');

  expect(server.records.session.workout.exerciseSlots[0].sets).toBe(4);
});

test('an exercise note is stored for every workout', async () => {
  const { server } = await renderWorkout();
  await pressControl('Options for Bench press');
  await pressControl('Exercise note');
  await typeText('Note', 'Elbows in');

  await pressControl('Save note');

  expect(server.records.exercisePreference['bench-press'].note).toBe('Elbows in');
});

test('a swap for one workout stores no replacement', async () => {
  const { server } = await renderWorkout();
  await pressControl('Options for Bench press');
  await pressControl('Swap exercise');

  await pressControl(/^Dumbbell bench press/);

  expect(server.listSyncedOperations()).toMatchObject([{ op: 'saveExerciseSlot' }]);
});

test.each([
  ['Technique and history', 'est. max, lb'],
  ['Swap exercise', /\slb each/],
])('the sheet "%s" shows no kg to an athlete in pounds', async (label, expectedText) => {
  const setLogs = [buildSetLog({ sessionId: 'earlier', date: '2027-01-03' })];
  await renderWorkout({ setLogs, profile: { weightUnit: 'lb' } });
  await pressControl('Options for Bench press');

  await pressControl(label);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect(screen.queryByText(/\bkg\b/)).toBeNull();
});
