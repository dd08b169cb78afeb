import { AppError } from '../validation/AppError.js';
import { validateInput } from '../validation/validateInput.js';
import * as chatOperations from './chatOperations.js';
import * as exerciseOperations from './exerciseOperations.js';
import * as loggingOperations from './loggingOperations.js';
import * as mealOperations from './mealOperations.js';
import { updateProfile } from './profileOperations.js';
import * as scheduleOperations from './scheduleOperations.js';
import * as streakOperations from './streakOperations.js';

// An operation is `{ id, op, payload }`, where `op` names one of these definitions:
//   payloadSchema                      yup schema of the payload
//   listRecordKeys(payload)            every record that it reads or writes
//   listReadKeys(payload)              optional: those that it reads, if it always writes the rest
//   calculateChanges(payload, records) their next values; pure, and safe to apply twice
//   affectsPlan                        true if the server must refresh the plan afterwards
const DEFINITIONS = new Map(
  Object.entries({
    updateProfile,
    ...chatOperations,
    ...exerciseOperations,
    ...loggingOperations,
    ...mealOperations,
    ...scheduleOperations,
    ...streakOperations,
  }),
);

export const OPERATION_NAMES = [...DEFINITIONS.keys()];

/** Throws an AppError for an invalid `operation`. The functions below expect a valid one. */
export function validateOperation({ op, payload }) {
  if (!DEFINITIONS.has(op))
    throw new AppError('unknown_operation', `op must name an operation, received ${op}`);
  validateInput(DEFINITIONS.get(op).payloadSchema, payload);
}

export function listOperationKeys({ op, payload }) {
  return DEFINITIONS.get(op).listRecordKeys(payload);
}

export function listReadKeys(operation) {
  const { op, payload } = operation;
  return DEFINITIONS.get(op).listReadKeys?.(payload) ?? listOperationKeys(operation);
}

/** Throws an AppError if `records` make the operation impossible. */
export function calculateOperationChanges({ op, payload }, records) {
  return DEFINITIONS.get(op).calculateChanges(payload, records);
}

export function affectsPlan({ op }) {
  return DEFINITIONS.get(op).affectsPlan === true;
}
