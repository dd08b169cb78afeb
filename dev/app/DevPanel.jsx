import { AppText, Row, SectionLabel } from '@kilomile/app/src/components/index.js';
import { formatLongDate } from '@kilomile/domain';
import { Platform, StyleSheet, View } from 'react-native';
import { DevAction } from './DevAction.jsx';
import { DevHealthSettings } from './DevHealthSettings.jsx';
import { DevRunSettings } from './DevRunSettings.jsx';
import { DevSetting } from './DevSetting.jsx';
import { devControls } from './devControls.js';
import { devServices } from './devServices.js';
import { useDevStore } from './devStore.js';

const HOUR_MS = 3_600_000;
const CLOCK_STEPS_MS = { '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+1 week': 7 * 24 * HOUR_MS };
const DEMO_ACCOUNT_LABELS = {
  new: 'New',
  free: 'Free',
  premium: 'Premium, 12 weeks',
  checkInDue: 'Check-in due',
  streak: 'Streak of 5',
};

export function DevPanel() {
  const { advanceClock, openDemoAccount, setPremium, updateServerState, updateSettings } =
    devControls;
  const latestCode = useDevStore((state) => state.latestCode);
  const today = useDevStore(() => devServices.clock.getToday());

  return (
    <View style={styles.panel}>
      <AppText variant="heading">Dev panel</AppText>
      <AppText selectable>{`Latest sign-in code: ${latestCode ?? 'none yet'}`}</AppText>

      <SectionLabel>Open a fresh demo account</SectionLabel>
      <Row isWrapping>
        {Object.entries(DEMO_ACCOUNT_LABELS).map(([name, label]) => (
          <DevAction key={name} label={label} onPress={() => openDemoAccount(name)} />
        ))}
      </Row>

      <SectionLabel>{`Clock: ${formatLongDate(today)}`}</SectionLabel>
      <Row isWrapping>
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <DevAction key={label} label={label} onPress={() => advanceClock(durationMs)} />
        ))}
      </Row>

      {Platform.OS === 'web' && (
        <DevAction
          label="Show widgets and lock screen"
          onPress={() => updateSettings({ isWidgetPreviewOpen: true })}
        />
      )}

      <SectionLabel>Premium</SectionLabel>
      <Row>
        <DevAction label="Grant now" onPress={() => setPremium(true)} />
        <DevAction label="Lapse now" onPress={() => setPremium(false)} />
      </Row>

      <DevSetting
        label="Next purchase"
        name="purchaseOutcome"
        valuesByLabel={{ Grant: 'grant', Refuse: 'refuse', Cancel: 'cancel', Pending: 'pending' }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="Network"
        name="isOffline"
        valuesByLabel={{ Online: false, Offline: true }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="Permissions in the browser"
        name="permissionOutcome"
        valuesByLabel={{ Granted: 'granted', Denied: 'denied' }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="Exact alarms in the browser"
        name="hasExactAlarms"
        valuesByLabel={{ Allowed: true, Blocked: false }}
        onUpdate={updateSettings}
      />
      <DevSetting
        label="Stand-in model"
        name="modelBehavior"
        valuesByLabel={{ Normal: 'normal', Empty: 'empty', Down: 'unavailable', Slow: 'slow' }}
        onUpdate={updateServerState}
      />
      <DevRunSettings />
      {Platform.OS === 'web' && <DevHealthSettings />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 12 },
});
