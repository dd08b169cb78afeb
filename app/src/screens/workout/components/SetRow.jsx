import { convertToKg } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldError } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { PreviousSet } from './PreviousSet.jsx';
import { SetCheckButton } from './SetCheckButton.jsx';
import { SetInput } from './SetInput.jsx';
import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles.js';

/** Each handler receives `row` first. Props are compared by value, because rows are derived. */
export const SetRow = memo(function SetRow(props) {
  const { row, exercise, weightUnit, isNext, onChange, onBlur, onToggle } = props;
  const { colors } = useTheme();
  const setNumber = row.setIndex + 1;
  const isLogged = row.setLog !== null;
  const inputProps = { isLogged, isNext, onBlur: () => onBlur(row) };

  return (
    <View style={[styles.set, isLogged && { backgroundColor: createTint(colors.success, 0.09) }]}>
      <View style={setTableStyles.row}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={setTableStyles.number}
        >
          {setNumber}
        </AppText>
        <PreviousSet row={row} exercise={exercise} weightUnit={weightUnit} />
        <SetInput
          {...inputProps}
          label={`Set ${setNumber} load`}
          inputMode="decimal"
          value={row.loadKg}
          unitSize={convertToKg(1, weightUnit)}
          isInvalid={row.error?.field === 'loadKg'}
          onChange={(loadKg) => onChange(row, { loadKg })}
          style={setTableStyles.load}
        />
        <SetInput
          {...inputProps}
          label={`Set ${setNumber} ${exercise.repUnit}s`}
          inputMode="numeric"
          value={row.reps}
          isInvalid={row.error?.field === 'reps'}
          onChange={(reps) => onChange(row, { reps })}
          style={setTableStyles.reps}
        />
        <SetCheckButton
          label={`Set ${setNumber} done`}
          isChecked={isLogged}
          onPress={() => onToggle(row)}
        />
      </View>
      {row.error && (
        <View style={styles.error}>
          <FieldError message={row.error.message} />
        </View>
      )}
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  set: { paddingVertical: SPACING.xs },
  error: { alignItems: 'flex-end', paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
