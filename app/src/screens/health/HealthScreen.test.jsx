import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { buildHealthWorkout } from '@kilomile/test/factories/healthRecords.js';
import { screen } from '@testing-library/react-native';

const saveMondayRun = ({ services }) => services.health.saveWorkout(buildHealthWorkout());

async function connectSource() {
  await pressControl('Profile', 'tab');
  await pressControl(/^Your data/);
  await pressControl(/^Health Connect/);
  await pressControl('Connect');
}

async function returnToToday() {
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Today', 'tab');
}

test('Today changes a run’s match, and saves its effort with one tap', async () => {
  const { server } = await renderApp({ hasPlan: true, setUp: saveMondayRun });
  await connectSource();
  await returnToToday();

  await pressControl(/^Change match/);
  await pressControl(/^Easy run/, 'radio');
  await pressControl('Effort 4', 'radio');

  expect(Object.values(server.records.runLog)).toMatchObject([
    { focus: 'easy', distanceKm: 6, effort: 4, recording: { averageHeartRateBpm: 152 } },
  ]);
  expect(screen.queryByText('How did your run feel?')).toBeNull();
});

test('a backfill shows no celebration and no streak screen', async () => {
  const { server, setClock } = await renderApp({ hasPlan: true, setUp: saveMondayRun });
  await setClock({ now: '2027-01-08T09:00:00Z' });

  await connectSource();
  await returnToToday();

  expect(Object.values(server.records.runLog)).toMatchObject([{ focus: 'tempo' }]);
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a refusal says where to allow access', async () => {
  const { services } = await renderApp();
  services.health.permissionOutcome = 'denied';

  await connectSource();

  expect(screen.getByText(/tap App permissions, then Kilomile/)).toBeOnTheScreen();
});
