import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { HALF_MARATHON_ANSWERS } from '@kilomile/test/factories/roadmaps.js';
import { screen } from '@testing-library/react-native';

const OFF_TRACK_TITLE = 'Off track for your race';

async function openTodayOffTrack() {
  const profile = buildProfile({ ...HALF_MARATHON_ANSWERS, minutesByDay: { 6: 75 } });
  const app = await renderApp({ hasPlan: true, profile });
  await screen.findByText(OFF_TRACK_TITLE);
  return app;
}

test('applies the change that Today offers with one tap', async () => {
  const { server } = await openTodayOffTrack();

  await pressControl('Make Sunday 100 min');

  expect(server.records.profile.profile.minutesByDay).toEqual({ 6: 100 });
});

test('keeps a dismissed offer on Your plan only', async () => {
  await openTodayOffTrack();

  await pressControl(`Dismiss ${OFF_TRACK_TITLE}`);
  expect(screen.queryByText(OFF_TRACK_TITLE)).toBeNull();

  await pressControl('Your plan');
  expect(await screen.findByText(OFF_TRACK_TITLE)).toBeOnTheScreen();
});

test('builds the first week from a lift that is entered offline', async () => {
  const { setIsOnline } = await renderApp();
  await setIsOnline(false);
  await pressControl('See your first week');
  await pressControl('Change my answers');
  await pressControl('Current lifts');

  await typeText('Back squat, weight', '140');
  await pressControl('Save');
  await pressControl('Done');

  expect(await screen.findByText(/of your 140 kg best$/)).toBeOnTheScreen();
});

test('ends a purchase on the plan', async () => {
  await renderApp();
  await pressControl('Generate plan');

  await pressControl('Subscribe');
  await waitForIdleApp();

  expect(screen.getByLabelText(/^Week of .*, Now, 18 km/)).toBeOnTheScreen();
});
