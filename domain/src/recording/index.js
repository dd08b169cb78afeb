export * from './bestEfforts.js';
export * from './cues.js';
export * from './measurements.js';
export {
  createOpenRun,
  endOpenRunStep,
  finishOpenRun,
  getRunPhase,
  isRide,
  pauseOpenRun,
  resumeOpenRun,
} from './openRun.js';
export * from './resultForm.js';
export * from './resultText.js';
export { createRoute, layOutRoute, runRouteSchema } from './route.js';
export { getRunStatus } from './runStatus.js';
export * from './statusText.js';
export { buildTrack, calculateTrackDistanceKm, listTrackPoints } from './track.js';
export * from './tracker.js';
export { listTreadmillSpeeds } from './treadmill.js';
