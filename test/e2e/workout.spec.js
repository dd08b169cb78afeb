import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { listSessionOperations } from '@kilomile/dev/server/demo/trainingHistory.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { TODAY, buildProfile } from '../factories/athletes.js';
import { buildSlot, buildWorkout } from '../factories/workouts.js';
import { expect, test } from './support/fixtures.js';
import { addExercise, finishWorkout, logNextSet, pressRow } from './support/workout.js';

const UNPLANNED = { weekId: null, plannedDate: null };

async function createAthlete(api, profileChanges) {
  const athlete = await createApiAthlete(api);
  await athlete.applyOperation('updateProfile', {
    date: TODAY,
    changes: buildProfile(profileChanges),
  });
  return athlete;
}

/** Opens the lower-body workout of a generated plan, which starts with the back squat. */
async function openPlannedWorkout({ phone, api }) {
  const athlete = await createAthlete(api);
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
  await athlete.callRoute('/plan/generate');
  await phone.openSignedIn(athlete.credentials);
  await phone.openTab('Workout');
  await pressRow(phone, 'Lower body');
  await phone.getControl('Options for Back squat').waitFor();
  return athlete;
}

/** Opens `buildWorkout`, the day after a bench press of 57.5 kg. */
async function openBenchWorkout({ phone, api }, profileChanges) {
  const athlete = await createAthlete(api, profileChanges);
  const exerciseSlots = [buildSlot({ loadKg: 57.5 })];
  const earlierSession = buildWorkout({
    ...UNPLANNED,
    id: 'earlier',
    date: '2027-01-03',
    exerciseSlots,
  });
  const now = new Date('2027-01-03T09:00:00Z');
  await athlete.applyOperations(listSessionOperations(earlierSession, { now, weekIndex: 1 }));
  await athlete.applyOperation('addSession', { session: buildWorkout(UNPLANNED) });
  await phone.openSignedIn(athlete.credentials);
  await phone.openTab('Workout');
  return athlete;
}

async function listServerRecords(athlete, type) {
  await athlete.syncOperations();
  return Object.values(athlete.records[type]);
}

async function findNextWeekSquatId(athlete) {
  const sessions = await listServerRecords(athlete, 'session');
  const session = sessions.find(
    ({ weekId, focus }) => weekId === '2027-01-11' && focus === 'lower',
  );
  return session.exerciseSlots[0].exerciseId;
}

async function swapExercise(phone, { from, to, scope }) {
  await phone.pressControl(`Options for ${from}`);
  await phone.pressControl('Swap exercise');
  await phone.pressControl(scope, 'radio');
  await pressRow(phone, to);
  await phone.getControl(`Options for ${to}`).waitFor();
}

test('a rest changed from 90 s to 120 s shows on next week’s same exercise', async ({
  phone,
  api,
}) => {
  await openPlannedWorkout({ phone, api });
  await phone.pressControl('Start');
  await pressRow(phone, 'Romanian deadlift');
  await logNextSet(phone);
  await expect(phone.getText('Rest · 1:30')).toBeVisible();

  await phone.pressControl('Rest 15 seconds more');
  await phone.pressControl('Rest 15 seconds more');
  await phone.openTab('Calendar');
  await phone.pressControl('Next week');
  await pressRow(phone, 'Lower body,');

  await expect(phone.getText('Thursday 14 January')).toBeVisible();
  await expect(phone.getControl(/^Romanian deadlift/)).toContainText('rest 2:00');
});

test('a set logged offline is kept, and syncs on reconnecting', async ({ phone, api }) => {
  const athlete = await openPlannedWorkout({ phone, api });
  await phone.updateSettings({ isOffline: true });

  await phone.pressControl('Set 1 done', 'checkbox');
  await expect(phone.getControl('Set 1 done', 'checkbox')).toBeChecked();
  expect(await listServerRecords(athlete, 'setLog')).toEqual([]);
  await phone.updateSettings({ isOffline: false });

  await expect
    .poll(() => listServerRecords(athlete, 'setLog'))
    .toMatchObject([{ exerciseId: 'back-squat', reps: 8 }]);
});

test('last time, the trend, the warm-up, the plates and later sets follow a changed load', async ({
  phone,
  api,
}) => {
  await openBenchWorkout({ phone, api });
  await expect(phone.getControl('Last time 57.5 × 8, more today').first()).toBeVisible();
  await expect(phone.getText(/^Each side: 20\skg/)).toBeVisible();

  await phone.typeText('Set 1 load', '55');

  await expect(phone.getField('Set 3 load')).toHaveValue('55');
  await expect(phone.getControl('Last time 57.5 × 8, less today').first()).toBeVisible();
  await expect(phone.getText('Warm up: 20 × 10, 30 × 5, 45 × 3')).toBeVisible();
  await expect(phone.getText(/^Each side: 10 \+ 5 \+ 2.5\skg/)).toBeVisible();
});

test('changes to sets, exercises and notes reach the server', async ({ phone, api }) => {
  const athlete = await openBenchWorkout({ phone, api });

  await phone.pressControl('Add set');
  await pressRow(phone, 'Barbell row');
  await phone.pressControl('Options for Barbell row');
  await phone.pressControl('Remove exercise');
  await addExercise(phone, 'Dumbbell curl');
  await phone.pressControl('Options for Dumbbell curl');
  await phone.pressControl('Decrease sets');
  await phone.pressControl('Exercise note');
  await phone.typeText('Note', 'Elbows still');
  await phone.pressControl('Save note');
  await phone.pressControl('Workout note');
  await phone.typeText('Note', 'Slept badly');
  await phone.pressControl('Save note');

  await expect
    .poll(() => listServerRecords(athlete, 'session'))
    .toContainEqual(expect.objectContaining({ note: 'Slept badly' }));
  expect(athlete.records.exercisePreference['dumbbell-curl'].note).toBe('Elbows still');
  expect(athlete.records.session.workout.exerciseSlots).toMatchObject([
    { exerciseId: 'bench-press', sets: 4 },
    { exerciseId: 'dumbbell-curl', sets: 2 },
  ]);
});

test('assistance and reps in reserve reach the server', async ({ phone, api }) => {
  const athlete = await openBenchWorkout({ phone, api });
  await addExercise(phone, 'Pull-up');
  await phone.pressControl('Assisted', 'checkbox');
  await phone.typeText('Set 1 assistance', '20');

  await phone.pressControl('Set 1 done', 'checkbox');
  await phone.pressControl('1', 'radio');

  await expect
    .poll(() => listServerRecords(athlete, 'setLog'))
    .toContainEqual(expect.objectContaining({ loadKg: -20, repsInReserve: 1 }));
});

test('next week follows each swap from now on', async ({ phone, api }) => {
  const athlete = await openPlannedWorkout({ phone, api });
  const scope = 'From now on';

  await swapExercise(phone, { from: 'Back squat', to: 'Goblet squat', scope });
  await expect.poll(() => findNextWeekSquatId(athlete)).toBe('goblet-squat');
  await swapExercise(phone, { from: 'Goblet squat', to: 'Leg press', scope });
  await expect.poll(() => findNextWeekSquatId(athlete)).toBe('leg-press');
  await swapExercise(phone, { from: 'Leg press', to: 'Back squat', scope });
  await expect.poll(() => findNextWeekSquatId(athlete)).toBe('back-squat');
});

test('next week ignores a swap for one workout', async ({ phone, api }) => {
  const athlete = await openPlannedWorkout({ phone, api });

  await swapExercise(phone, { from: 'Back squat', to: 'Goblet squat', scope: 'This workout' });
  await phone.pressControl('Set 1 done', 'checkbox');
  await expect
    .poll(() => listServerRecords(athlete, 'setLog'))
    .toMatchObject([{ exerciseId: 'goblet-squat' }]);
  expect(await findNextWeekSquatId(athlete)).toBe('back-squat');
});

test('a free athlete times a hold in an empty workout, and sees its rest on another tab', async ({
  phone,
}) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Workout');
  await addExercise(phone, 'Plank', 'Start an empty workout');

  await pressRow(phone, 'Start \\d+ s hold');
  await phone.advanceMinutes(2);
  await expect(phone.getControl('Set 1 done', 'checkbox')).toBeChecked();
  await phone.openTab('Profile');

  await expect(phone.getText('Rest · 1:30')).toBeVisible();
});

test('the summary shows time, volume and new records', async ({ phone, api }) => {
  await openBenchWorkout({ phone, api });
  await phone.pressControl('Start');
  await phone.getControl('Finish').waitFor();
  await phone.advanceMinutes(20);

  await finishWorkout(phone);
  await expect(phone.getControl('Record: Bench press, 60 kg × 8', 'group')).toBeVisible();
  await phone.pressControl('Done');

  await expect(phone.getControl(/^2\d minutes$/, 'group')).toBeVisible();
  await expect(phone.getControl('2,440 kg lifted', 'group')).toBeVisible();
  await expect(phone.getText('60 kg × 8')).toBeVisible();
});

test('the sets, technique sheet, swaps and summary show no kg to an athlete in pounds', async ({
  phone,
  api,
}) => {
  await openBenchWorkout({ phone, api }, { weightUnit: 'lb', distanceUnit: 'mi' });

  async function expectOnlyPounds(text) {
    await expect(phone.getText(text).first()).toBeVisible();
    await expect(phone.getText(/\b(kg|km)\b/i)).toHaveCount(0);
  }

  await expectOnlyPounds(/^Each side: .*\slb/);
  await pressRow(phone, 'Bench press');
  await expectOnlyPounds('Common mistakes');
  await phone.pressControl('History', 'radio');
  await expectOnlyPounds(/^126.77\slb × 8, 8/);
  await phone.pressControl('Close');
  await phone.pressControl('Options for Bench press');
  await phone.pressControl('Swap exercise');
  await expectOnlyPounds(/\slb each · Dumbbells, Bench$/);
  await phone.pressControl('Close');
  await finishWorkout(phone);
  await expectOnlyPounds('1 new record');
  await phone.pressControl('Done');
  await expectOnlyPounds('Top sets');
});
