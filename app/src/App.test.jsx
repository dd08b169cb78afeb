import { AppError, PROFILE_ID, createUpsert } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { createTestServices } from '@kilomile/test/app/testServices.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from './App.jsx';
import { createStores } from './stores/createStores.js';

const REFUSAL = { code: 'invalid_input', message: 'That change isn’t allowed.' };

async function enableSameCalories() {
  await pressControl('Profile', 'tab');
  fireEvent(screen.getByLabelText('Same daily calories'), 'valueChange', true);
  await waitForIdleApp();
}

async function saveWeighIn() {
  await pressControl('Profile', 'tab');
  await pressControl('Progress');
  await pressControl('Weigh in');
  await typeText('Weight', '78');
  await pressControl('Save');
}

function refuseNextOperation(server) {
  const serverRecords = [createUpsert('profile', server.records.profile[PROFILE_ID])];
  const createResponse = (operationResults) => ({
    operationResults,
    changedRecords: [],
    cursor: 1,
    latestCursor: 1,
    hasMore: false,
  });
  const handleSync = jest
    .fn(({ operations }) => createResponse(operations.map(({ id }) => ({ id, status: 'applied' }))))
    .mockImplementationOnce(({ operations: [{ id }] }) =>
      createResponse([{ id, status: 'refused', error: REFUSAL, serverRecords }]),
    );
  server.setRoutes({ 'POST /sync': handleSync });
}

async function renderRefusedChange() {
  const app = await renderApp();
  refuseNextOperation(app.server);
  await enableSameCalories();
  return app;
}

describe('a refused change', () => {
  test('opens the Error sheet with its message and code', async () => {
    await renderRefusedChange();

    expect(screen.getByText('That change isn’t allowed.')).toBeOnTheScreen();
    expect(screen.getByText('Code: invalid_input')).toBeOnTheScreen();
  });

  test('is sent again on Retry', async () => {
    const { server } = await renderRefusedChange();

    await pressControl('Retry');

    const [refusedRequest, retriedRequest] = server.listRequestBodies('POST /sync').slice(-2);
    expect(retriedRequest.operations).toEqual(refusedRequest.operations);
  });

  test('is undone on Discard', async () => {
    await renderRefusedChange();

    await pressControl('Discard');

    expect(screen.getByText('Off: hard days get more')).toBeOnTheScreen();
  });

  test('reopens from the indicator after its sheet was closed', async () => {
    await renderRefusedChange();
    await pressControl('Close');

    await pressControl('A change needs your attention');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

describe('the offline indicator', () => {
  test('counts the changes that wait on the phone', async () => {
    const { setIsOnline } = await renderApp();
    await setIsOnline(false);

    await enableSameCalories();

    expect(screen.getByText('Offline · 1 change saved here')).toBeOnTheScreen();
  });

  test('disappears after reconnecting', async () => {
    const { setIsOnline } = await renderApp();
    await setIsOnline(false);

    await setIsOnline(true);

    expect(screen.queryByText('Offline')).toBeNull();
  });
});

describe('a failed SQLite write', () => {
  test('opens the Error sheet', async () => {
    const { services } = await renderApp();
    services.database.isFull = true;

    await enableSameCalories();

    expect(screen.getByText('Code: device_error')).toBeOnTheScreen();
  });

  test('can be retried from inside an open sheet', async () => {
    const { server, services } = await renderApp();
    services.database.isFull = true;
    await saveWeighIn();
    services.database.isFull = false;

    await pressControl('Retry');

    expect(server.records.profile[PROFILE_ID].weightKg).toBe(78);
  });
});

test('keeps showing the toast of a sheet that has closed', async () => {
  await renderApp();

  await saveWeighIn();

  expect(screen.getByText(/^Saved\. Your target is/)).toBeOnTheScreen();
});

test('returns to Sign-in after a 401', async () => {
  const { server } = await renderApp();
  server.setRoutes({
    'POST /sync': () => Promise.reject(new AppError('unauthorized', 'Sign in again.')),
  });

  await enableSameCalories();

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('updates the day of stores that were created before it mounted', async () => {
  jest.useFakeTimers();
  const { services } = createTestServices({ now: '2027-01-04T20:00:00Z' });
  const stores = createStores(services);
  services.clock.setClock({ now: '2027-01-05T07:00:00Z' });

  render(<App services={services} stores={stores} />);
  await waitForIdleApp();

  expect(stores.clockStore.getState().today).toBe('2027-01-05');
});

describe('the error boundary', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  function renderFailedStart() {
    return renderApp({
      setUp: ({ services }) =>
        jest
          .spyOn(services.database, 'openDatabase')
          .mockRejectedValueOnce(new Error('database is locked')),
    });
  }

  test('replaces an app that failed to start', async () => {
    await renderFailedStart();

    expect(screen.getByText('Kilomile hit a problem')).toBeOnTheScreen();
  });

  test('starts the app again on Retry', async () => {
    await renderFailedStart();

    await pressControl('Retry');

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });
});

describe('a server that needs a newer app', () => {
  function requireUpgrade({ server }) {
    const error = new AppError('upgrade_required', 'Update Kilomile to continue.');
    server.setRoutes({ 'POST /sync': () => Promise.reject(error) });
  }

  async function restartOutdatedApp() {
    const app = await renderApp();
    requireUpgrade(app);
    await app.restartApp();
  }

  test('asks for the update in place of the first download', async () => {
    await renderApp({ setUp: requireUpgrade });

    expect(screen.getByRole('heading', { name: 'Update Kilomile' })).toBeOnTheScreen();
  });

  test('keeps a change made after Not now for the updated app', async () => {
    await restartOutdatedApp();
    await pressControl('Not now');
    await enableSameCalories();

    await pressControl('Update Kilomile to sync');

    expect(screen.getByText('1 change will sync after the update')).toBeOnTheScreen();
  });
});
