import { toNestErrors } from '@hookform/resolvers';
import { ValidationError } from 'yup';

function getFirstErrorsByPath({ inner }) {
  const errorsByPath = {};
  for (const { path, type, message } of inner) errorsByPath[path] ??= { type, message };
  return errorsByPath;
}

/**
 * Returns the `resolver` of a form with a yup `schema`. Metro resolves `@hookform/resolvers/yup` to
 * its CommonJS build, which would put a second copy of react-hook-form into the bundle.
 */
export function createResolver(schema) {
  return async function resolveValues(values, context, options) {
    try {
      return { values: await schema.validate(values, { abortEarly: false, context }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { values: {}, errors: toNestErrors(getFirstErrorsByPath(error), options) };
    }
  };
}
