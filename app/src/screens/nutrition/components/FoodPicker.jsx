import { findItem } from '@kilomile/domain';
import { useState } from 'react';
import { DividedList, Note } from '../../../components/index.js';
import { useFoodChoices } from '../hooks/useFoodChoices.js';
import { FoodSearchBox } from './FoodSearchBox.jsx';
import { PortionRow } from './PortionRow.jsx';

const MAX_ROW_COUNT = 15;

/** Searches the athlete's own foods and the catalog. Recent and own foods show before a search. */
export function FoodPicker({ onChoose }) {
  const [query, setQuery] = useState('');
  const { recent, ownFoods, searchChoices } = useFoodChoices();
  const isSearching = query.trim() !== '';
  const choices = isSearching
    ? searchChoices(query)
    : [...recent, ...ownFoods.filter(({ id }) => !findItem(recent, id))];

  return (
    <>
      <FoodSearchBox query={query} onChange={setQuery} />
      {choices.length === 0 && (
        <Note>
          {isSearching
            ? 'No such food. Try a simpler word.'
            : 'Search for a food, or one of your own.'}
        </Note>
      )}
      <DividedList>
        {choices.slice(0, MAX_ROW_COUNT).map((choice) => (
          <PortionRow key={choice.id} item={choice} onPress={() => onChoose(choice)} />
        ))}
      </DividedList>
    </>
  );
}
