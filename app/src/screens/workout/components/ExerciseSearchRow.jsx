import { describeExerciseEquipment, formatMuscles, formatSetWithUnit } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { CheckMark, Icon, PressableScale, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SIZES, SPACING } from '../../../theme/index.js';
import { ExerciseTitle } from './ExerciseTitle.jsx';
import { TableButton } from './TableButton.jsx';

/** With `onToggle`, the row has a checkbox. `usedLabel` takes its place for an exercise already chosen. */
export function ExerciseSearchRow({
  exercise,
  lastSet,
  restrictedAreas,
  usedLabel,
  isChecked,
  isDisabled,
  onSelect,
  onToggle,
}) {
  const { weightUnit } = useProfile();
  const muscles = formatMuscles(exercise.primaryMuscles);
  const details = lastSet
    ? `last ${formatSetWithUnit(lastSet, { exercise, weightUnit })}`
    : describeExerciseEquipment(exercise);

  return (
    <Row gap="xs">
      <PressableScale disabled={isDisabled} onPress={() => onSelect(exercise)} style={styles.row}>
        <ExerciseTitle
          exercise={exercise}
          details={usedLabel ?? [muscles, details].filter(Boolean).join(' · ')}
          restrictedAreas={restrictedAreas}
        />
        {usedLabel && <Icon name="checkmark-done" color="success" />}
      </PressableScale>
      {onToggle && !usedLabel && (
        <TableButton
          role="checkbox"
          aria-label={`Select ${exercise.name}`}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onToggle(exercise)}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isChecked} />
        </TableButton>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  checkbox: { width: SIZES.touchTarget, alignSelf: 'stretch', alignItems: 'flex-end' },
});
