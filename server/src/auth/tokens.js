import { createHash, randomBytes } from 'node:crypto';
import { createUnauthorizedError } from '../http/errors.js';
import { deleteToken, findUserByToken, insertToken } from './authRepository.js';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

function hashBearerToken(request) {
  return hashToken((request.headers.authorization ?? '').replace(/^Bearer +/i, ''));
}

export async function issueToken(client, { userId, now }) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertToken(client, { tokenHash: hashToken(token), userId, now });
  return token;
}

export function revokeToken(pool, request) {
  return deleteToken(pool, hashBearerToken(request));
}

export function findRequestUser(pool, request) {
  return findUserByToken(pool, hashBearerToken(request));
}

export async function authenticateRequest(pool, request) {
  request.user = await findRequestUser(pool, request);
  if (!request.user) throw createUnauthorizedError();
}
