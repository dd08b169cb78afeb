import { AppError } from '@kilomile/domain';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';

/** An AppError with an HTTP status. A plain AppError answers 400. */
export class HttpError extends AppError {
  constructor(statusCode, code, message, { cause, retryAfterSec } = {}) {
    super(code, message, { cause });
    this.statusCode = statusCode;
    this.retryAfterSec = retryAfterSec;
  }
}

export function createUnauthorizedError() {
  return new HttpError(401, 'unauthorized', 'Please sign in again.');
}

export function createAccountDeletedError() {
  return new HttpError(401, 'account_deleted', 'This account has been deleted.');
}

export function createDatabaseUnavailableError() {
  return new HttpError(503, 'database_unavailable', 'Kilomile isn’t available right now.');
}

export function describeError(error) {
  if (error instanceof AppError)
    return { statusCode: error.statusCode ?? 400, code: error.code, message: error.message };
  if (error.statusCode === 413)
    return { statusCode: 413, code: 'too_large', message: 'That is too large to send.' };
  if (error.statusCode < 500)
    return { statusCode: error.statusCode, code: 'bad_request', message: error.message };
  if (isDatabaseUnavailable(error)) return describeError(createDatabaseUnavailableError());
  return { statusCode: 500, code: 'server_error', message: 'Something went wrong on our side.' };
}

// Only these fields are logged: a pg error's `detail` can quote the user's row.
export function logError(log, error, message) {
  log.error({ code: error.code, stack: error.stack, causeCode: error.cause?.code }, message);
}

export function sendError(error, request, reply) {
  const { statusCode, code, message } = describeError(error);
  if (statusCode >= 500) logError(request.log, error, 'request failed');
  if (error.retryAfterSec) reply.header('retry-after', error.retryAfterSec);
  // A stream that fails before its first byte has already set its own type and encoding.
  return reply
    .status(statusCode)
    .type('application/json')
    .removeHeader('content-encoding')
    .header('x-request-id', request.id)
    .send({ error: { code, message }, requestId: request.id });
}

export function rejectUnknownRoute() {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
}
