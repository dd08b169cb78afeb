import { MEAL_SLOT_LABELS, formatRelativeDay } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { ItemChanges } from './ItemChanges.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

export function MealFits({ entries }) {
  const today = useToday();

  return entries.map((change) => (
    <View key={change.mealId} style={styles.meal}>
      <ProposalHeading
        parts={[formatRelativeDay(change.date, today), MEAL_SLOT_LABELS[change.slot]]}
      />
      <ItemChanges change={change} />
    </View>
  ));
}

const styles = StyleSheet.create({
  meal: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
