import { CHECK_IN_MINUTE_OF_DAY, STREAK_MINUTE_OF_DAY, formatTimeOfDay } from '@kilomile/domain';
import {
  Banner,
  Button,
  ListCard,
  Note,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '../../components/index.js';
import { useServices } from '../../stores/AppContext.js';
import { ExactAlarmBanner } from './components/ExactAlarmBanner.jsx';
import { SessionTimePicker } from './components/SessionTimePicker.jsx';
import { useReminderSettings } from './useReminderSettings.js';
import { useToggleReminder } from './useToggleReminder.js';

export function RemindersScreen() {
  const { device } = useServices();
  const { settings, updateSettings } = useReminderSettings();
  const toggleReminder = useToggleReminder();
  const getSwitchProps = (kind) => ({
    value: settings.enabledKinds.includes(kind),
    onChange: () => toggleReminder(kind),
  });

  return (
    <Screen header={<ScreenHeader title="Reminders" hasBackButton />}>
      {settings.isPermissionDenied && (
        <Banner
          icon="notifications-off"
          color="run"
          title="Notifications are off"
          message="Allow them for Kilomile in Settings, then turn on the reminders you want."
        >
          <Button
            label="Open Settings"
            variant="secondary"
            isCompact
            onPress={device.openSettings}
          />
        </Banner>
      )}
      <ExactAlarmBanner />
      <ListCard>
        <SwitchRow
          icon="barbell"
          color="lift"
          title="Today’s session"
          subtitle="On each training day"
          {...getSwitchProps('session')}
        />
        {settings.enabledKinds.includes('session') && (
          <SessionTimePicker
            minuteOfDay={settings.sessionMinuteOfDay}
            onChange={(sessionMinuteOfDay) => updateSettings({ sessionMinuteOfDay })}
          />
        )}
      </ListCard>
      <ListCard>
        <SwitchRow
          icon="timer"
          color="assistant"
          title="Rest over"
          subtitle="When you’ve left the app"
          {...getSwitchProps('restOver')}
        />
        <SwitchRow
          icon="clipboard"
          color="success"
          title="Check-in due"
          subtitle={`${formatTimeOfDay(CHECK_IN_MINUTE_OF_DAY)}, last training day`}
          {...getSwitchProps('checkIn')}
        />
        <SwitchRow
          icon="flame"
          color="run"
          title="Streak at risk"
          subtitle={`${formatTimeOfDay(STREAK_MINUTE_OF_DAY)}, only if needed`}
          {...getSwitchProps('streak')}
        />
      </ListCard>
      <Note>They follow your calendar, and work offline.</Note>
    </Screen>
  );
}
