import { sortBy } from '../collections/collections.js';
import { areTargetsEqual, createTargetsRecord } from '../nutrition/targets.js';
import { LATEST_ID, createKey, createUpsert, mergeChanges } from '../records/records.js';

export const LATEST_WEIGH_IN_KEY = createKey('weighIn', LATEST_ID);

export function createWeighInUpsert(date, weightKg) {
  return createUpsert('weighIn', { id: date, date, weightKg });
}

/** Returns the weight with the latest date after `weighInChanges`, or undefined if there is none. */
export function findCurrentWeightKg(records, weighInChanges) {
  const weighIns = Object.values(mergeChanges(records, weighInChanges).weighIn);
  return sortBy(weighIns, ({ date }) => date).at(-1)?.weightKg;
}

export function listTargetsChanges(previousProfile, profile, date) {
  const targets = createTargetsRecord(profile, date);
  const isUnchanged =
    previousProfile && areTargetsEqual(targets, createTargetsRecord(previousProfile, date));
  return isUnchanged ? [] : [createUpsert('targets', targets)];
}
