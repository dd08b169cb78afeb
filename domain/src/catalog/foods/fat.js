import { defineFood } from './defineFood.js';

export const FAT_FOODS = [
  defineFood('olive-oil', 'Olive oil', {
    usda: ['04053', 884, 0, 0, 100, 0],
    aliases: ['oil', 'extra virgin olive oil', 'evoo'],
    portions: { tbsp: 14, tsp: 5 },
  }),
  defineFood('canola-oil', 'Canola oil', {
    usda: ['04582', 884, 0, 0, 100, 0],
    aliases: ['rapeseed oil', 'vegetable oil', 'cooking oil', 'avocado oil'],
    portions: { tbsp: 14, tsp: 5 },
  }),
  defineFood('sunflower-oil', 'Sunflower oil', {
    usda: ['04506', 884, 0, 0, 100, 0],
    portions: { tbsp: 14 },
  }),
  defineFood('sesame-oil', 'Sesame oil', {
    usda: ['04058', 884, 0, 0, 100, 0],
    tags: ['sesame'],
    portions: { tsp: 5 },
  }),
  defineFood('coconut-oil', 'Coconut oil', {
    usda: ['04047', 892, 0, 0, 99.06, 0],
    portions: { tbsp: 14 },
  }),
  defineFood('butter', 'Butter', {
    usda: ['01001', 717, 0.85, 0.06, 81.11, 0],
    tags: ['dairy'],
    portions: { tbsp: 14, pat: 5 },
  }),
  defineFood('ghee', 'Ghee', {
    usda: ['01003', 876, 0.28, 0, 99.48, 0],
    tags: ['dairy'],
    portions: { tbsp: 13 },
  }),
  defineFood('margarine', 'Margarine', {
    usda: ['04610', 717, 0.16, 0.7, 80.71, 0],
    tags: ['soy', 'dairy'],
    portions: { tbsp: 14 },
  }),
  defineFood('mayonnaise', 'Mayonnaise', {
    usda: ['04025', 680, 0.96, 0.57, 74.85, 0],
    aliases: ['mayo'],
    tags: ['egg', 'soy'],
    portions: { tbsp: 14 },
  }),
  defineFood('light-mayonnaise', 'Light mayonnaise', {
    usda: ['04641', 238, 0.37, 9.23, 22.22, 0],
    tags: ['egg', 'soy'],
    portions: { tbsp: 15 },
  }),
];
