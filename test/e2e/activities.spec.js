import { expect, test } from './support/e2eTest.js';

test('a hard match that is logged offline raises the recovery warning, and syncs', async ({
  phone,
}) => {
  const athlete = await phone.openDemoAccount('streak');
  await phone.pressControl('Log something');
  await phone.updateSettings({ isOffline: true });

  await phone.pressControl(/^Another activity/);
  await phone.pressControl('Match', 'radio');
  await phone.typeText('Minutes', '90');
  await phone.pressControl('Effort 8', 'radio');
  await phone.pressControl('Day before');
  await phone.pressControl('Save');

  await phone.openTab('Calendar');
  await expect(
    phone.getText(/^Match on Sunday, Intervals on Monday and Full body on Tuesday/),
  ).toBeVisible();
  await phone.updateSettings({ isOffline: false });
  await expect
    .poll(() => athlete.syncOperations().then(() => Object.values(athlete.records.activityLog)))
    .toMatchObject([{ type: 'match', date: '2027-01-03', durationMin: 90, effort: 8 }]);
});
