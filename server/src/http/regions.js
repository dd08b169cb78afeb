const FIRST_REGION = /^[a-z]{2,3}(?:-[a-z]{4})?-([a-z]{2})\b/i;

/** Returns the region of the request's first `accept-language` tag, such as 'US', if it has one. */
export function getRegionCode({ headers }) {
  return FIRST_REGION.exec(headers['accept-language'] ?? '')?.[1].toUpperCase();
}
