import { MEAL_SLOT_LABELS, getMealName, sumNutrients } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { formatMealKcal } from '../mealText.js';
import { ItemList } from './ItemList.jsx';
import { MacroPills } from './MacroPills.jsx';
import { MealActionButton } from './MealActionButton.jsx';
import { MealActions } from './MealActions.jsx';
import { MealHeading } from './MealHeading.jsx';
import { MealTile } from './MealTile.jsx';

const NEXT_MEAL_TINT_OPACITY = 0.08;

/** Collapses when the meal is checked off. A tap on its heading overrides that until the next check. */
export const MealCard = memo(function MealCard({ meal, isNext }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [expansion, setExpansion] = useState({ checked: meal.checked, isExpanded: !meal.checked });
  if (expansion.checked !== meal.checked) {
    setExpansion({ checked: meal.checked, isExpanded: !meal.checked });
  }
  const { isExpanded } = expansion;
  const openMeal = () => navigation.navigate('Meal', { date: meal.date, slot: meal.slot });
  const tint = { backgroundColor: createTint(colors.successFill, NEXT_MEAL_TINT_OPACITY) };

  return (
    <Card isFlush>
      <View style={[styles.header, isNext && tint]}>
        <MealHeading
          meal={meal}
          title={getMealName(meal)}
          subtitle={`${MEAL_SLOT_LABELS[meal.slot]} · ${formatMealKcal(meal)}`}
          trailing={
            isExpanded ? (
              <MealTile meal={meal} />
            ) : (
              <Icon name="chevron-down" size={18} color="textSecondary" />
            )
          }
          hasWarning={!isExpanded}
          aria-expanded={isExpanded}
          onPress={() => setExpansion({ ...expansion, isExpanded: !isExpanded })}
        />
      </View>
      {isExpanded && !isNext && <Divider />}
      {isExpanded && (
        <View style={styles.body}>
          <ItemList items={meal.items} />
          <MacroPills nutrients={sumNutrients(meal.items)} />
        </View>
      )}
      {isExpanded && (
        <MealActions meal={meal}>
          <MealActionButton
            icon="create-outline"
            label="Edit"
            aria-label={`Edit ${meal.slot}`}
            onPress={openMeal}
          />
        </MealActions>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
