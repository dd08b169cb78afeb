import { expect, test } from './support/e2eTest.js';
import { completeIntake } from './support/intake.js';
import { createPhone } from './support/phone.js';
import { missDays } from './support/missedDays.js';
import { logRun, saveRunLog } from './support/run.js';
import { finishWorkout, logNextSet, saveWorkout } from './support/workout.js';

async function signIn(phone, api) {
  await phone.openApp();
  // The tests of a worker share a database.
  await phone.typeText('Email', `${test.info().testId}@example.com`);
  await phone.pressControl('Send me a code');
  await phone.getField('Six-digit code').waitFor();
  await phone.typeText('Six-digit code', api.mailer.getLatestCode());
}

// On Monday and Tuesday, the rules put the long run first.
async function logWeek(phone) {
  await phone.openTab('Run');
  await logRun(phone);
  await phone.advanceDays(1);
  await phone.openTab('Workout');
  await finishWorkout(phone);
  await phone.pressControl('Done');
}

async function buyPlan(phone) {
  await phone.pressControl('Generate plan');
  await phone.pressControl('Subscribe');
  await phone.pressControl('Start training');
}

async function submitCheckIn(phone, doneWeekdays = []) {
  await phone.openTab('Today');
  await phone.pressControl('Start check-in');
  for (const weekday of doneWeekdays)
    await phone.pressControl(new RegExp(` on ${weekday}$`), 'checkbox');
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Submit check-in');
  await phone.pressControl('See next week');
}

test('a new athlete trains a week, and both of their phones show the changed next one', async ({
  phone,
  api,
  browser,
}) => {
  await signIn(phone, api);
  await completeIntake(phone, { availableDays: [0, 1], minutesPerDay: 60 });
  await buyPlan(phone);
  await logWeek(phone);
  await phone.openTab('Calendar');
  await expect(phone.getText('20 sets')).toBeVisible();

  await submitCheckIn(phone);
  await expect(phone.getText('21 sets')).toBeVisible();

  const secondPhone = createPhone(await browser.newPage(), api);
  await signIn(secondPhone, api);
  await secondPhone.openTab('Calendar');
  await secondPhone.pressControl('Next week');
  await expect(secondPhone.getText('21 sets')).toBeVisible();
  await secondPhone.page.close();
});

async function logHeavySingle(phone) {
  await phone.pressControl('Friday: Upper body, Planned');
  await phone.pressControl('Start');
  await phone.typeText('Set 1 load', '80');
  await phone.typeText('Set 1 reps', '1');
  await logNextSet(phone);
  await saveWorkout(phone);
  await phone.pressControl('Done');
}

// The plan is tempo, full body, easy run, lower body, upper body and long run, from Monday on.
async function deviateFromPlan(phone) {
  await phone.advanceDays(4);
  await phone.openTab('Calendar');
  await phone.pressControl('Options for Long run on Saturday');
  await phone.pressControl('Move to another day');
  await phone.pressControl(/^Sunday: /);

  await phone.pressControl('Add a lift, run or activity');
  await phone.pressControl('Thursday', 'radio');
  await phone.pressControl('Enter distance and time');
  await phone.typeText('Distance', '6');
  await phone.typeText('Time, minutes', '38');
  await saveRunLog(phone);

  await logHeavySingle(phone);
}

test('a week with a missed, a moved and an added run and a heavy single leads to a sound next one', async ({
  phone,
  api,
}) => {
  await signIn(phone, api);
  await completeIntake(phone, { weeklyRunKm: 20, longestRunKm: 12 });
  await buyPlan(phone);
  await deviateFromPlan(phone);
  await missDays(phone, 2);

  await submitCheckIn(phone, ['Tuesday', 'Thursday', 'Sunday']);

  await expect(phone.getControl('Lift, 49 sets', 'group')).toBeVisible();
  await expect(phone.getControl('Run, 20 km', 'group')).toBeVisible();
  await phone.pressControl('Friday: Upper body, Planned');
  await expect(phone.getField('Set 1 load')).toHaveValue('60');
});
