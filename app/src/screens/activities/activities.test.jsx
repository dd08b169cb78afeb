import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';

test('logs a walking activity as the planned walk that was missed the day before', async () => {
  const { server, setClock } = await renderApp({
    hasPlan: true,
    profile: COACHING_PROFILES.beginner,
  });
  await setClock({ now: '2027-01-05T07:00:00.000Z' });
  await pressControl('Log something');
  await pressControl(/^Another activity/);
  await pressControl('Walk', 'radio');

  await pressControl(/^Log it as Monday’s walk/);
  await pressControl('Effort 4', 'radio');
  await pressControl('Save walk');

  expect(Object.values(server.records.runLog)).toMatchObject([
    { date: '2027-01-05', workoutType: 'walk' },
  ]);
});
