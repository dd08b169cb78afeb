import { defineFood } from './defineFood.js';

export const SNACK_FOODS = [
  defineFood('dark-chocolate', 'Dark chocolate', {
    usda: ['19904', 598, 7.79, 45.9, 42.63, 10.9],
    aliases: ['chocolate'],
    tags: ['dairy', 'soy'],
    portions: { square: 10 },
    portionStep: 1,
  }),
  defineFood('milk-chocolate', 'Milk chocolate', {
    usda: ['19120', 535, 7.65, 59.4, 29.66, 3.4],
    aliases: ['chocolate bar', 'dairy milk', 'cadbury', 'hersheys'],
    tags: ['dairy', 'soy'],
    portions: { bar: 44 },
  }),
  defineFood('vanilla-ice-cream', 'Vanilla ice cream', {
    usda: ['19095', 207, 3.5, 23.6, 11, 0.7],
    aliases: ['ice cream'],
    tags: ['dairy', 'egg'],
    portions: { scoop: 66 },
  }),
  defineFood('chocolate-ice-cream', 'Chocolate ice cream', {
    usda: ['19270', 216, 3.8, 28.2, 11, 1.2],
    tags: ['dairy', 'egg', 'soy'],
    portions: { scoop: 66 },
  }),
  defineFood('frozen-yogurt', 'Frozen yogurt', {
    usda: ['19293', 159, 4, 24.2, 5.6, 0],
    aliases: ['froyo'],
    tags: ['dairy'],
    portions: { cup: 144 },
  }),
  defineFood('chocolate-chip-cookie', 'Chocolate chip cookie', {
    usda: ['18159', 492, 5.1, 65.36, 24.72, 2],
    aliases: ['cookie', 'biscuit'],
    tags: ['gluten', 'dairy', 'egg', 'soy'],
    portions: { cookie: 13 },
  }),
  defineFood('brownie', 'Brownie', {
    usda: ['18151', 405, 4.8, 63.9, 16.3, 2.1],
    tags: ['gluten', 'dairy', 'egg', 'soy', 'treeNut'],
    portions: { square: 56 },
  }),
  defineFood('cheesecake', 'Cheesecake', {
    usda: ['18147', 321, 5.5, 25.5, 22.5, 0.4],
    tags: ['gluten', 'dairy', 'egg', 'soy'],
    portions: { slice: 80 },
  }),
  defineFood('chocolate-cake', 'Chocolate cake', {
    usda: ['18096', 389, 3.48, 52.84, 20.05, 2.2],
    aliases: ['cake'],
    tags: ['gluten', 'dairy', 'egg', 'soy'],
    portions: { slice: 138 },
  }),
  defineFood('apple-pie', 'Apple pie', {
    usda: ['18301', 237, 1.9, 34, 11, 1.6],
    tags: ['gluten', 'dairy', 'egg', 'soy'],
    portions: { slice: 125 },
  }),
  defineFood('doughnut', 'Doughnut', {
    usda: ['18255', 421, 6.14, 47.93, 22.7, 2.1],
    aliases: ['donut'],
    tags: ['gluten', 'dairy', 'egg', 'soy'],
    portions: { doughnut: 64 },
  }),
  defineFood('rice-pudding', 'Rice pudding', {
    usda: ['19193', 108, 3.23, 18.39, 2.15, 0.3],
    tags: ['dairy', 'egg'],
    portions: { tub: 113 },
  }),
  defineFood('gummy-sweets', 'Gummy sweets', {
    usda: ['19106', 396, 0, 98.9, 0, 0.1],
    aliases: [
      'candy',
      'gumdrops',
      'haribo',
      'gummy bears',
      'lollies',
      'jelly babies',
      'sour patch kids',
      'gummy worms',
      'wine gums',
      'gummies',
    ],
    tags: ['meat', 'pork'],
    portions: { piece: 4 },
  }),
  defineFood('granola-bar', 'Granola bar', {
    usda: ['19015', 471, 10.1, 64.4, 19.8, 5.3],
    aliases: ['cereal bar', 'flapjack'],
    tags: ['gluten', 'soy', 'honey', 'treeNut', 'peanut'],
    portions: { bar: 25 },
  }),
  defineFood('potato-chips', 'Potato chips', {
    usda: ['19411', 532, 6.39, 53.83, 33.98, 3.1],
    aliases: ['crisps', 'lays', 'walkers', 'tayto', 'kettle chips'],
    portions: { 'small bag': 28 },
  }),
  defineFood('tortilla-chips', 'Tortilla chips', {
    usda: ['19056', 472, 7.1, 67.78, 20.68, 5.4],
    aliases: ['tostitos'],
    portions: { handful: 28 },
  }),
  defineFood('popcorn', 'Popcorn', {
    usda: ['19034', 387, 12.94, 77.78, 4.54, 14.5],
    portions: { cup: 8 },
  }),
  defineFood('pretzels', 'Pretzels', {
    usda: ['19047', 384, 10.04, 80.39, 2.93, 3.4],
    tags: ['gluten'],
    portions: { handful: 28 },
  }),
  defineFood('trail-mix', 'Trail mix', {
    usda: ['19059', 462, 13.8, 44.9, 29.4, 6.4],
    tags: ['peanut', 'treeNut'],
    portions: { handful: 38 },
  }),
];
