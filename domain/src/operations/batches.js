import { array, mixed } from 'yup';
import { assignChanges, deduplicateByKey, readChanges, serializeKey } from '../records/records.js';
import { AppError } from '../validation/AppError.js';
import { createIntegerSchema, createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import { calculateOperationChanges, listOperationKeys, validateOperation } from './operations.js';

export const MAX_BATCH_SIZE = 200;

export const syncRequestSchema = createObjectSchema({
  cursor: createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  // Payloads are validated one by one, so that an invalid one refuses only its own operation.
  operations: array(createObjectSchema({ id: idSchema, op: idSchema, payload: mixed().required() }))
    .max(MAX_BATCH_SIZE)
    .required(),
});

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

function applyOperation(operation, records) {
  return catchRefusal(() => assignChanges(records, calculateOperationChanges(operation, records)));
}

/**
 * Applies `operations` in order, once per id, to the record set that `loadRecords(keys)` returns.
 * A refused operation holds back later ones on the same records and no others.
 */
export async function applyBatch({ operations, appliedIds, loadRecords }) {
  const entries = operations.map((operation) => {
    const validationError = catchRefusal(() => validateOperation(operation));
    return {
      operation,
      validationError,
      keys: validationError ? [] : listOperationKeys(operation),
    };
  });
  const records = await loadRecords(deduplicateByKey(entries.flatMap((entry) => entry.keys)));
  const seenIds = new Set(appliedIds);
  const blockedKeys = new Set();
  const appliedOperations = [];

  function applyEntry({ operation, validationError, keys }) {
    const { id } = operation;
    if (seenIds.has(id)) return { id, status: 'applied' };
    if (keys.some((key) => blockedKeys.has(serializeKey(key)))) return { id, status: 'held' };

    const error = validationError ?? applyOperation(operation, records);
    if (error) return { id, status: 'refused', error, serverRecords: readChanges(records, keys) };

    seenIds.add(id);
    appliedOperations.push(operation);
    return { id, status: 'applied' };
  }

  const operationResults = [];
  for (const entry of entries) {
    const result = applyEntry(entry);
    if (result.status !== 'applied')
      entry.keys.forEach((key) => blockedKeys.add(serializeKey(key)));
    operationResults.push(result);
  }

  // Unchanged records count too: the sender may have computed a different value from stale data.
  const touchedKeys = deduplicateByKey(appliedOperations.flatMap(listOperationKeys));
  return { operationResults, appliedOperations, changes: readChanges(records, touchedKeys) };
}

/** Applies valid `operations` to `records` in place, skipping any that are no longer possible. */
export function replayOperations(operations, records) {
  operations.forEach((operation) => applyOperation(operation, records));
  return records;
}
