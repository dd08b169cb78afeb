import { describeInjuryConflict } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ExerciseTile, IconTile, Note } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

/** The tile, name, `details` and injury flag of an exercise, for a row. Large text needs the tile's width. */
export function ExerciseTitle({
  exercise,
  details,
  restrictedAreas,
  isOpen = false,
  isComplete = false,
}) {
  const { isLargeText } = useTheme();
  const injuryConflict = describeInjuryConflict(exercise, restrictedAreas);
  const tile = isComplete ? (
    <IconTile icon="checkmark" color="success" size={48} />
  ) : (
    <ExerciseTile exercise={exercise} />
  );

  return (
    <>
      {!isLargeText && tile}
      <View style={styles.titles}>
        <AppText variant={isOpen ? 'heading' : 'bodyStrong'}>{exercise.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {injuryConflict && (
          <Note icon="warning" color="danger">
            {injuryConflict}
          </Note>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
