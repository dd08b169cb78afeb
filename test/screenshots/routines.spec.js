import { test } from '../e2e/support/fixtures.js';
import { logNextSet, pressRow } from '../e2e/support/workout.js';
import { captureScreen } from './captureScreen.js';

async function addToRoutine(phone, name) {
  await phone.pressControl('Add exercise');
  await phone.typeText('Search exercises', name);
  await pressRow(phone, name);
}

test('routine', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Workout');
  await pressRow(phone, 'Routines');
  await captureScreen(phone, 'routines-empty');
  await pressRow(phone, 'Legs');
  await captureScreen(phone, 'routines-template');
  await phone.pressControl('Back');

  await phone.pressControl('New routine');
  await phone.pressControl('Save routine');
  await captureScreen(phone, 'routines-editor-errors');

  await phone.typeText('Routine name', 'Push and pull');
  await addToRoutine(phone, 'Bench press');
  await addToRoutine(phone, 'Pull-up');
  await phone.pressControl('Add exercise');
  await phone.typeText('Search exercises', 'viking press');
  await phone.pressControl('Create “viking press”');
  await phone.pressControl('Shoulders', 'checkbox');
  await captureScreen(phone, 'routines-custom-exercise');
  await phone.pressControl('Save exercise');
  await phone.pressControl('Order and supersets');
  await phone.pressControl('Link Pull-up and the next exercise');
  await captureScreen(phone, 'routines-order');
  await phone.pressControl('Save order');
  await captureScreen(phone, 'routines-editor');
  await phone.pressControl('Save routine');
  await phone.pressControl('Options for Push and pull');
  await phone.pressControl('Duplicate');
  await phone.getControl('Start Push and pull copy').waitFor();
  await captureScreen(phone, 'routines-list');
  await phone.pressControl('Options for Push and pull copy');
  await phone.pressControl('Move up');
  await phone.pressControl('Options for Push and pull copy');
  await phone.getControl('Move down').waitFor();
  await captureScreen(phone, 'routines-options');
  await phone.pressControl('Delete routine');
  await phone.pressControl('Back');
  await captureScreen(phone, 'routines-shortcuts');

  await phone.pressControl('Start Push and pull');
  await logNextSet(phone);
  await phone.pressControl('Very easy', 'radio');
  await phone.getText(/^That was easy/).waitFor();
  await captureScreen(phone, 'routines-first-load');
  await logNextSet(phone);
  await logNextSet(phone);
  await phone.pressControl('Skip rest');
  await phone.pressControl('Assisted', 'checkbox');
  await phone.typeText('Set 1 assistance', '20');
  await captureScreen(phone, 'routines-superset');
  await logNextSet(phone);
  await pressRow(phone, 'Viking press');
  await captureScreen(phone, 'routines-custom-technique');
});
