import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { TODAY, buildProfile } from '../factories/athletes.js';
import { expect, test } from './support/e2eTest.js';
import { logNextSet, pressRow } from './support/workout.js';

async function createAthlete(api) {
  const athlete = await createApiAthlete(api);
  await athlete.applyOperation('updateProfile', {
    date: TODAY,
    changes: buildProfile(),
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

async function swapExercise(phone, { from, to }) {
  await phone.pressControl(`Options for ${from}`);
  await phone.pressControl('Swap exercise');
  await phone.pressControl('From now on', 'radio');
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

test('next week follows each swap from now on', async ({ phone, api }) => {
  const athlete = await openPlannedWorkout({ phone, api });

  await swapExercise(phone, { from: 'Back squat', to: 'Goblet squat' });
  await expect.poll(() => findNextWeekSquatId(athlete)).toBe('goblet-squat');
  await swapExercise(phone, { from: 'Goblet squat', to: 'Leg press' });
  await expect.poll(() => findNextWeekSquatId(athlete)).toBe('leg-press');
  await swapExercise(phone, { from: 'Leg press', to: 'Back squat' });
  await expect.poll(() => findNextWeekSquatId(athlete)).toBe('back-squat');
});
