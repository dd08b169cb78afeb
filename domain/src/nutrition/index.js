export * from '../catalog/foods/index.js';
export * from './exclusions.js';
export * from './mealItems.js';
export * from './meals.js';
export * from './runFuel.js';
export * from './targets.js';
