import { createHash, randomBytes } from 'node:crypto';
import { createAccountDeletedError, createUnauthorizedError } from '../http/errors.js';
import {
  deleteToken,
  expireOtherTokens,
  extendToken,
  findUserByToken,
  insertToken,
  isDeletedAccountToken,
} from './tokenRepository.js';

const TOKEN_BYTE_COUNT = 32;
const DAY_MS = 24 * 3_600_000;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;

function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

function hashBearerToken(request) {
  return hashToken((request.headers.authorization ?? '').replace(/^Bearer +/i, ''));
}

function calculateExpiry(now) {
  return new Date(now.getTime() + IDLE_TIMEOUT_MS);
}

export async function issueToken(client, { userId, now }) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = calculateExpiry(now);
  await insertToken(client, { tokenHash: hashToken(token), userId, now, expiresAt });
  return token;
}

export function revokeToken(pool, request) {
  return deleteToken(pool, hashBearerToken(request));
}

/** Returns how many tokens it revoked. */
export function revokeOtherTokens({ pool, clock }, request) {
  const tokenHash = hashBearerToken(request);
  return expireOtherTokens(pool, { tokenHash, userId: request.user.id, now: clock.getNow() });
}

export function findRequestUser({ pool, clock }, request) {
  return findUserByToken(pool, { tokenHash: hashBearerToken(request), now: clock.getNow() });
}

export async function authenticateRequest({ pool, clock }, request) {
  const tokenHash = hashBearerToken(request);
  const now = clock.getNow();
  request.user = await findUserByToken(pool, { tokenHash, now });
  if (!request.user) {
    const isDeleted = await isDeletedAccountToken(pool, tokenHash);
    throw isDeleted ? createAccountDeletedError() : createUnauthorizedError();
  }

  // At most once a day, so that other requests authenticate without a write.
  const expiresAt = calculateExpiry(now);
  if (expiresAt - new Date(request.user.tokenExpiresAt) >= DAY_MS)
    await extendToken(pool, { tokenHash, now, expiresAt });
}
