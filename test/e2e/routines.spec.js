import { expect, test } from './support/e2eTest.js';
import { addCustomExercise } from './support/workout.js';

test('a workout saved as a routine replaces the lifts of the plan', async ({ phone }) => {
  await phone.openDemoAccount('streak');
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
