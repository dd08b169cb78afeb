import { expect, test } from './support/e2eTest.js';

async function openProgress(phone, accountName, options) {
  const athlete = await phone.openDemoAccount(accountName, options);
  await phone.openTab('Profile');
  await phone.pressControl('Progress');
  return athlete;
}

test('reads the first week of the chosen period with a tap on the chart', async ({ phone }) => {
  await openProgress(phone, 'premium', { weekCount: 5 });
  await phone.pressControl('4 weeks', 'radio');
  await phone.getText('Average of 4 weeks from 7 Dec 2026').waitFor();

  await phone
    .getControl('Weekly sets and distance chart', 'slider')
    .click({ position: { x: 10, y: 40 } });

  await expect(phone.getText('Week of 7 Dec 2026')).toBeVisible();
});

test('follows a drag across the chart to the current week', async ({ phone }) => {
  await openProgress(phone, 'premium', { weekCount: 2 });
  const chart = phone.getControl('Weekly sets and distance chart', 'slider');

  await chart.dragTo(chart, {
    sourcePosition: { x: 40, y: 40 },
    targetPosition: { x: 300, y: 40 },
    steps: 10,
  });

  await expect(phone.getText('This week so far')).toBeVisible();
});

test('a weigh-in updates Targets from its day on', async ({ phone }) => {
  const athlete = await openProgress(phone, 'free');
  await phone.advanceDays(1);

  await phone.pressControl('Weigh in');
  await phone.typeText('Weight', '78');
  await phone.pressControl('Save');

  await expect(phone.getText('−2 kg')).toBeVisible();
  await phone.pressControl('Back');
  await phone.pressControl('Targets');
  await expect(phone.getText('2,728')).toBeVisible();
  await expect(async () => {
    await athlete.syncOperations();
    expect(athlete.records.targets).toMatchObject({
      '2027-01-04': { kcal: 2759 },
      '2027-01-05': { kcal: 2728 },
    });
  }).toPass();
});
