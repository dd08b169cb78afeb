import { getMealName, sumNutrients } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Icon } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { formatMealStatus } from '../mealText.js';
import { BatchPill } from '../menus/BatchPill.jsx';
import { MenuNotes } from '../menus/MenuNotes.jsx';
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
          subtitle={formatMealStatus(meal)}
          trailing={
            <>
              {!isExpanded && <BatchPill meal={meal} />}{' '}
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color="textSecondary"
              />
            </>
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
          <MenuNotes meal={meal} />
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
        </MealActions>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
