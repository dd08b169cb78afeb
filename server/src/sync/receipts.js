import { createHmac, timingSafeEqual } from 'node:crypto';

// A receipt proves that the server once held a page of records. They can therefore be stored again
// as they are, whatever their type, and also if no operation may write them.

function calculateSignature(secret, { userId, issuedAt, recordsJson }) {
  return createHmac('sha256', secret)
    .update(`receipt ${userId} ${issuedAt} ${recordsJson}`)
    .digest('hex');
}

export function createReceipt(secret, { userId, issuedAt, changedRecords }) {
  const recordsJson = JSON.stringify(changedRecords);
  return { issuedAt, signature: calculateSignature(secret, { userId, issuedAt, recordsJson }) };
}

/** `signature` must have 64 hexadecimal digits. */
export function isReceiptValid(secret, { signature, ...content }) {
  return timingSafeEqual(Buffer.from(signature), Buffer.from(calculateSignature(secret, content)));
}
