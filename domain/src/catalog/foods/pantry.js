import { defineFood } from './defineFood.js';

export const PANTRY_FOODS = [
  defineFood('soy-sauce', 'Soy sauce', {
    usda: ['16123', 53, 8.14, 4.93, 0.57, 0.8],
    tags: ['soy', 'gluten'],
    portions: { tbsp: 16 },
  }),
  defineFood('tamari', 'Tamari', {
    usda: ['16124', 60, 10.51, 5.57, 0.1, 0.8],
    aliases: ['tamari sauce'],
    tags: ['soy'],
    portions: { tbsp: 18 },
  }),
  defineFood('teriyaki-sauce', 'Teriyaki sauce', {
    usda: ['06112', 89, 5.93, 15.56, 0.02, 0.1],
    tags: ['soy', 'gluten', 'sesame'],
    portions: { tbsp: 18 },
  }),
  defineFood('hoisin-sauce', 'Hoisin sauce', {
    usda: ['06175', 220, 3.31, 44.08, 3.39, 2.8],
    tags: ['soy', 'gluten', 'sesame'],
    portions: { tbsp: 16 },
  }),
  defineFood('oyster-sauce', 'Oyster sauce', {
    usda: ['06176', 51, 1.35, 10.92, 0.25, 0.3],
    tags: ['shellfish', 'soy', 'gluten'],
    portions: { tbsp: 18 },
  }),
  defineFood('fish-sauce', 'Fish sauce', {
    usda: ['06179', 35, 5.06, 3.64, 0.01, 0],
    tags: ['fish', 'shellfish'],
    portions: { tbsp: 18 },
  }),
  defineFood('worcestershire-sauce', 'Worcestershire sauce', {
    usda: ['06971', 78, 0, 19.46, 0, 0],
    tags: ['fish', 'gluten', 'soy'],
    portions: { tbsp: 17 },
  }),
  defineFood('miso', 'Miso', {
    usda: ['16112', 198, 12.79, 25.37, 6.01, 5.4],
    tags: ['soy', 'gluten'],
    portions: { tbsp: 17 },
  }),
  defineFood('ketchup', 'Ketchup', {
    usda: ['11935', 101, 1.04, 27.4, 0.1, 0.3],
    portions: { tbsp: 17 },
  }),
  defineFood('mustard', 'Mustard', {
    usda: ['02046', 60, 3.74, 5.83, 3.34, 4],
    aliases: ['dijon mustard'],
    portions: { tsp: 5 },
  }),
  defineFood('barbecue-sauce', 'Barbecue sauce', {
    usda: ['06150', 172, 0.82, 40.77, 0.63, 0.9],
    aliases: ['bbq sauce'],
    tags: ['fish', 'gluten', 'soy'],
    portions: { tbsp: 17 },
  }),
  defineFood('sriracha', 'Sriracha', {
    usda: ['06631', 93, 1.93, 19.16, 0.93, 2.2],
    aliases: ['hot sauce', 'sriracha sauce', 'chili sauce', 'tabasco'],
    portions: { tsp: 6 },
  }),
  defineFood('salsa', 'Salsa', {
    usda: ['06164', 29, 1.52, 6.64, 0.17, 1.9],
    portions: { tbsp: 18 },
  }),
  defineFood('marinara-sauce', 'Marinara sauce', {
    usda: ['06931', 50, 1.39, 7.43, 1.61, 1.8],
    aliases: ['tomato sauce', 'pasta sauce'],
    portions: { cup: 264 },
  }),
  defineFood('tomato-paste', 'Tomato paste', {
    usda: ['11546', 82, 4.32, 18.91, 0.47, 4.1],
    portions: { tbsp: 16 },
    isIngredientOnly: true,
  }),
  defineFood('pesto', 'Pesto', {
    usda: ['06626', 418, 9.83, 10.09, 37.6, 1.8],
    aliases: ['pesto sauce'],
    tags: ['dairy', 'treeNut'],
    portions: { tbsp: 16 },
  }),
  defineFood('ranch-dressing', 'Ranch dressing', {
    usda: ['04639', 430, 1.32, 5.9, 44.54, 0],
    tags: ['dairy', 'egg', 'soy'],
    portions: { tbsp: 15 },
  }),
  defineFood('caesar-dressing', 'Caesar dressing', {
    usda: ['43015', 542, 2.17, 3.3, 57.85, 0.5],
    tags: ['dairy', 'egg', 'fish', 'soy'],
    portions: { tbsp: 15 },
  }),
  defineFood('vinaigrette', 'Vinaigrette', {
    usda: ['04135', 449, 0, 2.5, 50.1, 0],
    aliases: ['salad dressing'],
    portions: { tbsp: 16 },
  }),
  defineFood('balsamic-vinegar', 'Balsamic vinegar', {
    usda: ['02069', 88, 0.49, 17.03, 0, 0],
    portions: { tbsp: 16 },
  }),
  defineFood('gravy', 'Gravy', {
    usda: ['06116', 53, 3.75, 4.81, 2.36, 0.4],
    tags: ['meat', 'gluten', 'soy', 'dairy'],
    portions: { cup: 233 },
  }),
  defineFood('coconut-milk', 'Coconut milk, canned', {
    usda: ['12118', 197, 2.02, 2.81, 21.33, 2.2],
    portions: { cup: 226 },
  }),
  defineFood('honey', 'Honey', {
    usda: ['19296', 304, 0.3, 82.4, 0, 0.2],
    tags: ['honey'],
    portions: { tbsp: 21, tsp: 7 },
  }),
  defineFood('maple-syrup', 'Maple syrup', {
    usda: ['19353', 260, 0.04, 67.04, 0.06, 0],
    portions: { tbsp: 20 },
  }),
  defineFood('sugar', 'Sugar', {
    usda: ['19335', 387, 0, 99.98, 0, 0],
    aliases: ['white sugar', 'caster sugar'],
    portions: { tsp: 4 },
  }),
  defineFood('jam', 'Jam', {
    usda: ['19297', 278, 0.37, 68.86, 0.07, 1.1],
    aliases: ['jelly', 'preserves'],
    portions: { tbsp: 20 },
  }),
  defineFood('chocolate-hazelnut-spread', 'Chocolate hazelnut spread', {
    usda: ['19125', 541, 5.41, 62.16, 29.73, 5.4],
    aliases: ['nutella'],
    tags: ['treeNut', 'dairy', 'soy'],
    portions: { tbsp: 19 },
  }),
  defineFood('cocoa-powder', 'Cocoa powder', {
    usda: ['19165', 228, 19.6, 57.9, 13.7, 37],
    aliases: ['cacao powder'],
    portions: { tbsp: 5 },
    isIngredientOnly: true,
  }),
  defineFood('satay-sauce', 'Satay sauce', {
    usda: ['27059', 257, 6.31, 22.02, 16.02, 1.8],
    aliases: ['peanut sauce'],
    tags: ['peanut', 'soy', 'gluten'],
    portions: { tbsp: 18 },
  }),
];
