import { calculateProfileThresholdPace } from '../running/zones.js';
import { needsRunWalk } from './runningProgression.js';
import { getAerobicType } from './weekContexts.js';

const RUN_NOUNS = { session: 'run', label: 'Run', discipline: 'running', title: 'Running' };
const WALK_NOUNS = { session: 'walk', label: 'Walk', discipline: 'walking', title: 'Walking' };

/** Returns the nouns for the aerobic sessions of `week`, which may be absent or have no state. */
export function getAerobicNouns(week) {
  return week?.trainingState && getAerobicType(week) === 'walk' ? WALK_NOUNS : RUN_NOUNS;
}

function getFirstRunWalkStage(answers) {
  const statedZones = { thresholdPaceSecPerKm: calculateProfileThresholdPace(answers) };
  return needsRunWalk({ statedZones, ...answers }) ? 0 : null;
}

/** Like `getAerobicNouns`, for a replan of `week` from `answers`, or a first week if it is absent. */
export function getPlannedAerobicNouns(answers, week) {
  const trainingState = week?.trainingState ?? { runWalkStage: getFirstRunWalkStage(answers) };
  return getAerobicNouns({ planInputs: answers, trainingState });
}
