import { defineFood } from './defineFood.js';

export const PLANT_PROTEIN_FOODS = [
  defineFood('firm-tofu', 'Firm tofu', {
    usda: ['16126', 78, 9.04, 2.85, 4.17, 0.9],
    aliases: ['tofu', 'bean curd'],
    tags: ['soy'],
    portions: { slice: 80 },
  }),
  defineFood('super-firm-tofu', 'Super-firm tofu', {
    usda: ['16426', 144, 17.27, 2.78, 8.72, 2.3],
    aliases: ['high-protein tofu', 'pressed tofu'],
    tags: ['soy'],
    portions: { slice: 80 },
  }),
  defineFood('soft-tofu', 'Soft tofu', {
    usda: ['16127', 61, 7.17, 1.18, 3.69, 0.2],
    aliases: ['silken tofu'],
    tags: ['soy'],
    portions: { slice: 80 },
  }),
  defineFood('tempeh', 'Tempeh', {
    usda: ['16114', 192, 20.29, 7.64, 10.8, 5.6],
    tags: ['soy'],
    portions: { cup: 166 },
  }),
  defineFood('edamame', 'Edamame', {
    usda: ['11212', 121, 11.91, 8.91, 5.2, 5.2],
    aliases: ['soybeans', 'edamame beans'],
    tags: ['soy'],
    portions: { cup: 155 },
  }),
  defineFood('soy-mince-dry', 'Soy crumbles, dry', {
    usda: ['16106', 311, 41.71, 34.71, 2.97, 17.5],
    aliases: ['soy mince', 'tvp', 'textured vegetable protein'],
    tags: ['soy'],
    portions: { cup: 88 },
    isIngredientOnly: true,
  }),
  defineFood('wheat-gluten-dry', 'Wheat gluten, dry', {
    usda: ['48052', 370, 75.16, 13.79, 1.85, 0.6],
    aliases: ['seitan', 'vital wheat gluten'],
    tags: ['gluten'],
    portions: { tbsp: 8 },
    isIngredientOnly: true,
  }),
  defineFood('veggie-burger', 'Veggie burger', {
    usda: ['16147', 177, 15.7, 14.27, 6.3, 4.9],
    tags: ['soy', 'gluten', 'egg', 'dairy'],
    portions: { burger: 70 },
  }),
  defineFood('lentils-cooked', 'Lentils, cooked', {
    usda: ['16070', 116, 9.02, 20.13, 0.38, 7.9],
    portions: { cup: 198 },
    purchaseFoodId: 'lentils-dry',
  }),
  defineFood('lentils-dry', 'Lentils, dry', {
    usda: ['16069', 352, 24.63, 63.35, 1.06, 10.7],
    portions: { cup: 192 },
    isIngredientOnly: true,
  }),
  // USDA has no drained row for lentils or fava beans, so theirs is the row boiled with salt.
  defineFood('lentils-canned', 'Lentils, canned and drained', {
    usda: ['16370', 114, 9.02, 19.54, 0.38, 7.9],
    portions: { can: 240 },
  }),
  defineFood('red-lentils-dry', 'Red lentils, dry', {
    usda: ['16144', 358, 23.91, 63.1, 2.17, 10.8],
    aliases: ['dal'],
    portions: { cup: 192 },
    isIngredientOnly: true,
  }),
  defineFood('chickpeas-cooked', 'Chickpeas, cooked', {
    usda: ['16057', 164, 8.86, 27.42, 2.59, 7.6],
    aliases: ['garbanzo beans', 'chana'],
    portions: { cup: 164 },
    purchaseFoodId: 'chickpeas-dry',
  }),
  defineFood('chickpeas-dry', 'Chickpeas, dry', {
    usda: ['16056', 378, 20.47, 62.95, 6.04, 12.2],
    portions: { cup: 200 },
    isIngredientOnly: true,
  }),
  defineFood('chickpeas-canned', 'Chickpeas, canned and drained', {
    usda: ['16358', 139, 7.05, 22.53, 2.77, 6.4],
    portions: { can: 240 },
  }),
  defineFood('black-beans-cooked', 'Black beans, cooked', {
    usda: ['16015', 132, 8.86, 23.71, 0.54, 8.7],
    aliases: ['beans'],
    portions: { cup: 172 },
    purchaseFoodId: 'black-beans-dry',
  }),
  defineFood('black-beans-dry', 'Black beans, dry', {
    usda: ['16014', 341, 21.6, 62.36, 1.42, 15.5],
    portions: { cup: 194 },
    isIngredientOnly: true,
  }),
  defineFood('black-beans-canned', 'Black beans, canned and drained', {
    usda: ['41102080', 134, 8.87, 24.34, 0.43, 10.1],
    portions: { can: 240 },
  }),
  defineFood('kidney-beans-cooked', 'Kidney beans, cooked', {
    usda: ['16028', 127, 8.67, 22.8, 0.5, 6.4],
    portions: { cup: 177 },
    purchaseFoodId: 'kidney-beans-dry',
  }),
  defineFood('kidney-beans-dry', 'Kidney beans, dry', {
    usda: ['16027', 333, 23.58, 60.01, 0.83, 24.9],
    portions: { cup: 184 },
    isIngredientOnly: true,
  }),
  defineFood('kidney-beans-canned', 'Kidney beans, canned and drained', {
    usda: ['16145', 124, 7.98, 21.49, 1.05, 5.5],
    portions: { can: 240 },
  }),
  defineFood('white-beans-cooked', 'White beans, cooked', {
    usda: ['16050', 139, 9.73, 25.09, 0.35, 6.3],
    aliases: ['cannellini', 'cannellini beans', 'navy beans', 'haricot beans'],
    portions: { cup: 179 },
    purchaseFoodId: 'white-beans-dry',
  }),
  defineFood('white-beans-dry', 'White beans, dry', {
    usda: ['16049', 333, 23.36, 60.27, 0.85, 15.2],
    portions: { cup: 202 },
    isIngredientOnly: true,
  }),
  defineFood('white-beans-canned', 'White beans, canned and drained', {
    usda: ['16051', 114, 7.26, 21.2, 0.29, 4.8],
    portions: { can: 240 },
  }),
  defineFood('pinto-beans-cooked', 'Pinto beans, cooked', {
    usda: ['16043', 143, 9.01, 26.22, 0.65, 9],
    portions: { cup: 171 },
  }),
  defineFood('pinto-beans-canned', 'Pinto beans, canned and drained', {
    usda: ['16146', 114, 6.99, 20.22, 0.9, 5.5],
    portions: { can: 240 },
  }),
  defineFood('butter-beans-cooked', 'Butter beans, cooked', {
    usda: ['16072', 115, 7.8, 20.88, 0.38, 7],
    aliases: ['lima beans'],
    portions: { cup: 188 },
  }),
  defineFood('fava-beans-cooked', 'Fava beans, cooked', {
    usda: ['16053', 110, 7.6, 19.65, 0.4, 5.4],
    aliases: ['broad beans'],
    portions: { cup: 170 },
    purchaseFoodId: 'fava-beans-dry',
  }),
  defineFood('fava-beans-dry', 'Fava beans, dry', {
    usda: ['16052', 341, 26.12, 58.29, 1.53, 25],
    portions: { cup: 150 },
    isIngredientOnly: true,
  }),
  defineFood('fava-beans-canned', 'Fava beans, canned and drained', {
    usda: ['16353', 110, 7.6, 19.65, 0.4, 5.4],
    portions: { can: 240 },
  }),
  defineFood('lupini-beans', 'Lupini beans, jarred', {
    usda: ['16077', 119, 15.57, 9.88, 2.92, 2.8],
    aliases: ['lupin'],
    tags: ['peanut'],
    portions: { cup: 166 },
  }),
  defineFood('split-peas-dry', 'Split peas, dry', {
    usda: ['16085', 352, 23.82, 63.74, 1.16, 25.5],
    portions: { cup: 197 },
    isIngredientOnly: true,
  }),
  defineFood('mung-beans-dry', 'Mung beans, dry', {
    usda: ['16080', 347, 23.86, 62.62, 1.15, 16.3],
    aliases: ['moong dal'],
    portions: { cup: 207 },
    isIngredientOnly: true,
  }),
  defineFood('baked-beans', 'Baked beans', {
    usda: ['16006', 94, 4.75, 21.14, 0.37, 4.1],
    aliases: ['heinz beans'],
    portions: { cup: 254 },
  }),
  defineFood('refried-beans', 'Refried beans', {
    usda: ['16103', 90, 4.98, 13.55, 2.01, 3.7],
    tags: ['meat', 'pork'],
    portions: { cup: 238 },
  }),
  defineFood('chickpea-flour', 'Chickpea flour', {
    usda: ['16157', 387, 22.39, 57.82, 6.69, 10.8],
    aliases: ['gram flour', 'besan'],
    portions: { cup: 92 },
    isIngredientOnly: true,
  }),
  defineFood('hummus', 'Hummus', {
    usda: ['16158', 166, 7.9, 14.29, 9.6, 6],
    aliases: ['houmous'],
    tags: ['sesame'],
    portions: { tbsp: 15 },
  }),
  defineFood('falafel', 'Falafel', {
    usda: ['16138', 333, 13.31, 31.84, 17.8, 4.8],
    tags: ['gluten', 'sesame'],
    portions: { piece: 17 },
    portionStep: 1,
  }),
];
