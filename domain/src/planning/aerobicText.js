import { getAerobicType } from './weekContexts.js';

const RUN_NOUNS = { session: 'run', label: 'Run', discipline: 'running', title: 'Running' };
const WALK_NOUNS = { session: 'walk', label: 'Walk', discipline: 'walking', title: 'Walking' };

/** Returns the nouns for the aerobic sessions of `week`, which may be absent or have no state. */
export function getAerobicNouns(week) {
  return week?.trainingState && getAerobicType(week) === 'walk' ? WALK_NOUNS : RUN_NOUNS;
}
