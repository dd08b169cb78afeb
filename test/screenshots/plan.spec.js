import { expect, test } from '../e2e/support/fixtures.js';
import { answerIntake } from '../e2e/support/intake.js';
import { openProfileRow } from '../e2e/support/profileRows.js';
import { HALF_MARATHON_ANSWERS } from '../factories/roadmaps.js';
import { captureScreen } from './captureScreen.js';

async function captureLoaded(phone, name) {
  await expect(phone.getControl('Loading', 'progressbar')).toHaveCount(0, { timeout: 60_000 });
  await captureScreen(phone, name);
}

test('the first week, the locked tabs and a purchase', async ({ phone }) => {
  await phone.openDemoAccount('free', HALF_MARATHON_ANSWERS);
  await phone.openTab('Nutrition');
  await phone.getText(/^Dinner · /).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-locked-nutrition');
  for (const tab of ['Calendar', 'Workout', 'Run', 'Today']) {
    await phone.openTab(tab);
    await captureLoaded(phone, `plan-locked-${tab.toLowerCase()}`);
  }
  await openProfileRow(phone, 'Targets');
  await captureScreen(phone, 'plan-targets');
  await phone.pressControl('See your first week');
  await captureLoaded(phone, 'plan-first-week');
  await phone.pressControl('Generate plan');
  await captureLoaded(phone, 'plan-paywall');
  await phone.pressControl('Subscribe');
  await phone.getText('On track').waitFor();
  await captureLoaded(phone, 'plan-new');
});

test('fine-tuning', async ({ phone }) => {
  await phone.openDemoAccount('free', {
    weightUnit: 'lb',
    availableDays: [0, 2, 4],
    knownLifts: [],
  });
  await openProfileRow(phone, 'Targets');
  await phone.pressControl('Fine-tune your plan');
  await captureScreen(phone, 'plan-fine-tune');

  await phone.pressControl('Current lifts');
  await phone.typeText('Back squat, weight', '2750');
  await phone.typeText('Bench press, weight', '185');
  await phone.typeText('Bench press, reps', '5');
  await phone.pressControl('Save');
  await captureScreen(phone, 'plan-known-lifts');
  await phone.typeText('Back squat, weight', '275');
  await phone.pressControl('Save');

  await phone.pressControl('Lifts and runs a week');
  for (const kind of ['lifts', 'runs', 'runs', 'runs'])
    await phone.pressControl(`Increase ${kind} a week`);
  await phone.pressControl('Monday', 'checkbox');
  await captureScreen(phone, 'plan-session-counts');
  await phone.pressControl('Save');

  await phone.pressControl('Race goal');
  await phone.pressControl('Sunday 31 January', 'radio');
  await phone.typeText('Goal time (optional), minutes', '4');
  await phone.pressControl(/^Save/);
  await captureScreen(phone, 'plan-goal-time-invalid');
  await phone.typeText('Goal time (optional), minutes', '42');
  await phone.getText('42:00 is a stretch for now').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-goal-time');
});

test('a plan to a race, without one and in race week', async ({ phone }) => {
  const raceGoal = { distance: 'halfMarathon', date: '2027-03-28', goalTimeSec: 6720 };
  const athlete = await phone.openDemoAccount('checkInDue', { ...HALF_MARATHON_ANSWERS, raceGoal });
  async function changeProfile(changes) {
    await athlete.applyOperation('updateProfile', { date: '2027-01-04', changes });
    await phone.restartApp();
  }
  await phone.openTab('Calendar');
  await phone.pressControl('Your plan');
  await captureLoaded(phone, 'plan-race');
  await phone.getControl('See your race goal').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-race-end');

  await changeProfile({ raceGoal: null });
  await phone.getText('The weeks and blocks ahead').click();
  await captureLoaded(phone, 'plan-blocks');

  await changeProfile({ raceGoal: { ...raceGoal, date: '2027-01-10', goalTimeSec: 5700 } });
  await phone.getText('Race pace, splits and fuel').click();
  await captureLoaded(phone, 'plan-race-week');
});

test('off track', async ({ phone }) => {
  await phone.openDemoAccount('free', { ...HALF_MARATHON_ANSWERS, minutesByDay: { 6: 75 } });
  await phone.pressControl('Generate plan');
  await phone.pressControl('Subscribe');
  await phone.getControl(/^Make Sunday/).waitFor();
  await captureScreen(phone, 'plan-off-track');
  await phone.pressControl('Start training');
  await phone.getControl(/^Make Sunday/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-off-track-today');
});

test('the optional parts of the intake', async ({ phone }) => {
  await phone.openDemoAccount('new');
  await answerIntake(phone, { equipment: ['dumbbells'], maxDumbbellKg: 20 });
  await captureScreen(phone, 'plan-intake-last-step');
  for (const stepNumber of [7, 6, 5, 4]) {
    await phone.pressControl('Back');
    await phone.getText(`Step ${stepNumber} of 8`).waitFor();
  }
  await phone.getText(/^Nothing heavier is planned/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-intake-dumbbell');
});
