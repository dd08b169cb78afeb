import { IconButton, showToast } from '../../../components/index.js';
import { useFavouriteRecipes } from '../hooks/useFavouriteRecipes.js';

export function FavouriteButton({ recipe }) {
  const { isFavourite, toggleFavourite } = useFavouriteRecipes();
  const isSelected = isFavourite(recipe);

  async function toggleSelection() {
    const isSaved = await toggleFavourite(recipe);
    if (!isSaved) return;
    showToast(
      isSelected ? 'Removed from your favourites' : 'New weeks will serve this more often',
      { icon: isSelected ? 'heart-outline' : 'heart' },
    );
  }

  return (
    <IconButton
      icon={isSelected ? 'heart' : 'heart-outline'}
      color={isSelected ? 'danger' : 'text'}
      label={
        isSelected ? `Remove ${recipe.name} from favourites` : `Add ${recipe.name} to favourites`
      }
      onPress={toggleSelection}
    />
  );
}
