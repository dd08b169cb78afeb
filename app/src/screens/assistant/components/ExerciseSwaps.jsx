import {
  formatWeekday,
  getExercise,
  getFocusLabel,
  groupBy,
  summarizeSlot,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, DividedList } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { ChangeRow } from './ChangeRow.jsx';

export function ExerciseSwaps({ swaps }) {
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const swapsBySession = groupBy(swaps, (swap) => swap.sessionId);

  return [...swapsBySession].map(([sessionId, sessionSwaps]) => {
    const [{ date, focus }] = sessionSwaps;
    return (
      <View key={sessionId}>
        <AppText
          variant="overline"
          color="assistant"
        >{`${formatWeekday(date)} · ${getFocusLabel(focus)}`}</AppText>
        <DividedList>
          {sessionSwaps.map(({ before, after }) => (
            <View key={before.id} style={styles.swap}>
              <ChangeRow
                name={getExercise(before.exerciseId, customExercises).name}
                before={summarizeSlot(before, profile, customExercises)}
              />
              <ChangeRow
                name={getExercise(after.exerciseId, customExercises).name}
                after={summarizeSlot(after, profile, customExercises)}
              />
            </View>
          ))}
        </DividedList>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  swap: { gap: 2, paddingVertical: SPACING.sm },
});
