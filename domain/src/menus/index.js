export { convertToPurchase } from '../catalog/foods/purchasing.js';
export { summarizeBatch } from './batches.js';
export { listDishChoices, replaceDayMenu, replaceMenuDish } from './dishChoices.js';
export { findPinnedBreakfast, listPinnableBreakfasts } from './menuRules.js';
export { getLastMenuDate, isMenuDate, planMenus } from './menus.js';
export * from './weekShopping.js';
