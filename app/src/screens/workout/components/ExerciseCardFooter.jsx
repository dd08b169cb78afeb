import { MAX_SET_COUNT, describePlates, listCountingHints } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { SPACING } from '../../../theme/index.js';

/** Shows the plates for the load of `row`. */
export function ExerciseCardFooter({ exercise, row, setCount, weightUnit, onSetCountChange }) {
  const [pendingSetCount, changeSetCount] = useOptimisticValue(setCount, onSetCountChange);
  const hasPlates = exercise.loadType === 'barbell' && !row.error;
  const lines = [
    hasPlates && describePlates(row.loadKg, weightUnit),
    ...listCountingHints(exercise),
  ];

  return (
    <Row style={styles.footer}>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <Button
        label="Add set"
        icon="add"
        variant="text"
        isCompact
        isDisabled={pendingSetCount === MAX_SET_COUNT}
        onPress={() => changeSetCount(pendingSetCount + 1)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingLeft: SPACING.lg, paddingVertical: 2 },
  hint: { flex: 1, paddingVertical: SPACING.sm },
  button: { gap: 2, paddingLeft: SPACING.xs },
});
