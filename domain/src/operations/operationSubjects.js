import { listOperationKeys } from './operations.js';

// An operation can write several types of record. The first of these names it best.
const SUBJECTS_BY_TYPE = {
  chatMessage: 'a suggestion in your chat',
  runZones: 'your profile',
  weighIn: 'a weigh-in',
  meal: 'a meal',
  setLog: 'a workout',
  session: 'a session',
  runLog: 'a run',
  activityLog: 'an activity',
  activityPlan: 'an activity',
  routine: 'a routine',
  customFood: 'your own food',
  customRecipe: 'your own recipe',
  recoveryCheck: 'a recovery check',
};

/** Returns what `operation` changes in the athlete's words, such as "a weigh-in". */
export function describeOperationSubject(operation) {
  const types = listOperationKeys(operation).map(({ type }) => type);
  const namingType = Object.keys(SUBJECTS_BY_TYPE).find((type) => types.includes(type));
  return SUBJECTS_BY_TYPE[namingType] ?? 'your settings';
}
