import { expect, test } from './support/e2eTest.js';
import { holdControl, replayMinutes } from './support/run.js';

test('a recorded run survives a restart, and is saved with its route', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('free');
  await phone.openTab('Run');
  await phone.pressControl('Start a run');
  await phone.pressControl('Go');
  await replayMinutes(phone, 13);
  await phone.restartApp();

  await holdControl(phone, 'Hold to finish');
  await phone.pressControl('Save run');
  await phone.pressControl('Done');

  await expect(phone.getControl(/^2\.\d+ km$/, 'group')).toBeVisible();
  await expect(phone.getControl('Your route', 'img')).toBeVisible();
  const exportRoutes = async () =>
    (await athlete.sendRequest('GET', '/account/export')).json().runRoutes;
  await expect.poll(exportRoutes).toHaveLength(1);
});
