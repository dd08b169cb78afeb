import { listReserveOptions } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/index.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { useSetActions } from '../WorkoutContext.js';
import { ReserveButton } from './ReserveButton.jsx';
import { LOGGED_TINT_OPACITY, MAX_TABLE_FONT_SCALE } from './setTableStyles.js';

/** Asks, without needing an answer, how many more reps `setLog` had in it. A second tap clears it. */
export function ReservePicker({ slot, exercise, setLog, isFirstTime = false }) {
  const { colors } = useTheme();
  const { saveReserve } = useSetActions();
  const [answeredLog, changeAnswer] = useOptimisticValue(setLog, (log) =>
    saveReserve(slot, log, log.repsInReserve),
  );
  const { repsInReserve, setType } = answeredLog.id === setLog.id ? answeredLog : setLog;
  const options = listReserveOptions(slot, { isFirstTime });
  const selectedOption = options.findLast(
    ({ value }) => repsInReserve !== null && value <= repsInReserve,
  );
  const selectValue = useLatestCallback((value) =>
    changeAnswer({ ...setLog, repsInReserve: value === selectedOption?.value ? null : value }),
  );
  if (setType !== 'working' || exercise.repUnit !== 'rep') return null;

  const question = isFirstTime ? 'How was it?' : 'Reps left?';
  const backgroundColor = createTint(colors.success, LOGGED_TINT_OPACITY);
  return (
    <View role="radiogroup" aria-label={question} style={[styles.picker, { backgroundColor }]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.question}
      >
        {question}
      </AppText>
      <View style={styles.options}>
        {options.map((option) => (
          <ReserveButton
            key={option.label}
            {...option}
            isSelected={option === selectedOption}
            onSelect={selectValue}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  // On a narrow phone the question takes two lines beside the answers.
  question: { flexGrow: 1, flexBasis: 44 },
  options: { flexDirection: 'row', flexShrink: 1, gap: 6 },
});
