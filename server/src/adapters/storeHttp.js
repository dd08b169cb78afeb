import { createStoreUnavailableError } from '../billing/purchaseErrors.js';
import { HttpError } from '../http/errors.js';

/** Resolves to `{ status, ok, text }`. */
export async function sendStoreRequest(url, options) {
  try {
    const response = await fetch(url, options);
    return { status: response.status, ok: response.ok, text: await response.text() };
  } catch (error) {
    throw createStoreUnavailableError({ code: error.cause?.code ?? error.name });
  }
}

export function requireSuccess({ status, ok }) {
  if (!ok) throw createStoreUnavailableError({ code: `http_${status}` });
}

/** Returns `parseBody` of the JSON in `response`. A body that it cannot read is a store outage. */
export function parseStoreResponse(response, parseBody) {
  requireSuccess(response);
  try {
    return parseBody(JSON.parse(response.text));
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw createStoreUnavailableError({ code: 'malformed_body' });
  }
}
