import { isExtras, isMealPending, sumNutrients } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Pill, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { MealActionButton } from '../components/MealActionButton.jsx';
import { MealActions } from '../components/MealActions.jsx';
import { NutrientStats } from '../components/NutrientStats.jsx';
import { useMealCheck } from '../hooks/useMealCheck.js';
import { useMealEditor } from '../hooks/useMealEditor.js';
import { BatchPill } from '../menus/BatchPill.jsx';
import { DishScene } from './DishScene.jsx';
import { MoveMealButton } from './MoveMealButton.jsx';

/** The picture, state, nutrients and actions of a `meal` that has food. */
export function MealHeroCard({ meal, recipe }) {
  const saveCheck = useMealCheck(meal);
  const { toggleSkip } = useMealEditor(meal);

  return (
    <Card isFlush>
      <DishScene meal={meal} recipe={recipe} />
      <View style={styles.body}>
        <Row isWrapping gap="xs" justify="center">
          {meal.checked && <Pill label="Eaten" icon="checkmark" color="success" />}
          {meal.isSkipped && <Pill label="Skipped" color="textSecondary" />}
          <BatchPill meal={meal} />
          {recipe && (
            <Pill label={`${recipe.minutes} min`} icon="time-outline" color="textSecondary" />
          )}
          {recipe && <Pill label={recipe.cuisine} color="textSecondary" />}
        </Row>
        <NutrientStats nutrients={sumNutrients(meal.items)} />
      </View>
      <MealActions meal={meal}>
        {isMealPending(meal) && (
          <MealActionButton
            icon="remove-circle-outline"
            label="Skip meal"
            aria-label={`Skip meal: ${meal.slot}`}
            onPress={toggleSkip}
          />
        )}
        {meal.checked && !isExtras(meal) && (
          <MealActionButton
            icon="arrow-undo-outline"
            label="Not eaten yet"
            onPress={() => saveCheck(false)}
          />
        )}
        {meal.checked && <MoveMealButton meal={meal} />}
      </MealActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.md },
});
