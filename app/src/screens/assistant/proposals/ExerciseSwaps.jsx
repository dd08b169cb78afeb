import {
  formatCount,
  formatDate,
  getExercise,
  getSessionTitle,
  groupBy,
  summarizeSlot,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { DividedList, Note } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { ChangeRow } from '../components/ChangeRow.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

export function ExerciseSwaps({ entries: swaps }) {
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const swapsBySession = groupBy(swaps, (swap) => swap.sessionId);

  return [...swapsBySession].map(([sessionId, sessionSwaps]) => {
    const [workout] = sessionSwaps;
    return (
      <View key={sessionId}>
        <ProposalHeading
          parts={[formatDate(workout.date, 'dddd D MMM'), getSessionTitle(workout)]}
        />
        <DividedList>
          {sessionSwaps.map(({ before, after, loggedSetCount = 0 }) => (
            <View key={before.id} style={styles.swap}>
              <ChangeRow
                name={getExercise(before.exerciseId, customExercises).name}
                before={summarizeSlot(
                  { ...before, sets: before.sets - loggedSetCount },
                  profile,
                  customExercises,
                )}
              />
              <ChangeRow
                name={getExercise(after.exerciseId, customExercises).name}
                after={summarizeSlot(after, profile, customExercises)}
              />
              {loggedSetCount > 0 && (
                <Note icon="checkmark-circle-outline">{`Keeps the ${formatCount(loggedSetCount, 'set')} you logged`}</Note>
              )}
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
