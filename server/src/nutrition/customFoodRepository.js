export const customFoodRepository = {};
