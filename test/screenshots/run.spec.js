import {
  NON_RUNNER_ANSWERS,
  WORKOUT_TYPES,
  createSession,
  createTimedRunTarget,
  planRace,
} from '@kilomile/domain';
import { test } from '../e2e/support/fixtures.js';
import { missDays } from '../e2e/support/missedDays.js';
import { saveRunLog } from '../e2e/support/run.js';
import { captureScreen } from './captureScreen.js';
import { scrollToTop } from './scrollSteps.js';

test('planned run and its log', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Run');
  await captureScreen(phone, 'run-intervals');
  await scrollToTop(phone.getControl('This week', 'heading'));
  await captureScreen(phone, 'run-lists');

  await phone.pressControl('Log this run');
  await captureScreen(phone, 'run-log');
  await phone.typeText('Distance', '64');
  await phone.pressControl('Save run');
  await captureScreen(phone, 'run-log-invalid');
  await phone.typeText('Distance', '6.24');
  await saveRunLog(phone);
  await phone.getControl('6.24 km', 'group').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'run-result');
  await phone.pressControl('Delete this log');
  await captureScreen(phone, 'run-delete');
  await phone.pressControl('Cancel');
  await missDays(phone, 3);
  await phone.pressControl(/^Easy run.* Yesterday/);
  await captureScreen(phone, 'run-missed');
});

test('run/walk', async ({ phone }) => {
  await phone.openDemoAccount('streak', { ...NON_RUNNER_ANSWERS, distanceUnit: 'mi' });
  await phone.openTab('Run');
  await captureScreen(phone, 'run-walk');
});

test('race day', async ({ phone }) => {
  await phone.openDemoAccount('streak', {
    weeklyRunKm: 50,
    longestRunKm: 28,
    raceGoal: { distance: 'marathon', date: '2027-01-10' },
  });
  await phone.openTab('Run');
  await phone.pressControl(/^Long run/);
  await captureScreen(phone, 'run-long-result');
  await phone.pressControl(/^Race day/);
  await captureScreen(phone, 'run-race');
});

test('without a plan', async ({ phone }) => {
  await phone.openDemoAccount('free', { fiveKSeconds: null });
  await phone.openTab('Run');
  await captureScreen(phone, 'run-free');
  await phone.pressControl('Log a run');
  await captureScreen(phone, 'run-log-unplanned');
  await phone.typeText('Distance', '12,5');
  await phone.typeText('Time, minutes', '80');
  await saveRunLog(phone);
  await captureScreen(phone, 'run-unplanned-result');

  await phone.pressControl('Log a run');
  await phone.typeText('Distance', '12');
  await phone.typeText('Time, minutes', '78');
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Save run');
  await captureScreen(phone, 'run-similar');
  await phone.pressControl('Yes, it’s the same run');
  await phone.advanceDays(1);
  await phone.openTab('Run');
  await captureScreen(phone, 'run-free-week');
});

// A race has its own test above.
test('every type of workout', async ({ phone }) => {
  test.slow();
  const athlete = await phone.openDemoAccount('free');
  const race = planRace({ distance: 'halfMarathon' }, 318);
  const runner = { thresholdPaceSecPerKm: 318, runWalkStage: 1, race };
  await phone.openTab('Run');

  for (const [workoutType, { focus, label }] of Object.entries(WORKOUT_TYPES).slice(0, -1)) {
    const runTarget = createTimedRunTarget(workoutType, { durationMin: 45, runner });
    const session = createSession({
      id: workoutType,
      date: '2027-01-04',
      focus,
      workoutType,
      runTarget,
    });
    await athlete.applyOperation('addSession', { session });
    // Coming back online syncs.
    await phone.updateSettings({ isOffline: true });
    await phone.openTab('Run');
    await phone.updateSettings({ isOffline: false });
    await phone.getControl(label, 'heading').waitFor();
    await captureScreen(phone, `run-type-${workoutType}`);
    await athlete.applyOperation('removeSession', { sessionId: session.id });
  }
});
