import { array, number, object, setLocale, string } from 'yup';
import { isCalendarDate } from '../dates/dates.js';
import { METRIC_UNITS } from '../units/units.js';

// yup's default message serialises the rejected value, which may be huge or deeply nested.
setLocale({ mixed: { notType: ({ path, type }) => `${path} must be of type ${type}` } });

// PostgreSQL stores neither NUL characters nor unpaired UTF-16 surrogates.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const TIME_OF_DAY_UTC = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$/;

export function isAbsent(value) {
  return value === undefined || value === null;
}

function isTimestamp(text) {
  return isCalendarDate(text.slice(0, 10)) && TIME_OF_DAY_UTC.test(text.slice(10));
}

// Every schema here is required. Call `.notRequired()` to accept null and undefined.

export const idSchema = string()
  .matches(/^[\w:/-]{1,160}$/, '${path} must be 1 to 160 letters, digits or _ : / -')
  .required();

export const dateSchema = string()
  .test(
    'date',
    '${path} must be a YYYY-MM-DD date',
    (date) => isAbsent(date) || isCalendarDate(date),
  )
  .required();

export const timestampSchema = string()
  .test(
    'timestamp',
    '${path} must be an ISO 8601 UTC time',
    (time) => isAbsent(time) || isTimestamp(time),
  )
  .required();

export function createObjectSchema(fields) {
  return object(fields).noUnknown().default(undefined).required();
}

export function createEnumSchema(values, message) {
  return string().oneOf(values, message).required(message);
}

export function createEnumListSchema(values) {
  return array(createEnumSchema(values)).max(values.length).required();
}

export function createTextSchema({ label, maxLength }) {
  return string()
    .max(maxLength, `${label} can be up to ${maxLength} characters.`)
    .test(
      'storable',
      `${label} has a character that can’t be saved.`,
      (text) => !UNSTORABLE_CHARACTER.test(text ?? ''),
    )
    .required(`${label} can’t be empty.`);
}

/** `message` covers every failure: a missing value, a non-number and one outside `min`–`max`. */
export function createNumberSchema({
  min,
  max,
  message = `\${path} must be a number from ${min} to ${max}`,
}) {
  return number()
    .typeError(message)
    .test('range', message, (value) => isAbsent(value) || (value >= min && value <= max))
    .required(message);
}

export function createIntegerSchema({ min, max, message }) {
  return createNumberSchema({ min, max, message }).integer(message);
}

/**
 * A metric quantity whose range error is written in the units of the validation context
 * (`{ weightUnit, distanceUnit, heightUnit }`) by `formatQuantity`, from `limitText.js`.
 */
export function createQuantitySchema({ label, min, max, formatQuantity }) {
  const numberMessage = `Enter ${label.toLowerCase()} as a number.`;
  return number()
    .typeError(numberMessage)
    .test('range', (value, { options, createError }) => {
      if (isAbsent(value) || (value >= min && value <= max)) return true;
      const units = { ...METRIC_UNITS, ...options.context };
      const minText = formatQuantity(min, units, Math.ceil);
      const maxText = formatQuantity(max, units, Math.floor);
      return createError({ message: `${label} can be ${minText} to ${maxText}.` });
    })
    .required(numberMessage);
}
