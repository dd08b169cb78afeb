import { describeCurrentStep, summarizeRunStatus } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

function describeOpenRun({ openRun, status, isInterrupted }) {
  if (status.phase === 'finished') return { icon: 'flag', label: 'Not saved yet' };
  if (status.phase === 'paused' || isInterrupted)
    return { icon: 'pause', label: 'Recording paused' };
  return { icon: 'footsteps', label: describeCurrentStep(openRun, status).label };
}

/** Shows the open run above the tabs, and leads back to it. */
export function OpenRunBar() {
  const navigation = useNavigation();
  const { colors, shadows } = useTheme();
  const state = useRecordingStore((currentState) => currentState);
  if (!state.openRun || state.status.phase === 'ready') return null;
  const { icon, label } = describeOpenRun(state);

  return (
    <PressableScale
      accessibilityHint="Opens your recording"
      onPress={() => navigation.navigate('Recording')}
      style={[styles.bar, { backgroundColor: colors.runFill, boxShadow: shadows.floating }]}
    >
      <Icon name={icon} color="onRunFill" />
      <View style={styles.text}>
        <AppText variant="overline" color="onRunFill" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
        <AppText variant="figureSmall" color="onRunFill" maxFontSizeMultiplier={1.2}>
          {summarizeRunStatus(state.openRun, state.status)}
        </AppText>
      </View>
      <Icon name="chevron-up" color="onRunFill" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
