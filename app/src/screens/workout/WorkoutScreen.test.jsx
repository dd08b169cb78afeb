import { convertToKg } from '@kilomile/domain';
import { pressControl, waitForIdleApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { checkSet, renderWorkout } from '@kilomile/test/app/renderWorkout.js';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildSetLog, buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { ExerciseTitle } from './components/ExerciseTitle.jsx';

jest.mock('expo-keep-awake');
// Every exercise card renders one title, so its calls count the renders of each card.
jest.mock('./components/ExerciseTitle.jsx', () => ({
  ExerciseTitle: jest.fn(jest.requireActual('./components/ExerciseTitle.jsx').ExerciseTitle),
}));

const FINISHED_WORKOUT = {
  session: buildWorkout({
    state: 'done',
    logState: 'recorded',
    effort: 6,
    startedAt: NOW,
    finishedAt: NOW,
  }),
  setLogs: [buildSetLog()],
};
const MARKED_WORKOUT = {
  session: { ...FINISHED_WORKOUT.session, logState: 'assumed' },
  setLogs: [0, 1, 2].map((setIndex) => buildSetLog({ setIndex, isAssumed: true })),
};
const PLANK_WORKOUT = {
  session: buildWorkout({
    exerciseSlots: [buildSlot({ exerciseId: 'plank', reps: 30, loadKg: null })],
  }),
};

const listSetLogs = (server) => Object.values(server.records.setLog);
const listRenderedSlotIds = () => [
  ...new Set(ExerciseTitle.mock.calls.map(([{ slot }]) => slot.id)),
];

async function editField(label, ...texts) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const text of texts) await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await waitForIdleApp();
}

async function pressTwice(name, role = 'button') {
  const button = screen.getByRole(role, { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitForIdleApp();
}

describe('logging', () => {
  test('one tap logs a set as prescribed', async () => {
    const { server } = await renderWorkout();

    await checkSet(1);

    expect(listSetLogs(server)).toMatchObject([{ setIndex: 0, reps: 8, loadKg: 60 }]);
  });

  test('logging a set plays one pulse', async () => {
    const { services } = await renderWorkout();

    await checkSet(1);

    expect(services.haptics.playPulse.mock.calls).toEqual([[2]]);
  });

  test('a second tap during the save queues no second operation', async () => {
    const { server } = await renderWorkout();

    await pressTwice('Set 1 done', 'checkbox');

    const operations = server.listSyncedOperations();
    expect(operations).toMatchObject([{ op: 'logSet' }]);
  });

  test('one tap logs a load typed with a comma while its field has focus', async () => {
    const { server } = await renderWorkout();
    fireEvent(screen.getByLabelText('Set 1 load'), 'focus');
    await typeText('Set 1 load', '72,5');

    await checkSet(1);

    expect(listSetLogs(server)).toMatchObject([{ loadKg: 72.5 }]);
  });

  test('an invalid load shows a message and is not logged', async () => {
    const { server } = await renderWorkout();
    await typeText('Set 1 load', '7a');

    await checkSet(1);

    expect(screen.getByText('Enter the load as a number.')).toBeOnTheScreen();
    expect(listSetLogs(server)).toEqual([]);
  });

  test.each([
    ['backspacing over it', ['6', '']],
    ['typing 9500', ['9', '95', '950', '9500']],
  ])('a logged load stays after %s', async (_, texts) => {
    const { server } = await renderWorkout();
    await checkSet(1);

    await editField('Set 1 load', ...texts);

    expect(listSetLogs(server)).toMatchObject([{ loadKg: 60 }]);
  });

  test('500 kg after 60 kg is not logged unless confirmed', async () => {
    const { server } = await renderWorkout();
    await checkSet(1);
    await typeText('Set 2 load', '500');
    await checkSet(2);

    await pressControl('No, change it');

    expect(listSetLogs(server)).toHaveLength(1);
    expect(screen.getByRole('checkbox', { name: 'Set 2 done' })).not.toBeChecked();
  });

  test('a check is taken back when its set cannot be stored', async () => {
    const { services } = await renderWorkout();
    services.database.isFull = true;
    await checkSet(1);

    await pressControl('Close');

    expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).not.toBeChecked();
  });

  test('unchecking the only set returns a workout to its day', async () => {
    const session = buildWorkout({ date: '2027-01-07', plannedDate: '2027-01-07' });
    const { server } = await renderWorkout({ session });
    await checkSet(1);

    await checkSet(1);

    expect(server.records.session.workout).toEqual(session);
  });

  test('187 lb is still 187 lb after a restart', async () => {
    const session = buildWorkout({
      exerciseSlots: [buildSlot({ loadKg: convertToKg(145, 'lb') })],
    });
    const { restartApp } = await renderWorkout({ session, profile: { weightUnit: 'lb' } });
    await typeText('Set 1 load', '187');
    await checkSet(1);

    await restartApp();
    await pressControl('Workout', 'tab');

    expect(screen.getByLabelText('Set 1 load')).toHaveDisplayValue('187');
  });

  test('unchecked warm-ups survive a restart', async () => {
    const { restartApp } = await renderWorkout();
    await pressControl(/^Warm up:/);
    await pressControl('Warm-up 1 done', 'checkbox');

    await restartApp();
    await pressControl('Workout', 'tab');

    expect(screen.getByLabelText('Warm-up 2 load')).toHaveDisplayValue('32.5');
  });

  test('a hold that is stopped early logs the seconds held', async () => {
    const { server, setClock } = await renderWorkout(PLANK_WORKOUT);
    await pressControl('Start 30 s hold');
    await setClock({ now: '2027-01-04T09:00:27.000Z' });

    await pressControl('Stop');

    expect(listSetLogs(server)).toMatchObject([{ reps: 22 }]);
  });

  test('the screen stays awake from the start of the workout', async () => {
    useKeepAwake.mockClear();
    await renderWorkout();
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressControl('Start');

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('rest timer', () => {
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
});

describe('render count', () => {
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
});

describe('finishing', () => {
  test('finishing with 2 of 5 sets checked stores 2 sets', async () => {
    const { server } = await renderWorkout();
    await checkSet(1);
    await checkSet(2);
    await pressControl('Finish');
    await pressControl('Effort 7', 'radio');

    await pressControl('Save workout');

    expect(server.records.session.workout).toMatchObject({ state: 'done', effort: 7 });
    expect(listSetLogs(server)).toHaveLength(2);
  });

  test('Finish asks about a set that was typed but not checked, and saves it', async () => {
    const { server } = await renderWorkout();
    await pressControl('Start');
    await typeText('Set 1 load', '70');

    await pressControl('Finish');
    await pressControl('Save 1 set');

    expect(listSetLogs(server)).toMatchObject([{ loadKg: 70 }]);
  });

  test('double taps on Finish and Save finish the workout once', async () => {
    const { server } = await renderWorkout();
    await checkSet(1);
    await pressTwice('Finish');
    await pressControl('Effort 7', 'radio');

    await pressTwice('Save workout');

    const operations = server.listSyncedOperations();
    expect(operations.filter(({ op }) => op === 'finishWorkout')).toHaveLength(1);
  });

  test('a set of a finished workout can be corrected', async () => {
    const { server } = await renderWorkout(FINISHED_WORKOUT);
    await pressControl('Edit sets');

    await editField('Set 1 reps', '6');

    expect(listSetLogs(server)).toMatchObject([{ setIndex: 0, reps: 6, loadKg: 60 }]);
  });

  test('deleting a finished workout returns it to the plan without its sets', async () => {
    const { server } = await renderWorkout(FINISHED_WORKOUT);
    await pressControl('Delete this log');

    await pressControl('Delete log');

    expect(server.records.session.workout).toEqual(buildWorkout());
    expect(listSetLogs(server)).toEqual([]);
  });

  test('Done asks about a set that was typed but not checked, and saves it', async () => {
    const { server } = await renderWorkout(FINISHED_WORKOUT);
    await pressControl('Edit sets');
    await editField('Set 2 reps', '5');
    await pressControl('Done');

    await pressControl('Save 1 set');

    expect(listSetLogs(server)).toMatchObject([{ reps: 8 }, { reps: 5 }]);
  });

  test('correcting one set of a workout marked done changes only that set', async () => {
    const { server } = await renderWorkout(MARKED_WORKOUT);
    await pressControl('Edit sets');

    await editField('Set 2 reps', '6');

    expect(listSetLogs(server).map(({ reps }) => reps)).toEqual([8, 6, 8]);
  });

  test('a workout can be saved on the day before', async () => {
    const { server } = await renderWorkout({ now: '2027-01-05T09:00:00Z' });
    await checkSet(1);
    await pressControl('Finish');
    await pressControl('Effort 7', 'radio');
    await pressControl('Day before');

    await pressControl('Save workout');

    expect(server.records.session.workout.date).toBe('2027-01-04');
    expect(listSetLogs(server)).toMatchObject([{ date: '2027-01-04' }]);
  });

  test('a workout logged by hand can be repeated at its logged load', async () => {
    const session = { ...FINISHED_WORKOUT.session, weekId: null, plannedDate: null };
    const target = { sets: 3, reps: 8, loadKg: 60, repsInReserve: null };
    const setLogs = [0, 1, 2].map((setIndex) => buildSetLog({ setIndex, loadKg: 65, target }));
    await renderWorkout({ session, setLogs });

    await pressControl('Repeat workout');

    expect(screen.getByText('0 of 3 sets')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set 1 load')).toHaveDisplayValue('65');
  });

  test('a skipped workout can be restored', async () => {
    await renderWorkout({ session: buildWorkout({ state: 'skipped' }) });

    await pressControl('Put back in my week');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

test('labels yesterday’s unstarted workout as missed', async () => {
  await renderWorkout({ now: '2027-01-05T09:00:00Z' });

  expect(screen.getByText('Missed · Yesterday')).toBeOnTheScreen();
});
