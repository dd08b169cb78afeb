import { IconButton, showToast } from '../../../components/index.js';
import { useFavoriteRecipes } from '../hooks/useFavoriteRecipes.js';

export function FavoriteButton({ recipe }) {
  const { isFavorite, toggleFavorite } = useFavoriteRecipes();
  const isSelected = isFavorite(recipe);

  async function toggleSelection() {
    const isSaved = await toggleFavorite(recipe);
    if (!isSaved) return;
    showToast(isSelected ? 'Removed from your favorites' : 'New weeks will serve this more often', {
      icon: isSelected ? 'heart-outline' : 'heart',
    });
  }

  return (
    <IconButton
      icon={isSelected ? 'heart' : 'heart-outline'}
      color={isSelected ? 'danger' : 'text'}
      label={
        isSelected ? `Remove ${recipe.name} from favorites` : `Add ${recipe.name} to favorites`
      }
      onPress={toggleSelection}
    />
  );
}
