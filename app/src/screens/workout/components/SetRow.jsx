import { convertToKg } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldError } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { PreviousSet } from './PreviousSet.jsx';
import { SetCheckButton } from './SetCheckButton.jsx';
import { SetInput } from './SetInput.jsx';
import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles.js';

export function SetRow({ row, exercise, weightUnit, isNext, onChange, onBlur, onToggle }) {
  const { colors } = useTheme();
  const setNumber = row.setIndex + 1;
  const isLogged = row.setLog !== null;
  const inputProps = { isLogged, isNext, onBlur };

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
          onChange={(loadKg) => onChange({ loadKg })}
          style={setTableStyles.load}
        />
        <SetInput
          {...inputProps}
          label={`Set ${setNumber} ${exercise.repUnit}s`}
          inputMode="numeric"
          value={row.reps}
          isInvalid={row.error?.field === 'reps'}
          onChange={(reps) => onChange({ reps })}
          style={setTableStyles.reps}
        />
        <SetCheckButton label={`Set ${setNumber} done`} isChecked={isLogged} onPress={onToggle} />
      </View>
      {row.error && (
        <View style={styles.error}>
          <FieldError message={row.error.message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  set: { paddingVertical: SPACING.xs },
  error: { alignItems: 'flex-end', paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
