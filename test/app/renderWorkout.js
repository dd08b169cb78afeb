import { createUpsert } from '@kilomile/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../factories/athletes.js';
import { buildWorkout } from '../factories/workouts.js';
import { pressControl, renderApp, typeText, waitForIdleApp } from './renderApp.jsx';

/** Renders the app on the Workout tab, with `session` and `setLogs` on the server. */
export async function renderWorkout({ session = buildWorkout(), setLogs = [], profile, now } = {}) {
  const changes = [
    createUpsert('session', session),
    ...setLogs.map((setLog) => createUpsert('setLog', setLog)),
  ];
  const app = await renderApp({
    now,
    profile: buildProfile(profile),
    setUp: ({ server }) => server.saveChanges(changes),
  });
  await pressControl('Workout', 'tab');
  return app;
}

export function checkSet(setNumber) {
  return pressControl(`Set ${setNumber} done`, 'checkbox');
}

export function listSetLogs(server) {
  return Object.values(server.records.setLog);
}

export async function editField(label, ...texts) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const text of texts) await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await waitForIdleApp();
}

export async function pressTwice(name, role = 'button') {
  const button = screen.getByRole(role, { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitForIdleApp();
}
