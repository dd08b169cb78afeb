import { convertToKg } from '@kilomile/domain';
import { pressControl, typeText } from '@kilomile/test/app/renderApp.jsx';
import {
  checkSet,
  editField,
  listSetLogs,
  pressTwice,
  renderWorkout,
} from '@kilomile/test/app/renderWorkout.js';
import { buildSetLog, buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { fireEvent, screen } from '@testing-library/react-native';

const PLANK_WORKOUT = {
  session: buildWorkout({
    exerciseSlots: [buildSlot({ exerciseId: 'plank', reps: 30, loadKg: null })],
  }),
};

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

test('labels yesterday’s unstarted workout as missed', async () => {
  await renderWorkout({ now: '2027-01-05T09:00:00Z' });

  expect(screen.getByText('Missed · Yesterday')).toBeOnTheScreen();
});

test('last time’s set is marked as heavier than a lighter typed load', async () => {
  await renderWorkout({
    setLogs: [buildSetLog({ sessionId: 'earlier', date: '2027-01-03', loadKg: 57.5 })],
  });

  await typeText('Set 1 load', '55');

  expect(screen.getByLabelText('Last time 57.5 × 8, less today')).toBeOnTheScreen();
});

test.each([
  ['warm-up', 'Warm up: 20 × 10, 30 × 5, 45 × 3'],
  ['plate', /^Each side: 10 \+ 5 \+ 2.5\skg/],
])('the %s hint follows a typed load', async (_, expectedText) => {
  await renderWorkout();

  await typeText('Set 1 load', '55');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('assistance is logged as a negative load', async () => {
  const exerciseSlots = [buildSlot({ exerciseId: 'pull-up', loadKg: null })];
  const { server } = await renderWorkout({ session: buildWorkout({ exerciseSlots }) });
  await pressControl('Assisted', 'checkbox');
  await typeText('Set 1 assistance', '20');

  await checkSet(1);

  expect(listSetLogs(server)).toMatchObject([{ loadKg: -20 }]);
});

test('reps in reserve are stored with the latest set', async () => {
  const { server } = await renderWorkout({
    setLogs: [buildSetLog({ sessionId: 'earlier', date: '2027-01-03' })],
  });
  await checkSet(1);

  await pressControl('1', 'radio');

  expect(server.records.setLog['workout:press:0'].repsInReserve).toBe(1);
});

test('a hold that runs to its end logs itself', async () => {
  const { server, setClock } = await renderWorkout(PLANK_WORKOUT);
  await pressControl('Start 30 s hold');

  await setClock({ now: '2027-01-04T09:02:00.000Z' });

  expect(listSetLogs(server)).toMatchObject([{ reps: 30 }]);
});
