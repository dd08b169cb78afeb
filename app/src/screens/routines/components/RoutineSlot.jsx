import {
  MAX_SET_COUNT,
  REP_UNIT_LABELS,
  findRepRangeError,
  formatCount,
  formatDuration,
  formatSlotScheme,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Field,
  FieldError,
  Icon,
  NumberField,
  PressableScale,
  Row,
  Stepper,
} from '../../../components/index.js';
import { useExercise } from '../../../hooks/useExercise.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { ExerciseTitle } from '../../workout/components/ExerciseTitle.jsx';
import { RestStepper } from '../../workout/components/RestStepper.jsx';
import { useExerciseLimits } from '../../workout/useExerciseLimits.js';

export function RoutineSlot({ slot, hasRest, isOpen, onToggle, onChange, onSwap, onRemove }) {
  const exercise = useExercise(slot.exerciseId);
  const { restrictedAreas } = useExerciseLimits(useToday());
  const stepperStyle = [styles.stepper, { backgroundColor: useTheme().colors.input }];
  const [minReps, maxReps] = slot.repRange;
  const repRangeError = findRepRangeError(slot.repRange);
  const scheme = repRangeError
    ? formatCount(slot.sets, 'set')
    : formatSlotScheme({ ...slot, reps: minReps }, exercise);
  return (
    <>
      <PressableScale aria-expanded={isOpen} onPress={onToggle} style={styles.header}>
        <ExerciseTitle
          exercise={exercise}
          details={hasRest ? `${scheme} · rest\u00a0${formatDuration(slot.restSec)}` : scheme}
          restrictedAreas={restrictedAreas}
        />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </PressableScale>
      {isOpen && (
        <View style={styles.fields}>
          <Row isWrapping>
            <Field label="Sets" style={styles.column}>
              <View style={stepperStyle}>
                <Stepper
                  label="sets"
                  value={slot.sets}
                  min={1}
                  max={MAX_SET_COUNT}
                  onChange={(sets) => onChange({ sets })}
                />
              </View>
            </Field>
            {hasRest && (
              <Field label="Rest" style={styles.column}>
                <View style={stepperStyle}>
                  <RestStepper value={slot.restSec} onChange={(restSec) => onChange({ restSec })} />
                </View>
              </Field>
            )}
          </Row>
          <Row align="flex-end">
            <NumberField
              label={REP_UNIT_LABELS[exercise.repUnit]}
              isInteger
              selectTextOnFocus
              value={minReps}
              onChange={(reps) => onChange({ repRange: [reps, maxReps] })}
              style={styles.column}
            />
            <NumberField
              label="Up to"
              placeholder="Optional"
              isInteger
              selectTextOnFocus
              value={maxReps}
              onChange={(reps) => onChange({ repRange: [minReps, reps] })}
              style={styles.column}
            />
          </Row>
          <FieldError message={repRangeError} />
          <Row justify="space-around" isWrapping>
            <Button
              label="Swap"
              aria-label="Swap exercise"
              icon="swap-horizontal"
              variant="text"
              isCompact
              onPress={onSwap}
            />
            <Button
              label="Remove"
              aria-label="Remove exercise"
              icon="trash-outline"
              variant="dangerText"
              isCompact
              onPress={onRemove}
            />
          </Row>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  fields: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  column: { flex: 1, minWidth: 140 },
  stepper: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
});
