import { scaleLoad } from '../lifting/liftProgression.js';
import { MIN_VOLUME_FACTOR } from '../volumeLimits.js';
import { clearEarnedVolumes } from './earnedVolume.js';
import { addReplanAdjustments } from './replanning.js';
import { summarizePrescription } from './weekPrescription.js';

const RESTART_VOLUME_FRACTION = 0.8;
const RESTART_LOAD_FRACTION = 0.9;

export function applyLighterRestart(week) {
  const lowerFactor = (factor) =>
    Math.max(factor * RESTART_VOLUME_FRACTION, Math.min(factor, MIN_VOLUME_FACTOR));
  const slotProgress = summarizePrescription(week).slots.map(({ exerciseId, reps, loadKg }) => [
    exerciseId,
    { reps, loadKg, isOutgrown: false },
  ]);
  const progressEntries = [...slotProgress, ...Object.entries(week.exerciseProgress)];

  const lighterWeek = {
    ...clearEarnedVolumes(week),
    canRestartLighter: false,
    liftVolumeFactor: lowerFactor(week.liftVolumeFactor),
    runVolumeFactor: lowerFactor(week.runVolumeFactor),
    intensityFactor: week.intensityFactor * RESTART_LOAD_FRACTION,
    exerciseProgress: Object.fromEntries(
      progressEntries.map(([exerciseId, progress]) => [
        exerciseId,
        scaleLoad(progress, RESTART_LOAD_FRACTION),
      ]),
    ),
  };
  return addReplanAdjustments(week, lighterWeek, 'restart');
}
