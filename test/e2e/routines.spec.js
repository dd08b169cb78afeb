import { expect, test } from './support/fixtures.js';
import { addCustomExercise, logNextSet, pressRow } from './support/workout.js';

test('a free athlete builds a superset with a custom exercise offline, and it rests after the round', async ({
  phone,
}) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Workout');
  await phone.updateSettings({ isOffline: true });
  await pressRow(phone, 'Routines');
  await phone.pressControl('New routine');
  await phone.typeText('Routine name', 'Push day');
  await phone.pressControl('Add exercise');
  await phone.typeText('Search exercises', 'bench press');
  await pressRow(phone, 'Bench press');
  await addCustomExercise(phone, { name: 'Viking press', muscle: 'Shoulders' });
  await phone.pressControl('Order and supersets');
  await phone.pressControl('Link Bench press and the next exercise');
  await phone.pressControl('Save order');
  await phone.pressControl('Save routine');
  await phone.pressControl('Start Push day');

  await logNextSet(phone);
  await expect(phone.getControl('Options for Viking press')).toBeVisible();
  await expect(phone.getText(/^Rest · /)).toHaveCount(0);
  await logNextSet(phone);

  await expect(phone.getControl('Options for Bench press')).toBeVisible();
  await expect(phone.getText('Rest · 1:00')).toBeVisible();
});

test('a workout saved as a routine replaces the lifts of the plan', async ({ phone }) => {
  await phone.openDemoAccount('premium');
  await phone.openTab('Workout');
  await phone.pressControl('Save as a routine');
  await phone.typeText('Routine name', 'My day');
  await addCustomExercise(phone, { name: 'Viking press', muscle: 'Shoulders' });
  await phone.pressControl('Save routine');
  await phone.pressControl('All routines');

  await phone.pressControl('Use in my plan', 'switch');
  await phone.pressControl('Back');

  await expect(phone.getControl('My day', 'heading')).toBeVisible();
  await expect(phone.getControl(/^Viking press/)).toContainText(/\d\skg/);
});
