import { App } from '@kilomile/app/src/App.jsx';
import { storeCredentials } from '@kilomile/app/src/stores/credentials.js';
import { calculateOperationChanges, createUpsert } from '@kilomile/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NOW, buildAccount, buildProfile } from '../factories/athletes.js';
import { CREDENTIALS } from './memoryServer.js';
import { createTestServices } from './testServices.js';

// Long enough for a sheet to close and the next one to open.
const SETTLE_DURATION_MS = 400;

/** Runs pending promises, then timers and animations for `durationMs`. */
export async function waitForIdleApp(durationMs = SETTLE_DURATION_MS) {
  // React commits when an `act` ends, and each commit can start more asynchronous work.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses the control with this accessible `name` and waits for the result. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdleApp(0);
}

/**
 * Renders the whole app on fakes, signed in and on Today unless the options say otherwise.
 * `profile: null` starts at the intake. `setUp({ server, services })` runs before the first render.
 */
export async function renderApp({
  now = NOW,
  isSignedIn = true,
  profile = buildProfile(),
  hasPlan = false,
  isPremium = hasPlan,
  setUp,
} = {}) {
  const { services, server } = createTestServices({ now });
  // sql.js compiles its WebAssembly outside the timers that the tests control.
  await services.database.waitUntilReady();
  jest.useFakeTimers();

  server.saveChanges([createUpsert('account', buildAccount({ isPremium }))]);
  if (profile) {
    const payload = { date: services.clock.getToday(), changes: profile };
    server.saveChanges(calculateOperationChanges({ op: 'updateProfile', payload }, server.records));
  }
  if (hasPlan) await services.api.sendRequest({ url: '/plan/generate', data: {} });
  if (isSignedIn) await storeCredentials(services.secureStore, CREDENTIALS);
  await setUp?.({ server, services });

  async function startApp() {
    render(<App services={services} />);
    await waitForIdleApp();
  }
  await startApp();

  return {
    server,
    services,
    async restartApp() {
      screen.unmount();
      await startApp();
    },
    async setIsOnline(isOnline) {
      act(() => services.network.setIsOnline(isOnline));
      await waitForIdleApp();
    },
    async setClock(changes) {
      act(() => services.clock.setClock(changes));
      await waitForIdleApp();
    },
  };
}
