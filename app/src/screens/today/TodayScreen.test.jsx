import { createUpsert } from '@kilomile/domain';
import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { TODAY, buildAccount, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildActivityLog } from '@kilomile/test/factories/ownTraining.js';
import { buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { screen } from '@testing-library/react-native';

const MONDAY_NIGHT = '2027-01-04T23:50:00.000Z';
const TUESDAY_MORNING = '2027-01-05T07:00:00.000Z';
const THREE_WEEKS_LATER = '2027-01-25T09:00:00.000Z';

// The plan of this profile is one full-body lift on Monday.
function renderMondayPlan(options) {
  return renderApp({ hasPlan: true, profile: buildProfile({ availableDays: [0] }), ...options });
}

function offerRestart({ server }) {
  const week = server.records.week[TODAY];
  const trainingState = { ...week.trainingState, isReturning: true };
  server.saveChanges([createUpsert('week', { ...week, trainingState })]);
}

function findMondaySession(server) {
  return Object.values(server.records.session).find(({ date }) => date === TODAY);
}

test('starts the day’s workout with one tap', async () => {
  const { server } = await renderMondayPlan();

  await pressControl('Start workout');
  await pressControl('Today', 'tab');

  expect(findMondaySession(server).state).toBe('inProgress');
  expect(screen.getByRole('button', { name: 'Resume workout' })).toBeOnTheScreen();
});

test('opens the recording of the day’s run with one tap', async () => {
  const run = buildRun({ weekId: null });
  await renderApp({ setUp: ({ server }) => server.saveChanges([createUpsert('session', run)]) });

  await pressControl('Start run');

  expect(screen.getByRole('radio', { name: 'Treadmill' })).toBeOnTheScreen();
});

test('shows and writes to the new day when left open at 23:50 and resumed at 07:00', async () => {
  const { server, setClock } = await renderMondayPlan({ now: MONDAY_NIGHT });

  await setClock({ now: TUESDAY_MORNING });
  await pressControl('Fresh', 'radio');

  expect(screen.getByText('Tuesday 5 January')).toBeOnTheScreen();
  expect(Object.keys(server.records.recoveryCheck)).toEqual(['2027-01-05']);
});

test('offers to finish a workout that was left open overnight', async () => {
  const { setClock } = await renderMondayPlan({ now: MONDAY_NIGHT });
  await pressControl('Start workout');
  await pressControl('Today', 'tab');

  await setClock({ now: TUESDAY_MORNING });

  expect(screen.getByText('Finish Monday’s workout')).toBeOnTheScreen();
});

test('lists a second session under the main one', async () => {
  const run = buildRun({ weekId: null, order: 5 });

  await renderMondayPlan({
    setUp: ({ server }) => server.saveChanges([createUpsert('session', run)]),
  });

  expect(screen.getByText('Easy run')).toBeOnTheScreen();
});

test('offers no recovery check on a day whose session was skipped', async () => {
  await renderMondayPlan({
    setUp: ({ server }) =>
      server.saveChanges([
        createUpsert('session', { ...findMondaySession(server), state: 'skipped' }),
      ]),
  });

  expect(screen.getByText('Rest day')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Fresh' })).toBeNull();
});

test('says that a plan with no day left starts on Monday', async () => {
  await renderMondayPlan({ now: TUESDAY_MORNING });

  expect(screen.getByText('You start on Monday')).toBeOnTheScreen();
});

test('still opens a due check-in after its notice is dismissed', async () => {
  const { setClock } = await renderMondayPlan();
  await setClock({ now: '2027-01-05T09:00:00.000Z' });

  await pressControl('Dismiss Your weekly check-in is due');
  await pressControl('Weekly check-in');

  expect(screen.getByText('How hard was the week?')).toBeOnTheScreen();
});

test('does not offer a declined lighter restart again', async () => {
  const { restartApp } = await renderMondayPlan({ setUp: offerRestart });

  await pressControl('Keep my plan');
  await restartApp();

  expect(screen.queryByText('Welcome back')).toBeNull();
});

test('explains a week that is missing because the phone is offline', async () => {
  const { setClock, setIsOnline } = await renderMondayPlan();

  await setIsOnline(false);
  await setClock({ now: THREE_WEEKS_LATER });

  expect(screen.getByText('This week isn’t here yet')).toBeOnTheScreen();
});

test('shows a lapsed athlete’s plan as paused after its last week', async () => {
  const account = buildAccount({ isPremium: true, premiumExpiresAt: TUESDAY_MORNING });
  const { setClock } = await renderMondayPlan({
    setUp: ({ server }) => server.saveChanges([createUpsert('account', account)]),
  });

  await setClock({ now: THREE_WEEKS_LATER });

  expect(screen.getByText('Your plan is paused')).toBeOnTheScreen();
});

test('does not promise a streak day for the recovery check once the day counts', async () => {
  const ride = buildActivityLog({ date: '2027-01-05' });
  const { setClock } = await renderMondayPlan({
    setUp: ({ server }) => server.saveChanges([createUpsert('activityLog', ride)]),
  });

  await setClock({ now: TUESDAY_MORNING });

  expect(screen.getByRole('radio', { name: 'Fresh' })).toBeOnTheScreen();
  expect(screen.queryByText(/^One tap/)).toBeNull();
});

test('leads to the current week of the calendar on a new day, whichever week was open', async () => {
  const { setClock } = await renderMondayPlan({ now: MONDAY_NIGHT });
  await pressControl('Calendar', 'tab');
  await pressControl('Next week');
  await pressControl('Today', 'tab');
  await setClock({ now: TUESDAY_MORNING });

  await pressControl('Calendar', 'tab');

  expect(screen.getByRole('heading', { name: '4 – 10 Jan' })).toBeOnTheScreen();
});

test('counts a rest day for the streak of an athlete without a plan', async () => {
  await renderApp({ profile: buildProfile({ availableDays: [1] }) });

  await pressControl('Fresh', 'radio');

  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

test('leads from a rest day to rearranging the session that was missed', async () => {
  const { setClock } = await renderMondayPlan();
  await setClock({ now: TUESDAY_MORNING });

  await pressControl(/^You missed yesterday’s full-body lift/);

  expect(screen.getByRole('button', { name: 'Rearrange my week' })).toBeOnTheScreen();
});

test('does not call a run missed while it is being recorded', async () => {
  const profile = buildProfile({ availableDays: [0], liftsPerWeek: 0, runsPerWeek: 1 });
  const { setClock } = await renderMondayPlan({ profile });
  await setClock({ now: TUESDAY_MORNING });
  await pressControl('Run', 'tab');
  await pressControl('Start run');
  await pressControl('Go');
  await pressControl('Back');

  await pressControl('Today', 'tab');

  expect(screen.queryByText(/^You missed/)).not.toBeOnTheScreen();
});
