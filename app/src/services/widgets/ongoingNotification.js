import { LIVE_ACTIVITY_URL, describeOngoingNotification } from '@kilomile/domain';
import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import { SMALL_ICON } from '../reminders.js';
import { WIDGET_COLORS_BY_TONE } from './widgetColors.js';

// A press arrives through `reminders.subscribeToPresses` with this id, and is opened as a link.
const NOTIFICATION_ID = LIVE_ACTIVITY_URL;
const MAX_PROGRESS = 100;
// The lock screen hides a channel of low importance by default. Without `sound`, this one is silent.
const CHANNEL = {
  id: 'sessions',
  name: 'Workout or run in progress',
  importance: AndroidImportance.DEFAULT,
  vibration: false,
  badge: false,
};

// Without a foreground service, Android suspends a treadmill run on a locked phone. Notifee needs
// the task when the bundle loads, and it lasts until `stopForegroundService`.
notifee.registerForegroundService(() => new Promise(() => {}));

// Notifee reads its texts as HTML, and athletes name their own exercises and routines.
function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function getTimerOptions({ startMs, endMs }) {
  if (startMs === undefined) return {};
  return {
    showChronometer: true,
    chronometerDirection: endMs ? 'down' : 'up',
    timestamp: endMs ?? startMs,
  };
}

function getProgressOptions(progress) {
  if (progress === null) return {};
  return { progress: { max: MAX_PROGRESS, current: Math.round(progress * MAX_PROGRESS) } };
}

export const liveActivity = {
  /** Shows or updates the notification with the `content` of `describeLiveActivity`. */
  async showContent(content) {
    const { subtitle, title, body } = describeOngoingNotification(content);
    if (!content.needsBackgroundExecution) await notifee.stopForegroundService();
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      subtitle: escapeHtml(subtitle),
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        smallIcon: SMALL_ICON,
        color: WIDGET_COLORS_BY_TONE[content.tone].gradient[0],
        visibility: AndroidVisibility.PUBLIC,
        pressAction: { id: 'default' },
        asForegroundService: content.needsBackgroundExecution,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        // The system then removes it even if the app was killed. Notifee needs a positive duration.
        timeoutAfter: Math.max(1, content.expiresAtMs - Date.now()),
        ...getTimerOptions(content.figure),
        ...getProgressOptions(content.progress),
      },
    });
  },

  async endActivity() {
    await notifee.stopForegroundService();
    await notifee.cancelNotification(NOTIFICATION_ID);
  },
};
