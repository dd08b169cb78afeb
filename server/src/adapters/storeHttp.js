import { createStoreUnavailableError } from '../billing/purchaseErrors.js';

/** Resolves to `{ status, body }`, with the JSON `body` only for a 2xx status. */
export async function sendStoreRequest(url, options) {
  try {
    const response = await fetch(url, options);
    const text = await response.text();
    return { status: response.status, body: response.ok ? JSON.parse(text || '{}') : null };
  } catch (error) {
    throw createStoreUnavailableError({ code: error.cause?.code ?? error.name });
  }
}

export function requireBody({ status, body }) {
  if (!body) throw createStoreUnavailableError({ code: `http_${status}` });
  return body;
}
