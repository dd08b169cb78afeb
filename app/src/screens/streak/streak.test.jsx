import { createUpsert, listDates } from '@kilomile/domain';
import { pressControl, renderApp, waitForIdleApp } from '@kilomile/test/app/renderApp.jsx';
import { buildRecoveryChanges, buildSessionChanges } from '@kilomile/test/factories/activity.js';
import { screen } from '@testing-library/react-native';
import * as activeDateQueries from '../../sync/activeDateQueries.js';

const THURSDAY = '2027-01-07T09:00:00.000Z';
const FRIDAY = '2027-01-08T09:00:00.000Z';
const SUNDAY = '2027-01-10T09:00:00.000Z';
const FIVE_DAYS_TO_WEDNESDAY = listDates('2027-01-02', 5);

async function renderStreak({ activeDates = FIVE_DAYS_TO_WEDNESDAY, changes = [], ...options }) {
  const app = await renderApp({
    ...options,
    setUp: ({ server }) => server.saveChanges([...buildRecoveryChanges(activeDates), ...changes]),
  });
  await waitForIdleApp();
  return app;
}

const getStreakPill = () => screen.getByRole('button', { name: /^Streak: / });

afterEach(() => jest.clearAllMocks());

describe('a missed day', () => {
  test('shows the frozen screen, also offline', async () => {
    const { setClock, setIsOnline } = await renderStreak({ now: THURSDAY });
    await setIsOnline(false);

    await setClock({ now: FRIDAY });

    expect(screen.getByLabelText('Thursday 7 January: freeze used')).toBeOnTheScreen();
  });

  test('gives its freeze back once a lift is logged for it', async () => {
    await renderStreak({ now: FRIDAY });

    await pressControl(/Log what I did on Thursday/);
    await pressControl('Lift', 'radio');
    await pressControl('Effort 6', 'radio');
    await pressControl('Add as done');

    expect(screen.getByLabelText('0/2 freezes used')).toBeOnTheScreen();
  });

  test('shows its screen only once', async () => {
    const { restartApp } = await renderStreak({ now: FRIDAY });
    await pressControl('Keep it going');

    await restartApp();

    expect(screen.queryByText('Streak frozen')).toBeNull();
  });

  test('shows no screen that another phone has shown', async () => {
    const dismissal = createUpsert('notice', { id: 'streak-gap:2027-01-07', date: null });

    await renderStreak({ now: FRIDAY, changes: [dismissal] });

    expect(screen.queryByText('Streak frozen')).toBeNull();
  });

  test('shows no screen when another phone has logged the day', async () => {
    const { server, setClock } = await renderStreak({ now: THURSDAY });
    server.saveChanges(buildRecoveryChanges(['2027-01-07']));

    await setClock({ now: FRIDAY });

    expect(getStreakPill()).toHaveAccessibleName('Streak: 6 days');
  });

  test('waits for an open sheet to close', async () => {
    const { setClock } = await renderStreak({ now: THURSDAY });
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await setClock({ now: FRIDAY });
    expect(screen.queryByText('Streak frozen')).toBeNull();

    await pressControl('Close');
    await waitForIdleApp();

    expect(screen.getByText('Streak frozen')).toBeOnTheScreen();
  });

  test('does not interrupt a workout that runs past midnight', async () => {
    const workout = { date: '2027-01-07', state: 'inProgress', startedAt: '2027-01-07T23:40:00Z' };

    await renderStreak({ now: '2027-01-08T00:05:00Z', changes: buildSessionChanges(workout) });

    expect(screen.queryByText('Streak frozen')).toBeNull();
  });
});

describe('three missed days', () => {
  test('show the previous streak on the lost screen', async () => {
    await renderStreak({ now: SUNDAY });

    expect(screen.getByLabelText('5 previous streak')).toBeOnTheScreen();
  });

  test('show no second screen', async () => {
    await renderStreak({ now: SUNDAY });

    await pressControl('Start a new streak');

    expect(getStreakPill()).toHaveAccessibleName('Streak: 0 days');
  });
});

test('counts a rest day after one tap on its recovery check', async () => {
  const { setClock } = await renderStreak({
    activeDates: listDates('2027-01-04', 6),
    hasPlan: true,
  });
  await setClock({ now: SUNDAY });

  await pressControl('Fresh', 'radio');

  expect(getStreakPill()).toHaveAccessibleName('Streak: 7 days');
});

describe('a streak that began before the preloaded weeks', () => {
  const activeDates = listDates('2026-11-01', 65);

  test('starts without reading the history', async () => {
    const selectActiveDates = jest.spyOn(activeDateQueries, 'selectActiveDates');
    const { restartApp } = await renderStreak({ activeDates });

    await restartApp();

    expect(getStreakPill()).toHaveAccessibleName('Streak: 65 days');
    // The one call is from the first download.
    expect(selectActiveDates).toHaveBeenCalledTimes(1);
  });

  test('gains an old day that syncs late', async () => {
    const { server, setIsOnline } = await renderStreak({
      activeDates: activeDates.filter((date) => date !== '2026-11-20'),
    });
    await setIsOnline(false);
    server.saveChanges(buildRecoveryChanges(['2026-11-20']));

    await setIsOnline(true);

    expect(getStreakPill()).toHaveAccessibleName('Streak: 65 days');
  });

  test('carries over into a new week', async () => {
    const { restartApp, setClock } = await renderStreak({
      activeDates,
      now: '2027-01-03T09:00:00Z',
    });
    await restartApp();

    await setClock({ now: '2027-01-04T09:00:00Z' });

    expect(getStreakPill()).toHaveAccessibleName('Streak: 65 days');
  });

  test('holds when a time zone change moves Monday back to Sunday', async () => {
    const { restartApp, setClock } = await renderStreak({
      activeDates,
      now: '2027-01-04T01:00:00Z',
    });
    await restartApp();

    await setClock({ timeZone: 'America/Los_Angeles' });

    expect(getStreakPill()).toHaveAccessibleName('Streak: 64 days');
  });

  test('shows earlier months in its history', async () => {
    const { restartApp } = await renderStreak({ activeDates });
    await restartApp();

    await pressControl('Streak: 65 days');

    expect(screen.getByLabelText('Tuesday 1 December: counted')).toBeOnTheScreen();
  });
});
