import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const DEFAULT_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const URGENT_CHANNEL = {
  id: 'timers',
  name: 'Rest timer',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
// Android draws only a small icon's alpha channel, so the default launcher icon would be a blank disc.
export const SMALL_ICON = 'notification_icon';

const pressedIds = new Set();
let pressListener = null;
// A press can launch the app, and then arrives before anything listens.
let pendingPressId = null;

function reportPress(id) {
  pressedIds.add(id);
  if (pressListener) pressListener(id);
  else pendingPressId = id;
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) reportPress(detail.notification.id);
}

// Notifee requires its background handler to be registered when the bundle loads.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

// Notifee returns the launching press on every call, also after it has arrived as an event.
async function reportAndroidLaunchPress() {
  const launch = await notifee.getInitialNotification();
  if (launch && !pressedIds.has(launch.notification.id)) reportPress(launch.notification.id);
}

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasExactAlarms() {
  if (Platform.OS !== 'android') return true;
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.ENABLED;
}

// Doze defers Notifee's default, WorkManager. An exact alarm needs a permission that Android 14
// denies by default, and Notifee drops it silently without one.
async function getAlarmOptions() {
  if (Platform.OS !== 'android') return {};
  const type = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { alarmManager: { type } };
}

async function preparePresentation(isUrgent) {
  if (Platform.OS !== 'android') return { ios: { sound: 'default' } };
  const channelId = await notifee.createChannel(isUrgent ? URGENT_CHANNEL : DEFAULT_CHANNEL);
  return { android: { channelId, smallIcon: SMALL_ICON, pressAction: { id: 'default' } } };
}

export const reminders = {
  /** Resolves to whether notifications are allowed, and prompts only if they are not yet. */
  async requestPermission() {
    if (isAuthorized(await notifee.getNotificationSettings())) return true;
    return isAuthorized(await notifee.requestPermission());
  },

  hasExactAlarms,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  /** `when` is a future Date and `text` is `{ title, body }`. A pending `id` is replaced. */
  async schedule(id, when, text, { isUrgent = false } = {}) {
    await notifee.createTriggerNotification(
      { id, ...text, ...(await preparePresentation(isUrgent)) },
      { type: TriggerType.TIMESTAMP, timestamp: when.getTime(), ...(await getAlarmOptions()) },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  listPendingIds: () => notifee.getTriggerNotificationIds(),

  /** Calls the one `listener(id)` for each pressed reminder. Returns the unsubscriber. */
  subscribeToPresses(listener) {
    pressListener = listener;
    if (pendingPressId) listener(pendingPressId);
    pendingPressId = null;
    // iOS reports the launching press as an event.
    if (Platform.OS === 'android') reportAndroidLaunchPress();
    return () => {
      pressListener = null;
    };
  },
};
