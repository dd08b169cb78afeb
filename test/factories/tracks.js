// Generated GPS tracks. A course maps the metres run to `[eastM, northM]`, so its length is exact.

import { range } from 'es-toolkit';

const M_PER_DEGREE = 111_195;
const ORIGIN = { latitude: 45, longitude: -30 };

export const COURSES = {
  straight: (distanceM) => [0, distanceM],

  /** Turns a right angle every 250 m. */
  streets(distanceM) {
    const blockStartM = Math.floor(distanceM / 500) * 250;
    const remainderM = distanceM % 500;
    return [blockStartM + Math.min(remainderM, 250), blockStartM + Math.max(remainderM - 250, 0)];
  },

  /** Laps of a 400 m circle. */
  laps(distanceM) {
    const radiusM = 400 / (2 * Math.PI);
    return [radiusM * Math.cos(distanceM / radiusM), radiusM * Math.sin(distanceM / radiusM)];
  },
};

export function moveFix(fix, { eastM = 0, northM = 0 }) {
  return {
    ...fix,
    latitude: fix.latitude + northM / M_PER_DEGREE,
    longitude: fix.longitude + eastM / (M_PER_DEGREE * Math.cos((fix.latitude * Math.PI) / 180)),
  };
}

/** Returns a fix for each second from `startSec` to `endSec`, counted from `startMs`. */
export function buildFixes({
  startMs = 0,
  startSec = 0,
  endSec,
  speedMPerSec = 3,
  startM = startSec * speedMPerSec,
  course = COURSES.straight,
  ...fields
}) {
  return range(endSec - startSec + 1).map((index) => {
    const [eastM, northM] = course(startM + index * speedMPerSec);
    const timestampMs = startMs + (startSec + index) * 1000;
    return moveFix(
      { ...ORIGIN, timestampMs, accuracyM: 5, segmentIndex: 0, ...fields },
      { eastM, northM },
    );
  });
}

// Box-Muller over the Park-Miller generator, so that a seed always gives the same track.
function createNormalGenerator(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_234_567) % modulus;
  function drawUniform() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

/** Adds an error of `deviationM` on each axis. `correlation` is between consecutive errors. */
export function addNoise(fixes, { deviationM, correlation = 0, seed = 1 }) {
  const drawNormal = createNormalGenerator(seed);
  const drawNextM = (errorM) =>
    errorM * correlation + drawNormal() * deviationM * Math.sqrt(1 - correlation ** 2);
  let error = { eastM: 0, northM: 0 };
  return fixes.map((fix) => {
    error = { eastM: drawNextM(error.eastM), northM: drawNextM(error.northM) };
    return moveFix(fix, error);
  });
}
