// Line drawings on a 120 × 96 grid. Each shape is an SVG path; `isFilled` adds a tint inside it.

export const ILLUSTRATIONS = {
  plan: {
    color: 'lift',
    shapes: [
      {
        path: 'M36 26h48a7 7 0 0 1 7 7v36a7 7 0 0 1-7 7H36a7 7 0 0 1-7-7V33a7 7 0 0 1 7-7z',
        isFilled: true,
      },
      { path: 'M29 40h62M45 20v11M75 20v11M40 52h6M74 52h6M57 64h6' },
      { path: 'M57 52h6M40 64h6', color: 'run' },
      { path: 'M73 64l3 3 6-7', color: 'success' },
    ],
  },
  history: {
    color: 'lift',
    shapes: [
      {
        path: 'M45 17h23l14 14v26a5 5 0 0 1-5 5H45a5 5 0 0 1-5-5V22a5 5 0 0 1 5-5z',
        isFilled: true,
      },
      { path: 'M68 17v14h14M29 58v12a7 7 0 0 0 7 7h50a7 7 0 0 0 7-7V58' },
      { path: 'M49 52l8-9 6 5 10-9', color: 'run' },
    ],
  },
  lift: {
    color: 'lift',
    shapes: [
      {
        path: 'M37 29h5a3 3 0 0 1 3 3v32a3 3 0 0 1-3 3h-5a3 3 0 0 1-3-3V32a3 3 0 0 1 3-3z',
        isFilled: true,
      },
      {
        path: 'M78 29h5a3 3 0 0 1 3 3v32a3 3 0 0 1-3 3h-5a3 3 0 0 1-3-3V32a3 3 0 0 1 3-3z',
        isFilled: true,
      },
      { path: 'M45 48h30M27 37v22M93 37v22M19 48h8M93 48h8' },
      { path: 'M53 31l7-7 7 7', color: 'run' },
    ],
  },
  run: {
    color: 'run',
    shapes: [
      { path: 'M34 60V34c5 5 12 5 17-4 6 12 15 19 31 21 8 1 12 4 12 9z', isFilled: true },
      { path: 'M34 60v4a4 4 0 0 0 4 4h48c5 0 8-3 8-8M58 41l-4 4M66 47l-4 4' },
      { path: 'M16 42h10M12 52h14M18 62h8', color: 'lift' },
    ],
  },
  rest: {
    color: 'assistant',
    shapes: [
      { path: 'M56 24a25 25 0 1 0 27 33 20 20 0 0 1-27-33z', isFilled: true },
      { path: 'M76 27v10M71 32h10M90 42v6M87 45h6', color: 'run' },
    ],
  },
  meal: {
    color: 'success',
    shapes: [
      { path: 'M30 47h60c0 12-7 21-17 25v4H47v-4c-10-4-17-13-17-25z', isFilled: true },
      { path: 'M48 38c-4-5 4-8 0-13M60 38c-4-6 4-11 0-17M72 38c-4-5 4-8 0-13', color: 'run' },
    ],
  },
  basket: {
    color: 'success',
    shapes: [
      { path: 'M31 43h58l-6 27a6 6 0 0 1-6 5H43a6 6 0 0 1-6-5z', isFilled: true },
      { path: 'M50 53v12M60 53v12M70 53v12' },
      { path: 'M44 37l9-15M76 37l-9-15', color: 'run' },
    ],
  },
  chart: {
    color: 'lift',
    shapes: [
      { path: 'M35 74V60h11v14zM55 74V52h11v22zM75 74V42h11v32z', isFilled: true },
      { path: 'M33 47l16-12 10 5 23-18M73 21h10v10', color: 'run' },
    ],
  },
  search: {
    color: 'lift',
    shapes: [
      { path: 'M55 24a20 20 0 1 0 0 40 20 20 0 0 0 0-40z', isFilled: true },
      { path: 'M70 59l16 16' },
      { path: 'M45 43a10 10 0 0 1 9-9', color: 'run' },
    ],
  },
  cloud: {
    color: 'lift',
    shapes: [
      { path: 'M41 68a14 14 0 0 1-2-28 21 21 0 0 1 40-3 15.5 15.5 0 0 1 0 31z', isFilled: true },
      { path: 'M60 39v12M60 59v.1', color: 'run' },
    ],
  },
  camera: {
    color: 'assistant',
    shapes: [
      {
        path: 'M36 33h9l5-8h20l5 8h9a7 7 0 0 1 7 7v26a7 7 0 0 1-7 7H36a7 7 0 0 1-7-7V40a7 7 0 0 1 7-7z',
        isFilled: true,
      },
      { path: 'M60 41a11 11 0 1 0 0 22 11 11 0 0 0 0-22z', color: 'run' },
    ],
  },
  mail: {
    color: 'lift',
    shapes: [
      {
        path: 'M36 27h48a7 7 0 0 1 7 7v29a7 7 0 0 1-7 7H36a7 7 0 0 1-7-7V34a7 7 0 0 1 7-7z',
        isFilled: true,
      },
      { path: 'M39 38l21 15 21-15', color: 'run' },
    ],
  },
  watch: {
    color: 'lift',
    shapes: [
      {
        path: 'M50 27h20a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H50a10 10 0 0 1-10-10V37a10 10 0 0 1 10-10z',
        isFilled: true,
      },
      { path: 'M49 27l3-13h16l3 13M49 69l3 13h16l3-13M85 41v7' },
      { path: 'M47 49h6l4-9 6 16 4-7h6', color: 'run' },
    ],
  },
  flag: {
    color: 'run',
    shapes: [
      { path: 'M42 26c14-8 26 8 42 0v28c-16 8-28-8-42 0z', isFilled: true },
      { path: 'M42 21v56M34 77h16', color: 'lift' },
    ],
  },
};
