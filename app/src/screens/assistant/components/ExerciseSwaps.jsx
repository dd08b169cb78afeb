import {
  findExercise,
  formatWeekday,
  getFocusLabel,
  groupBy,
  summarizeSlot,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, DividedList } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { ChangeRow } from './ChangeRow.jsx';

export function ExerciseSwaps({ swaps }) {
  const profile = useProfile();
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
                name={findExercise(before.exerciseId).name}
                before={summarizeSlot(before, profile)}
              />
              <ChangeRow
                name={findExercise(after.exerciseId).name}
                after={summarizeSlot(after, profile)}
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
