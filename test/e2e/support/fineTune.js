import {
  RACE_DISTANCES,
  WEEKDAY_NAMES,
  convertFromKg,
  findExercise,
  formatLongDate,
  formatNumber,
} from '@kilomile/domain';

async function answerKnownLifts(phone, { knownLifts, weightUnit }) {
  await phone.pressControl('Current lifts');
  for (const { exerciseId, loadKg, reps } of knownLifts) {
    const { name } = findExercise(exerciseId);
    await phone.typeText(`${name}, weight`, formatNumber(convertFromKg(loadKg, weightUnit), 2));
    await phone.typeText(`${name}, reps`, String(reps));
  }
  await phone.pressControl('Save');
}

async function setStepper(phone, label, count) {
  const decreaseButton = phone.getControl(`Decrease ${label}`);
  while (await decreaseButton.isEnabled()) await decreaseButton.click();
  for (let value = 0; value < count; value += 1) await phone.pressControl(`Increase ${label}`);
}

async function answerSessions(phone, { liftsPerWeek, runsPerWeek, doubleSessionDays = [] }) {
  await phone.pressControl('Lifts and runs a week');
  await setStepper(phone, 'lifts a week', liftsPerWeek);
  await setStepper(phone, 'runs a week', runsPerWeek);
  for (const day of doubleSessionDays) await phone.pressControl(WEEKDAY_NAMES[day], 'checkbox');
  await phone.pressControl('Save');
}

async function answerRace(phone, { distance, date }) {
  await phone.pressControl('Race goal');
  await phone.pressControl(RACE_DISTANCES[distance].label, 'radio');
  const dayControl = phone.getControl(formatLongDate(date), 'radio');
  while (!(await dayControl.isVisible())) await phone.pressControl('Next month');
  await dayControl.click();
  await phone.pressControl(/^Save/);
}

/** Enters the optional answers of `profile` on Fine-tune, and stays there. */
export async function answerFineTune(phone, profile) {
  if (profile.knownLifts) await answerKnownLifts(phone, profile);
  if (profile.liftsPerWeek) await answerSessions(phone, profile);
  if (profile.raceGoal) await answerRace(phone, profile.raceGoal);
}
