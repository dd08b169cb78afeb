import { answerFineTune } from '../e2e/support/fineTune.js';
import { expect, test } from '../e2e/support/fixtures.js';
import { answerIntake } from '../e2e/support/intake.js';
import { COACHING_PROFILES } from '../factories/coachingAthletes.js';
import { captureScreen } from './captureScreen.js';

for (const [name, profile] of Object.entries(COACHING_PROFILES)) {
  test(`the first week of the ${name}, entered through the screens`, async ({ phone }) => {
    const athlete = await phone.openDemoAccount('new');
    await answerIntake(phone, profile);
    await phone.pressControl('First add my lifts or a race');
    await answerFineTune(phone, profile);
    await phone.pressControl('Done');
    await phone.pressControl('See your first week');
    await phone.getControl('Chart of your training in each week', 'img').waitFor();
    await captureScreen(phone, `first-week-${name}`);

    await athlete.syncOperations();
    expect(athlete.records.profile.profile).toMatchObject(profile);
  });
}
