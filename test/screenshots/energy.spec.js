import { logWeightLoss, openEnergy } from '../e2e/support/energy.js';
import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';
import { scrollToCenter } from './scrollSteps.js';

const TODAY = '2027-01-08';

test.use({ now: `${TODAY}T09:00:00.000Z` });

function setWeightGoal(athlete, weightKg) {
  const changes = {
    goal: 'lose',
    weightGoal: { weightKg, startWeightKg: 83, weeklyChangeKg: 0.4 },
  };
  return athlete.applyOperation('updateProfile', { date: TODAY, changes });
}

async function openAfterWeightLoss(phone, { accountName, dayCount, goalWeightKg }) {
  const athlete = await phone.openDemoAccount(accountName);
  await phone.openTab('Today');
  await logWeightLoss(athlete, { today: TODAY, dayCount });
  await setWeightGoal(athlete, goalWeightKg);
  await phone.restartApp();
}

test('measured expenditure', async ({ phone }) => {
  await openAfterWeightLoss(phone, { accountName: 'premium', dayCount: 89, goalWeightKg: 77 });
  await openEnergy(phone);
  await phone.getControl('Change goal').waitFor();
  await captureScreen(phone, 'energy-1-measured');
  await scrollToCenter(phone.getText(/^Your target:/));
  await captureScreen(phone, 'energy-2-insights');

  await phone.pressControl(/^Your target:/);
  await scrollToCenter(phone.getText('Goal'));
  await captureScreen(phone, 'energy-3-derivation');
});

test('first use, a goal weight and own targets', async ({ phone }) => {
  await phone.openDemoAccount('free', { weightUnit: 'lb' });
  await openEnergy(phone);
  await phone.getControl('Set a goal').waitFor();
  await captureScreen(phone, 'energy-4-learning');

  await phone.pressControl('Set a goal');
  await phone.typeText('I want to weigh', '120');
  await phone.pressControl('Save goal');
  await captureScreen(phone, 'energy-5-goal-refused');
  await phone.typeText('I want to weigh', '165');
  await captureScreen(phone, 'energy-6-goal');
  await phone.pressControl('Save goal');

  await phone.pressControl('Set my own targets');
  await phone.typeText('Calories', '1400');
  await phone.pressControl('Save targets');
  await captureScreen(phone, 'energy-7-custom-refused');
  await phone.typeText('Calories', '2500');
  await phone.typeText('Protein', '170');
  await captureScreen(phone, 'energy-8-custom');
});

test('an offer at the check-in, with the goal reached', async ({ phone }) => {
  await openAfterWeightLoss(phone, { accountName: 'checkInDue', dayCount: 19, goalWeightKg: 80.5 });
  await phone.pressControl(/^Weekly check-in/);
  await scrollToCenter(phone.getText('A new calorie target'));
  await captureScreen(phone, 'energy-9-offer');

  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Submit check-in');
  await scrollToCenter(phone.getText('Fewer calories a day'));
  await captureScreen(phone, 'energy-10-week-changes');
});
