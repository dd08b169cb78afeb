import { StyleSheet } from 'react-native';
import { Card } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { ExerciseSwaps } from './ExerciseSwaps.jsx';
import { MealChange } from './MealChange.jsx';
import { ProposalActions } from './ProposalActions.jsx';

export function ProposalCard({ message }) {
  const { colors } = useTheme();
  const { swapExercises, replaceMealItems = [] } = message.proposal;
  const surface = {
    backgroundColor: colors.background,
    borderColor: createTint(colors.assistant, 0.35),
  };

  return (
    <Card style={[styles.card, surface]}>
      {swapExercises && <ExerciseSwaps swaps={swapExercises} />}
      {replaceMealItems.map((change) => (
        <MealChange key={change.mealId} change={change} />
      ))}
      <ProposalActions message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
