import { findRecipe, toggleItem } from '@kilomile/domain';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

export function useFavoriteRecipes() {
  const { favoriteRecipeIds } = useProfile();
  const updateProfile = useUpdateProfile();
  return {
    favoriteRecipes: favoriteRecipeIds.map(findRecipe).filter(Boolean),
    isFavorite: (recipe) => favoriteRecipeIds.includes(recipe.id),
    toggleFavorite: (recipe) =>
      updateProfile({ favoriteRecipeIds: toggleItem(favoriteRecipeIds, recipe.id) }),
  };
}
