import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { screen } from '@testing-library/react-native';

async function saveTargetsOffline() {
  const app = await renderApp();
  await app.setIsOnline(false);
  await pressControl('Nutrition', 'tab');
  await pressControl('Your energy');
  await pressControl('Set my own targets');
  await typeText('Calories', '2500');
  await pressControl('Save targets');
  return app;
}

test('applies own targets while offline', async () => {
  await saveTargetsOffline();

  expect(screen.getByText('Your target: 2,500 kcal a day')).toBeOnTheScreen();
});

test('sends own targets after reconnecting', async () => {
  const { server, setIsOnline } = await saveTargetsOffline();

  await setIsOnline(true);

  expect(server.records.targets[TODAY]).toMatchObject({ kcal: 2500, source: 'custom' });
});
