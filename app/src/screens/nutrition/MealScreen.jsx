import {
  MEAL_SLOT_LABELS,
  findRecipe,
  formatRelativeDay,
  getMealName,
  hasItems,
} from '@kilomile/domain';
import { EmptyState, Screen, ScreenHeader, SegmentedControl } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { useMeal } from './hooks/useMeal.js';
import { MealFoods } from './meal/MealFoods.jsx';
import { MealFooter } from './meal/MealFooter.jsx';
import { MealHeroCard } from './meal/MealHeroCard.jsx';
import { RecipeDetails } from './meal/RecipeDetails.jsx';
import { FavoriteButton } from './menus/FavoriteButton.jsx';

const TAB_OPTIONS = [
  { value: 'foods', label: 'Your portion' },
  { value: 'recipe', label: 'Recipe' },
];

/** Shows the meal of the route's `date` and `slot`. The optional `tab` is a value of TAB_OPTIONS. */
export function MealScreen({ navigation, route }) {
  const { date, slot, tab = 'foods' } = route.params;
  const meal = useMeal({ date, slot });
  const recipe = findRecipe(meal.recipeId);

  const header = (
    <ScreenHeader
      hasBackButton
      overline={`${formatRelativeDay(date, useToday())} · ${MEAL_SLOT_LABELS[slot]}`}
      title={getMealName(meal)}
    >
      {recipe && <FavoriteButton recipe={recipe} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<MealFooter meal={meal} />}>
      {hasItems(meal) ? (
        <MealHeroCard meal={meal} recipe={recipe} />
      ) : (
        <EmptyState
          illustration="meal"
          title="An empty plate"
          message="Add a food, or copy a meal from another day."
        />
      )}
      {recipe && (
        <SegmentedControl
          label="Show"
          options={TAB_OPTIONS}
          value={tab}
          onChange={(newTab) => navigation.setParams({ tab: newTab })}
        />
      )}
      {recipe && tab === 'recipe' ? (
        <RecipeDetails meal={meal} recipe={recipe} />
      ) : (
        <MealFoods meal={meal} />
      )}
    </Screen>
  );
}
