export { isBatchCooked, listBatchPortions, summarizeBatch } from './batches.js';
export { listDishChoices, replaceDayMenu, replaceMenuDish } from './dishChoices.js';
export { findPinnedBreakfast } from './menuRules.js';
export { getLastMenuDate, isMenuDate, planMenus } from './menus.js';
export * from './weekShopping.js';
