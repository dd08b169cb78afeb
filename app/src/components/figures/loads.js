import { combinePieces, drawDisc, drawLine, locatePoint } from './equipmentShapes.js';
import { drawFrame } from './supports.js';
import { getBearing, getDistance, getSine, movePoint } from './vectors.js';

// The equipment that moves or resists.

const TOWER_HEIGHT = 84;

/** A loaded bar, seen from its end. */
export function drawPlate(point, radius = 8.5) {
  return combinePieces(drawDisc('plate', radius, point), drawDisc('load', 1.5, point));
}

export function drawDumbbell(startPoint, endPoint, layer = 'load') {
  return (skeleton) => {
    const ends = [startPoint, endPoint].map((point) => locatePoint(skeleton, point));
    const angle = getBearing(...ends);
    const heads = ends.map((end) =>
      drawLine(layer, 1.7, movePoint(end, angle, -1.9, 0), movePoint(end, angle, 1.9, 0)),
    );
    return combinePieces(drawLine(layer, 0.8, ...ends), ...heads)(skeleton);
  };
}

export function drawHeldDumbbell(attachment, layer) {
  return drawDumbbell([attachment, -4.8, 0], [attachment, 4.8, 0], layer);
}

/** `forward` and `up` lead from the handle to the centre of the bell. */
export function drawKettlebell(attachment, forward, up) {
  const bell = [attachment, forward, up];
  const corners = [0.35, -0.35].map((scale) => [attachment, up * scale, -forward * scale]);
  return combinePieces(drawLine('load', 0.7, bell, ...corners, bell), drawDisc('load', 4.2, bell));
}

export function drawBand(...points) {
  return drawLine('load', 0.7, ...points);
}

export function drawRoller(point) {
  return drawDisc('load', 2.8, point);
}

/** A machine's arm, which ends in a roller or a handle. */
export function drawLever(pivot, point) {
  return combinePieces(
    drawLine('rearLoad', 1, pivot, point),
    drawDisc('rearLoad', 2, pivot),
    drawRoller(point),
  );
}

/** A weight stack on an upright at `x`, raised by `lift`. */
export function drawStack(x, height, lift = 0) {
  const plates = [4, 7.6, 11.2].map((y) =>
    drawLine('frame', 1.5, [x - 4, y + lift], [x + 4, y + lift]),
  );
  return combinePieces(drawFrame([x, 0], [x, height]), ...plates);
}

/** A cable from `pulley` to `point`. Its tower stands at `towerX`, by default just beyond the pulley. */
export function drawCable(pulley, point = 'hand', towerX = pulley[0] + 7 * Math.sign(pulley[0])) {
  const drawTower = (skeleton) => {
    const lift = getDistance(pulley, locatePoint(skeleton, point)) / 3;
    return drawStack(towerX, Math.max(TOWER_HEIGHT, pulley[1]), lift)(skeleton);
  };
  return combinePieces(
    drawTower,
    drawFrame([towerX, pulley[1]], pulley),
    drawLine('load', 0.45, pulley, point),
    drawDisc('load', 2.2, pulley),
    drawDisc('load', 1.8, point),
  );
}

/** A cable to each hand in a front view. A negative `x` crosses them. */
export function drawCablePair(x, y) {
  return combinePieces(drawCable([x, y]), drawCable([-x, y], 'farHand'));
}

/** A gymnastic ring in the hand, on a strap from `anchor`. */
export function drawRing(anchor) {
  return combinePieces(
    drawLine('frame', 0.7, anchor, ['grip', 0, 7]),
    drawDisc('plate', 3.8, ['grip', 0, 3]),
  );
}

export const BARBELL = drawPlate('hand');
export const BARBELL_ON_BACK = drawPlate(['shoulder', -4, 1.5]);
/** Its plates touch the floor when the hands are at a height of 10.5. */
export const FLOOR_BARBELL = drawPlate('hand', 10);
export const CURL_BAR = drawPlate('hand', 5.5);
export const FRONT_BARBELL = combinePieces(
  drawLine('load', 0.8, ['grips', -39, 0], ['grips', 39, 0]),
  ...[-30, 30].map((x) => drawLine('load', 1.7, ['grips', x, -8.6], ['grips', x, 8.6])),
  ...[-34, 34].map((x) => drawLine('load', 1.5, ['grips', x, -5], ['grips', x, 5])),
);

export const DUMBBELL = drawHeldDumbbell('grip');
/** Stays square to the forearm. */
export const HAMMER_DUMBBELL = drawHeldDumbbell('hand');
export const FRONT_DUMBBELLS = combinePieces(DUMBBELL, drawHeldDumbbell('farGrip'));
export const UPRIGHT_DUMBBELL = drawDumbbell(['grips', 0, 1.5], ['grips', 0, -8]);

export const KETTLEBELL = drawKettlebell('hand', 0, -7);
export const GOBLET_KETTLEBELL = drawKettlebell('grip', 1, -6);
export const RACKED_KETTLEBELL = drawKettlebell('grip', -5, -4);

export const SHOULDER_PAD = drawLine('load', 1.7, ['shoulder', -6, 3.4], ['shoulder', 4, 3.4]);
export const BAND_UNDER_FOOT = drawBand(['foot', 2.5, -2.3], 'hand');

export const FRONT_CABLE_BAR = combinePieces(
  drawLine('load', 0.9, ['grips', -14, 0], ['grips', 14, 0]),
  drawLine('load', 0.45, 'grips', [0, 2.4]),
  drawDisc('load', 2.2, [0, 2.4]),
);
export const FLY_MACHINE = combinePieces(
  drawFrame([0, 20], [0, 74]),
  drawFrame([-8, 74], [8, 74]),
  drawLine('load', 1, [8, 74], ['grip', 0, 20], ['grip', 0, -4]),
  drawLine('load', 1, [-8, 74], ['farGrip', 0, 20], ['farGrip', 0, -4]),
);
export const SLED = combinePieces(
  drawLine('load', 1.1, ['prop', 0, 46], ['prop', 0, 1.1], ['prop', 24, 1.1], ['prop', 27, 4]),
  ...[5.5, 9.5, 13.5].map((y) => drawLine('load', 1.6, ['prop', 6, y], ['prop', 20, y])),
);

/** A loop from the hand to the pose's `prop`. */
export function drawJumpRope(skeleton) {
  const { near, prop } = skeleton;
  const angle = getBearing(near.hand, prop);
  const length = getDistance(near.hand, prop);
  const points = Array.from({ length: 19 }, (_, index) =>
    movePoint(near.hand, angle, 7 * getSine(index * 20), length * getSine(index * 10)),
  );
  return drawLine('load', 0.5, ...points)(skeleton);
}
