import {
  ACTIVITY_LABELS,
  BODY_AREA_LABELS,
  DIET_EXCLUSION_LABELS,
  EQUIPMENT_LABELS,
  GOAL_LABELS,
  LEVEL_LABELS,
  SEX_LABELS,
  TRAINING_PRIORITY_LABELS,
  WEEKDAY_NAMES,
  adjustDayMinutes,
  convertFromKg,
  convertFromKm,
  formatNumber,
  splitDuration,
} from '@kilomile/domain';
import { buildProfile } from '../../factories/athletes.js';

// A tile's accessible name continues with its subtitle.
function selectTile({ page }, title) {
  return page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
}

async function checkOptions(phone, labelsByValue, values) {
  for (const value of values) await phone.pressControl(labelsByValue[value], 'checkbox');
}

async function answerBody(
  phone,
  { displayName = '', sex, birthYear, heightCm, weightKg, weightUnit },
) {
  await phone.typeText('Name (optional)', displayName);
  await phone.pressControl(SEX_LABELS[sex], 'radio');
  await phone.typeText('Birth year', String(birthYear));
  await phone.typeText('Height', String(heightCm));
  if (weightUnit) await phone.pressControl(weightUnit, 'radio');
  await phone.typeText('Weight', formatNumber(convertFromKg(weightKg, weightUnit), 2));
}

async function answerGoal(phone, { goal, trainingPriority = 'balanced' }) {
  await selectTile(phone, GOAL_LABELS[goal]);
  await selectTile(phone, TRAINING_PRIORITY_LABELS[trainingPriority]);
}

function answerActivity(phone, { activity }) {
  return selectTile(phone, ACTIVITY_LABELS[activity]);
}

async function answerLifting(phone, { liftLevel, equipment, maxDumbbellKg, weightUnit }) {
  await selectTile(phone, LEVEL_LABELS[liftLevel]);
  await checkOptions(phone, EQUIPMENT_LABELS, equipment);
  if (!maxDumbbellKg) return;
  const weight = formatNumber(convertFromKg(maxDumbbellKg, weightUnit), 2);
  await phone.typeText('Heaviest dumbbell (optional)', weight);
}

async function answerRunning(phone, profile) {
  const { runLevel, weeklyRunKm, longestRunKm, fiveKSeconds, distanceUnit } = profile;
  const formatAnswer = (km) =>
    km === undefined ? '' : formatNumber(convertFromKm(km, distanceUnit), 2);
  await selectTile(phone, LEVEL_LABELS[runLevel]);
  if (distanceUnit) await phone.pressControl(distanceUnit, 'radio');
  await phone.typeText('Weekly distance', formatAnswer(weeklyRunKm));
  await phone.typeText('Longest run', formatAnswer(longestRunKm));
  if (!fiveKSeconds) return;
  for (const [part, value] of Object.entries(splitDuration(fiveKSeconds))) {
    await phone.typeText(`Recent 5K time, ${part}`, String(value));
  }
}

async function answerSchedule(phone, { minutesPerDay, minutesByDay = {}, availableDays }) {
  await phone.pressControl(`${minutesPerDay} min`, 'radio');
  await checkOptions(phone, WEEKDAY_NAMES, availableDays);
  for (const [day, dayMinutes] of Object.entries(minutesByDay)) {
    for (let minutes = minutesPerDay; minutes < dayMinutes; minutes = adjustDayMinutes(minutes, 1))
      await phone.pressControl(`Increase ${WEEKDAY_NAMES[day]} minutes`);
  }
}

function answerInjuries(phone, { injuries }) {
  return checkOptions(phone, BODY_AREA_LABELS, injuries);
}

function answerDiet(phone, { dietExclusions }) {
  return checkOptions(phone, DIET_EXCLUSION_LABELS, dietExclusions);
}

const STEPS = [
  answerBody,
  answerGoal,
  answerActivity,
  answerLifting,
  answerRunning,
  answerSchedule,
  answerInjuries,
  answerDiet,
];

/**
 * Answers every step and stays on the last. `answers` are profile fields that
 * override `buildProfile()`. `minutesPerDay` must be 30, 45, 60 or 90; `minutesByDay` can only be longer.
 */
export async function answerIntake(phone, answers) {
  const profile = buildProfile(answers);
  for (const [index, answerStep] of STEPS.entries()) {
    await phone.getText(`Step ${index + 1} of ${STEPS.length}`).waitFor();
    await answerStep(phone, profile);
    if (index < STEPS.length - 1) await phone.pressControl('Continue');
  }
}

export async function completeIntake(phone, answers) {
  await answerIntake(phone, answers);
  await phone.pressControl('See my targets');
  await phone.getText('Your daily targets').waitFor();
}

/** Answers the first three steps, and stays on the third. */
export async function answerUntilActivity(phone) {
  const profile = buildProfile();
  await answerBody(phone, profile);
  await phone.pressControl('Continue');
  await answerGoal(phone, profile);
  await phone.pressControl('Continue');
  await answerActivity(phone, profile);
}
