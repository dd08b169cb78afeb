import { expect, test } from './support/e2eTest.js';
import { answerIntake } from './support/intake.js';

test('the optional answers shape the first week, and a purchase ends on its plan', async ({
  phone,
}) => {
  await phone.openDemoAccount('new');
  await answerIntake(phone, { availableDays: [0, 2, 5], weeklyRunKm: 20, longestRunKm: 9 });
  await phone.pressControl('First add my lifts or a race');

  await phone.pressControl('Lifts and runs a week');
  await phone.pressControl('Monday', 'checkbox');
  await phone.pressControl('Save');
  await phone.pressControl('Race goal');
  await phone.pressControl('Next month');
  await phone.pressControl('Sunday 28 February', 'radio');
  await phone.typeText('Goal time (optional), minutes', '51');
  await phone.pressControl('Save race goal');
  await phone.pressControl('Done');
  await phone.pressControl('See your first week');
  await expect(phone.getControl(/^Monday, .* and /, 'group')).toBeVisible();
  await expect(phone.getText('8 weeks to your 10K')).toBeVisible();

  await phone.pressControl('Generate plan');
  await phone.pressControl('Subscribe');
  await expect(phone.getControl('51:00 your goal', 'group')).toBeVisible();
});
