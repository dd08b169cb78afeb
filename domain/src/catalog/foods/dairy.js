import { defineFood } from './defineFood.js';

export const DAIRY_FOODS = [
  defineFood('egg', 'Egg', {
    usda: ['01123', 143, 12.56, 0.72, 9.51, 0],
    aliases: ['eggs'],
    tags: ['egg'],
    portions: { egg: 50 },
    portionStep: 1,
  }),
  defineFood('egg-whites', 'Egg whites', {
    usda: ['01124', 52, 10.9, 0.73, 0.17, 0],
    tags: ['egg'],
    portions: { white: 33 },
  }),
  defineFood('boiled-egg', 'Boiled egg', {
    usda: ['01129', 155, 12.58, 1.12, 10.61, 0],
    tags: ['egg'],
    portions: { egg: 50 },
    portionStep: 1,
    purchaseFoodId: 'egg',
  }),
  defineFood('fried-egg', 'Fried egg', {
    usda: ['01128', 196, 13.61, 0.83, 14.84, 0],
    tags: ['egg'],
    portions: { egg: 46 },
    portionStep: 1,
    purchaseFoodId: 'egg',
  }),
  defineFood('scrambled-eggs', 'Scrambled eggs', {
    usda: ['01132', 149, 9.99, 1.61, 10.98, 0],
    tags: ['egg', 'dairy'],
    portions: { egg: 61 },
  }),
  defineFood('milk', 'Milk, 2% fat', {
    usda: ['01079', 50, 3.3, 4.8, 1.98, 0],
    aliases: ['milk', 'semi-skimmed milk'],
    tags: ['dairy'],
    portions: { cup: 244 },
  }),
  defineFood('whole-milk', 'Whole milk', {
    usda: ['01077', 61, 3.15, 4.8, 3.25, 0],
    tags: ['dairy'],
    portions: { cup: 244 },
  }),
  defineFood('skim-milk', 'Skim milk', {
    usda: ['01085', 34, 3.37, 4.96, 0.08, 0],
    aliases: ['skimmed milk', 'nonfat milk'],
    tags: ['dairy'],
    portions: { cup: 245 },
  }),
  defineFood('chocolate-milk', 'Chocolate milk', {
    usda: ['01104', 62, 3.46, 9.86, 1, 0.1],
    tags: ['dairy'],
    portions: { cup: 250 },
  }),
  defineFood('buttermilk', 'Buttermilk', {
    usda: ['01088', 40, 3.31, 4.79, 0.88, 0],
    tags: ['dairy'],
    portions: { cup: 245 },
  }),
  defineFood('kefir', 'Kefir', {
    usda: ['01289', 41, 3.79, 4.48, 0.93, 0],
    tags: ['dairy'],
    portions: { cup: 243 },
  }),
  defineFood('yogurt', 'Yogurt, plain', {
    usda: ['01116', 61, 3.47, 4.66, 3.25, 0],
    aliases: ['yoghurt', 'natural yogurt'],
    tags: ['dairy'],
    portions: { pot: 170 },
  }),
  defineFood('low-fat-yogurt', 'Low-fat yogurt', {
    usda: ['01117', 63, 5.25, 7.04, 1.55, 0],
    tags: ['dairy'],
    portions: { pot: 170 },
  }),
  defineFood('greek-yogurt', 'Greek yogurt, nonfat', {
    usda: ['01256', 59, 10.19, 3.6, 0.39, 0],
    aliases: ['greek yoghurt', 'skyr'],
    tags: ['dairy'],
    portions: { pot: 170 },
  }),
  defineFood('greek-yogurt-whole', 'Greek yogurt, whole', {
    usda: ['01293', 97, 9, 3.98, 5, 0],
    tags: ['dairy'],
    portions: { pot: 170 },
  }),
  defineFood('fruit-yogurt', 'Fruit yogurt', {
    usda: ['01121', 102, 4.37, 19.05, 1.08, 0],
    tags: ['dairy'],
    portions: { pot: 170 },
  }),
  defineFood('cottage-cheese', 'Cottage cheese', {
    usda: ['01015', 81, 10.45, 4.76, 2.27, 0],
    tags: ['dairy'],
    portions: { cup: 226 },
  }),
  defineFood('cheddar', 'Cheddar', {
    usda: ['01009', 404, 22.87, 3.09, 33.31, 0],
    aliases: ['cheese'],
    tags: ['dairy'],
    portions: { slice: 28 },
  }),
  defineFood('mozzarella', 'Mozzarella', {
    usda: ['01028', 254, 24.26, 2.77, 15.92, 0],
    tags: ['dairy'],
    portions: { slice: 28 },
  }),
  defineFood('parmesan', 'Parmesan', {
    usda: ['01033', 392, 35.75, 3.22, 25.83, 0],
    aliases: ['parmigiano'],
    tags: ['dairy'],
    portions: { tbsp: 5 },
  }),
  defineFood('feta', 'Feta', {
    usda: ['01019', 264, 14.21, 4.09, 21.28, 0],
    tags: ['dairy'],
    portions: { cup: 150 },
  }),
  defineFood('swiss-cheese', 'Swiss cheese', {
    usda: ['01040', 393, 26.96, 1.44, 30.99, 0],
    aliases: ['emmental'],
    tags: ['dairy'],
    portions: { slice: 28 },
  }),
  defineFood('gouda', 'Gouda', {
    usda: ['01022', 356, 24.94, 2.22, 27.44, 0],
    tags: ['dairy'],
    portions: { slice: 28 },
  }),
  defineFood('brie', 'Brie', {
    usda: ['01006', 334, 20.75, 0.45, 27.68, 0],
    tags: ['dairy'],
    portions: { wedge: 30 },
  }),
  defineFood('blue-cheese', 'Blue cheese', {
    usda: ['01004', 353, 21.4, 2.34, 28.74, 0],
    aliases: ['gorgonzola'],
    tags: ['dairy'],
    portions: { wedge: 30 },
  }),
  defineFood('goat-cheese', 'Goat cheese', {
    usda: ['01159', 264, 18.52, 0, 21.08, 0],
    aliases: ['chèvre'],
    tags: ['dairy'],
    portions: { slice: 28 },
  }),
  defineFood('ricotta', 'Ricotta', {
    usda: ['01037', 138, 11.39, 5.14, 7.91, 0],
    tags: ['dairy'],
    portions: { cup: 246 },
  }),
  defineFood('cream-cheese', 'Cream cheese', {
    usda: ['01017', 350, 6.15, 5.52, 34.44, 0],
    tags: ['dairy'],
    portions: { tbsp: 15 },
  }),
  defineFood('light-cream-cheese', 'Light cream cheese', {
    usda: ['43274', 201, 7.85, 8.13, 15.28, 0],
    tags: ['dairy'],
    portions: { tbsp: 15 },
  }),
  defineFood('sour-cream', 'Sour cream', {
    usda: ['01056', 198, 2.44, 4.63, 19.35, 0],
    aliases: ['crème fraîche'],
    tags: ['dairy'],
    portions: { tbsp: 12 },
  }),
  defineFood('heavy-cream', 'Heavy cream', {
    usda: ['01053', 340, 2.84, 2.74, 36.08, 0],
    aliases: ['double cream', 'whipping cream'],
    tags: ['dairy'],
    portions: { tbsp: 15 },
  }),
  defineFood('half-and-half', 'Half and half', {
    usda: ['01049', 123, 3.13, 4.73, 10.39, 0],
    aliases: ['single cream'],
    tags: ['dairy'],
    portions: { tbsp: 15 },
  }),
];
