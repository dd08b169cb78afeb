import { createUpsert } from '@kilomile/domain';
import { buildProfile } from '../factories/athletes.js';
import { buildWorkout } from '../factories/workouts.js';
import { pressControl, renderApp } from './renderApp.jsx';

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
