import { defineFood } from './defineFood.js';

export const PREPARED_FOODS = [
  defineFood('cheese-pizza', 'Cheese pizza', {
    usda: ['21299', 266, 11.39, 33.33, 9.69, 2.3],
    aliases: ['pizza', 'margherita'],
    tags: ['gluten', 'dairy', 'soy'],
    portions: { slice: 107 },
  }),
  defineFood('pepperoni-pizza', 'Pepperoni pizza', {
    usda: ['21302', 282, 11.74, 31.98, 11.91, 2.3],
    tags: ['gluten', 'dairy', 'soy', 'meat', 'pork'],
    portions: { slice: 111 },
  }),
  defineFood('hamburger', 'Hamburger', {
    usda: ['21107', 297, 16.52, 31.5, 12.01, 1.7],
    aliases: ['burger'],
    tags: ['meat', 'gluten', 'sesame', 'soy'],
    portions: { burger: 110 },
  }),
  defineFood('cheeseburger', 'Cheeseburger', {
    usda: ['21089', 308, 16.51, 28.03, 14.72, 2],
    tags: ['meat', 'gluten', 'dairy', 'sesame', 'soy'],
    portions: { burger: 125 },
  }),
  defineFood('hot-dog', 'Hot dog', {
    usda: ['21118', 247, 10.6, 18.4, 14.84, 0.8],
    tags: ['meat', 'pork', 'gluten', 'soy', 'dairy'],
    portions: { 'hot dog': 98 },
  }),
  defineFood('french-fries', 'French fries', {
    usda: ['21138', 312, 3.43, 41.44, 14.73, 3.8],
    aliases: ['fries', 'chips', 'mcdonalds fries'],
    tags: ['soy', 'gluten', 'dairy'],
    portions: { 'medium serving': 117 },
  }),
  defineFood('chicken-nuggets', 'Chicken nuggets', {
    usda: ['21229', 307, 15.92, 14.93, 20.36, 0.9],
    aliases: ['mcnuggets'],
    tags: ['meat', 'gluten', 'egg', 'soy', 'dairy'],
    portions: { nugget: 16 },
  }),
  defineFood('fried-chicken', 'Fried chicken', {
    usda: ['21469', 230, 23.51, 6.03, 12.44, 0.1],
    aliases: ['kfc'],
    tags: ['meat', 'gluten', 'egg', 'dairy', 'soy'],
    portions: { piece: 140 },
  }),
  defineFood('chicken-sandwich', 'Chicken sandwich', {
    usda: ['21102', 250, 16.28, 20.89, 11.19, 1.4],
    aliases: ['chicken burger'],
    tags: ['meat', 'gluten', 'egg', 'soy', 'dairy', 'sesame'],
    portions: { serving: 187 },
  }),
  defineFood('bean-and-cheese-burrito', 'Bean and cheese burrito', {
    usda: ['21061', 205, 7.35, 31.23, 6.05, 4.2],
    aliases: ['burrito'],
    tags: ['gluten', 'dairy', 'soy', 'meat', 'pork'],
    portions: { burrito: 185 },
  }),
  defineFood('beef-taco', 'Beef taco', {
    usda: ['21082', 226, 8.86, 19.85, 12.7, 3.9],
    aliases: ['taco'],
    tags: ['meat', 'dairy', 'soy', 'gluten'],
    portions: { taco: 69 },
  }),
  defineFood('cheese-quesadilla', 'Cheese quesadilla', {
    usda: ['36052', 368, 15.93, 24.11, 23.08, 1.7],
    tags: ['gluten', 'dairy'],
    portions: { quesadilla: 194 },
  }),
  defineFood('nachos-with-cheese', 'Nachos with cheese', {
    usda: ['21078', 343, 4.32, 34.91, 21.5, 3.2],
    tags: ['dairy', 'soy'],
    portions: { serving: 80 },
  }),
  defineFood('meat-lasagna', 'Meat lasagna', {
    usda: ['22977', 135, 7.28, 15.36, 4.92, 1.7],
    aliases: ['lasagne'],
    tags: ['meat', 'pork', 'gluten', 'dairy', 'egg'],
    portions: { serving: 250 },
  }),
  defineFood('macaroni-and-cheese', 'Macaroni and cheese', {
    usda: ['22960', 190, 4.89, 23.93, 8.28, 1.2],
    aliases: ['mac and cheese'],
    tags: ['gluten', 'dairy', 'soy'],
    portions: { cup: 198 },
  }),
  defineFood('spaghetti-and-meatballs', 'Spaghetti and meatballs', {
    usda: ['36038', 170, 7.84, 15.51, 8.52, 1.5],
    tags: ['meat', 'pork', 'gluten', 'dairy', 'egg'],
    portions: { cup: 134 },
  }),
  defineFood('cheese-ravioli', 'Cheese ravioli', {
    usda: ['36055', 154, 7.07, 18.5, 5.7, 1.2],
    tags: ['gluten', 'dairy', 'egg'],
    portions: { serving: 250 },
  }),
  defineFood('fried-rice', 'Fried rice', {
    usda: ['36602', 174, 4.05, 32.79, 2.96, 1.1],
    aliases: ['egg fried rice', 'vegetable fried rice'],
    tags: ['egg', 'soy', 'gluten', 'sesame', 'shellfish'],
    portions: { cup: 137 },
  }),
  defineFood('chicken-chow-mein', 'Chicken chow mein', {
    usda: ['36623', 85, 6.76, 8.29, 2.8, 1],
    tags: ['meat', 'gluten', 'soy', 'egg', 'sesame', 'shellfish'],
    portions: { serving: 300 },
  }),
  defineFood('kung-pao-chicken', 'Kung pao chicken', {
    usda: ['36619', 129, 9.76, 6.87, 6.98, 1.5],
    tags: ['meat', 'peanut', 'soy', 'gluten', 'sesame', 'shellfish', 'egg'],
    portions: { serving: 300 },
  }),
  defineFood('sweet-and-sour-chicken', 'Sweet and sour chicken', {
    usda: ['36621', 250, 10.1, 23.86, 12.65, 1],
    tags: ['meat', 'gluten', 'soy', 'egg'],
    portions: { serving: 300 },
  }),
  defineFood('egg-roll', 'Egg roll', {
    usda: ['36601', 250, 8.28, 27.29, 11.94, 2.6],
    tags: ['meat', 'pork', 'gluten', 'soy', 'egg', 'shellfish', 'sesame', 'peanut'],
    portions: { roll: 89 },
  }),
  defineFood('chili-con-carne', 'Chili con carne', {
    usda: ['22904', 107, 5.8, 13.1, 3.47, 3.3],
    aliases: ['chili', 'beef chili'],
    tags: ['meat', 'soy', 'gluten'],
    portions: { cup: 242 },
  }),
  defineFood('beef-stew', 'Beef stew', {
    usda: ['22905', 99, 4.41, 7.85, 5.53, 0.9],
    tags: ['meat', 'gluten', 'soy'],
    portions: { cup: 196 },
  }),
  defineFood('chicken-pot-pie', 'Chicken pot pie', {
    usda: ['22906', 204, 5.11, 19.21, 11.85, 1.1],
    tags: ['meat', 'gluten', 'dairy', 'soy', 'egg'],
    portions: { pie: 302 },
  }),
  defineFood('chicken-noodle-soup', 'Chicken noodle soup', {
    usda: ['06419', 24, 1.16, 2.97, 0.76, 0.5],
    tags: ['meat', 'gluten', 'egg', 'soy'],
    portions: { cup: 248 },
  }),
  defineFood('tomato-soup', 'Tomato soup', {
    usda: ['06559', 32, 0.71, 7.45, 0.21, 0.5],
    aliases: ['soup'],
    tags: ['gluten', 'dairy'],
    portions: { cup: 248 },
  }),
  defineFood('minestrone', 'Minestrone', {
    usda: ['06440', 34, 1.77, 4.66, 1.04, 0.4],
    tags: ['gluten', 'dairy', 'egg', 'meat'],
    portions: { cup: 241 },
  }),
  defineFood('mashed-potatoes', 'Mashed potatoes', {
    usda: ['11934', 113, 1.86, 16.81, 4.22, 1.5],
    aliases: ['mash'],
    tags: ['dairy'],
    portions: { cup: 210 },
  }),
  defineFood('potato-salad', 'Potato salad', {
    usda: ['11414', 143, 2.68, 11.17, 8.2, 1.3],
    tags: ['egg', 'soy'],
    portions: { cup: 250 },
  }),
  defineFood('hash-browns', 'Hash browns', {
    usda: ['21026', 272, 2.58, 28.88, 17.04, 2.7],
    aliases: ['hashbrowns'],
    tags: ['soy', 'gluten', 'dairy'],
    portions: { piece: 53 },
  }),
  defineFood('coleslaw', 'Coleslaw', {
    usda: ['21127', 153, 0.95, 14.89, 9.91, 1.9],
    tags: ['egg', 'soy', 'dairy'],
    portions: { cup: 191 },
  }),
  defineFood('tuna-salad', 'Tuna salad', {
    usda: ['15128', 187, 16.04, 9.41, 9.26, 0],
    tags: ['fish', 'egg', 'soy'],
    portions: { cup: 205 },
  }),
  defineFood('omelette', 'Omelette', {
    usda: ['01130', 154, 10.57, 0.64, 11.66, 0],
    aliases: ['omelet'],
    tags: ['egg', 'dairy'],
    portions: { omelette: 122 },
  }),
  defineFood('turkey-sandwich', 'Turkey sandwich', {
    usda: ['21155', 147, 9.12, 22.42, 2.31, 1.3],
    aliases: ['turkey sub'],
    tags: ['meat', 'gluten', 'dairy', 'egg', 'soy', 'sesame'],
    portions: { sandwich: 184 },
  }),
  defineFood('ham-sandwich', 'Ham sandwich', {
    usda: ['21156', 151, 9.12, 22.91, 2.53, 1.3],
    aliases: ['ham sub'],
    tags: ['meat', 'pork', 'gluten', 'dairy', 'egg', 'soy', 'sesame'],
    portions: { sandwich: 184 },
  }),
  defineFood('tuna-sandwich', 'Tuna sandwich', {
    usda: ['21126', 218, 12.33, 15.95, 12.04, 0.7],
    aliases: ['tuna sub'],
    tags: ['fish', 'gluten', 'dairy', 'egg', 'soy', 'sesame'],
    portions: { sandwich: 237 },
  }),
  defineFood('blt-sandwich', 'Bacon and tomato sandwich', {
    usda: ['21162', 205, 10.06, 26.66, 6.41, 1.6],
    aliases: ['blt'],
    tags: ['meat', 'pork', 'gluten', 'dairy', 'egg', 'soy', 'sesame'],
    portions: { sandwich: 148 },
  }),
  defineFood('chicken-curry', 'Chicken curry, ready meal', {
    usda: ['22989', 110, 5.9, 15.6, 3, 2.3],
    tags: ['meat', 'fish', 'shellfish', 'gluten', 'soy', 'sesame'],
    portions: { serving: 269 },
  }),
];
