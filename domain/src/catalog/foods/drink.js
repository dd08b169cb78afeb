import { defineFood } from './defineFood.js';

export const DRINK_FOODS = [
  defineFood('water', 'Water', {
    usda: ['14411', 0, 0, 0, 0, 0],
    aliases: ['mineral water', 'tap water'],
    portions: { cup: 237 },
  }),
  defineFood('coffee', 'Coffee, black', {
    usda: ['14209', 1, 0.12, 0, 0.02, 0],
    aliases: ['americano', 'black coffee', 'long black', 'filter coffee'],
    portions: { cup: 237 },
  }),
  defineFood('espresso', 'Espresso', {
    usda: ['14210', 9, 0.12, 1.67, 0.18, 0],
    aliases: ['doppio'],
    portions: { shot: 30 },
  }),
  defineFood('tea', 'Tea', {
    usda: ['14355', 1, 0, 0.3, 0, 0],
    aliases: ['black tea', 'english breakfast tea', 'earl grey'],
    portions: { cup: 237 },
  }),
  defineFood('green-tea', 'Green tea', {
    usda: ['14278', 1, 0.22, 0, 0, 0],
    aliases: ['matcha'],
    portions: { cup: 245 },
  }),
  defineFood('hot-chocolate', 'Hot chocolate', {
    usda: ['01105', 77, 3.52, 10.74, 2.34, 1],
    aliases: ['cocoa', 'hot cocoa'],
    tags: ['dairy'],
    portions: { cup: 250 },
  }),
  defineFood('orange-juice', 'Orange juice', {
    usda: ['09206', 45, 0.7, 10.4, 0.2, 0.2],
    aliases: ['juice', 'oj'],
    portions: { cup: 248 },
  }),
  defineFood('apple-juice', 'Apple juice', {
    usda: ['09016', 46, 0.1, 11.3, 0.13, 0.2],
    aliases: ['apple cider'],
    portions: { cup: 248 },
  }),
  defineFood('cranberry-juice', 'Cranberry juice', {
    usda: ['14242', 54, 0, 13.52, 0.1, 0],
    portions: { cup: 253 },
  }),
  defineFood('tomato-juice', 'Tomato juice', {
    usda: ['11540', 17, 0.85, 3.53, 0.29, 0.4],
    portions: { cup: 243 },
  }),
  defineFood('coconut-water', 'Coconut water', {
    usda: ['12119', 19, 0.72, 3.71, 0.2, 1.1],
    portions: { cup: 240 },
  }),
  defineFood('soy-milk', 'Soy milk', {
    usda: ['16222', 33, 2.86, 1.74, 1.61, 0.5],
    aliases: ['soya milk'],
    tags: ['soy'],
    portions: { cup: 243 },
  }),
  defineFood('almond-milk', 'Almond milk', {
    usda: ['14091', 15, 0.59, 0.58, 1.1, 0],
    aliases: ['nut milk', 'cashew milk', 'unsweetened almond milk'],
    tags: ['treeNut'],
    portions: { cup: 262 },
  }),
  defineFood('rice-milk', 'Rice milk', {
    usda: ['14639', 47, 0.28, 9.17, 0.97, 0.3],
    portions: { cup: 240 },
  }),
  defineFood('cola', 'Cola', {
    usda: ['14148', 42, 0, 10.36, 0.25, 0],
    aliases: ['soda', 'soft drink', 'coke', 'coca cola', 'pepsi', 'thums up', 'pop'],
    portions: { can: 370 },
  }),
  defineFood('diet-cola', 'Diet cola', {
    usda: ['14416', 2, 0.11, 0.29, 0.03, 0],
    aliases: ['diet coke', 'coke zero', 'pepsi max', 'diet pepsi', 'diet soda', 'pepsi zero'],
    portions: { can: 355 },
  }),
  defineFood('lemonade', 'Lemonade', {
    usda: ['14293', 40, 0.07, 10.42, 0.04, 0],
    portions: { cup: 247 },
  }),
  defineFood('sports-drink', 'Sports drink', {
    usda: ['14460', 26, 0, 6.43, 0, 0],
    aliases: ['isotonic drink'],
    portions: { bottle: 609 },
  }),
  defineFood('energy-drink', 'Energy drink', {
    usda: ['14154', 43, 0.46, 10.23, 0, 0],
    aliases: ['red bull'],
    portions: { can: 258 },
  }),
  defineFood('beer', 'Beer', {
    usda: ['14003', 43, 0.46, 3.55, 0, 0],
    aliases: [
      'lager',
      'stout',
      'guinness',
      'ale',
      'corona',
      'heineken',
      'budweiser',
      'pale ale',
      'pilsner',
      'wheat beer',
      'stella',
    ],
    tags: ['gluten'],
    portions: { can: 356, pint: 475 },
  }),
  defineFood('red-wine', 'Red wine', {
    usda: ['14096', 85, 0.07, 2.61, 0, 0],
    aliases: ['wine', 'merlot', 'cabernet', 'pinot noir', 'shiraz'],
    portions: { serving: 147 },
  }),
  defineFood('white-wine', 'White wine', {
    usda: ['14106', 82, 0.07, 2.6, 0, 0],
    aliases: ['chardonnay', 'sauvignon blanc', 'pinot grigio'],
    portions: { serving: 147 },
  }),
  defineFood('spirits', 'Spirits', {
    usda: ['14037', 231, 0, 0, 0, 0],
    aliases: ['vodka', 'gin', 'whisky', 'rum'],
    portions: { shot: 42 },
  }),
  defineFood('cider', 'Cider', {
    usda: ['14250', 56, 0, 5.92, 0, 0],
    aliases: ['hard cider'],
    portions: { bottle: 355, pint: 568 },
  }),
  defineFood('fruit-smoothie', 'Fruit smoothie', {
    usda: ['09531', 50, 0.48, 11.66, 0.27, 0.6],
    aliases: ['smoothie'],
    portions: { cup: 228 },
  }),
  defineFood('yogurt-smoothie', 'Smoothie with yogurt', {
    usda: ['21521', 65, 0.86, 15.05, 0.14, 0.9],
    tags: ['dairy'],
    portions: { serving: 347 },
  }),
];
