import { findFood, isFoodDisliked, toggleDislikedFood } from '@kilomile/domain';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

export function useDislikedFoods() {
  const { dislikedFoodIds } = useProfile();
  const updateProfile = useUpdateProfile();
  return {
    dislikedFoods: dislikedFoodIds.map(findFood).filter(Boolean),
    isDisliked: (food) => isFoodDisliked(food, dislikedFoodIds),
    toggleDislike: (food) =>
      updateProfile({ dislikedFoodIds: toggleDislikedFood(food, dislikedFoodIds) }),
  };
}
