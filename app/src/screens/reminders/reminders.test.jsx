import { AppError } from '@kilomile/domain';
import { pressControl, renderApp, waitForIdleApp } from '@kilomile/test/app/renderApp.jsx';
import { buildSessionChanges } from '@kilomile/test/factories/activity.js';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const RUN = { id: 'run', date: '2027-01-06', focus: 'long' };

async function renderPlannedRun({ isAllowed = true } = {}) {
  const app = await renderApp({
    setUp({ server, services }) {
      server.saveChanges(buildSessionChanges(RUN));
      services.reminders.isAllowed = isAllowed;
    },
  });
  await waitForIdleApp();
  return { ...app, reminders: app.services.reminders };
}

async function syncAgain({ setIsOnline }) {
  await setIsOnline(false);
  await setIsOnline(true);
}

async function openSettings() {
  await pressControl('Profile', 'tab');
  await pressControl(/Reminders/);
}

async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await waitForIdleApp();
}

async function setAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await waitForIdleApp();
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('a session reminder', () => {
  test('follows a moved session', async () => {
    const app = await renderPlannedRun();
    app.server.saveChanges(buildSessionChanges({ ...RUN, date: '2027-01-08' }));

    await syncAgain(app);

    expect(app.reminders.pendingById.get('session:run').when).toEqual(new Date(2027, 0, 8, 7, 0));
  });

  test('is cancelled when the session is done', async () => {
    const app = await renderPlannedRun();
    app.server.saveChanges(buildSessionChanges({ ...RUN, state: 'done' }));

    await syncAgain(app);

    expect(app.reminders.cancel).toHaveBeenCalledWith('session:run');
  });

  test('comes at the chosen time', async () => {
    const { reminders } = await renderPlannedRun();
    await openSettings();

    await pressControl('Evening', 'radio');
    await pressControl('Increase reminder time');

    expect(reminders.pendingById.get('session:run').when).toEqual(new Date(2027, 0, 6, 18, 15));
  });

  test('is cancelled by its switch', async () => {
    const { reminders } = await renderPlannedRun();
    await openSettings();

    await setSwitch('Today’s session', false);

    expect(reminders.cancel).toHaveBeenCalledWith('session:run');
  });

  test('is not scheduled again by an unrelated change', async () => {
    const { reminders } = await renderPlannedRun();

    await setAppState('background');

    expect(reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('opens its session when pressed', async () => {
    const { reminders } = await renderPlannedRun();

    act(() => reminders.pressReminder('session:run'));
    await waitForIdleApp();

    expect(screen.getByRole('tab', { name: 'Run' })).toBeSelected();
  });

  test('outlives the app’s views', async () => {
    const { reminders } = await renderPlannedRun();

    screen.unmount();
    await waitForIdleApp();

    expect(reminders.pendingById.size).toBe(1);
  });

  test('is cancelled on sign-out', async () => {
    const { reminders } = await renderPlannedRun();
    await pressControl('Profile', 'tab');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(reminders.pendingById.size).toBe(0);
  });

  test('is cancelled when the server ends the session', async () => {
    const app = await renderPlannedRun();
    app.server.setRoutes({
      'POST /sync': () => Promise.reject(new AppError('unauthorized', 'Sign in again.')),
    });

    await syncAgain(app);

    expect(app.reminders.pendingById.size).toBe(0);
  });
});

describe('the rest reminder', () => {
  async function startRest() {
    const { services } = await renderApp({ hasPlan: true });
    await pressControl('Workout', 'tab');
    await pressControl('Start');
    await pressControl('Set 1 done', 'checkbox');
    return services.reminders;
  }

  function listPendingTitles({ pendingById }) {
    return [...pendingById.values()].map(({ text }) => text.title);
  }

  test('is scheduled when the app goes to the background', async () => {
    const reminders = await startRest();

    await setAppState('background');

    expect(listPendingTitles(reminders)).toContain('Rest is over');
  });

  test('is cancelled when the app comes back', async () => {
    const reminders = await startRest();
    await setAppState('background');

    await setAppState('active');

    expect(listPendingTitles(reminders)).not.toContain('Rest is over');
  });
});

describe('the notification permission', () => {
  test('is not requested before a reminder is needed', async () => {
    const { services } = await renderApp();

    expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('when denied, is explained on the Reminders screen', async () => {
    await renderPlannedRun({ isAllowed: false });

    await openSettings();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('when denied, is not requested again after a restart', async () => {
    const { reminders, restartApp } = await renderPlannedRun({ isAllowed: false });

    await restartApp();

    expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is requested once when its prompt sends the app to the background', async () => {
    let answerPrompt;
    const answer = new Promise((resolve) => (answerPrompt = resolve));
    const { services } = await renderApp({
      hasPlan: true,
      setUp: (app) => app.services.reminders.requestPermission.mockReturnValue(answer),
    });
    await setAppState('background');
    await setAppState('active');

    answerPrompt(false);
    await waitForIdleApp();

    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('once allowed in Settings, lets a switch bring its reminders back', async () => {
    const { reminders } = await renderPlannedRun({ isAllowed: false });
    await openSettings();
    reminders.isAllowed = true;

    await setSwitch('Today’s session', true);

    expect(reminders.pendingById.size).toBe(1);
  });
});

describe('without exact alarms', () => {
  async function openAlarmOffer() {
    const { reminders } = await renderPlannedRun();
    reminders.hasExactAlarms.mockResolvedValue(false);
    await openSettings();
    return reminders;
  }

  test('opens the system setting', async () => {
    const reminders = await openAlarmOffer();

    await pressControl('Allow alarms');

    expect(reminders.openAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('withdraws the offer on return with the permission', async () => {
    const reminders = await openAlarmOffer();
    await setAppState('background');
    reminders.hasExactAlarms.mockResolvedValue(true);

    await setAppState('active');

    expect(screen.queryByText('Allow alarms')).toBeNull();
  });
});

test('the widget’s link opens the day’s session', async () => {
  const { services } = await renderApp({
    now: '2027-01-06T09:00:00Z',
    setUp: ({ server }) => server.saveChanges(buildSessionChanges(RUN)),
  });

  act(() => services.device.receiveLink('kilomile://today'));
  await waitForIdleApp();

  expect(screen.getByRole('tab', { name: 'Run' })).toBeSelected();
});

test('a press on the ongoing notification opens the workout in progress', async () => {
  const workout = { date: '2027-01-04', state: 'inProgress', startedAt: NOW };
  const { services } = await renderApp({
    setUp: ({ server }) => server.saveChanges(buildSessionChanges(workout)),
  });

  act(() => services.reminders.pressReminder('kilomile://live'));
  await waitForIdleApp();

  expect(screen.getByRole('tab', { name: 'Workout' })).toBeSelected();
});
