import { ValidationError } from 'yup';
import { AppError } from './AppError.js';

/**
 * Returns `value` if it matches `schema` without coercion; otherwise throws `invalid_input`, with
 * limits in `units` or else metric.
 */
export function validateInput(schema, value, units) {
  try {
    return schema.validateSync(value, { strict: true, context: units });
  } catch (error) {
    if (ValidationError.isError(error)) throw new AppError('invalid_input', error.message);
    throw error;
  }
}
