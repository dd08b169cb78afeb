import { useEffect, useState } from 'react';
import { Banner, Button } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useIsInForeground } from '../../../hooks/useIsInForeground.js';
import { useServices } from '../../../stores/AppContext.js';
import { useReminderSettings } from '../useReminderSettings.js';

/** Offers Android's exact-alarm setting while "Rest over" is on and would arrive late. */
export function ExactAlarmBanner({ isDismissible = false }) {
  const { reminders } = useServices();
  const { settings, updateSettings } = useReminderSettings();
  const isInForeground = useIsInForeground();
  const [hasExactAlarms, setHasExactAlarms] = useState(true);
  const [openAlarmSettings] = useAsyncAction(reminders.openAlarmSettings);

  // The athlete changes the setting outside the app.
  useEffect(() => {
    if (isInForeground) reminders.hasExactAlarms().then(setHasExactAlarms);
  }, [reminders, isInForeground]);

  if (hasExactAlarms || !settings.enabledKinds.includes('restOver')) return null;
  if (isDismissible && settings.isAlarmOfferDismissed) return null;
  return (
    <Banner
      icon="alarm"
      color="run"
      title="“Rest over” may be late"
      message="Allow alarms for Kilomile, so it arrives on time."
      onDismiss={isDismissible ? () => updateSettings({ isAlarmOfferDismissed: true }) : undefined}
    >
      <Button label="Allow alarms" variant="secondary" isCompact onPress={openAlarmSettings} />
    </Banner>
  );
}
