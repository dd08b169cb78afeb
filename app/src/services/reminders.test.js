import { describeOnPlatform } from '@kilomile/test/app/platformTests.js';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { reminders } from './reminders.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const ID = 'session:1';
const WHEN = new Date('2027-01-05T07:00:00Z');
const TEXT = { title: 'Today: Long run', body: '12 km · Zone 2' };
const TRIGGER = { type: TriggerType.TIMESTAMP, timestamp: WHEN.getTime() };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: ID } } };
const [[emitForegroundEvent]] = notifee.onForegroundEvent.mock.calls;
const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

/** Returns the ids that a subscriber receives until `action` has finished. */
async function collectPresses(action) {
  const ids = [];
  const unsubscribe = reminders.subscribeToPresses((id) => ids.push(id));
  await action?.();
  unsubscribe();
  return ids;
}

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('does not prompt when notifications are already allowed', async () => {
  await reminders.requestPermission();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
])('resolves a prompt answered with %s to %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
  });
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await reminders.requestPermission()).toBe(expected);
});

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a press in the %s', async (_title, emitEvent) => {
  expect(await collectPresses(() => emitEvent(PRESS_EVENT))).toEqual([ID]);
});

test('ignores a notification that was swiped away', async () => {
  const event = { ...PRESS_EVENT, type: EventType.DISMISSED };

  expect(await collectPresses(() => emitForegroundEvent(event))).toEqual([]);
});

test('holds an early press for the first subscriber only', async () => {
  await emitBackgroundEvent(PRESS_EVENT);

  expect([await collectPresses(), await collectPresses()]).toEqual([[ID], []]);
});

describeOnPlatform('ios', () => {
  test('schedules a notification with a sound', async () => {
    await reminders.schedule(ID, WHEN, TEXT);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      { id: ID, ...TEXT, ios: { sound: 'default' } },
      TRIGGER,
    );
  });
});

describeOnPlatform('android', () => {
  test('schedules an exact alarm, on a channel, that opens the app', async () => {
    await reminders.schedule(ID, WHEN, TEXT);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      {
        id: ID,
        ...TEXT,
        android: {
          channelId: 'reminders',
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        },
      },
      { ...TRIGGER, alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } },
    );
  });

  test('schedules an inexact alarm that fires in Doze when exact ones are denied', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });

    await reminders.schedule(ID, WHEN, TEXT);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.anything(), {
      ...TRIGGER,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('puts an urgent reminder on a channel of high importance', async () => {
    await reminders.schedule(ID, WHEN, TEXT, { isUrgent: true });

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'timers', importance: AndroidImportance.HIGH }),
    );
  });

  test('reports the press that launched the app to the first subscriber only', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'session:launch' } });

    const firstIds = await collectPresses(flushPromises);
    const secondIds = await collectPresses(flushPromises);

    expect([firstIds, secondIds]).toEqual([['session:launch'], []]);
  });

  test('does not repeat a launching press that also arrived as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    await emitBackgroundEvent(PRESS_EVENT);

    expect(await collectPresses(flushPromises)).toEqual([ID]);
  });
});
