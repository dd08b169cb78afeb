import { defineFood } from './defineFood.js';

export const BAKERY_FOODS = [
  defineFood('whole-wheat-bread', 'Whole-wheat bread', {
    usda: ['18075', 252, 12.45, 42.71, 3.5],
    aliases: ['bread', 'toast', 'wholemeal bread'],
    tags: ['gluten'],
    portions: { slice: 35 },
    portionStep: 1,
  }),
  defineFood('white-bread', 'White bread', {
    usda: ['18069', 266, 8.85, 49.42, 3.33],
    tags: ['gluten', 'soy'],
    portions: { slice: 29 },
    portionStep: 1,
  }),
  defineFood('sourdough-bread', 'Sourdough bread', {
    usda: ['18029', 272, 10.75, 51.88, 2.42],
    aliases: ['baguette', 'french bread'],
    tags: ['gluten'],
    portions: { slice: 45 },
    portionStep: 1,
  }),
  defineFood('rye-bread', 'Rye bread', {
    usda: ['18060', 259, 8.5, 48.3, 3.3],
    tags: ['gluten'],
    portions: { slice: 32 },
    portionStep: 1,
  }),
  defineFood('multigrain-bread', 'Multigrain bread', {
    usda: ['28397', 265, 13.36, 43.34, 4.23],
    tags: ['gluten', 'sesame', 'soy', 'honey'],
    portions: { slice: 26 },
    portionStep: 1,
  }),
  defineFood('pumpernickel', 'Pumpernickel', {
    usda: ['18044', 250, 8.7, 47.5, 3.1],
    tags: ['gluten'],
    portions: { slice: 32 },
    portionStep: 1,
  }),
  defineFood('bagel', 'Bagel', {
    usda: ['18001', 264, 10.56, 52.38, 1.32],
    tags: ['gluten', 'sesame'],
    portions: { bagel: 100 },
    portionStep: 0.5,
  }),
  defineFood('english-muffin', 'English muffin', {
    usda: ['18258', 227, 8.87, 44.17, 1.69],
    tags: ['gluten', 'dairy', 'soy'],
    portions: { muffin: 57 },
    portionStep: 1,
  }),
  defineFood('whole-wheat-pita', 'Whole-wheat pita', {
    usda: ['18042', 262, 9.8, 55.89, 1.71],
    aliases: ['pita', 'pitta'],
    tags: ['gluten'],
    portions: { pita: 64 },
    portionStep: 0.5,
  }),
  defineFood('flour-tortilla', 'Flour tortilla', {
    usda: ['18364', 306, 8.2, 49.38, 7.99],
    aliases: ['wrap'],
    tags: ['gluten'],
    portions: { tortilla: 50 },
    portionStep: 1,
  }),
  defineFood('corn-tortilla', 'Corn tortilla', {
    usda: ['18363', 218, 5.7, 44.64, 2.85],
    portions: { tortilla: 25 },
    portionStep: 1,
  }),
  defineFood('naan', 'Naan', {
    usda: ['28307', 291, 9.62, 50.43, 5.65],
    tags: ['gluten', 'dairy', 'egg'],
    portions: { piece: 90 },
  }),
  defineFood('chapati', 'Chapati', {
    usda: ['28285', 299, 7.85, 46.13, 9.2],
    aliases: ['roti'],
    tags: ['gluten'],
    portions: { piece: 68 },
  }),
  defineFood('burger-bun', 'Burger bun', {
    usda: ['18350', 279, 9.77, 50.12, 3.91],
    aliases: ['bread roll'],
    tags: ['gluten', 'sesame', 'soy'],
    portions: { bun: 55 },
    portionStep: 1,
  }),
  defineFood('croissant', 'Croissant', {
    usda: ['18239', 406, 8.2, 45.8, 21],
    tags: ['gluten', 'dairy', 'egg'],
    portions: { croissant: 57 },
  }),
  defineFood('blueberry-muffin', 'Blueberry muffin', {
    usda: ['18274', 375, 4.49, 53, 16.07],
    tags: ['gluten', 'dairy', 'egg', 'soy'],
    portions: { muffin: 113 },
  }),
  defineFood('pancakes', 'Pancakes', {
    usda: ['18293', 227, 6.4, 28.3, 9.7],
    tags: ['gluten', 'dairy', 'egg'],
    portions: { pancake: 38 },
  }),
  defineFood('waffle', 'Waffle', {
    usda: ['18367', 291, 7.9, 32.9, 14.1],
    tags: ['gluten', 'dairy', 'egg'],
    portions: { waffle: 75 },
  }),
  defineFood('danish-pastry', 'Danish pastry', {
    usda: ['18244', 403, 7, 44.6, 22.4],
    aliases: ['cinnamon roll'],
    tags: ['gluten', 'dairy', 'egg', 'soy', 'treeNut'],
    portions: { piece: 65 },
  }),
  defineFood('banana-bread', 'Banana bread', {
    usda: ['18019', 326, 4.3, 54.6, 10.5],
    tags: ['gluten', 'dairy', 'egg', 'treeNut'],
    portions: { slice: 60 },
  }),
  defineFood('rye-crispbread', 'Rye crispbread', {
    usda: ['18216', 366, 7.9, 82.2, 1.3],
    tags: ['gluten'],
    portions: { slice: 10 },
    portionStep: 1,
  }),
  defineFood('crackers', 'Crackers', {
    usda: ['18228', 418, 9.46, 74.05, 8.64],
    aliases: ['saltines'],
    tags: ['gluten', 'soy'],
    portions: { cracker: 3 },
  }),
  defineFood('rice-cakes', 'Rice cakes', {
    usda: ['19816', 387, 8.2, 81.5, 2.8],
    portions: { cake: 9 },
    portionStep: 1,
  }),
  defineFood('breadcrumbs', 'Breadcrumbs', {
    usda: ['18079', 395, 13.35, 71.98, 5.3],
    tags: ['gluten', 'dairy', 'soy', 'sesame'],
    portions: { tbsp: 7 },
  }),
];
