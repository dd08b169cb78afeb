export const mealRepository = {};
