import { AppError, createUpsert } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { buildAccount, buildProfile } from '@kilomile/test/factories/athletes.js';
import { fireEvent, screen } from '@testing-library/react-native';

const TUESDAY = '2027-01-05T09:00:00.000Z';
const SUNDAY = '2027-01-10T09:00:00.000Z';
const FOUR_DAYS_LATE = '2027-01-14T09:00:00.000Z';

// The plan has one session on Monday and one on Thursday, and neither is logged.
async function openCheckIn({ now = SUNDAY, setUp } = {}) {
  const app = await renderApp({
    hasPlan: true,
    profile: buildProfile({ availableDays: [0, 3] }),
    setUp,
  });
  await app.setClock({ now });
  await pressControl('Weekly check-in');
  return { ...app, listCheckIns: () => app.server.listRequestBodies('POST /checkin') };
}

async function submitWithEffort(effort) {
  await pressControl(`Effort ${effort}`, 'radio');
  await pressControl('Submit check-in');
}

test('sends one check-in for a double tap on Submit', async () => {
  const { listCheckIns } = await openCheckIn();
  await pressControl('Effort 6', 'radio');

  const submitButton = screen.getByRole('button', { name: 'Submit check-in' });
  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await waitForIdleApp();

  expect(listCheckIns()).toHaveLength(1);
});

test('counts a session that is marked done without a log', async () => {
  await openCheckIn();

  await pressControl(/on Monday$/, 'checkbox');
  await submitWithEffort(6);

  expect(screen.getByLabelText('1 / 2 sessions done')).toBeOnTheScreen();
});

test('questions a weight that is far from the last one', async () => {
  await openCheckIn();
  await typeText('Weight', '70');

  await submitWithEffort(6);

  expect(
    screen.getByText('That’s 10 kg less than the 80 kg you logged on 4 Jan.'),
  ).toBeOnTheScreen();
});

test('asks for the effort before sending', async () => {
  const { listCheckIns } = await openCheckIn();

  await pressControl('Submit check-in');

  expect(screen.getByText('Choose an effort from 1 to 10.')).toBeOnTheScreen();
  expect(listCheckIns()).toEqual([]);
});

test('asks how much a chosen joint hurts', async () => {
  await openCheckIn();

  await pressControl('Knee', 'radio');
  await submitWithEffort(6);

  expect(screen.getByText('Choose how much it hurts.')).toBeOnTheScreen();
});

test('asks before closing a week with a session still ahead', async () => {
  const { listCheckIns } = await openCheckIn({ now: TUESDAY });

  await submitWithEffort(6);

  expect(screen.getByText('Close this week early?')).toBeOnTheScreen();
  expect(listCheckIns()).toEqual([]);
});

test('sends the same answers on Retry after being offline', async () => {
  const { listCheckIns, setIsOnline } = await openCheckIn();
  await setIsOnline(false);
  await submitWithEffort(8);

  await setIsOnline(true);
  await pressControl('Retry');

  expect(listCheckIns()).toMatchObject([{ effort: 8 }]);
});

test('keeps the answers through a failure and a restart', async () => {
  const { server, restartApp } = await openCheckIn();
  server.setRoutes({
    'POST /checkin': () => Promise.reject(new AppError('server_error', 'Something went wrong.')),
  });
  await submitWithEffort(8);

  await restartApp();
  await pressControl('Weekly check-in');

  expect(screen.getByRole('radio', { name: 'Effort 8' })).toBeChecked();
});

test('closes the form four days after the week', async () => {
  const { setClock } = await openCheckIn();

  await setClock({ now: FOUR_DAYS_LATE });

  expect(screen.getByText('This check-in has closed')).toBeOnTheScreen();
});

test('opens the Paywall for a lapsed athlete', async () => {
  const account = buildAccount({ isPremium: true, premiumExpiresAt: TUESDAY });

  await openCheckIn({
    setUp: ({ server }) => server.saveChanges([createUpsert('account', account)]),
  });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('opens the week’s share card from Week changes', async () => {
  await openCheckIn();
  await pressControl(/on Monday$/, 'checkbox');
  await submitWithEffort(6);

  await pressControl('Share');

  expect(screen.getByRole('button', { name: 'Share card' })).toBeOnTheScreen();
});
