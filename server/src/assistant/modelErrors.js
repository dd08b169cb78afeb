import { HttpError } from '../http/errors.js';

// `causeCode` reaches the log. A completion's error body does not, because it can quote the prompt.

export function createModelUnavailableError(causeCode) {
  const message = 'The assistant isn’t available right now.';
  return new HttpError(503, 'model_unavailable', message, { cause: { code: causeCode } });
}

export function createModelTimeoutError() {
  return new HttpError(504, 'model_timeout', 'The assistant took too long to answer.');
}

export function createInvalidReplyError(causeCode) {
  const message = 'The assistant’s answer didn’t come through properly.';
  return new HttpError(502, 'model_invalid_reply', message, { cause: { code: causeCode } });
}

export function createNoSpeechError(causeCode) {
  const message = 'We couldn’t make out any words. Try again, or type it.';
  return new HttpError(422, 'no_speech', message, { cause: { code: causeCode } });
}
