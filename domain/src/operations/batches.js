import { array, mixed } from 'yup';
import {
  assignChanges,
  createRecordSet,
  deduplicateByKey,
  readChanges,
  serializeKey,
} from '../records/records.js';
import { AppError } from '../validation/AppError.js';
import { createIntegerSchema, createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import {
  calculateOperationChanges,
  listOperationKeys,
  listReadKeys,
  validateOperation,
} from './operations.js';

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
  const readKeys = deduplicateByKey(
    entries.flatMap((entry) => (entry.validationError ? [] : listReadKeys(entry.operation))),
  );
  const storedRecords = await loadRecords(readKeys);
  const records = createRecordSet(readChanges(storedRecords, readKeys));
  const knownKeys = new Set(readKeys.map(serializeKey));
  const seenIds = new Set(appliedIds);
  const blockedKeys = new Set();
  const appliedOperations = [];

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

    const error = validationError ?? applyOperation(operation, records);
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

  // Unchanged records count too: the sender may have computed a different value from stale data.
  const touchedKeys = deduplicateByKey(appliedOperations.flatMap(listOperationKeys));
  const changes = readChanges(records, touchedKeys);
  return { operationResults, appliedOperations, changes, storedRecords };
}

/** Applies valid `operations` to `records` in place, skipping any that are no longer possible. */
export function replayOperations(operations, records) {
  operations.forEach((operation) => applyOperation(operation, records));
  return records;
}
