import { defineFood } from './defineFood.js';

export const FRUIT_FOODS = [
  defineFood('apple', 'Apple', {
    usda: ['09003', 52, 0.26, 13.81, 0.17, 2.4],
    aliases: ['granny smith', 'honeycrisp', 'pink lady'],
    portions: { apple: 180 },
    portionStep: 0.5,
  }),
  defineFood('banana', 'Banana', {
    usda: ['09040', 89, 1.09, 22.84, 0.33, 2.6],
    portions: { banana: 120 },
    portionStep: 0.5,
  }),
  defineFood('orange', 'Orange', {
    usda: ['09200', 47, 0.94, 11.75, 0.12, 2.4],
    portions: { orange: 130 },
    portionStep: 1,
  }),
  defineFood('pear', 'Pear', {
    usda: ['09252', 57, 0.36, 15.23, 0.14, 3.1],
    portions: { pear: 180 },
    portionStep: 0.5,
  }),
  defineFood('peach', 'Peach', {
    usda: ['09236', 39, 0.91, 9.54, 0.25, 1.5],
    portions: { peach: 150 },
    portionStep: 0.5,
  }),
  defineFood('nectarine', 'Nectarine', {
    usda: ['09191', 44, 1.06, 10.55, 0.32, 1.7],
    portions: { nectarine: 142 },
  }),
  defineFood('plum', 'Plum', {
    usda: ['09279', 46, 0.7, 11.42, 0.28, 1.4],
    portions: { plum: 66 },
    portionStep: 1,
  }),
  defineFood('apricot', 'Apricot', {
    usda: ['09021', 48, 1.4, 11.12, 0.39, 2],
    portions: { apricot: 35 },
    portionStep: 1,
  }),
  defineFood('cherries', 'Cherries', {
    usda: ['09070', 63, 1.06, 16.01, 0.2, 2.1],
    aliases: ['cherry'],
    portions: { cup: 154 },
  }),
  defineFood('grapes', 'Grapes', {
    usda: ['09132', 69, 0.72, 18.1, 0.16, 0.9],
    portions: { cup: 151 },
  }),
  defineFood('strawberries', 'Strawberries', {
    usda: ['09316', 32, 0.67, 7.68, 0.3, 2],
    aliases: ['strawberry', 'berries'],
    portions: { cup: 152 },
  }),
  defineFood('blueberries', 'Blueberries', {
    usda: ['09050', 57, 0.74, 14.49, 0.33, 2.4],
    aliases: ['blueberry'],
    portions: { cup: 148 },
  }),
  defineFood('raspberries', 'Raspberries', {
    usda: ['09302', 52, 1.2, 11.94, 0.65, 6.5],
    aliases: ['raspberry'],
    portions: { cup: 123 },
  }),
  defineFood('blackberries', 'Blackberries', {
    usda: ['09042', 43, 1.39, 9.61, 0.49, 5.3],
    aliases: ['blackberry'],
    portions: { cup: 144 },
  }),
  defineFood('kiwi', 'Kiwi', {
    usda: ['09148', 61, 1.14, 14.66, 0.52, 3],
    aliases: ['kiwifruit', 'kiwi fruit'],
    portions: { kiwi: 70 },
    portionStep: 1,
  }),
  defineFood('mango', 'Mango', {
    usda: ['09176', 60, 0.82, 14.98, 0.38, 1.6],
    portions: { cup: 165 },
  }),
  defineFood('pineapple', 'Pineapple', {
    usda: ['09266', 50, 0.54, 13.12, 0.12, 1.4],
    portions: { cup: 165 },
  }),
  defineFood('papaya', 'Papaya', {
    usda: ['09226', 43, 0.47, 10.82, 0.26, 1.7],
    aliases: ['pawpaw'],
    portions: { cup: 145 },
  }),
  defineFood('watermelon', 'Watermelon', {
    usda: ['09326', 30, 0.61, 7.55, 0.15, 0.4],
    portions: { wedge: 286 },
  }),
  defineFood('cantaloupe', 'Cantaloupe', {
    usda: ['09181', 34, 0.84, 8.16, 0.19, 0.9],
    aliases: ['melon', 'rockmelon', 'muskmelon'],
    portions: { cup: 160 },
  }),
  defineFood('honeydew-melon', 'Honeydew melon', {
    usda: ['09184', 36, 0.54, 9.09, 0.14, 0.8],
    portions: { cup: 170 },
  }),
  defineFood('grapefruit', 'Grapefruit', {
    usda: ['09112', 42, 0.77, 10.66, 0.14, 1.6],
    portions: { grapefruit: 246 },
  }),
  defineFood('clementine', 'Clementine', {
    usda: ['09433', 47, 0.85, 12.02, 0.15, 1.7],
    aliases: ['mandarin', 'satsuma', 'tangerine'],
    portions: { clementine: 75 },
    portionStep: 1,
  }),
  defineFood('lemon-juice', 'Lemon juice', {
    usda: ['09152', 22, 0.35, 6.9, 0.24, 0.3],
    aliases: ['lemon'],
    portions: { tbsp: 15 },
  }),
  defineFood('lime-juice', 'Lime juice', {
    usda: ['09160', 25, 0.42, 8.42, 0.07, 0.4],
    aliases: ['lime'],
    portions: { tbsp: 15 },
  }),
  defineFood('pomegranate-seeds', 'Pomegranate seeds', {
    usda: ['09286', 83, 1.67, 18.7, 1.17, 4],
    portions: { cup: 174 },
  }),
  defineFood('fig', 'Fig', {
    usda: ['09089', 74, 0.75, 19.18, 0.3, 2.9],
    portions: { fig: 50 },
  }),
  defineFood('persimmon', 'Persimmon', {
    usda: ['09263', 70, 0.58, 18.59, 0.19, 3.6],
    aliases: ['kaki'],
    portions: { persimmon: 168 },
  }),
  defineFood('passion-fruit', 'Passion fruit', {
    usda: ['09231', 97, 2.2, 23.38, 0.7, 10.4],
    portions: { fruit: 18 },
  }),
  defineFood('lychees', 'Lychees', {
    usda: ['09164', 66, 0.83, 16.53, 0.44, 1.3],
    aliases: ['litchi'],
    portions: { lychee: 10 },
  }),
  defineFood('guava', 'Guava', {
    usda: ['09139', 68, 2.55, 14.32, 0.95, 5.4],
    portions: { guava: 55 },
  }),
  defineFood('plantain-cooked', 'Plantain, cooked', {
    usda: ['09278', 116, 0.79, 31.15, 0.18, 2.3],
    portions: { cup: 154 },
  }),
  defineFood('avocado', 'Avocado', {
    usda: ['09037', 160, 2, 8.53, 14.66, 6.7],
    portions: { avocado: 140 },
  }),
  defineFood('dates', 'Dates', {
    usda: ['09421', 277, 1.81, 74.97, 0.15, 6.7],
    aliases: ['medjool'],
    portions: { date: 24 },
  }),
  defineFood('raisins', 'Raisins', {
    usda: ['09298', 299, 3.07, 79.18, 0.46, 3.7],
    aliases: ['sultanas'],
    portions: { handful: 30 },
  }),
  defineFood('dried-apricots', 'Dried apricots', {
    usda: ['09032', 241, 3.39, 62.64, 0.51, 7.3],
    portions: { handful: 30 },
  }),
  defineFood('prunes', 'Prunes', {
    usda: ['09291', 240, 2.18, 63.88, 0.38, 7.1],
    aliases: ['dried plums'],
    portions: { prune: 10 },
  }),
  defineFood('dried-cranberries', 'Dried cranberries', {
    usda: ['09079', 308, 0.17, 82.8, 1.09, 5.3],
    portions: { handful: 30 },
  }),
  defineFood('dried-figs', 'Dried figs', {
    usda: ['09094', 249, 3.3, 63.87, 0.93, 9.8],
    portions: { fig: 8 },
  }),
  defineFood('applesauce', 'Applesauce', {
    usda: ['09019', 42, 0.17, 11.27, 0.1, 1.1],
    aliases: ['apple puree'],
    portions: { cup: 244 },
  }),
];
