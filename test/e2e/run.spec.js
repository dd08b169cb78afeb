import { expect, test } from './support/e2eTest.js';
import { missDays } from './support/missedDays.js';
import { logRun, saveRunLog } from './support/run.js';

const METRIC_UNIT = /\b(km|kg)\b/;

test('a run shows its steps and zones, and is on target when logged as prescribed', async ({
  phone,
}) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Run');
  await expect(phone.getControl(/^9 steps in \d+ minutes, up to Zone 5$/, 'img')).toBeVisible();
  await expect(phone.getText('Hard, a word at a time')).toBeVisible();
  await expect(phone.getText('4:49–5:12 /km')).toBeVisible();
  await expect(phone.getText('Threshold 5:18 /km')).toBeVisible();
  await expect(phone.getControl(/^Long run/)).toContainText(['Sat 9 Jan', 'Sat 2 Jan']);

  await logRun(phone);

  await expect(phone.getText('On target')).toBeVisible();
});

test('a missed run is logged in miles on the day it was done, with no km shown', async ({
  phone,
}) => {
  await phone.openDemoAccount('streak', { distanceUnit: 'mi', weightUnit: 'lb' });
  await phone.openTab('Calendar');
  await missDays(phone, 2);
  await phone.pressControl('Monday: Intervals, Missed');
  await phone.getControl('Log this run').waitFor();
  await expect(phone.getText(METRIC_UNIT)).toHaveCount(0);

  await phone.pressControl('Log this run');
  await phone.typeText('Distance', '5');
  await phone.typeText('Time, minutes', '50');
  await expect(phone.getText('10:00 /mi')).toBeVisible();
  await expect(phone.getText(METRIC_UNIT)).toHaveCount(0);
  await phone.pressControl('Day after');
  await saveRunLog(phone);
  await expect(phone.getText('Farther than planned')).toBeVisible();
  await expect(phone.getText(METRIC_UNIT)).toHaveCount(0);

  await phone.openTab('Calendar');
  await expect(phone.getControl('Tuesday', 'group')).toContainText('5 mi · 50:00');
  await expect(phone.getText(METRIC_UNIT)).toHaveCount(0);
});
