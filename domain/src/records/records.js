import { sortBy } from '../collections/collections.js';

// A key is `{ type, id }`. A change is `{ type, id, value }`, with a null `value` for a deletion.
// A record set holds values by type and id, as in `records.session[id]`.

export const RECORD_TYPES = [
  'account',
  'profile',
  'targets',
  'runZones',
  'weighIn',
  'week',
  'checkIn',
  'session',
  'setLog',
  'runLog',
  'activityLog',
  'activityPlan',
  'routine',
  'customExercise',
  'exercisePreference',
  'meal',
  'customFood',
  'customRecipe',
  'shoppingCheck',
  'chatMessage',
  'recoveryCheck',
  'notice',
  'import',
  'importManifest',
  'healthLink',
];

/** Types whose latest record still applies after its own date. */
export const CARRIED_FORWARD_TYPES = ['targets', 'runZones', 'weighIn', 'week'];

/**
 * As the id of a key to load, this stands for the type's latest dated record among those that the
 * other keys don't name. Whatever an operation does to those, the latest record is then loaded. One
 * after `getLatestPlausibleDate`, which release 1.0.0 accepted from a wrong clock, does not count.
 */
export const LATEST_ID = '(latest)';

export function createKey(type, id) {
  return { type, id };
}

export function createUpsert(type, value) {
  return { type, id: value.id, value };
}

/** `valuesByType` maps each record type to an array of values. */
export function createUpserts(valuesByType) {
  return Object.entries(valuesByType).flatMap(([type, values]) =>
    values.map((value) => createUpsert(type, value)),
  );
}

export function createDeletion(type, id) {
  return { type, id, value: null };
}

export function serializeKey({ type, id }) {
  return `${type} ${id}`;
}

/** Keeps the last of `entries` (keys or changes) for each key. */
export function deduplicateByKey(entries) {
  return [...new Map(entries.map((entry) => [serializeKey(entry), entry])).values()];
}

/** Mutates `records`. Use `mergeChanges` where the record set is shared. */
export function assignChanges(records, changes) {
  for (const { type, id, value } of changes) {
    if (value === null) delete records[type][id];
    else records[type][id] = value;
  }
  return records;
}

// Without a prototype, an id such as "constructor" or "__proto__" is an ordinary key.
function copyValuesById(valuesById) {
  return Object.assign(Object.create(null), valuesById);
}

export function createRecordSet(changes = []) {
  const records = {};
  for (const type of RECORD_TYPES) records[type] = Object.create(null);
  return assignChanges(records, changes);
}

export function copyRecordSet(records) {
  const copy = { ...records };
  for (const type of RECORD_TYPES) copy[type] = copyValuesById(records[type]);
  return copy;
}

/** Returns a new record set. Types and values that `changes` does not touch keep their identity. */
export function mergeChanges(records, changes) {
  const nextRecords = { ...records };
  for (const type of new Set(changes.map((change) => change.type))) {
    nextRecords[type] = copyValuesById(records[type]);
  }
  return assignChanges(nextRecords, changes);
}

/** Returns one change for each of `keys`: its value in `records`, or a deletion if it has none. */
export function readChanges(records, keys) {
  return keys.map(({ type, id }) => ({ type, id, value: records[type][id] ?? null }));
}

/** Returns the day that a record `value` belongs to, or null if it is not part of dated history. */
export function getRecordDate(value) {
  return value.date ?? value.startDate ?? value.effectiveDate ?? null;
}

/** Returns the one of `values` in effect on `date`, or the earliest if `date` precedes them all. */
export function findEffectiveRecord(values, date) {
  const oldestFirst = sortBy(values, (value) => value.effectiveDate);
  return oldestFirst.findLast((value) => value.effectiveDate <= date) ?? oldestFirst[0];
}
