import { defineFood } from './defineFood.js';

export const VEGETABLE_FOODS = [
  defineFood('broccoli', 'Broccoli', {
    usda: ['11090', 34, 2.82, 6.64, 0.37, 2.6],
    portions: { cup: 91 },
  }),
  defineFood('spinach', 'Spinach', {
    usda: ['11457', 23, 2.86, 3.63, 0.39, 2.2],
    aliases: ['baby spinach', 'palak'],
    portions: { handful: 30 },
  }),
  defineFood('kale', 'Kale', {
    usda: ['11233', 49, 4.28, 8.75, 0.93, 3.6],
    portions: { handful: 30 },
  }),
  defineFood('romaine-lettuce', 'Romaine lettuce', {
    usda: ['11251', 17, 1.23, 3.29, 0.3, 2.1],
    aliases: ['lettuce', 'cos', 'little gem', 'salad leaves'],
    portions: { cup: 47 },
  }),
  defineFood('iceberg-lettuce', 'Iceberg lettuce', {
    usda: ['11252', 14, 0.9, 2.97, 0.14, 1.2],
    portions: { cup: 72 },
  }),
  defineFood('rocket', 'Arugula (rocket)', {
    usda: ['11959', 25, 2.58, 3.65, 0.66, 1.6],
    aliases: ['arugula', 'rocket'],
    portions: { handful: 20 },
  }),
  defineFood('tomato', 'Tomato', {
    usda: ['11529', 18, 0.88, 3.89, 0.2, 1.2],
    aliases: ['tomatoes', 'cherry tomatoes'],
    portions: { 'medium tomato': 123 },
  }),
  defineFood('tomatoes-canned', 'Tomatoes, canned', {
    usda: ['11531', 16, 0.79, 3.47, 0.25, 1.9],
    aliases: ['tinned tomatoes', 'chopped tomatoes'],
    portions: { can: 400 },
  }),
  defineFood('passata', 'Tomato puree (passata)', {
    usda: ['11547', 38, 1.65, 8.98, 0.21, 1.9],
    aliases: ['tomato puree', 'passata'],
    portions: { cup: 250 },
  }),
  defineFood('sun-dried-tomatoes', 'Sun-dried tomatoes', {
    usda: ['11955', 258, 14.11, 55.76, 2.97, 12.3],
    portions: { piece: 2 },
  }),
  defineFood('cucumber', 'Cucumber', {
    usda: ['11205', 15, 0.65, 3.63, 0.11, 0.5],
    portions: { cucumber: 300 },
  }),
  defineFood('carrot', 'Carrot', {
    usda: ['11124', 41, 0.93, 9.58, 0.24, 2.8],
    aliases: ['baby carrots', 'carrot sticks'],
    portions: { carrot: 61 },
  }),
  defineFood('red-bell-pepper', 'Red bell pepper', {
    usda: ['11821', 31, 0.99, 6.03, 0.3, 2.1],
    aliases: ['capsicum', 'sweet pepper', 'pepper'],
    portions: { pepper: 119 },
  }),
  defineFood('green-bell-pepper', 'Green bell pepper', {
    usda: ['11333', 20, 0.86, 4.64, 0.17, 1.7],
    portions: { pepper: 119 },
  }),
  defineFood('jalapeno', 'Jalapeño', {
    usda: ['11979', 29, 0.91, 6.5, 0.37, 2.8],
    portions: { pepper: 14 },
  }),
  defineFood('red-chili', 'Red chili', {
    usda: ['11819', 40, 1.87, 8.81, 0.44, 1.5],
    aliases: ['chilli', 'hot pepper'],
    portions: { pepper: 45 },
  }),
  defineFood('onion', 'Onion', {
    usda: ['11282', 40, 1.1, 9.34, 0.1, 1.7],
    portions: { onion: 110 },
  }),
  defineFood('spring-onion', 'Scallion', {
    usda: ['11291', 32, 1.83, 7.34, 0.19, 2.6],
    aliases: ['spring onion', 'green onion'],
    portions: { onion: 15 },
  }),
  defineFood('shallot', 'Shallot', {
    usda: ['11677', 72, 2.5, 16.8, 0.1, 3.2],
    portions: { tbsp: 10 },
  }),
  defineFood('leek', 'Leek', {
    usda: ['11246', 61, 1.5, 14.15, 0.3, 1.8],
    portions: { leek: 89 },
  }),
  defineFood('garlic', 'Garlic', {
    usda: ['11215', 149, 6.36, 33.06, 0.5, 2.1],
    portions: { clove: 3 },
  }),
  defineFood('ginger', 'Ginger', {
    usda: ['11216', 80, 1.82, 17.77, 0.75, 2],
    portions: { tsp: 2 },
  }),
  defineFood('mushrooms', 'Mushrooms', {
    usda: ['11260', 22, 3.09, 3.26, 0.34, 1],
    aliases: ['portobello', 'cremini'],
    portions: { cup: 70 },
  }),
  defineFood('shiitake-mushrooms', 'Shiitake mushrooms', {
    usda: ['11238', 34, 2.24, 6.79, 0.49, 2.5],
    portions: { mushroom: 19 },
  }),
  defineFood('zucchini', 'Zucchini', {
    usda: ['11477', 17, 1.21, 3.11, 0.32, 1],
    aliases: ['courgette'],
    portions: { 'medium zucchini': 196 },
  }),
  defineFood('eggplant', 'Eggplant', {
    usda: ['11209', 25, 0.98, 5.88, 0.18, 3],
    aliases: ['aubergine'],
    portions: { cup: 82 },
  }),
  defineFood('cauliflower', 'Cauliflower', {
    usda: ['11135', 25, 1.92, 4.97, 0.28, 2],
    portions: { cup: 107 },
  }),
  defineFood('cabbage', 'Cabbage', {
    usda: ['11109', 25, 1.28, 5.8, 0.1, 2.5],
    portions: { cup: 89 },
  }),
  defineFood('red-cabbage', 'Red cabbage', {
    usda: ['11112', 31, 1.43, 7.37, 0.16, 2.1],
    portions: { cup: 89 },
  }),
  defineFood('bok-choy', 'Bok choy', {
    usda: ['11116', 13, 1.5, 2.18, 0.2, 1],
    aliases: ['pak choi'],
    portions: { cup: 70 },
  }),
  defineFood('brussels-sprouts', 'Brussels sprouts', {
    usda: ['11098', 43, 3.38, 8.95, 0.3, 3.8],
    portions: { sprout: 19 },
  }),
  defineFood('green-beans', 'Green beans', {
    usda: ['11052', 31, 1.83, 6.97, 0.22, 2.7],
    aliases: ['string beans'],
    portions: { cup: 100 },
  }),
  defineFood('peas', 'Peas, frozen', {
    usda: ['11312', 77, 5.22, 13.62, 0.4, 4.5],
    aliases: ['green peas'],
    portions: { cup: 134 },
  }),
  defineFood('snow-peas', 'Snow peas', {
    usda: ['11300', 42, 2.8, 7.55, 0.2, 2.6],
    aliases: ['mangetout', 'sugar snap peas'],
    portions: { cup: 63 },
  }),
  defineFood('sweetcorn', 'Sweet corn', {
    usda: ['11178', 88, 3.02, 20.71, 0.78, 2.1],
    aliases: ['corn', 'maize', 'sweetcorn'],
    portions: { cup: 136 },
  }),
  defineFood('corn-on-the-cob-cooked', 'Corn on the cob, cooked', {
    usda: ['11168', 96, 3.41, 20.98, 1.5, 2.4],
    portions: { ear: 103 },
  }),
  defineFood('asparagus', 'Asparagus', {
    usda: ['11011', 20, 2.2, 3.88, 0.12, 2.1],
    portions: { spear: 16 },
  }),
  defineFood('celery', 'Celery', {
    usda: ['11143', 16, 0.69, 2.97, 0.17, 1.6],
    portions: { stalk: 40 },
  }),
  defineFood('beetroot-cooked', 'Beets, cooked', {
    usda: ['11081', 44, 1.68, 9.96, 0.18, 2],
    aliases: ['beetroot'],
    portions: { beet: 50 },
  }),
  defineFood('radish', 'Radish', {
    usda: ['11429', 16, 0.68, 3.4, 0.1, 1.6],
    portions: { cup: 116 },
  }),
  defineFood('fennel', 'Fennel', {
    usda: ['11957', 31, 1.24, 7.3, 0.2, 3.1],
    portions: { bulb: 234 },
  }),
  defineFood('butternut-squash', 'Butternut squash', {
    usda: ['11485', 45, 1, 11.69, 0.1, 2],
    portions: { cup: 140 },
  }),
  defineFood('pumpkin', 'Pumpkin', {
    usda: ['11422', 26, 1, 6.5, 0.1, 0.5],
    portions: { cup: 116 },
  }),
  defineFood('parsnip', 'Parsnip', {
    usda: ['11298', 75, 1.2, 17.99, 0.3, 4.9],
    portions: { cup: 133 },
  }),
  defineFood('turnip', 'Turnip', {
    usda: ['11564', 28, 0.9, 6.43, 0.1, 1.8],
    portions: { turnip: 122 },
  }),
  defineFood('artichoke-cooked', 'Artichoke, cooked', {
    usda: ['11008', 53, 2.89, 11.95, 0.34, 5.7],
    portions: { artichoke: 120 },
  }),
  defineFood('okra', 'Okra', {
    usda: ['11278', 33, 1.93, 7.45, 0.19, 3.2],
    aliases: ['bhindi'],
    portions: { cup: 100 },
  }),
  defineFood('swiss-chard', 'Swiss chard', {
    usda: ['11147', 19, 1.8, 3.74, 0.2, 1.6],
    aliases: ['silverbeet'],
    portions: { cup: 36 },
  }),
  defineFood('bean-sprouts', 'Bean sprouts', {
    usda: ['11043', 30, 3.04, 5.94, 0.18, 1.8],
    portions: { cup: 104 },
  }),
  defineFood('watercress', 'Watercress', {
    usda: ['11591', 11, 2.3, 1.29, 0.1, 0.5],
    portions: { cup: 34 },
  }),
  defineFood('sauerkraut', 'Sauerkraut', {
    usda: ['11439', 19, 0.91, 4.28, 0.14, 2.9],
    portions: { cup: 142 },
  }),
  defineFood('kimchi', 'Kimchi', {
    usda: ['11118', 15, 1.1, 2.4, 0.5, 1.6],
    tags: ['fish', 'shellfish', 'soy', 'gluten', 'sesame'],
    portions: { cup: 150 },
  }),
  defineFood('pickles', 'Pickles', {
    usda: ['11937', 12, 0.5, 2.41, 0.3, 1],
    aliases: ['gherkins', 'dill pickle'],
    portions: { spear: 35 },
  }),
  defineFood('olives', 'Olives', {
    usda: ['09193', 115, 0.84, 6.26, 10.68, 3.2],
    aliases: ['kalamata olives'],
    portions: { olive: 4 },
  }),
  defineFood('potato-raw', 'Potato, raw', {
    usda: ['11352', 77, 2.05, 17.49, 0.09, 2.1],
    portions: { 'medium piece': 213 },
    isIngredientOnly: true,
  }),
  defineFood('potato-cooked', 'Potato, cooked', {
    usda: ['11367', 86, 1.71, 20.01, 0.1, 1.8],
    aliases: ['potatoes', 'boiled potato', 'new potatoes', 'baby potatoes', 'aloo'],
    portions: { 'medium piece': 167 },
    purchaseFoodId: 'potato-raw',
  }),
  defineFood('baked-potato', 'Baked potato', {
    usda: ['11674', 93, 2.5, 21.15, 0.13, 2.2],
    aliases: ['jacket potato'],
    portions: { 'medium piece': 173 },
    purchaseFoodId: 'potato-raw',
  }),
  defineFood('sweet-potato-raw', 'Sweet potato, raw', {
    usda: ['11507', 86, 1.57, 20.12, 0.05, 3],
    portions: { 'medium piece': 130 },
    isIngredientOnly: true,
  }),
  defineFood('sweet-potato-cooked', 'Sweet potato, cooked', {
    usda: ['11508', 90, 2.01, 20.71, 0.15, 3.3],
    aliases: ['yam', 'kumara', 'sweet potato'],
    portions: { 'medium piece': 114 },
    purchaseFoodId: 'sweet-potato-raw',
  }),
];
