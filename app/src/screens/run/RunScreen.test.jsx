import { createDeletion, createUpsert } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildRunChanges } from '@kilomile/test/factories/progressHistory.js';
import { fireEvent, screen } from '@testing-library/react-native';

const PACE_ERROR = '0:30 /km is faster than the world record. Check the distance and time.';

async function openRunTab(options) {
  const app = await renderApp(options);
  await pressControl('Run', 'tab');
  return app;
}

function pauseRunning({ server }) {
  const week = server.records.week[TODAY];
  const trainingState = { ...week.trainingState, isRunningPaused: true };
  const runs = Object.values(server.records.session).filter(({ kind }) => kind === 'run');
  server.saveChanges([
    createUpsert('week', { ...week, trainingState }),
    ...runs.map(({ id }) => createDeletion('session', id)),
  ]);
}

async function enterUnplannedRun({ distance, minutes, seconds = '' }) {
  await pressControl('Log a run');
  await typeText('Distance', distance);
  await typeText('Time, minutes', minutes);
  await typeText('Time, seconds', seconds);
  await pressControl('Effort 5', 'radio');
}

test('shows 299.7 s per km as 5:00 while it is typed', async () => {
  await openRunTab();

  await enterUnplannedRun({ distance: '10,0', minutes: '49', seconds: '57' });

  expect(screen.getByText('5:00 /km')).toBeOnTheScreen();
});

test('rejects an impossible pace inline', async () => {
  await openRunTab();
  await enterUnplannedRun({ distance: '50', minutes: '25' });

  await pressControl('Save run');

  expect(screen.getByText(PACE_ERROR)).toBeOnTheScreen();
});

test('clears the pace error when the distance is corrected', async () => {
  await openRunTab();
  await enterUnplannedRun({ distance: '50', minutes: '25' });
  await pressControl('Save run');

  await typeText('Distance', '5');

  expect(screen.queryByText(PACE_ERROR)).toBeNull();
});

test('logs one run for a double tap on Save', async () => {
  const { server } = await openRunTab();
  await enterUnplannedRun({ distance: '5', minutes: '30' });

  const saveButton = screen.getByRole('button', { name: 'Save run' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForIdleApp();

  expect(Object.values(server.records.runLog)).toHaveLength(1);
});

test('reports a missing effort both inline and in a toast', async () => {
  await openRunTab({ hasPlan: true });
  await pressControl('Log this run');

  await pressControl('Save run');

  expect(screen.getAllByText('Choose an effort from 1 to 10.')).toHaveLength(2);
});

test('hides the toast of a missing effort once the run is saved', async () => {
  await openRunTab({ hasPlan: true });
  await pressControl('Log this run');
  await pressControl('Save run');
  await pressControl('Effort 5', 'radio');

  await pressControl('Save run');

  expect(screen.queryByText('Choose an effort from 1 to 10.')).toBeNull();
});

test('opens the share card of a logged run', async () => {
  await openRunTab();
  await enterUnplannedRun({ distance: '5', minutes: '30' });
  await pressControl('Save run');
  await pressControl('Done');

  await pressControl('Share');

  expect(screen.getByRole('button', { name: 'Share card' })).toBeOnTheScreen();
});

test('asks before discarding a typed result', async () => {
  await openRunTab();
  await enterUnplannedRun({ distance: '5', minutes: '30' });

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows fuel for a run of more than 75 minutes', async () => {
  const profile = buildProfile({ minutesPerDay: 150, weeklyRunKm: 45, longestRunKm: 20 });
  await openRunTab({ hasPlan: true, profile });

  await pressControl(/^Long run/);

  expect(screen.getByText('Fuel for this run')).toBeOnTheScreen();
});

test('returns to today’s run when the tab is pressed again', async () => {
  await openRunTab({ hasPlan: true });
  await pressControl(/^Long run/);

  await pressControl('Run', 'tab');

  expect(screen.getByRole('heading', { name: 'Tempo run' })).toBeOnTheScreen();
});

test.each([
  ['Yes, it’s the same run', [{ distanceKm: 5.2, effort: 5 }]],
  ['No, keep both', [{ distanceKm: 5.2 }, { distanceKm: 5 }]],
])('follows the answer "%s" about a similar run of that day', async (answer, expectedLogs) => {
  const earlierRun = buildRunChanges({ date: TODAY, distanceKm: 5.2, durationSec: 1830 });
  const { server } = await openRunTab({ setUp: (app) => app.server.saveChanges(earlierRun) });
  await enterUnplannedRun({ distance: '5', minutes: '30' });
  await pressControl('Save run');

  await pressControl(answer);

  expect(Object.values(server.records.runLog)).toMatchObject(expectedLogs);
});

test('celebrates a typed run that sets a record', async () => {
  const earlierRun = buildRunChanges({ date: '2027-01-03', distanceKm: 5, durationSec: 1830 });
  await openRunTab({ setUp: (app) => app.server.saveChanges(earlierRun) });
  await enterUnplannedRun({ distance: '5', minutes: '30' });

  await pressControl('Save run');

  expect(screen.getByText('Fastest 5K yet')).toBeOnTheScreen();
});

test('says that running is paused in place of inviting a run', async () => {
  await openRunTab({ hasPlan: true, setUp: pauseRunning });

  expect(screen.getByRole('button', { name: 'Run anyway' })).toBeOnTheScreen();
  expect(screen.queryByText('Going for a run?')).toBeNull();
});
