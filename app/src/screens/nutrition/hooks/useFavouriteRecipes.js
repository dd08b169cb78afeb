import { findRecipe, toggleItem } from '@kilomile/domain';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

export function useFavouriteRecipes() {
  const { favouriteRecipeIds } = useProfile();
  const updateProfile = useUpdateProfile();
  return {
    favouriteRecipes: favouriteRecipeIds.map(findRecipe).filter(Boolean),
    isFavourite: (recipe) => favouriteRecipeIds.includes(recipe.id),
    toggleFavourite: (recipe) =>
      updateProfile({ favouriteRecipeIds: toggleItem(favouriteRecipeIds, recipe.id) }),
  };
}
