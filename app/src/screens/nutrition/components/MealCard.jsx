import { findRecipe, getMealName, sumNutrients } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Icon } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { formatMealStatus } from '../mealText.js';
import { BatchPanel } from '../menus/BatchPanel.jsx';
import { RaceMealNote } from '../menus/RaceMealNote.jsx';
import { ItemList } from './ItemList.jsx';
import { MacroPills } from './MacroPills.jsx';
import { MealActionButton } from './MealActionButton.jsx';
import { MealActions } from './MealActions.jsx';
import { MealAlternatives } from './MealAlternatives.jsx';
import { MealHeading } from './MealHeading.jsx';

const NEXT_MEAL_TINT_OPACITY = 0.08;

/** Only the next meal is expanded. A tap on the heading overrides that until the meal's state changes. */
export const MealCard = memo(function MealCard({ meal, isNext }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const batch = useMealBatch(meal);
  const { date, slot, checked, isSkipped } = meal;
  const stateKey = [isNext, checked, isSkipped].join();
  const [expansion, setExpansion] = useState({ stateKey, isExpanded: isNext });
  if (expansion.stateKey !== stateKey) setExpansion({ stateKey, isExpanded: isNext });
  const { isExpanded } = expansion;
  const tint = { backgroundColor: createTint(colors.successFill, NEXT_MEAL_TINT_OPACITY) };

  return (
    <Card isFlush>
      <View style={[styles.header, isNext && tint]}>
        <MealHeading
          meal={meal}
          title={getMealName(meal)}
          subtitle={formatMealStatus(meal, batch)}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          }
          hasWarning={!isExpanded}
          aria-expanded={isExpanded}
          onPress={() => setExpansion({ stateKey, isExpanded: !isExpanded })}
        />
      </View>
      {isExpanded && !isNext && <Divider />}
      {isExpanded && (
        <View style={styles.body}>
          <ItemList items={meal.items} />
          <MacroPills nutrients={sumNutrients(meal.items)} />
          {batch ? <BatchPanel meal={meal} batch={batch} /> : <RaceMealNote meal={meal} />}
          {checked ? (
            <Button
              label={`Add to ${slot}`}
              icon="add"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('AddFood', { date, slot })}
            />
          ) : (
            <MealAlternatives meal={meal} />
          )}
        </View>
      )}
      {isExpanded && (
        <MealActions meal={meal}>
          <MealActionButton
            icon="create-outline"
            label="Edit"
            aria-label={`Edit ${slot}`}
            onPress={() => navigation.navigate('Meal', { date, slot })}
          />
          {findRecipe(meal.recipeId) && (
            <MealActionButton
              icon="book-outline"
              label="Recipe"
              aria-label={`Recipe for ${slot}`}
              onPress={() => navigation.navigate('Meal', { date, slot, tab: 'recipe' })}
            />
          )}
        </MealActions>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
