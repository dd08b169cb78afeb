import { buildStravaCsv, buildStrongCsv } from '../factories/historyFiles.js';
import { expect, test } from './support/e2eTest.js';
import { chooseFile, openImportScreen } from './support/importFiles.js';
import { answerUntilActivity } from './support/intake.js';

test('imports a file with the chosen unit and match, and undoes it', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('free');
  const file = buildStrongCsv([{ 'Exercise Name': 'Leg Press by the window', 'Weight (kg)': 100 }]);
  await openImportScreen(phone);

  await chooseFile(phone, 'strong.csv', file.replace('Weight (kg)', 'Weight'));
  await phone.pressControl('Pounds', 'radio');
  await phone.pressControl('Use these units');
  await phone.getText('Leg Press by the window').click();
  await phone.getText('Leg press').click();
  await phone.pressControl('Import');

  await expect(phone.getText('Your history is in')).toBeVisible();
  await athlete.syncOperations();
  expect(Object.values(athlete.records.setLog)).toMatchObject([
    { exerciseId: 'leg-press', loadKg: 45.359237 },
  ]);

  await phone.pressControl('Import another file');
  await phone.pressControl('Undo strong.csv');
  await phone.pressControl('Undo import');

  await expect(phone.getText('Bring your history')).toBeVisible();
  await athlete.syncOperations();
  expect(Object.values(athlete.records.setLog)).toEqual([]);
});

test('fills in the running step from a file imported during the intake', async ({ phone }) => {
  const runs = [23, 27, 30].map((day) => ({ 'Activity Date': `Dec ${day}, 2026, 7:00:00 AM` }));
  await phone.openDemoAccount('new');
  await answerUntilActivity(phone);

  await phone.getText('Bring your history').click();
  await chooseFile(phone, 'activities.csv', buildStravaCsv(runs));
  await phone.pressControl('Import');
  await phone.pressControl('Done');
  await phone.pressControl('Continue');
  await phone.getText('Intermediate').click();
  await phone.pressControl('Continue');

  await expect(phone.getField('Weekly distance')).toHaveValue('7.5');
  await expect(phone.getField('Recent 5K time, minutes')).toHaveValue('30');
});
