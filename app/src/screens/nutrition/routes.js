export const NUTRITION_ROUTES = [];
