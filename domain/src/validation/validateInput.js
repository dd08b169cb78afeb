import { ValidationError } from 'yup';
import { AppError } from './AppError.js';

/** Returns `value` if it matches `schema` without coercion; otherwise throws `invalid_input`. */
export function validateInput(schema, value) {
  try {
    return schema.validateSync(value, { strict: true });
  } catch (error) {
    if (ValidationError.isError(error)) throw new AppError('invalid_input', error.message);
    throw error;
  }
}
