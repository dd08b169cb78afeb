import { expect, test } from './support/fixtures.js';
import { completeIntake } from './support/intake.js';
import { createPhone } from './support/phone.js';
import { logRun } from './support/run.js';
import { finishWorkout } from './support/workout.js';

async function signIn(phone, api) {
  await phone.openApp();
  await phone.typeText('Email', 'new.athlete@example.com');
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

async function submitCheckIn(phone) {
  await phone.openTab('Today');
  await phone.pressControl('Start check-in');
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
  await phone.pressControl('Generate plan');
  await phone.pressControl('Subscribe');
  await phone.pressControl('Start training');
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
