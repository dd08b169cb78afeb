import { defineFood } from './defineFood.js';

export const SEAFOOD_FOODS = [
  defineFood('salmon-cooked', 'Salmon, cooked', {
    usda: ['15237', 206, 22.1, 0, 12.35, 0],
    aliases: ['salmon'],
    tags: ['fish'],
    portions: { fillet: 140 },
    purchaseFoodId: 'salmon-raw',
  }),
  defineFood('salmon-raw', 'Salmon, raw', {
    usda: ['15236', 208, 20.42, 0, 13.42, 0],
    tags: ['fish'],
    portions: { fillet: 155 },
    isIngredientOnly: true,
  }),
  defineFood('smoked-salmon', 'Smoked salmon', {
    usda: ['15077', 117, 18.28, 0, 4.32, 0],
    aliases: ['lox'],
    tags: ['fish'],
    portions: { slice: 25 },
  }),
  defineFood('tuna-canned', 'Tuna, canned in water', {
    usda: ['15121', 86, 19.44, 0, 0.96, 0],
    aliases: ['tuna', 'tinned tuna', 'tuna fish'],
    tags: ['fish'],
    portions: { can: 120 },
  }),
  defineFood('tuna-canned-in-oil', 'Tuna, canned in oil', {
    usda: ['15119', 198, 29.13, 0, 8.21, 0],
    tags: ['fish'],
    portions: { can: 120 },
  }),
  defineFood('tuna-steak-cooked', 'Tuna steak, cooked', {
    usda: ['15221', 130, 29.15, 0, 0.59, 0],
    tags: ['fish'],
    portions: { steak: 140 },
    purchaseFoodId: 'tuna-steak-raw',
  }),
  defineFood('tuna-steak-raw', 'Tuna steak, raw', {
    usda: ['15127', 109, 24.4, 0, 0.49, 0],
    tags: ['fish'],
    portions: { steak: 165 },
    isIngredientOnly: true,
  }),
  defineFood('cod-cooked', 'Cod, cooked', {
    usda: ['15016', 105, 22.83, 0, 0.86, 0],
    aliases: ['white fish', 'fish', 'cod fish', 'whitefish'],
    tags: ['fish'],
    portions: { fillet: 180 },
    purchaseFoodId: 'cod-raw',
  }),
  defineFood('cod-raw', 'Cod, raw', {
    usda: ['15015', 82, 17.81, 0, 0.67, 0],
    tags: ['fish'],
    portions: { fillet: 231 },
    isIngredientOnly: true,
  }),
  defineFood('haddock-cooked', 'Haddock, cooked', {
    usda: ['15034', 90, 19.99, 0, 0.55, 0],
    tags: ['fish'],
    portions: { fillet: 150 },
  }),
  defineFood('tilapia-cooked', 'Tilapia, cooked', {
    usda: ['15262', 128, 26.15, 0, 2.65, 0],
    tags: ['fish'],
    portions: { fillet: 87 },
  }),
  defineFood('trout-cooked', 'Trout, cooked', {
    usda: ['15241', 168, 23.8, 0, 7.38, 0],
    tags: ['fish'],
    portions: { fillet: 71 },
    purchaseFoodId: 'trout-raw',
  }),
  defineFood('trout-raw', 'Trout, raw', {
    usda: ['15240', 141, 19.94, 0, 6.18, 0],
    tags: ['fish'],
    portions: { fillet: 79 },
    isIngredientOnly: true,
  }),
  defineFood('mackerel-cooked', 'Mackerel, cooked', {
    usda: ['15047', 262, 23.85, 0, 17.81, 0],
    tags: ['fish'],
    portions: { fillet: 88 },
  }),
  defineFood('sea-bass-cooked', 'Sea bass, cooked', {
    usda: ['15092', 124, 23.63, 0, 2.56, 0],
    aliases: ['branzino'],
    tags: ['fish'],
    portions: { fillet: 101 },
  }),
  defineFood('halibut-cooked', 'Halibut, cooked', {
    usda: ['15037', 111, 22.54, 0, 1.61, 0],
    tags: ['fish'],
    portions: { serving: 85 },
  }),
  defineFood('sardines-canned', 'Sardines, canned', {
    usda: ['15088', 208, 24.62, 0, 11.45, 0],
    tags: ['fish'],
    portions: { can: 92 },
  }),
  defineFood('anchovies', 'Anchovies', {
    usda: ['15002', 210, 28.89, 0, 9.71, 0],
    tags: ['fish'],
    portions: { fillet: 4 },
  }),
  defineFood('pickled-herring', 'Pickled herring', {
    usda: ['15041', 262, 14.19, 9.64, 18, 0],
    tags: ['fish'],
    portions: { piece: 15 },
  }),
  defineFood('fish-fingers', 'Fish fingers', {
    usda: ['15027', 277, 11.01, 21.66, 16.23, 1.5],
    aliases: ['fish sticks'],
    tags: ['fish', 'gluten', 'egg', 'dairy', 'soy'],
    portions: { piece: 28 },
  }),
  defineFood('shrimp-cooked', 'Shrimp, cooked', {
    usda: ['15271', 99, 23.98, 0.2, 0.28, 0],
    aliases: ['prawns'],
    tags: ['shellfish'],
    portions: { serving: 85 },
    purchaseFoodId: 'shrimp-raw',
  }),
  defineFood('shrimp-raw', 'Shrimp, raw', {
    usda: ['15270', 85, 20.1, 0, 0.51, 0],
    tags: ['shellfish'],
    portions: { serving: 113 },
    isIngredientOnly: true,
  }),
  defineFood('mussels-cooked', 'Mussels, cooked', {
    usda: ['15165', 172, 23.8, 7.39, 4.48, 0],
    tags: ['shellfish'],
    portions: { serving: 85 },
  }),
  defineFood('scallops-cooked', 'Scallops, cooked', {
    usda: ['90240', 111, 20.54, 5.41, 0.84, 0],
    tags: ['shellfish'],
    portions: { serving: 85 },
  }),
  defineFood('crab-cooked', 'Crab, cooked', {
    usda: ['15140', 83, 17.88, 0, 0.74, 0],
    tags: ['shellfish'],
    portions: { serving: 85 },
  }),
  defineFood('lobster-cooked', 'Lobster, cooked', {
    usda: ['15148', 89, 19, 0, 0.86, 0],
    tags: ['shellfish'],
    portions: { serving: 85 },
  }),
  defineFood('fried-squid', 'Fried squid', {
    usda: ['15176', 175, 17.94, 7.79, 7.48, 0],
    aliases: ['calamari'],
    tags: ['shellfish', 'gluten', 'egg', 'dairy'],
    portions: { serving: 85 },
  }),
  defineFood('oysters-raw', 'Oysters, raw', {
    usda: ['15167', 51, 5.71, 2.72, 1.71, 0],
    tags: ['shellfish'],
    portions: { oyster: 14 },
  }),
];
