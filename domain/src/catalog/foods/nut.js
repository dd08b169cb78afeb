import { defineFood } from './defineFood.js';

export const NUT_FOODS = [
  defineFood('almonds', 'Almonds', {
    usda: ['12061', 579, 21.15, 21.55, 49.93, 12.5],
    aliases: ['nuts'],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('walnuts', 'Walnuts', {
    usda: ['12155', 654, 15.23, 13.71, 65.21, 6.7],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('cashews', 'Cashews', {
    usda: ['12087', 553, 18.22, 30.19, 43.85, 3.3],
    aliases: ['cashew nuts'],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('pistachios', 'Pistachios', {
    usda: ['12151', 560, 20.16, 27.17, 45.32, 10.6],
    aliases: ['pistachio nuts'],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('hazelnuts', 'Hazelnuts', {
    usda: ['12120', 628, 14.95, 16.7, 60.75, 9.7],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('pecans', 'Pecans', {
    usda: ['12142', 691, 9.17, 13.86, 71.97, 9.6],
    aliases: ['pecan nuts'],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('brazil-nuts', 'Brazil nuts', {
    usda: ['12078', 659, 14.32, 11.74, 67.1, 7.5],
    tags: ['treeNut'],
    portions: { nut: 5 },
  }),
  defineFood('macadamias', 'Macadamias', {
    usda: ['12131', 718, 7.91, 13.82, 75.77, 8.6],
    aliases: ['macadamia nuts'],
    tags: ['treeNut'],
    portions: { handful: 28 },
  }),
  defineFood('pine-nuts', 'Pine nuts', {
    usda: ['12147', 673, 13.69, 13.08, 68.37, 3.7],
    tags: ['treeNut'],
    portions: { tbsp: 9 },
  }),
  defineFood('mixed-nuts', 'Mixed nuts', {
    usda: ['12135', 607, 19.5, 22.42, 53.5, 6.4],
    tags: ['treeNut', 'peanut'],
    portions: { handful: 28 },
  }),
  defineFood('peanuts', 'Peanuts', {
    usda: ['16390', 587, 24.35, 21.26, 49.66, 8.4],
    tags: ['peanut'],
    portions: { handful: 28 },
  }),
  defineFood('peanut-butter', 'Peanut butter', {
    usda: ['16098', 598, 22.21, 22.31, 51.36, 5],
    tags: ['peanut'],
    portions: { tbsp: 16 },
  }),
  defineFood('almond-butter', 'Almond butter', {
    usda: ['12195', 614, 20.96, 18.82, 55.5, 10.3],
    tags: ['treeNut'],
    portions: { tbsp: 16 },
  }),
  defineFood('tahini', 'Tahini', {
    usda: ['12166', 595, 17, 21.19, 53.76, 9.3],
    tags: ['sesame'],
    portions: { tbsp: 15 },
  }),
  defineFood('pumpkin-seeds', 'Pumpkin seeds', {
    usda: ['12014', 559, 30.23, 10.71, 49.05, 6],
    aliases: ['pepitas'],
    portions: { tbsp: 9 },
  }),
  defineFood('sunflower-seeds', 'Sunflower seeds', {
    usda: ['12036', 584, 20.78, 20, 51.46, 8.6],
    portions: { tbsp: 9 },
  }),
  defineFood('sunflower-seed-butter', 'Sunflower seed butter', {
    usda: ['12040', 617, 17.28, 23.32, 55.2, 5.7],
    portions: { tbsp: 16 },
  }),
  defineFood('chia-seeds', 'Chia seeds', {
    usda: ['12006', 486, 16.54, 42.12, 30.74, 34.4],
    portions: { tbsp: 12 },
  }),
  defineFood('flaxseed', 'Flaxseed', {
    usda: ['12220', 534, 18.29, 28.88, 42.16, 27.3],
    aliases: ['linseed', 'ground flaxseed', 'flax meal'],
    portions: { tbsp: 7 },
  }),
  defineFood('hemp-seeds', 'Hemp seeds', {
    usda: ['12012', 553, 31.56, 8.67, 48.75, 4],
    aliases: ['hemp hearts'],
    portions: { tbsp: 10 },
  }),
  defineFood('sesame-seeds', 'Sesame seeds', {
    usda: ['12023', 573, 17.73, 23.45, 49.67, 11.8],
    tags: ['sesame'],
    portions: { tbsp: 9 },
  }),
  defineFood('desiccated-coconut', 'Desiccated coconut', {
    usda: ['12108', 660, 6.88, 23.65, 64.53, 16.3],
    aliases: ['shredded coconut', 'coconut flakes'],
    portions: { tbsp: 6 },
  }),
];
