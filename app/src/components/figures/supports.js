import { combinePieces, drawDisc, drawLine, locatePoint } from './equipmentShapes.js';

// The equipment that bears the athlete.

const SEAT_Y = 19.4;

export function drawFrame(...points) {
  return drawLine('frame', 1.1, ...points);
}

export function drawPad(...points) {
  return drawLine('frame', 1.8, ...points);
}

export function drawFixedRoller(point) {
  return drawDisc('frontFrame', 2.8, point);
}

/** An upright from `point` down to the floor. */
export function drawPost(point) {
  return (skeleton) => {
    const [x, y] = locatePoint(skeleton, point);
    return drawFrame([x, y], [x, 0.4])(skeleton);
  };
}

export function drawWall(x, height = 92) {
  return drawLine('frame', 1.5, [x, 0.6], [x, height]);
}

export function drawBench(left, right, y = SEAT_Y) {
  return combinePieces(
    drawPad([left, y], [right, y]),
    drawPost([left + 4, y]),
    drawPost([right - 4, y]),
  );
}

export function drawBox(left, right, height = 21) {
  const top = height - 1.1;
  return drawFrame([left, 0.4], [left, top], [right, top], [right, 0.4], [left, 0.4]);
}

export function drawChair(backX, frontX) {
  return combinePieces(
    drawPad([backX, SEAT_Y], [frontX, SEAT_Y]),
    drawPost([backX, 44]),
    drawPost([frontX, SEAT_Y]),
  );
}

/** The seat under a hip at `[0, hipY]`. */
export function drawSeat(hipY = 26) {
  const y = hipY - 6.6;
  return combinePieces(drawPad([-4, y], [13, y]), drawPost([4, y]));
}

/** A bar, seen from its end, on a stand behind the athlete. */
export function drawPullUpBar([x, y]) {
  return combinePieces(
    drawFrame([x, y], [x - 26, y], [x - 26, 0.4]),
    drawDisc('frontFrame', 1.5, [x, y]),
  );
}

/** A Smith machine whose bar slides along `x`. */
export function drawSmithRail(x) {
  return drawFrame([x, 0.4], [x, 92], [x - 24, 92], [x - 24, 0.4]);
}

// These lie along the trunk, so they have the angle of any pose.
export const BACK_PAD = drawPad(['hip', -7.2, -1], ['hip', -7.2, 36]);
export const BACKREST = combinePieces(BACK_PAD, drawPost(['hip', -7.2, 16]));
export const CHEST_PAD = combinePieces(
  drawPad(['hip', 7.2, 4], ['hip', 7.2, 23]),
  drawPost(['hip', 7.2, 10]),
);

export const PRONE_INCLINE_BENCH = combinePieces(
  drawPad(['hip', 7.2, -4], ['hip', 7.2, 25]),
  drawPost(['hip', 7.2, -2]),
  drawPost(['hip', 7.2, 14]),
);

export const BENCH_WITH_BACKREST = combinePieces(drawSeat(), BACKREST);
export const FLAT_BENCH = drawBench(-40, 8);
export const FRONT_SEAT = combinePieces(
  drawBench(-11, 11),
  drawLine('frame', 7.5, 'hip', ['shoulder', 0, 5]),
);
export const DECLINE_BENCH = combinePieces(
  BACKREST,
  drawFrame(['hip', -7.2, 0], ['knee', -6, 3], ['ankle', 4.6, 3]),
  drawPost(['knee', -6, 8]),
  drawFixedRoller(['ankle', 4.6, 3]),
);
