import { searchFoods } from '@kilomile/domain';
import { useState } from 'react';
import { DividedList, Note } from '../../../components/index.js';
import { FoodChoiceRow } from '../../nutrition/components/FoodChoiceRow.jsx';
import { FoodSearchBox } from '../../nutrition/components/FoodSearchBox.jsx';

const MAX_RESULT_COUNT = 12;

/** Searches the catalog, and shows each result at `grams`. */
export function FoodPicker({ grams, onChoose }) {
  const [query, setQuery] = useState('');
  const foods = searchFoods(query).slice(0, MAX_RESULT_COUNT);

  return (
    <>
      <FoodSearchBox query={query} onChange={setQuery} />
      {foods.length === 0 && (
        <Note>
          {query.trim() === ''
            ? 'Search for the right food. The amount stays the same.'
            : 'No such food. Try a simpler word.'}
        </Note>
      )}
      <DividedList>
        {foods.map((food) => (
          <FoodChoiceRow key={food.id} choice={{ food, grams }} onPress={() => onChoose(food)} />
        ))}
      </DividedList>
    </>
  );
}
