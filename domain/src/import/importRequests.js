import { string } from 'yup';
import { profileSchema } from '../profile/profileSchema.js';
import { AppError } from '../validation/AppError.js';
import { createObjectSchema, createTextSchema, idSchema } from '../validation/fieldSchemas.js';

export const MAX_IMPORT_MB = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;

/** Starts the id of every imported workout, set, run and activity. */
export const IMPORTED_ID_PREFIX = 'import-';

const { timeZone, weightUnit, distanceUnit } = profileSchema.fields;

export const suggestionsQuerySchema = createObjectSchema({ timeZone });

export const importQuerySchema = createObjectSchema({
  id: idSchema.max(40).optional(),
  fileName: createTextSchema({ label: 'The file name', maxLength: 255 }),
  timeZone,
  weightUnit,
  distanceUnit,
  matches: string().matches(/^(\w+:[\w:/-]*(,|$))*$/, '${path} must be key:exerciseId pairs'),
});

export function createImportSizeError() {
  return new AppError('too_large', `A file can be up to ${MAX_IMPORT_MB} MB, also once unpacked.`);
}

/** `matches` maps the `key` of an exercise in a file to an exercise id, or to null for a custom one. */
export function serializeMatches(matches) {
  return Object.entries(matches)
    .map(([key, exerciseId]) => `${key}:${exerciseId ?? ''}`)
    .join(',');
}

export function parseMatches(text = '') {
  const pairs = [...text.matchAll(/(\w+):([^,]*)/g)];
  return Object.fromEntries(pairs.map(([, key, exerciseId]) => [key, exerciseId || null]));
}
