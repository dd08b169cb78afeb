import { defineFood } from './defineFood.js';

export const SUPPLEMENT_FOODS = [
  defineFood('whey-protein-powder', 'Whey protein powder', {
    usda: ['14066', 352, 78.13, 6.25, 1.56, 3.1],
    aliases: ['protein powder', 'protein shake', 'casein protein', 'whey isolate'],
    tags: ['dairy', 'soy'],
    portions: { scoop: 30 },
    isIngredientOnly: true,
  }),
  defineFood('soy-protein-powder', 'Soy protein powder', {
    usda: ['16122', 335, 88.32, 0, 3.39, 0],
    aliases: ['vegan protein powder', 'plant protein powder', 'pea protein powder'],
    tags: ['soy'],
    portions: { scoop: 30 },
    isIngredientOnly: true,
  }),
  defineFood('protein-bar', 'Protein bar', {
    usda: ['25067', 412, 30.34, 38.4, 15.17, 7.3],
    aliases: ['quest bar', 'barebells', 'grenade bar', 'rxbar'],
    tags: ['dairy', 'soy', 'peanut', 'treeNut', 'gluten'],
    portions: { bar: 60 },
  }),
];
