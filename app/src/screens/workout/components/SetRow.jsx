import { REP_UNIT_LABELS, convertToKg, formatShortSet } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FieldError } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { useSetActions } from '../WorkoutContext.js';
import { hasCorrection } from '../setActions.js';
import { PreviousSet } from './PreviousSet.jsx';
import { SetCheckButton } from './SetCheckButton.jsx';
import { SetInput } from './SetInput.jsx';
import { SetMarker } from './SetMarker.jsx';
import { LOGGED_TINT_OPACITY, setTableStyles } from './setTableStyles.js';

/**
 * Shows its check before the set is stored, and takes it back if storing fails. Props are compared
 * by value, because rows are derived.
 */
export const SetRow = memo(function SetRow(props) {
  const { slot, row, exercise, weightUnit, isNext, isRecord, onOpenSheet } = props;
  const { name, loadKg, previousSet, error } = row;
  const { colors } = useTheme();
  const { changeRow, endEditing, toggleRow, copyPreviousSet } = useSetActions();
  const [isLogged, changeIsLogged] = useOptimisticValue(row.setLog !== null, () =>
    toggleRow(slot, row),
  );
  const loadSign = row.isAssisted ? -1 : 1;

  const handlers = {
    toggleCheck: useLatestCallback(() => changeIsLogged(row.setLog ? hasCorrection(row) : !error)),
    openSheet: useLatestCallback(() => onOpenSheet(row)),
    copyPrevious: useLatestCallback(() => copyPreviousSet(slot, row)),
    changeLoad: useLatestCallback((value) =>
      changeRow(slot, row, { loadKg: value && value * loadSign, isAssisted: row.isAssisted }),
    ),
    changeReps: useLatestCallback((reps) => changeRow(slot, row, { reps })),
    endEditing: useLatestCallback(() => endEditing(slot, row)),
  };
  const inputProps = { isLogged, isNext: isNext && !isLogged, onEndEditing: handlers.endEditing };
  const loggedStyle = { backgroundColor: createTint(colors.success, LOGGED_TINT_OPACITY) };

  return (
    <View style={[styles.set, isLogged && loggedStyle]}>
      <View style={setTableStyles.row}>
        <SetMarker
          name={name}
          number={row.number}
          setType={row.setType}
          onPress={handlers.openSheet}
        />
        <PreviousSet
          text={previousSet && formatShortSet(previousSet, { exercise, weightUnit })}
          trend={row.trend}
          onPress={handlers.copyPrevious}
        />
        <SetInput
          {...inputProps}
          label={`${name} ${row.isAssisted ? 'assistance' : 'load'}`}
          inputMode="decimal"
          prefix={loadKg < 0 ? '−' : undefined}
          value={loadKg && loadKg * loadSign}
          unitSize={convertToKg(1, weightUnit)}
          isInvalid={error?.field === 'loadKg'}
          onChange={handlers.changeLoad}
          style={setTableStyles.load}
        />
        <SetInput
          {...inputProps}
          label={`${name} ${REP_UNIT_LABELS[exercise.repUnit].toLowerCase()}`}
          inputMode="numeric"
          value={row.reps}
          isInvalid={error?.field === 'reps'}
          onChange={handlers.changeReps}
          style={setTableStyles.reps}
        />
        <SetCheckButton
          label={`${name} done`}
          isChecked={isLogged}
          isRecord={isRecord}
          onPress={handlers.toggleCheck}
        />
      </View>
      {error && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  set: { paddingVertical: SPACING.xs },
  error: { alignItems: 'flex-end', paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
