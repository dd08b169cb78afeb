import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton, Pill, Row } from '../../../components/index.js';
import { useLocalValue } from '../../../hooks/useLocalValue.js';
import { useServices } from '../../../stores/AppContext.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';

const SIGNAL_PILLS = {
  searching: { label: 'Finding GPS', icon: 'navigate-outline', color: 'run' },
  good: { label: 'GPS good', icon: 'navigate', color: 'success' },
  weak: { label: 'GPS weak', icon: 'navigate-outline', color: 'run' },
  lost: { label: 'No GPS', icon: 'navigate-outline', color: 'danger' },
};
const TIMED_PILL = { label: 'By time', icon: 'timer-outline', color: 'lift' };
const PAUSED_PILL = { label: 'Paused', icon: 'pause', color: 'run' };

export function LiveHeader({ signal, isRunning, isPaused, isLocked, onLock }) {
  const navigation = useNavigation();
  const { speech } = useServices();
  const [isMuted, saveIsMuted] = useLocalValue('isRunVoiceMuted');

  function toggleVoice() {
    speech.stopSpeaking();
    saveIsMuted(!isMuted);
  }

  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon="chevron-down"
        label="Back"
        isDisabled={isLocked}
        onPress={navigation.goBack}
      />
      <View style={styles.signal}>
        <Pill {...(isPaused ? PAUSED_PILL : (SIGNAL_PILLS[signal] ?? TIMED_PILL))} />
      </View>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={isMuted ? 'Turn the voice on' : 'Mute the voice'}
        color={isMuted ? 'textSecondary' : 'text'}
        isDisabled={isLocked}
        onPress={toggleVoice}
      />
      {isRunning && (
        <IconButton
          icon="lock-closed"
          label="Lock the controls"
          isDisabled={isLocked}
          onPress={onLock}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  signal: { flex: 1, alignItems: 'flex-start' },
});
