import { formatDate } from '../dates/dateFormats.js';
import { getDateInTimeZone } from '../dates/timeZones.js';
import { AppError } from '../validation/AppError.js';
import { validateInput } from '../validation/validateInput.js';
import * as chatOperations from './chatOperations.js';
import * as exerciseOperations from './exerciseOperations.js';
import * as healthOperations from './healthOperations.js';
import * as loggingOperations from './loggingOperations.js';
import * as mealOperations from './mealOperations.js';
import { removeUnknownFields, restoreOmittedFields } from './payloadFields.js';
import { createProfile, updateProfile } from './profileOperations.js';
import * as routineOperations from './routineOperations.js';
import * as runOperations from './runOperations.js';
import * as scheduleOperations from './scheduleOperations.js';
import * as streakOperations from './streakOperations.js';
import * as weighInOperations from './weighInOperations.js';

// An operation is `{ id, op, payload }`, where `op` names one of these definitions:
//   payloadSchema                      yup schema of the payload
//   listRecordKeys(payload)            every record that it may write
//   listReadKeys(payload)              optional: the records that it reads, if they are not the same
//   calculateChanges(payload, records) their next values; pure, and safe to apply twice
//   getClockReading(payload)           if it logs a fact: the date or time from the phone's clock
//   affectsPlan                        true if the server must refresh the plan afterwards, or a
//                                      function of the payload and the earlier records that tells
const DEFINITIONS = new Map(
  Object.entries({
    createProfile,
    updateProfile,
    ...chatOperations,
    ...exerciseOperations,
    ...healthOperations,
    ...loggingOperations,
    ...mealOperations,
    ...routineOperations,
    ...runOperations,
    ...scheduleOperations,
    ...streakOperations,
    ...weighInOperations,
  }),
);

// A date counts from its midnight in UTC, which is up to 14 hours after the athlete's.
const MAX_CLOCK_LEAD_MS = 24 * 3_600_000;

export const OPERATION_NAMES = [...DEFINITIONS.keys()];

function requirePayloadSchema(op) {
  if (!DEFINITIONS.has(op))
    throw new AppError('unknown_operation', `op must name an operation, received ${op}`);
  return DEFINITIONS.get(op).payloadSchema;
}

/** Returns `operation` as the phone queues it, or throws an AppError if it is invalid. */
export function prepareOperation(operation) {
  const schema = requirePayloadSchema(operation.op);
  // The round trip drops undefined fields, so the phone applies exactly what the server will.
  const payload = JSON.parse(JSON.stringify(removeUnknownFields(schema, operation.payload)));
  return { ...operation, payload: validateInput(schema, payload) };
}

/** Throws an AppError for an invalid `operation`. The functions below expect a valid one. */
export function validateOperation({ op, payload }) {
  validateInput(requirePayloadSchema(op), payload);
}

/** Returns the last date that a correct clock can give a fact at `now`. */
export function getLatestPlausibleDate(now) {
  return getDateInTimeZone(new Date(now.getTime() + MAX_CLOCK_LEAD_MS), 'UTC');
}

/** Throws an AppError if `operation` logs a fact by a clock that was ahead of `now`. */
export function requirePlausibleClock({ op, payload }, now) {
  const reading = DEFINITIONS.get(op).getClockReading?.(payload);
  if (!reading || Date.parse(reading) - now.getTime() <= MAX_CLOCK_LEAD_MS) return;
  throw new AppError(
    'future_date',
    `This is dated ${formatDate(reading, 'D MMMM YYYY')}, which is in the future. Check your phone’s date, then discard it and enter it again.`,
  );
}

export function listOperationKeys({ op, payload }) {
  return DEFINITIONS.get(op).listRecordKeys(payload);
}

export function listReadKeys(operation) {
  const { op, payload } = operation;
  return DEFINITIONS.get(op).listReadKeys?.(payload) ?? listOperationKeys(operation);
}

/** Throws an AppError if `records` make the operation impossible. */
export function calculateOperationChanges(operation, records) {
  const payload = restoreOmittedFields(operation.payload, {
    keys: listReadKeys(operation),
    records,
  });
  return DEFINITIONS.get(operation.op).calculateChanges(payload, records);
}

/** `records` are those from before the operation's batch. */
export function affectsPlan({ op, payload }, records, now) {
  const { affectsPlan: condition = false } = DEFINITIONS.get(op);
  return typeof condition === 'function' ? condition(payload, records, now) : condition;
}
