import { createFoodChoices } from '@kilomile/domain';
import { useMemo } from 'react';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useRecentMeals } from './useRecentMeals.js';

export function useFoodChoices() {
  const recentMeals = useRecentMeals();
  const customFoods = useRecordList('customFood');
  const customRecipes = useRecordList('customRecipe');
  return useMemo(
    () => createFoodChoices({ recentMeals, customFoods, customRecipes }),
    [recentMeals, customFoods, customRecipes],
  );
}
