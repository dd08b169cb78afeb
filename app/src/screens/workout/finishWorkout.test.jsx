import { pressControl, typeText } from '@kilomile/test/app/renderApp.jsx';
import {
  checkSet,
  editField,
  listSetLogs,
  pressTwice,
  renderWorkout,
} from '@kilomile/test/app/renderWorkout.js';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { screen } from '@testing-library/react-native';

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

async function finishWithRecord(profile) {
  const setLogs = [buildSetLog({ sessionId: 'earlier', date: '2027-01-03', loadKg: 50 })];
  await renderWorkout({ setLogs, profile });
  await checkSet(1);
  await pressControl('Finish');
  await pressControl('Effort 7', 'radio');
  await pressControl('Save workout');
}

test('the celebration names a record', async () => {
  await finishWithRecord();

  expect(screen.getByLabelText('Record: Bench press, 60 kg × 8')).toBeOnTheScreen();
});

test('the summary gives the volume in the athlete’s unit', async () => {
  await finishWithRecord({ weightUnit: 'lb' });

  await pressControl('Done');

  expect(screen.getByLabelText('1,040 lb lifted')).toBeOnTheScreen();
  expect(screen.queryByText(/\bkg\b/)).toBeNull();
});
