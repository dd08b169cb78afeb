export const shoppingCheckRepository = {};
