import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildFixes } from '@kilomile/test/factories/tracks.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

const START_MS = Date.parse(NOW);

async function openFreeRun(access = 'granted') {
  const app = await renderApp();
  app.services.location.access = access;
  await pressControl('Run', 'tab');
  await pressControl('Start a run');
  return app;
}

async function recordTenMinutes({ services, setClock }) {
  await pressControl('Go');
  await setClock({ now: START_MS + 600_000 });
  await act(() => services.location.sendFixes(buildFixes({ startMs: START_MS, endSec: 600 })));
}

async function finishRun() {
  fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'longPress');
  await waitForIdleApp();
}

test.each([
  ['approximate', 'Your location is only approximate'],
  ['off', 'Location is switched off'],
])('explains location that is %s, with Settings and the timed run', async (access, title) => {
  const { services } = await openFreeRun(access);

  await pressControl('Open Settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(services.location.hasOpenedSettings).toBe(true);
  expect(screen.getByRole('button', { name: 'Go by time' })).toBeOnTheScreen();
});

test('asks for the distance at the end of a timed run', async () => {
  const { server, setClock } = await openFreeRun('denied');
  await pressControl('Go by time');
  await setClock({ now: START_MS + 1_800_000 });
  await finishRun();

  await typeText('Distance', '5,2');
  await pressControl('Save run');

  expect(Object.values(server.records.runLog)).toMatchObject([
    { distanceKm: 5.2, durationSec: 1800 },
  ]);
});

test('discards a run that was started by mistake with one tap', async () => {
  await openFreeRun();
  await pressControl('Go');
  await finishRun();

  await pressControl('Discard');

  expect(screen.getByRole('button', { name: 'Start a run' })).toBeOnTheScreen();
});

test('leaves the route off a share card until it is added', async () => {
  await recordTenMinutes(await openFreeRun());
  await finishRun();
  await pressControl('Save run');

  await pressControl('Share');

  const { props } = screen.getByLabelText('Show my route');
  // Android's native switch names its value `on`.
  expect(props.on ?? props.value).toBe(false);
});

test('keeps the route of a free run that is matched to a planned one while offline', async () => {
  const { services, setClock, setIsOnline } = await renderApp({ hasPlan: true });
  await setIsOnline(false);
  await pressControl('Run', 'tab');
  await pressControl('Start a free run');
  await recordTenMinutes({ services, setClock });
  await finishRun();
  await pressControl('Save run');
  await pressControl('Done');

  await pressControl(/^Change match/);
  await pressControl(/^Tempo run/, 'radio');

  expect(screen.getByLabelText('Your route')).toBeOnTheScreen();
});
