import { createObjectSchema, createTextSchema, idSchema } from '../validation/fieldSchemas.js';
import { emailSchema } from './account.js';

const CONTEXT_LABELS = { screenName: 'Screen', errorCode: 'Error code', requestId: 'Request ID' };
const SERVER_FAILURE_CODES = ['unreachable', 'timeout', 'server_error', 'mail_failed'];

/** An `errorCode` says enough by itself, so `message` may then be empty. */
export const supportRequestSchema = createObjectSchema({
  email: emailSchema,
  message: createTextSchema({ label: 'Your message', maxLength: 8000 })
    .notRequired()
    .test('content', 'Tell us how we can help.', (message, { parent }) =>
      Boolean(parent.errorCode || message?.trim()),
    ),
  screenName: idSchema.notRequired(),
  errorCode: idSchema.notRequired(),
  requestId: idSchema.notRequired(),
});

/** Returns `{ label, value }` for each of the screen, error code and request id that is set. */
export function listSupportContext(request) {
  return Object.entries(CONTEXT_LABELS)
    .filter(([field]) => request[field])
    .map(([field, label]) => ({ label, value: request[field] }));
}

/** Formats a route name for the athlete: "WeekOverride" becomes "Week override". */
export function formatScreenName(screenName = '') {
  return screenName.replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function getSupportSubject({ errorCode }) {
  return errorCode ? `Kilomile support: ${errorCode}` : 'Kilomile support';
}

// The athlete's message comes last, so that it cannot imitate the lines above it.
export function formatSupportText(request) {
  const contextLines = listSupportContext(request).map(({ label, value }) => `${label}: ${value}`);
  return [...contextLines, '', request.message].join('\n');
}

/** Returns whether `errorCode` suggests that the server cannot deliver a support request either. */
export function isServerFailure(errorCode) {
  return SERVER_FAILURE_CODES.includes(errorCode) || /^http_/.test(errorCode);
}
