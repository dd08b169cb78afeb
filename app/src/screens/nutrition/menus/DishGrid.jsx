import { formatCount, matchesRecipeQuery } from '@kilomile/domain';
import { useState } from 'react';
import { Button, Note, Row } from '../../../components/index.js';
import { FoodSearchBox } from '../components/FoodSearchBox.jsx';
import { DishTile } from './DishTile.jsx';

const PAGE_SIZE = 8;

function formatNewGroceries(count) {
  return count === 0 ? 'Nothing new to buy' : `${formatCount(count, 'new thing')} to buy`;
}

/** The `choices` of `listDishChoices` as tiles, which a search filters by name and ingredient. */
export function DishGrid({ choices, loadingRecipeId, onChoose }) {
  const [query, setQuery] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const matches = choices.filter(({ recipe }) => matchesRecipeQuery(recipe, query));

  return (
    <>
      <FoodSearchBox label="Dish or ingredient" query={query} onChange={setQuery} />
      {matches.length === 0 && <Note>No dish for this meal has that. Try another word.</Note>}
      <Row isWrapping align="stretch">
        {matches.slice(0, shownCount).map(({ recipe, newGroceryCount }) => (
          <DishTile
            key={recipe.id}
            recipe={recipe}
            caption={formatNewGroceries(newGroceryCount)}
            isLoading={recipe.id === loadingRecipeId}
            onPress={() => onChoose(recipe.id)}
          />
        ))}
      </Row>
      {matches.length > shownCount && (
        <Button
          label="More dishes"
          variant="secondary"
          onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)}
        />
      )}
    </>
  );
}
