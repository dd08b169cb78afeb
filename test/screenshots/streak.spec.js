import { fileURLToPath } from 'node:url';
import { savePremiumStatus } from '@kilomile/server/src/account/premium.js';
import { withUserTransaction } from '@kilomile/server/src/database/transactions.js';
import { completeMenu, downloadShareCard } from '../e2e/support/celebration.js';
import { test } from '../e2e/support/fixtures.js';
import { logNextSet, saveWorkout } from '../e2e/support/workout.js';
import { captureScreen } from './captureScreen.js';
import { scrollToCenter } from './scrollSteps.js';

const CELEBRATION_DURATION_MS = 1200;

async function captureCelebration(phone, kind) {
  await phone.getControl('Done').waitFor();
  await phone.page.waitForTimeout(CELEBRATION_DURATION_MS);
  await captureScreen(phone, `celebration-${kind}`);
}

/** Captures the preview, and saves the shared picture beside it. */
async function captureShareCard(phone, { kind, style }) {
  await phone.pressControl(style, 'radio');
  await captureScreen(phone, `share-${kind}`);
  const path = `../../screenshots/${test.info().project.name}/share-${kind}-picture.png`;
  const download = await downloadShareCard(phone);
  await download.saveAs(fileURLToPath(new URL(path, import.meta.url)));
}

test.describe('on a Thursday', () => {
  test.use({ now: '2027-01-07T09:00:00.000Z' });

  test('frozen, lost and history', async ({ phone }) => {
    await phone.openDemoAccount('streak');
    await phone.getControl('Streak: 5 days').waitFor();
    await phone.advanceDays(1);
    await phone.getText('Streak frozen').waitFor();
    await captureScreen(phone, 'streak-frozen');
    await phone.pressControl('Keep it going');

    await phone.pressControl('Streak: 5 days');
    await phone.getControl('Share streak').waitFor();
    await captureScreen(phone, 'streak-history');
    await phone.pressControl('Share streak');
    await captureShareCard(phone, { kind: 'streak', style: 'With shadow' });

    await phone.advanceDays(2);
    await phone.restartApp();
    await phone.getText('Streak lost').waitFor();
    await captureScreen(phone, 'streak-lost');
    await phone.pressControl('Start a new streak');
    await phone.pressControl('Sore', 'radio');
    await captureScreen(phone, 'streak-recovery-check');
    await phone.pressControl('Streak: 1 day');
    await captureScreen(phone, 'streak-history-restarted');
  });
});

test('celebrations and their cards', async ({ phone }) => {
  await phone.openDemoAccount('checkInDue');
  await completeMenu(phone);
  await captureCelebration(phone, 'meals');
  await phone.pressControl('Share');
  await captureShareCard(phone, { kind: 'meals', style: 'Plain' });
  await phone.pressControl('Back');
  await phone.pressControl('Done');

  await phone.openTab('Workout');
  await phone.pressControl('Start');
  await phone.typeText('Set 1 load', '102.5');
  await logNextSet(phone);
  await saveWorkout(phone);
  await captureCelebration(phone, 'workout');
  await phone.pressControl('Share');
  await captureShareCard(phone, { kind: 'workout', style: 'With shadow' });
});

test('run celebration', async ({ phone }) => {
  await phone.openDemoAccount('streak', { distanceUnit: 'mi' });
  await phone.openTab('Run');
  await phone.pressControl('Log this run');
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Save run');
  await captureCelebration(phone, 'run');
  await phone.pressControl('Share');
  await captureShareCard(phone, { kind: 'run', style: 'Plain' });
});

test('week card', async ({ phone }) => {
  await phone.openDemoAccount('checkInDue');
  await phone.pressControl('Start check-in');
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Submit check-in');
  await phone.pressControl('Share');
  await captureShareCard(phone, { kind: 'week', style: 'Plain' });
});

test('notices', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('checkInDue');
  const { userId } = athlete.credentials;
  const status = { isPremium: true, premiumExpiresAt: new Date('2027-01-08T09:00:00Z') };
  await withUserTransaction(api.pool, userId, (client) =>
    savePremiumStatus(client, userId, status),
  );
  await athlete.syncOperations();
  const findSession = (focus) =>
    Object.values(athlete.records.session).find(
      (session) => session.weekId === '2027-01-04' && session.focus === focus,
    );
  await athlete.applyOperation('moveSessions', {
    moves: [{ sessionId: findSession('lower').id, date: findSession('long').date }],
  });
  await phone.restartApp();

  await scrollToCenter(phone.getText('Premium ends soon'));
  await captureScreen(phone, 'notices-today');
  await phone.openTab('Workout');
  await captureScreen(phone, 'notices-workout');
});

test('first use and reminders', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.pressControl('Streak: 0 days');
  await captureScreen(phone, 'streak-history-empty');
  await phone.pressControl('Back');

  await phone.openTab('Profile');
  await phone.pressControl(/^Reminders/);
  await captureScreen(phone, 'reminders');
  await phone.pressControl('Back');
  await phone.updateSettings({ hasExactAlarms: false });
  await phone.pressControl(/^Reminders/);
  await phone.getControl('Allow alarms').waitFor();
  await captureScreen(phone, 'reminders-inexact-alarms');
  await phone.updateSettings({ permissionOutcome: 'denied' });
  await phone.pressControl('Rest over', 'switch');
  await phone.page.getByRole('switch', { name: 'Rest over', checked: false }).waitFor();
  await phone.pressControl('Rest over', 'switch');
  await phone.getText('Notifications are off').waitFor();
  await captureScreen(phone, 'reminders-denied');
});

test('exact alarm offer before a workout', async ({ phone }) => {
  await phone.openDemoAccount('premium');
  await phone.getControl('Workout', 'tab').waitFor();
  await phone.updateSettings({ hasExactAlarms: false });
  await phone.openTab('Workout');
  await phone.pressControl('Dismiss Rest your way');
  await phone.getControl('Allow alarms').waitFor();
  await captureScreen(phone, 'workout-inexact-alarms');
  await phone.pressControl(/^Dismiss “Rest over”/);
  await phone.getControl('Allow alarms').waitFor({ state: 'hidden' });
});

for (const [name, now, repairDay] of [
  ['rest', '2027-01-10T09:00:00.000Z', (phone) => phone.pressControl('Okay', 'radio')],
  [
    'lift',
    '2027-01-08T09:00:00.000Z',
    async (phone) => {
      await phone.pressControl(/^I did Friday’s workout/);
      await phone.pressControl('Effort 6', 'radio');
    },
  ],
]) {
  test.describe(() => {
    test.use({ now });

    test(`the repair of a missed ${name} day`, async ({ phone }) => {
      await phone.openDemoAccount('streak');
      await phone.getControl(/^Streak: /).waitFor();
      await phone.advanceDays(1);
      await phone.getText('Streak frozen').waitFor();
      await captureScreen(phone, `streak-repair-${name}`);

      await repairDay(phone);
      await phone.getText('That day counts').waitFor();
      await captureScreen(phone, `streak-repaired-${name}`);
    });
  });
}
