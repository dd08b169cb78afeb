import { FOOD_GROUP_LABELS, searchMenuFoods } from '@kilomile/domain';
import { useState } from 'react';
import {
  EmptyState,
  FoodPicture,
  ListCard,
  Note,
  Screen,
  ScreenHeader,
} from '../../components/index.js';
import { DislikeSwitch } from './components/DislikeSwitch.jsx';
import { FoodSearchBox } from './components/FoodSearchBox.jsx';
import { useDislikedFoods } from './hooks/useDislikedFoods.js';

const MAX_RESULT_COUNT = 20;

export function DislikedFoodsScreen() {
  const { dislikedFoods } = useDislikedFoods();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const foods = isSearching ? searchMenuFoods(query).slice(0, MAX_RESULT_COUNT) : dislikedFoods;
  const emptyState = isSearching
    ? { illustration: 'search', title: 'No such food', message: 'Try a simpler word.' }
    : {
        illustration: 'meal',
        title: 'No dislikes yet',
        message: 'Search for a food and switch it on. Your menus will do without it.',
      };

  return (
    <Screen header={<ScreenHeader hasBackButton title="Foods you dislike" />}>
      <FoodSearchBox query={query} onChange={setQuery} />
      {foods.length === 0 ? (
        <EmptyState {...emptyState} />
      ) : (
        <ListCard>
          {foods.map((food) => (
            <DislikeSwitch
              key={food.id}
              food={food}
              leading={<FoodPicture foodId={food.id} />}
              title={food.name}
              subtitle={FOOD_GROUP_LABELS[food.group]}
            />
          ))}
        </ListCard>
      )}
      <Note>
        For an allergy or a diet, use the exclusions in Profile. They cover hidden ingredients too.
      </Note>
    </Screen>
  );
}
