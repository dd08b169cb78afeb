export const FRAME_MS = 1000 / 60;
const DEFAULT_STEP_MS = 1000;
const DEFAULT_PAUSE_MS = 250;

/** A cubic Hermite curve, which is at rest at a pose unless that pose has a `pauseMs` of 0. */
function easeFraction(time, start, end) {
  const startSpeed = start.pauseMs === 0 ? 1 : 0;
  const endSpeed = end.pauseMs === 0 ? 1 : 0;
  const restingCurve = time ** 2 * (3 - 2 * time);
  return restingCurve + time * (1 - time) * (startSpeed * (1 - time) - endSpeed * time);
}

export function createStillFrame(pose) {
  return { start: pose, end: pose, fraction: 0 };
}

function listPauseFrames(pose) {
  const { pauseMs = DEFAULT_PAUSE_MS } = pose;
  return Array(1 + Math.round(pauseMs / FRAME_MS)).fill(createStillFrame(pose));
}

function listMovingFrames(start, end, stepMs) {
  const intervalCount = Math.round(stepMs / FRAME_MS);
  return Array.from({ length: intervalCount - 1 }, (_, index) => ({
    start,
    end,
    fraction: easeFraction((index + 1) / intervalCount, start, end),
  }));
}

/**
 * Lists the frames of one repetition: through the poses and back in reverse, or with `isLoop`, on
 * from the last pose to the first. A frame that is shown again is the same object.
 */
export function listFrames({ poses, isLoop = false, stepMs = DEFAULT_STEP_MS }) {
  if (poses.length === 1) return [createStillFrame(poses[0])];

  const [firstPause, ...laterPauses] = poses.map(listPauseFrames);
  const outwardFrames = laterPauses.flatMap((pause, index) => [
    ...listMovingFrames(poses[index], poses[index + 1], stepMs),
    ...pause,
  ]);
  const returnFrames = isLoop
    ? listMovingFrames(poses.at(-1), poses[0], stepMs)
    : outwardFrames.slice(0, -laterPauses.at(-1).length).reverse();
  return [...firstPause, ...outwardFrames, ...returnFrames];
}
