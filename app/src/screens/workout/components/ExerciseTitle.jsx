import {
  describeInjuryConflict,
  findExercise,
  formatDuration,
  getRestSec,
  summarizeSlot,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, Row } from '../../../components/index.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';

/** The name, prescription and injury flag at the top of every exercise card. */
export function ExerciseTitle({ slot, restrictedAreas, isOpen = false }) {
  const profile = useProfile();
  const exercise = findExercise(slot.exerciseId);
  const restSec = getRestSec(slot, useRecord('exercisePreference', exercise.id));
  const injuryConflict = describeInjuryConflict(exercise, restrictedAreas);

  return (
    <View style={styles.titles}>
      <Row gap="xs">
        <AppText variant={isOpen ? 'heading' : 'bodyStrong'} style={styles.name}>
          {exercise.name}
        </AppText>
        {isOpen && <Icon name="information-circle-outline" size={17} color="lift" />}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {`${summarizeSlot(slot, profile)} · rest ${formatDuration(restSec)}`}
      </AppText>
      {injuryConflict && (
        <Note icon="warning" color="danger">
          {injuryConflict}
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  name: { flexShrink: 1 },
});
