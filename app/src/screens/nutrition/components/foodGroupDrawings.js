import { DISH_DRAWINGS } from './dishDrawings.js';

// One drawing for each food `group`, in the format of dishDrawings.js.

const JAR_SHAPES = [
  { path: 'M16 15h16l3 5v16a4 4 0 0 1-4 4H17a4 4 0 0 1-4-4V20z', isFilled: true },
  { path: 'M16 9.5h16M20 26h8M20 32h8', color: 'run' },
];

export const FOOD_GROUP_DRAWINGS = {
  vegetable: {
    color: 'success',
    shapes: [
      { path: 'M15 27a6.5 6.5 0 0 1 0-13c2-8 16-8 18 0a6.5 6.5 0 0 1 0 13z', isFilled: true },
      { path: 'M17 27l4 7v6h6v-6l4-7M20 19v.1M28 18v.1' },
    ],
  },
  fruit: DISH_DRAWINGS.fruit,
  meat: {
    color: 'danger',
    shapes: [
      { path: 'M17 26c1-5 2-10 6-14a9.5 9.5 0 0 1 13 13c-4 4-9 5-14 6z', isFilled: true },
      { path: 'M18 30l-5 5a2.5 2.5 0 1 0-2 2 2.5 2.5 0 1 0 2-2', color: 'run' },
    ],
  },
  seafood: {
    color: 'lift',
    shapes: [
      { path: 'M7 24c6-12 19-12 26-2l8-6v16l-8-6c-7 10-20 10-26-2z', isFilled: true },
      { path: 'M15 23v.1M22 20q2 4 0 8', color: 'run' },
    ],
  },
  dairy: {
    color: 'lift',
    shapes: [
      { path: 'M18 8h12v5l4 7v20H14V20l4-7z', isFilled: true },
      { path: 'M14 20h20' },
      { path: 'M19 30q2.5-3 5 0t5 0', color: 'run' },
    ],
  },
  plantProtein: {
    color: 'success',
    shapes: [
      { path: 'M9 39C8 22 20 10 37 11c1 17-11 29-28 28z', isFilled: true },
      { path: 'M37 11l4-4' },
      { path: 'M18 29a1 1 0 1 0 .1 0M23.5 23.5a1 1 0 1 0 .1 0M29 18a1 1 0 1 0 .1 0', color: 'run' },
    ],
  },
  bakery: DISH_DRAWINGS.toast,
  grain: {
    color: 'run',
    shapes: [
      {
        path: 'M24 19c-5-4-4-8 0-12 4 4 5 8 0 12zM24 27c-7 0-10-3-10-9 7 0 10 3 10 9 0-6 3-9 10-9 0 6-3 9-10 9zM24 37c-7 0-10-3-10-9 7 0 10 3 10 9 0-6 3-9 10-9 0 6-3 9-10 9z',
        isFilled: true,
      },
      { path: 'M24 19v23' },
    ],
  },
  nut: {
    color: 'run',
    shapes: [
      { path: 'M24 8c8 7 11 14 11 21a11 11 0 0 1-22 0c0-7 3-14 11-21z', isFilled: true },
      { path: 'M21 22q-2 6 0 12M27 22q2 6 0 12' },
    ],
  },
  fat: {
    color: 'run',
    shapes: [
      { path: 'M21 8h6v8l6 7v14a3 3 0 0 1-3 3H18a3 3 0 0 1-3-3V23l6-7z', isFilled: true },
      { path: 'M21 34c0-5 2-7 6-7 0 5-2 7-6 7z', color: 'success' },
    ],
  },
  pantry: { color: 'danger', shapes: JAR_SHAPES },
  supplement: { color: 'assistant', shapes: JAR_SHAPES },
  snack: DISH_DRAWINGS.pancakes,
  drink: DISH_DRAWINGS.smoothie,
  prepared: DISH_DRAWINGS.plate,
};
