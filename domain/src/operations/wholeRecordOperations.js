import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { createObjectSchema, idSchema } from '../validation/fieldSchemas.js';

// For the planner's inputs that the athlete saves or deletes as a whole.

export function createSaveOperation(type, recordSchema) {
  return {
    affectsPlan: true,
    payloadSchema: recordSchema,
    listRecordKeys: ({ id }) => [createKey(type, id)],
    calculateChanges: (record) => [createUpsert(type, record)],
  };
}

export function createDeleteOperation(type) {
  return {
    affectsPlan: true,
    payloadSchema: createObjectSchema({ id: idSchema }),
    listRecordKeys: ({ id }) => [createKey(type, id)],
    calculateChanges: ({ id }) => [createDeletion(type, id)],
  };
}
