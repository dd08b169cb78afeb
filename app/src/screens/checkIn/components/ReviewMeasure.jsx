import { StyleSheet, View } from 'react-native';
import { AppText, Divider, Icon, ProgressBar, Row } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';

const APPEARANCES_BY_KIND = {
  sets: { icon: 'barbell', color: 'lift', fill: 'primary' },
  distance: { icon: 'footsteps', color: 'run', fill: 'runFill' },
  intake: { icon: 'restaurant', color: 'success', fill: 'successFill' },
  weight: { icon: 'scale', color: 'assistant' },
};

export function ReviewMeasure({ measure }) {
  const { kind, title, value, unit, progress, planText, changeText } = measure;
  const { isLargeText } = useTheme();
  const { icon, color, fill } = APPEARANCES_BY_KIND[kind];
  const label = [title, `${value} ${unit}`, planText, changeText].filter(Boolean).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.measure, isLargeText && styles.fullWidth]}
    >
      <Row gap="xs">
        <Icon name={icon} color={color} size={14} />
        <AppText variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <Row isWrapping gap="xs" align="baseline">
        <AppText variant="figureSmall">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {unit}
        </AppText>
      </Row>
      <View style={styles.bar}>
        {progress === null ? (
          <Divider />
        ) : (
          <ProgressBar label={`${title} against the plan`} progress={progress} color={fill} />
        )}
      </View>
      <AppText variant="caption">{planText}</AppText>
      {changeText && (
        <AppText variant="caption" color="textSecondary">
          {changeText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  measure: { width: '50%', padding: SPACING.sm },
  fullWidth: { width: '100%' },
  title: { flexShrink: 1 },
  bar: { height: SPACING.lg, justifyContent: 'center' },
});
