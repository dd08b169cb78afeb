import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { listSessionOperations } from '@kilomile/dev/server/demo/trainingHistory.js';
import { sortSessions } from '@kilomile/domain';
import { test } from '../e2e/support/fixtures.js';
import { dismissStreakGaps } from '../e2e/support/streakGaps.js';
import { NOW, TODAY } from '../factories/athletes.js';
import { captureScreen } from './captureScreen.js';
import { scrollToTop } from './scrollSteps.js';

const IMPERIAL_UNITS = { weightUnit: 'lb', distanceUnit: 'mi' };

function listLogOperations(athlete, kind) {
  const session = sortSessions(Object.values(athlete.records.session)).find(
    (candidate) => candidate.weekId === TODAY && candidate.kind === kind,
  );
  return listSessionOperations({ ...session, date: TODAY }, { now: new Date(NOW), weekIndex: 1 });
}

async function captureToday(phone, expectedText, name) {
  await phone.getText(expectedText).first().waitFor();
  await captureScreen(phone, `today-${name}`);
}

test('twelve weeks in, with a race goal', async ({ phone }) => {
  await phone.openDemoAccount('premium', {
    raceGoal: { distance: 'halfMarathon', date: '2027-03-28' },
  });
  await captureToday(phone, 'Monday 4 January', 'monday');
  await scrollToTop(phone.getText('Progress'));
  await captureScreen(phone, 'today-scrolled');
});

const DAYS = [
  { name: 'run', now: '2027-01-09T09:00:00.000Z', expectedText: 'Start run' },
  { name: 'lift', now: '2027-01-08T09:00:00.000Z', expectedText: 'Friday 8 January' },
  { name: 'rest', now: '2027-01-10T09:00:00.000Z', expectedText: 'Rest day' },
];
for (const { name, now, expectedText } of DAYS) {
  test.describe(() => {
    test.use({ now });
    test(`a ${name} day`, async ({ phone }) => {
      await phone.openDemoAccount('streak');
      await captureToday(phone, expectedText, name);
    });
  });
}

test('sessions in progress and done', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('streak', IMPERIAL_UNITS);
  await athlete.syncOperations();
  const liftOperations = listLogOperations(athlete, 'lift');
  await athlete.applyOperations([
    ...liftOperations.slice(0, 5),
    ...listLogOperations(athlete, 'run'),
  ]);
  await phone.restartApp();
  await captureToday(phone, 'Resume workout', 'in-progress');

  await athlete.applyOperations(liftOperations.slice(5));
  await phone.restartApp();
  await captureToday(phone, 'See result', 'done');
});

test('race day', async ({ phone }) => {
  await phone.openDemoAccount('streak', { raceGoal: { distance: 'halfMarathon', date: TODAY } });
  await captureToday(phone, 'Start race', 'race');
});

test('an ill week', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('streak');
  await athlete.callRoute('/plan/override', { weekId: TODAY, override: { isIll: true } });
  await phone.restartApp();
  await captureToday(phone, 'Get well first', 'ill');
});

test('free, back after a break, and lapsed', async ({ api, phone }) => {
  const athlete = await phone.openDemoAccount('free');
  const { userId } = athlete.credentials;
  await dismissStreakGaps(athlete);
  await captureToday(phone, 'Generate plan', 'free');

  await setPremium(api, { userId, isPremium: true });
  await phone.restartApp();
  await captureToday(phone, 'Ready when you are', 'no-plan');

  await phone.pressControl('Generate plan');
  await phone.pressControl('Start training');
  await phone.getText('Weekly check-in').waitFor();
  await phone.updateSettings({ isOffline: true });
  await phone.advanceDays(28);
  await captureToday(phone, 'This week isn’t here yet', 'offline');

  await phone.updateSettings({ isOffline: false });
  await captureToday(phone, 'Welcome back', 'restart');

  await setPremium(api, { userId, isPremium: false });
  await phone.advanceDays(1);
  await scrollToTop(phone.getText('Premium ended'));
  await captureScreen(phone, 'today-premium-ended');

  await phone.advanceDays(20);
  await captureToday(phone, 'Your plan is paused', 'lapsed');
});

test.describe(() => {
  test.use({ now: '2027-01-10T09:00:00.000Z' });

  test('a plan that starts on Monday', async ({ api, phone }) => {
    const athlete = await phone.openDemoAccount('free');
    await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
    await athlete.callRoute('/plan/generate');
    await phone.restartApp();
    await captureToday(phone, 'You start on Monday', 'starts-monday');
  });
});

test('logging by hand from Today', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.pressControl('Log a workout');
  await captureScreen(phone, 'today-log-workout');

  await phone.pressControl(/^Back squat/);
  await phone.getControl(/^Add (an )?exercise/).waitFor();
  await captureScreen(phone, 'today-workout-started');
});
