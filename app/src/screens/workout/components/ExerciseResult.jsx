import { formatSetWithUnit, formatShortSet, summarizeSlotLogs } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ExerciseTile,
  Note,
  Pill,
  PressableScale,
  Row,
} from '../../../components/index.js';
import { useExercise } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { APPEARANCES_BY_SET_TYPE } from './setTypeAppearance.js';
import { APPEARANCES_BY_TREND } from './trendAppearance.js';

/** One exercise of a finished workout: its top set against last time's, and then all `slotLogs`. */
export function ExerciseResult({ slot, slotLogs, history, onPress }) {
  const { colors } = useTheme();
  const profile = useProfile();
  const exercise = useExercise(slot.exerciseId);

  const textContext = { exercise, weightUnit: profile.weightUnit };
  const { topSet, trend, label } = summarizeSlotLogs(slotLogs, {
    ...history,
    exercise,
    profile,
  });
  const { icon, color = 'textSecondary' } = APPEARANCES_BY_TREND[trend] ?? {};

  function renderSet(setLog) {
    const { letter, title, color: letterColor } = APPEARANCES_BY_SET_TYPE[setLog.setType];
    return (
      <Row key={setLog.id} gap="xs" style={[styles.set, { backgroundColor: colors.input }]}>
        {letter && (
          <AppText aria-label={title} variant="captionStrong" color={letterColor}>
            {letter}
          </AppText>
        )}
        <AppText variant="caption">{formatShortSet(setLog, textContext)}</AppText>
      </Row>
    );
  }

  return (
    <PressableScale accessibilityHint="Shows your history" onPress={onPress} style={styles.result}>
      <Row gap="md">
        <ExerciseTile exercise={exercise} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{exercise.name}</AppText>
          <Row gap="xs" justify="space-between" isWrapping>
            <AppText variant="figureSmall">{formatSetWithUnit(topSet, textContext)}</AppText>
            {label && <Pill icon={icon} color={color} label={label} />}
          </Row>
        </View>
      </Row>
      <Row gap="xs" isWrapping>
        {slotLogs.map(renderSet)}
      </Row>
      {slot.note && <Note icon="create-outline">{slot.note}</Note>}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm, paddingVertical: SPACING.md },
  titles: { flex: 1 },
  set: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
});
