import { formatDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { ListCard, SectionLabel } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { useOpenLoggedSession } from '../useOpenLoggedSession.js';
import { ExerciseWorkoutRow } from './ExerciseWorkoutRow.jsx';

export function ExerciseMonth({ exercise, workouts }) {
  const openLoggedSession = useOpenLoggedSession();

  return (
    <View style={styles.month}>
      <SectionLabel>{formatDate(workouts[0].date, 'MMMM YYYY')}</SectionLabel>
      <ListCard>
        {workouts.map((workout) => (
          <ExerciseWorkoutRow
            key={workout.sessionId}
            exercise={exercise}
            workout={workout}
            onPress={() => openLoggedSession(workout)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: SPACING.md },
});
