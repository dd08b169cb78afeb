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
} from './authRepository.js';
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

export async function sendSignInCode({ pool, mailer, clock, config }, email) {
  const now = clock.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);

  await deleteExpiredSignInCodes(pool, now);
  await saveSignInCode(pool, { ...hashCredentials(config.authSecret, { email, code }), expiresAt });
  await mailer.sendMail({
    to: email,
    subject: `${code} is your Kilomile code`,
    text: [
      `Your Kilomile sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. If you didn't ask for it, ignore this email.`,
    ].join('\n\n'),
  });
}

/** Creates the account on its first sign-in. Returns `{ token, userId, email }`. */
export async function signInUser(client, { email, now }) {
  const user = await upsertUser(client, { email, now });
  await publishAccount(client, user.id);
  return { token: await issueToken(client, { userId: user.id, now }), userId: user.id, email };
}

export async function verifySignInCode({ pool, clock, config }, { email, code }) {
  const now = clock.getNow();
  const { emailHash, codeHash } = hashCredentials(config.authSecret, { email, code });

  // Counted outside the transaction, so that a wrong code does not roll its own attempt back.
  const attemptCount = await countSignInAttempt(pool, { emailHash, now });
  if (attemptCount === undefined || attemptCount > MAX_ATTEMPT_COUNT) {
    throw new AppError('code_expired', 'That code no longer works. Ask for a new one.');
  }

  return withTransaction(pool, async (client) => {
    const isMatch = await consumeSignInCode(client, { emailHash, codeHash });
    if (!isMatch)
      throw new AppError('code_incorrect', 'That code isn’t right. Check the latest email.');
    return signInUser(client, { email, now });
  });
}
