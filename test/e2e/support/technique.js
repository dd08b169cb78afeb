import { addExercise, pressRow } from './workout.js';

/** Opens the technique sheet of `exerciseName`, from a new workout of the free account. */
export async function openTechniqueSheet(phone, exerciseName) {
  await phone.openDemoAccount('free');
  await phone.openTab('Workout');
  await addExercise(phone, exerciseName, 'Start an empty workout');
  await pressRow(phone, 'Options for');
  await phone.pressControl('Technique and history');
  await phone.getText('How to do it').waitFor();
}
