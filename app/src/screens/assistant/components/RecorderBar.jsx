import { MAX_RECORDING_SEC, formatDuration } from '@kilomile/domain';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { RADIUS, SIZES, SPACING, useTheme } from '../../../theme/index.js';
import { PulsingDot } from './PulsingDot.jsx';
import { RoundButton } from './RoundButton.jsx';

/** `voiceInput` is the result of `useVoiceInput`, while it records or transcribes. */
export function RecorderBar({ voiceInput }) {
  const { colors } = useTheme();
  const { status, elapsedSec, cancelRecording, finishRecording } = voiceInput;
  const barStyle = [styles.bar, { borderColor: colors.assistant }];

  if (status === 'transcribing') {
    return (
      <Row justify="center" style={barStyle}>
        <ActivityIndicator aria-hidden color={colors.assistant} />
        <AppText aria-live="polite" color="textSecondary" maxFontSizeMultiplier={1.2}>
          Writing down what you said…
        </AppText>
      </Row>
    );
  }

  return (
    <Row>
      <RoundButton icon="trash-outline" label="Cancel recording" onPress={cancelRecording} />
      <Row gap="md" style={[barStyle, styles.fill]}>
        <PulsingDot color="danger" />
        <AppText role="timer" variant="bodyStrong" style={styles.timer}>
          {formatDuration(elapsedSec)}
        </AppText>
        <View style={styles.fill}>
          <ProgressBar
            label="Recording length"
            progress={elapsedSec / MAX_RECORDING_SEC}
            color="assistant"
          />
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatDuration(MAX_RECORDING_SEC)}
        </AppText>
      </Row>
      <RoundButton icon="arrow-up" label="Send recording" isPrimary onPress={finishRecording} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  fill: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
});
