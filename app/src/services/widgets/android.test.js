import { NOW } from '@kilomile/test/factories/athletes.js';
import {
  REST_TIMER,
  buildRunActivity,
  buildWidgetEntry,
  buildWorkoutActivity,
} from '@kilomile/test/factories/widgets.js';
import notifee from '@notifee/react-native';
import { File } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree.js';
import { homeWidget } from './androidWidget.js';
import { liveActivity } from './ongoingNotification.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-file-system', () => {
  const file = { write: (text) => Object.assign(file, { exists: true, textSync: () => text }) };
  return { File: jest.fn(() => file), Paths: {} };
});
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const ENTRIES = [
  buildWidgetEntry(),
  buildWidgetEntry({ date: '2027-01-05', overline: 'Tuesday', title: 'Rest day' }),
];
const [[handleWidgetTask]] = registerWidgetTaskHandler.mock.calls;

const getNotification = () => notifee.displayNotification.mock.lastCall[0];

/** Resolves to the label of the widget that the system's update at `now` draws. */
async function runSystemUpdate(now) {
  const renderWidget = jest.fn();
  jest.setSystemTime(now);
  await handleWidgetTask({ widgetInfo: { width: 160 }, renderWidget });
  return buildWidgetTree(renderWidget.mock.lastCall[0]).props.accessibilityLabel;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  new File().exists = false;
});

test('draws today’s entry with a link to its session', async () => {
  await homeWidget.showEntries(ENTRIES);

  const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;
  expect(buildWidgetTree(renderWidget({ width: 320 })).props).toMatchObject({
    accessibilityLabel: 'Monday. Easy run. 5 km · Zone 2. Streak: 5 days',
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'kilomile://today' },
  });
});

test.each([
  [new Date(2027, 0, 4, 23, 59), 'Easy run'],
  [new Date(2027, 0, 5, 0, 0), 'Rest day'],
])('draws the entry of the local day on a system update at %s', async (now, expectedTitle) => {
  await homeWidget.showEntries(ENTRIES);

  expect(await runSystemUpdate(now)).toContain(expectedTitle);
});

test('asks for the app to be opened before its first start', async () => {
  expect(await runSystemUpdate(new Date(NOW))).toContain('Open Kilomile');
});

test('counts a rest down in an ongoing notification', async () => {
  await liveActivity.showContent(buildWorkoutActivity({ restTimer: REST_TIMER }));

  expect(getNotification().android).toMatchObject({
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: Date.parse('2027-01-04T09:01:30Z'),
  });
});

test('lets the system remove the notification four hours into a workout', async () => {
  jest.setSystemTime(new Date('2027-01-04T10:00:00Z'));

  await liveActivity.showContent(buildWorkoutActivity());

  expect(getNotification().android.timeoutAfter).toBe(3 * 3_600_000);
});

test('keeps markup in a workout’s name as text', async () => {
  await liveActivity.showContent(buildWorkoutActivity({ session: { name: 'Push & <b>pull' } }));

  expect(getNotification().subtitle).toBe('Push &amp; &lt;b>pull · elapsed');
});

test('cancels the notification that it showed', async () => {
  await liveActivity.showContent(buildWorkoutActivity());

  await liveActivity.endActivity();

  expect(notifee.cancelNotification).toHaveBeenCalledWith(getNotification().id);
});

test.each([
  ['a run', buildRunActivity(), true],
  ['an interrupted run', buildRunActivity({ isInterrupted: true }), false],
  ['a workout', buildWorkoutActivity(), false],
])('decides on a foreground service for %s', async (_title, content, expected) => {
  await liveActivity.showContent(content);

  expect(getNotification().android.asForegroundService).toBe(expected);
});

test.each([
  ['the run ends', () => liveActivity.endActivity()],
  ['a workout replaces the run', () => liveActivity.showContent(buildWorkoutActivity())],
])('stops the foreground service when %s', async (_title, endRun) => {
  notifee.stopForegroundService.mockClear();
  await liveActivity.showContent(buildRunActivity());

  await endRun();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});
