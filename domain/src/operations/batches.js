import { withDateRegion } from '../dates/dateFormats.js';
import {
  assignChanges,
  copyRecordSet,
  deduplicateByKey,
  readChanges,
  serializeKey,
} from '../records/records.js';
import { AppError } from '../validation/AppError.js';
import {
  affectsPlan,
  calculateOperationChanges,
  listOperationKeys,
  listReadKeys,
  requirePlausibleClock,
  validateOperation,
} from './operations.js';

export const MAX_BATCH_SIZE = 200;

/** Runs `action` and returns the `{ code, message }` of the AppError that it throws, or null. */
function catchRefusal(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { code: error.code, message: error.message };
  }
}

/** Returns the batch that `applyBatch` takes, with the `readKeys` of the records that it needs. */
export function validateBatch(operations) {
  const entries = operations.map((operation) => {
    const validationError = catchRefusal(() => validateOperation(operation));
    return {
      operation,
      validationError,
      keys: validationError ? [] : listOperationKeys(operation),
    };
  });
  const readKeys = deduplicateByKey(
    entries.flatMap((entry) => (entry.validationError ? [] : listReadKeys(entry.operation))),
  );
  return { entries, readKeys };
}

/**
 * Applies a batch's operations in order, once per id, to a copy of `storedRecords`. A refused
 * operation holds back later ones on the same records and no others. `checkChanges(changes,
 * records)` may refuse one by throwing an AppError. `loadRecords(keys)` resolves to a record set.
 */
export async function applyBatch(
  { entries, readKeys },
  { appliedIds, storedRecords, loadRecords, now, regionCode, checkChanges },
) {
  const records = copyRecordSet(storedRecords);
  const knownKeys = new Set(readKeys.map(serializeKey));
  const seenIds = new Set(appliedIds);
  const blockedKeys = new Set();
  const appliedOperations = [];
  const changes = [];

  function applyOperation(operation) {
    withDateRegion(regionCode, () => requirePlausibleClock(operation, now));
    const operationChanges = calculateOperationChanges(operation, records);
    checkChanges?.(operationChanges, records);
    assignChanges(records, operationChanges);
    changes.push(...operationChanges);
  }

  // A record that the batch has neither read nor written is loaded only for a refusal.
  async function readServerRecords(keys) {
    const missingKeys = keys.filter((key) => !knownKeys.has(serializeKey(key)));
    assignChanges(records, readChanges(await loadRecords(missingKeys), missingKeys));
    return readChanges(records, keys);
  }

  async function applyEntry({ operation, validationError, keys }) {
    const { id } = operation;
    if (seenIds.has(id)) return { id, status: 'applied' };
    if (keys.some((key) => blockedKeys.has(serializeKey(key)))) return { id, status: 'held' };

    const error = validationError ?? catchRefusal(() => applyOperation(operation));
    if (error)
      return { id, status: 'refused', error, serverRecords: await readServerRecords(keys) };

    seenIds.add(id);
    keys.forEach((key) => knownKeys.add(serializeKey(key)));
    appliedOperations.push(operation);
    return { id, status: 'applied' };
  }

  const operationResults = [];
  for (const entry of entries) {
    const result = await applyEntry(entry);
    if (result.status !== 'applied')
      entry.keys.forEach((key) => blockedKeys.add(serializeKey(key)));
    operationResults.push(result);
  }

  const hasPlanChanges = appliedOperations.some((operation) =>
    affectsPlan(operation, storedRecords, now),
  );
  const newChanges = deduplicateByKey(changes).filter(
    ({ type, id, value }) => value !== storedRecords[type][id],
  );
  return { operationResults, appliedOperations, hasPlanChanges, changes: newChanges };
}

/** Applies valid `operations` to `records` in place, skipping any that are no longer possible. */
export function replayOperations(operations, records) {
  for (const operation of operations)
    catchRefusal(() => assignChanges(records, calculateOperationChanges(operation, records)));
  return records;
}
