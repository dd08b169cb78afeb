import { getExercise } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Divider,
  ExerciseTile,
  IconButton,
  PressableScale,
  Row,
  SwitchRow,
} from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { useStartNewWorkout } from '../../workout/useStartWorkout.js';
import { useDescribeRoutine } from '../useRoutines.js';

const MAX_TILE_COUNT = 5;

export function RoutineCard({ routine, isFirst, onPlanChange, onShowOptions }) {
  const navigation = useNavigation();
  const customExercises = useCustomExercises();
  const { isLargeText } = useTheme();
  const isPremium = useIsPremium();
  const describeRoutine = useDescribeRoutine();
  const { startRoutine } = useStartNewWorkout();
  const { id, name, exerciseSlots, isInPlan } = routine;
  const exercises = exerciseSlots.map((slot) => getExercise(slot.exerciseId, customExercises));

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="xs" justify="flex-end" isWrapping>
        <View style={[styles.titles, { flexBasis: isLargeText ? '100%' : '40%' }]}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeRoutine(routine)}
          </AppText>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          fill="transparent"
          color="textSecondary"
          onPress={onShowOptions}
        />
        <Button
          label="Start"
          aria-label={`Start ${name}`}
          icon="play"
          variant={isFirst ? 'primary' : 'secondary'}
          isCompact
          onPress={() => startRoutine(routine)}
        />
      </Row>
      <PressableScale
        accessibilityHint="Edits the routine"
        onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
        style={styles.exercises}
      >
        <Row>
          {exercises.slice(0, MAX_TILE_COUNT).map((exercise, index) => (
            <ExerciseTile key={exerciseSlots[index].id} exercise={exercise} size={44} />
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {exercises.map((exercise) => exercise.name).join(', ')}
        </AppText>
      </PressableScale>
      <View>
        <Divider />
        <SwitchRow
          title="Use in my plan"
          subtitle={isPremium ? undefined : 'With Premium'}
          value={isInPlan}
          onChange={onPlanChange}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  titles: { flexGrow: 1 },
  exercises: { gap: SPACING.sm },
});
