import { expect } from './fixtures.js';

const SET_PROGRESS = /^\d+ of \d+ sets?$/;

/** Presses the row or card whose accessible name starts with `title`. */
export function pressRow({ page }, title) {
  return page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

/** Checks the next set of the open exercise, and waits until the workout counts it. */
export async function logNextSet(phone) {
  const progressText = await phone.getText(SET_PROGRESS).textContent();
  await phone.page
    .getByRole('checkbox', { name: /^Set \d+ done$/, checked: false })
    .first()
    .click();
  await expect(phone.getText(SET_PROGRESS)).not.toHaveText(progressText);
}

export async function logRemainingSets(phone) {
  const progressText = await phone.getText(SET_PROGRESS).textContent();
  const [loggedCount, setCount] = progressText.match(/\d+/g).map(Number);
  for (let count = loggedCount; count < setCount; count += 1) await logNextSet(phone);
}

/** Finishes the workout in progress as it stands. Ends on the Celebration. */
export async function saveWorkout(phone) {
  await phone.pressControl('Finish');
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Save workout');
}

/** Logs every set of the open workout, started or not, and finishes it. Ends on the Celebration. */
export async function finishWorkout(phone) {
  const startButton = phone.getControl('Start');
  await startButton.or(phone.getControl('Finish')).waitFor();
  // Checking a set starts the workout, and cannot race with a start that is already under way.
  if (await startButton.isVisible()) {
    await phone.pressControl('Set 1 done', 'checkbox');
    await phone.getText(/^1 of \d+ sets?$/).waitFor();
  }
  await logRemainingSets(phone);
  await saveWorkout(phone);
}

/** `buttonLabel` names the button that opens the picker. */
export async function addExercise(phone, name, buttonLabel = 'Add exercise') {
  await phone.pressControl(buttonLabel);
  await phone.typeText('Search exercises', name);
  await pressRow(phone, name);
  await phone.getControl(`Options for ${name}`).waitFor();
}

/** Creates a machine exercise from a search with no result, and adds it. */
export async function addCustomExercise(phone, { name, muscle }) {
  await phone.pressControl('Add exercise');
  await phone.typeText('Search exercises', name);
  await phone.pressControl(`Create “${name}”`);
  await phone.pressControl(muscle, 'checkbox');
  await phone.pressControl('Save exercise');
}
