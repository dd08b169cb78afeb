import { createHmac, randomInt } from 'node:crypto';
import { AppError, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@kilomile/domain';
import { publishAccount } from '../account/premium.js';
import { upsertUser } from '../account/userRepository.js';
import { withTransaction } from '../database/transactions.js';
import {
  consumeSignInCode,
  countSignInAttempt,
  deleteExpiredSignInCodes,
  saveSignInCode,
} from './signInCodeRepository.js';
import { issueToken } from './tokens.js';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MIN * 60_000;

// An unkeyed hash of six digits could be reversed by trying all million of them.
export function hashWithSecret(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

function hashCredentials(secret, { email, code }) {
  return {
    emailHash: hashWithSecret(secret, email),
    codeHash: hashWithSecret(secret, `${email} ${code}`),
  };
}

export async function sendSignInCode({ pool, mailer, clock, config }, { email, networkHash }) {
  const now = clock.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);

  await mailer.sendMail({
    to: email,
    subject: `${code} is your Kilomile code`,
    text: [
      `Your Kilomile sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. If you didn't ask for it, ignore this email.`,
    ].join('\n\n'),
  });

  // After the mail, so that a failure to send leaves the delivered code in force.
  const hashes = hashCredentials(config.authSecret, { email, code });
  await saveSignInCode(pool, { ...hashes, networkHash, expiresAt });
  await deleteExpiredSignInCodes(pool, now);
}

/** Creates the account on its first sign-in. Returns `{ token, userId, email }`. */
export async function signInUser(client, { email, networkHash, now }) {
  const user = await upsertUser(client, { email, networkHash, now });
  await publishAccount(client, user.id);
  return { token: await issueToken(client, { userId: user.id, now }), userId: user.id, email };
}

function createExpiredCodeError() {
  return new AppError('code_expired', 'That code no longer works. Ask for a new one.');
}

export async function verifySignInCode({ pool, clock, config }, { email, code, networkHash }) {
  const now = clock.getNow();
  const { emailHash, codeHash } = hashCredentials(config.authSecret, { email, code });

  // Counted outside the transaction, so that a wrong code does not roll its own attempt back.
  const storedCodes = await countSignInAttempt(pool, { emailHash, networkHash, now });
  const validHashes = storedCodes
    .filter((storedCode) => storedCode.attemptCount <= MAX_ATTEMPT_COUNT)
    .map((storedCode) => storedCode.codeHash);
  if (validHashes.length === 0) throw createExpiredCodeError();
  if (!validHashes.includes(codeHash))
    throw new AppError('code_incorrect', 'That code isn’t right. Check the latest email.');

  return withTransaction(pool, async (client) => {
    const isConsumed = await consumeSignInCode(client, { emailHash, codeHash });
    if (!isConsumed) throw createExpiredCodeError();
    return signInUser(client, { email, networkHash, now });
  });
}
