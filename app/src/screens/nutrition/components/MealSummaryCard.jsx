import {
  MEAL_KCAL_TOLERANCE,
  formatNumber,
  getMealShareKcal,
  isExtras,
  sumNutrients,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { formatMealShare } from '../mealText.js';
import { MealActions } from './MealActions.jsx';
import { NutrientProgress } from './NutrientProgress.jsx';
import { NutrientStats } from './NutrientStats.jsx';

/** Compares the meal's kcal with its share, and its macros with the whole day's targets. */
export function MealSummaryCard({ meal }) {
  const [{ targets }] = useNutritionDays([meal.date]);
  const nutrients = sumNutrients(meal.items);
  if (isExtras(meal)) {
    return (
      <Card>
        <NutrientStats nutrients={nutrients} />
      </Card>
    );
  }

  return (
    <Card isFlush>
      <View style={styles.body}>
        <Row justify="space-between" isWrapping>
          <AppText variant="bodyStrong">Part of your day</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMealShare(targets, meal.slot)}
          </AppText>
        </Row>
        <NutrientProgress
          nutrients={nutrients}
          targets={{ ...targets, kcal: getMealShareKcal(targets, meal.slot) }}
          kcalTolerance={MEAL_KCAL_TOLERANCE}
          figure={formatNumber(nutrients.kcal)}
          caption="kcal"
        />
      </View>
      <MealActions meal={meal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.lg },
});
