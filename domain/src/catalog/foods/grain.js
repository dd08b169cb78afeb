import { defineFood } from './defineFood.js';

export const GRAIN_FOODS = [
  defineFood('white-rice-cooked', 'White rice, cooked', {
    usda: ['20045', 130, 2.69, 28.17, 0.28],
    aliases: ['rice', 'basmati', 'jasmine rice'],
    portions: { cup: 158 },
    purchaseFoodId: 'white-rice-dry',
  }),
  defineFood('white-rice-dry', 'White rice, dry', {
    usda: ['20044', 365, 7.13, 79.95, 0.66],
    portions: { cup: 185 },
  }),
  defineFood('brown-rice-cooked', 'Brown rice, cooked', {
    usda: ['20037', 123, 2.74, 25.58, 0.97],
    portions: { cup: 202 },
    purchaseFoodId: 'brown-rice-dry',
  }),
  defineFood('brown-rice-dry', 'Brown rice, dry', {
    usda: ['20036', 367, 7.54, 76.25, 3.2],
    portions: { cup: 185 },
  }),
  defineFood('wild-rice-cooked', 'Wild rice, cooked', {
    usda: ['20089', 101, 3.99, 21.34, 0.34],
    portions: { cup: 164 },
  }),
  defineFood('pasta-cooked', 'Pasta, cooked', {
    usda: ['20121', 158, 5.8, 30.86, 0.93],
    aliases: ['spaghetti', 'penne', 'macaroni'],
    tags: ['gluten'],
    portions: { cup: 140 },
    purchaseFoodId: 'pasta-dry',
  }),
  defineFood('pasta-dry', 'Pasta, dry', {
    usda: ['20120', 371, 13.04, 74.67, 1.51],
    tags: ['gluten'],
    portions: { cup: 91 },
  }),
  defineFood('whole-wheat-pasta-cooked', 'Whole-wheat pasta, cooked', {
    usda: ['20125', 149, 5.99, 30.07, 1.71],
    aliases: ['wholemeal pasta'],
    tags: ['gluten'],
    portions: { cup: 140 },
    purchaseFoodId: 'whole-wheat-pasta-dry',
  }),
  defineFood('whole-wheat-pasta-dry', 'Whole-wheat pasta, dry', {
    usda: ['20124', 352, 13.87, 73.37, 2.93],
    tags: ['gluten'],
    portions: { cup: 91 },
  }),
  defineFood('egg-noodles-cooked', 'Egg noodles, cooked', {
    usda: ['20110', 138, 4.54, 25.16, 2.07],
    aliases: ['noodles'],
    tags: ['gluten', 'egg'],
    portions: { cup: 160 },
    purchaseFoodId: 'egg-noodles-dry',
  }),
  defineFood('egg-noodles-dry', 'Egg noodles, dry', {
    usda: ['20109', 384, 14.16, 71.27, 4.44],
    tags: ['gluten', 'egg'],
    portions: { cup: 38 },
  }),
  defineFood('rice-noodles-cooked', 'Rice noodles, cooked', {
    usda: ['20134', 108, 1.79, 24.01, 0.2],
    portions: { cup: 176 },
    purchaseFoodId: 'rice-noodles-dry',
  }),
  defineFood('rice-noodles-dry', 'Rice noodles, dry', {
    usda: ['20133', 364, 5.95, 80.18, 0.56],
    portions: { nest: 57 },
  }),
  defineFood('soba-noodles-cooked', 'Soba noodles, cooked', {
    usda: ['20115', 99, 5.06, 21.44, 0.1],
    tags: ['gluten'],
    portions: { cup: 114 },
    purchaseFoodId: 'soba-noodles-dry',
  }),
  defineFood('soba-noodles-dry', 'Soba noodles, dry', {
    usda: ['20114', 336, 14.38, 74.62, 0.71],
    tags: ['gluten'],
    portions: { bundle: 57 },
  }),
  defineFood('quinoa-cooked', 'Quinoa, cooked', {
    usda: ['20137', 120, 4.4, 21.3, 1.92],
    portions: { cup: 185 },
    purchaseFoodId: 'quinoa-dry',
  }),
  defineFood('quinoa-dry', 'Quinoa, dry', {
    usda: ['20035', 368, 14.12, 64.16, 6.07],
    portions: { cup: 170 },
  }),
  defineFood('couscous-cooked', 'Couscous, cooked', {
    usda: ['20029', 112, 3.79, 23.22, 0.16],
    tags: ['gluten'],
    portions: { cup: 157 },
    purchaseFoodId: 'couscous-dry',
  }),
  defineFood('couscous-dry', 'Couscous, dry', {
    usda: ['20028', 376, 12.76, 77.43, 0.64],
    tags: ['gluten'],
    portions: { cup: 173 },
  }),
  defineFood('bulgur-cooked', 'Bulgur, cooked', {
    usda: ['20013', 83, 3.08, 18.58, 0.24],
    tags: ['gluten'],
    portions: { cup: 182 },
    purchaseFoodId: 'bulgur-dry',
  }),
  defineFood('bulgur-dry', 'Bulgur, dry', {
    usda: ['20012', 342, 12.29, 75.87, 1.33],
    tags: ['gluten'],
    portions: { cup: 140 },
  }),
  defineFood('pearl-barley-cooked', 'Pearl barley, cooked', {
    usda: ['20006', 123, 2.26, 28.22, 0.44],
    tags: ['gluten'],
    portions: { cup: 157 },
  }),
  defineFood('buckwheat-cooked', 'Buckwheat, cooked', {
    usda: ['20010', 92, 3.38, 19.94, 0.62],
    aliases: ['kasha'],
    portions: { cup: 168 },
    purchaseFoodId: 'buckwheat-dry',
  }),
  defineFood('buckwheat-dry', 'Buckwheat, dry', {
    usda: ['20009', 346, 11.73, 74.95, 2.71],
    portions: { cup: 164 },
  }),
  defineFood('millet-cooked', 'Millet, cooked', {
    usda: ['20032', 119, 3.51, 23.67, 1],
    portions: { cup: 174 },
  }),
  defineFood('polenta-dry', 'Polenta, dry', {
    usda: ['20022', 370, 7.11, 79.45, 1.75],
    aliases: ['cornmeal', 'grits'],
    portions: { cup: 157 },
  }),
  defineFood('oats', 'Oats, dry', {
    usda: ['08120', 379, 13.15, 67.7, 6.52],
    aliases: ['rolled oats', 'oatmeal'],
    tags: ['gluten'],
    portions: { cup: 81 },
  }),
  defineFood('porridge', 'Porridge, made with water', {
    usda: ['08121', 71, 2.54, 12, 1.52],
    aliases: ['cooked oatmeal'],
    tags: ['gluten'],
    portions: { cup: 234 },
  }),
  defineFood('wheat-flour', 'Wheat flour', {
    usda: ['20081', 364, 10.33, 76.31, 0.98],
    aliases: ['flour', 'plain flour'],
    tags: ['gluten'],
    portions: { cup: 125 },
  }),
  defineFood('whole-wheat-flour', 'Whole-wheat flour', {
    usda: ['20080', 340, 13.21, 71.97, 2.5],
    tags: ['gluten'],
    portions: { cup: 120 },
  }),
  defineFood('granola', 'Granola', {
    usda: ['08037', 489, 13.67, 53.88, 24.31],
    tags: ['gluten', 'treeNut', 'honey', 'sesame'],
    portions: { cup: 122 },
  }),
  defineFood('muesli', 'Muesli', {
    usda: ['08286', 355, 8.6, 74.9, 5.4],
    tags: ['gluten', 'treeNut', 'dairy'],
    portions: { cup: 85 },
  }),
  defineFood('corn-flakes', 'Corn flakes', {
    usda: ['08020', 357, 7.5, 84.1, 0.4],
    aliases: ['cereal'],
    tags: ['gluten'],
    portions: { cup: 28 },
  }),
  defineFood('bran-flakes', 'Bran flakes', {
    usda: ['08029', 328, 9.9, 80.5, 2.1],
    tags: ['gluten'],
    portions: { cup: 40 },
  }),
  defineFood('shredded-wheat', 'Shredded wheat', {
    usda: ['08147', 337, 11.37, 78.96, 2.01],
    tags: ['gluten'],
    portions: { biscuit: 24 },
  }),
];
