// One figure for each movement pattern, on a 48 × 48 grid, in the format of `illustrations.js`.

const HEAD_RADIUS = 3;

function createCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function createFigure({ head, body, weights = [], equipment }) {
  const shapes = [
    ...(equipment ? [{ path: equipment, color: 'muted' }] : []),
    // The inner circle's stroke makes the head solid.
    { path: createCirclePath(...head, HEAD_RADIUS) + createCirclePath(...head, 1) },
    { path: body },
    ...weights.map((circle) => ({
      path: createCirclePath(...circle),
      color: 'fat',
      isFilled: true,
    })),
  ];
  return { color: 'lift', shapes };
}

const FIGURES = {
  squat: createFigure({
    head: [24, 8],
    body: 'M21 16 12 30H27L21 43H27M21 17 29 21 33 18',
    weights: [[37, 15, 3.5]],
  }),
  hinge: createFigure({
    head: [37, 12],
    body: 'M30 16 12 23 18 33 16 43H20M30 16V31',
    weights: [[31, 38, 5]],
  }),
  lunge: createFigure({
    head: [23, 6],
    body: 'M23 14V29L35 31V43H40M23 29 19 41 7 38M23 15 15 21 20 26',
  }),
  hipExtension: createFigure({
    head: [6, 32],
    body: 'M13 34 24 26 36 22 40 37',
    weights: [[22, 16, 4.5]],
    equipment: 'M3 41H45',
  }),
  kneeFlexion: createFigure({
    head: [6, 23],
    body: 'M13 26H33L41 12',
    weights: [[32, 12, 3]],
    equipment: 'M7 33H35M12 33v8M30 33v8',
  }),
  hipAbduction: createFigure({
    head: [18, 6],
    body: 'M18 14V43H13M18 27 39 36M15 25 10 20 18 15 26 20 21 25',
  }),
  calf: createFigure({
    head: [23, 5],
    body: 'M23 13V35L28 40M23 14 33 21 38 17',
    equipment: 'M14 45H40V6',
  }),
  horizontalPush: createFigure({
    head: [6, 27],
    body: 'M13 29H38L41 43M16 29V16',
    weights: [[16, 9, 5]],
    equipment: 'M5 36H32M9 36v7M28 36v7',
  }),
  verticalPush: createFigure({
    head: [24, 15],
    body: 'M24 23V32L18 44M24 32 30 44M14 6V18L24 23 34 18V6',
    weights: [
      [6, 6, 2.5],
      [42, 6, 2.5],
    ],
    equipment: 'M9 6H39',
  }),
  horizontalPull: createFigure({
    head: [11, 10],
    body: 'M11 18 12 34 26 29 37 35M11 19 17 25 26 21',
    equipment: 'M26 21H43M43 9V41H6',
  }),
  verticalPull: createFigure({
    head: [24, 13],
    body: 'M14 5V16L24 21 34 16V5M24 21V31L20 41M24 31 28 41',
    equipment: 'M5 44V5H43V44',
  }),
  rearShoulder: createFigure({
    head: [24, 7],
    body: 'M24 15V30L19 44M24 30 29 44M8 14 14 22 24 16 34 22 40 14',
    weights: [
      [6, 10, 2.5],
      [42, 10, 2.5],
    ],
  }),
  sideShoulder: createFigure({
    head: [24, 7],
    body: 'M24 15V30L19 44M24 30 29 44M9 18 24 16 39 18',
    weights: [
      [5, 19, 2.5],
      [43, 19, 2.5],
    ],
  }),
  biceps: createFigure({
    head: [17, 6],
    body: 'M17 14V43H23M17 15 24 26 31 19',
    weights: [[35, 15, 3.5]],
  }),
  triceps: createFigure({
    head: [15, 8],
    body: 'M14 16 11 30 12 43H18M14 17 21 26 31 29',
    equipment: 'M31 29 33 5H42V43',
  }),
  coreFront: createFigure({
    head: [41, 17],
    body: 'M34 21 5 31M34 21V31H43',
    equipment: 'M3 36H45',
  }),
  coreSide: createFigure({
    head: [40, 20],
    body: 'M33 24 6 37M33 24V37H40M32 23 26 7',
    equipment: 'M3 42H45',
  }),
};

export const MOVEMENT_DRAWINGS = {
  ...FIGURES,
  kneeExtension: FIGURES.squat,
  hipAdduction: FIGURES.hipAbduction,
  chestFly: FIGURES.horizontalPush,
  frontShoulder: FIGURES.sideShoulder,
  shrug: FIGURES.calf,
  forearm: FIGURES.biceps,
  olympic: FIGURES.verticalPush,
  carry: FIGURES.calf,
  jump: FIGURES.squat,
  conditioning: FIGURES.lunge,
};
