import { findExercise } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Pill, PressableScale, Row } from '../../../components/index.js';
import { SIZES, SPACING, createTint, useTheme } from '../../../theme/index.js';
import { ExerciseTitle } from './ExerciseTitle.jsx';
import { APPEARANCES_BY_TREND } from './trendAppearance.js';

/** `change` is the `{ trend, text }` against last time, or null. */
export const ExerciseCardHeader = memo(function ExerciseCardHeader({
  slot,
  restrictedAreas,
  change,
  onShowSheet,
}) {
  const { colors } = useTheme();

  return (
    <Row gap="xs" style={[styles.header, { backgroundColor: createTint(colors.lift, 0.08) }]}>
      <PressableScale
        accessibilityHint="Shows the technique and your history"
        onPress={() => onShowSheet('technique')}
        style={styles.title}
      >
        <ExerciseTitle slot={slot} restrictedAreas={restrictedAreas} isOpen />
      </PressableScale>
      {change && (
        <Pill
          label={change.text}
          icon={APPEARANCES_BY_TREND[change.trend].icon}
          color={APPEARANCES_BY_TREND[change.trend].color}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${findExercise(slot.exerciseId).name}`}
        fill="transparent"
        color="textSecondary"
        onPress={() => onShowSheet('options')}
      />
    </Row>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  header: { paddingVertical: 10, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget },
});
