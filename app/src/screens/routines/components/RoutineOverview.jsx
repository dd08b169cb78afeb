import {
  completeRoutineSlots,
  countSets,
  createCountStat,
  estimateLiftMinutes,
  findRepRangeError,
  formatMuscles,
  getExercise,
  listWorkedMuscles,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, StatRow } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { BodyMap } from '../../workout/components/BodyMap.jsx';
import { mapMuscleColors } from '../../workout/components/muscleColors.js';

const BODY_SCALE = 0.27;

/** What `slots` add up to, and the muscles that they work. */
export function RoutineOverview({ slots }) {
  const { colors } = useTheme();
  const customExercises = useCustomExercises();
  const muscles = listWorkedMuscles(
    slots.map((slot) => getExercise(slot.exerciseId, customExercises)),
  );
  const validSlots = slots.filter((slot) => findRepRangeError(slot.repRange) === null);
  const stats = [
    createCountStat(countSets(slots), 'set'),
    createCountStat(
      estimateLiftMinutes(completeRoutineSlots(validSlots, customExercises)),
      'minute',
    ),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <StatRow stats={stats} align="left" />
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {formatMuscles(muscles.primaryMuscles)}
        </AppText>
      </View>
      <BodyMap colorsByMuscle={mapMuscleColors(muscles, colors.figureMuscle)} scale={BODY_SCALE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
});
