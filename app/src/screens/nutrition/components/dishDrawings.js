// Line drawings on a 48 × 48 grid, one for each recipe `dishType`, in LineDrawing's format.

const BOWL = { path: 'M8 24h32c0 7-4 11.5-10 13.5V40H18v-2.5C12 35.5 8 31 8 24z', isFilled: true };

export const DISH_DRAWINGS = {
  bowl: {
    color: 'success',
    shapes: [BOWL, { path: 'M13 20c1-5 6-8 11-8s10 3 11 8M21 18v.1M27 17v.1', color: 'run' }],
  },
  salad: {
    color: 'success',
    shapes: [
      BOWL,
      { path: 'M21 20c-6 0-9-4-9-10 6 0 9 4 9 10zM25 20c0-7 3-11 9-12 0 7-3 11-9 12z' },
      { path: 'M37 16a2 2 0 1 0 0 4 2 2 0 0 0 0-4z', color: 'danger' },
    ],
  },
  noodles: {
    color: 'lift',
    shapes: [
      BOWL,
      { path: 'M11 11l29-4M31 14h9' },
      { path: 'M16 11v9M21 10v10M26 9.5V20', color: 'run' },
    ],
  },
  soup: {
    color: 'danger',
    shapes: [
      { path: 'M11 22h26v12a6 6 0 0 1-6 6H17a6 6 0 0 1-6-6z', isFilled: true },
      { path: 'M6 26h5M37 26h5' },
      { path: 'M18 17c-2-3 2-4 0-7M24 17c-2-3 2-6 0-9M30 17c-2-3 2-4 0-7', color: 'run' },
    ],
  },
  plate: {
    color: 'lift',
    shapes: [
      { path: 'M29 12a12 12 0 1 0 0 24 12 12 0 0 0 0-24z', isFilled: true },
      { path: 'M29 18.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11z', color: 'run' },
      { path: 'M6 12v6a3 3 0 0 0 6 0v-6M9 21v15' },
    ],
  },
  egg: {
    color: 'lift',
    shapes: [
      {
        path: 'M22 9c6-2 9 3 13 5s7 7 4 12-2 10-8 12-9-2-14-3-10-5-8-11 7-13 13-15z',
        isFilled: true,
      },
      { path: 'M24 17a6 6 0 1 0 0 12 6 6 0 0 0 0-12z', color: 'run', isFilled: true },
    ],
  },
  toast: {
    color: 'run',
    shapes: [
      {
        path: 'M12 21c-6-4-2-12 12-12s18 8 12 12v15a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3z',
        isFilled: true,
      },
      { path: 'M19 25l6-6M21 31l8-8', color: 'success' },
    ],
  },
  sandwich: {
    color: 'run',
    shapes: [
      {
        path: 'M9 21c0-7 7-11 15-11s15 4 15 11zM9 33h30c0 4-2 6-6 6H15c-4 0-6-2-6-6z',
        isFilled: true,
      },
      { path: 'M8 27q4-3 8 0t8 0 8 0 8 0', color: 'success' },
    ],
  },
  wrap: {
    color: 'run',
    shapes: [
      { path: 'M10 35c0-9 6-16 14-16s14 7 14 16z', isFilled: true },
      {
        path: 'M6 29c-2-4 0-7 3-8 0-5 4-7 8-6 3-5 11-5 14 0 4-1 8 1 8 6 3 1 5 4 3 8',
        color: 'success',
      },
      { path: 'M20 29v.1M25 26v.1M29 30v.1' },
    ],
  },
  pancakes: {
    color: 'run',
    shapes: [
      {
        path: 'M13 19h22a3.5 3.5 0 0 1 0 7H13a3.5 3.5 0 0 1 0-7zM13 26h22a3.5 3.5 0 0 1 0 7H13a3.5 3.5 0 0 1 0-7z',
        isFilled: true,
      },
      { path: 'M7 38h34M24 9a3 3 0 1 0 0 6 3 3 0 0 0 0-6z', color: 'lift' },
    ],
  },
  smoothie: {
    color: 'assistant',
    shapes: [
      { path: 'M14 16h20l-2.5 22a3 3 0 0 1-3 3h-9a3 3 0 0 1-3-3z', isFilled: true },
      { path: 'M24 32l3-23 7-2', color: 'run' },
    ],
  },
  fruit: {
    color: 'danger',
    shapes: [
      {
        path: 'M24 18c7-4 14 0 14 8 0 7-5 15-10 14l-4-1-4 1c-5 1-10-7-10-14 0-8 7-12 14-8z',
        isFilled: true,
      },
      { path: 'M24 14c0-5 3-7 7-7 0 5-3 7-7 7z', color: 'success' },
    ],
  },
};
