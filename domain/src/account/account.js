import { string } from 'yup';
import { createObjectSchema } from '../validation/fieldSchemas.js';

export const ACCOUNT_ID = 'account';
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_INPUT_LENGTH = 32;
const EMAIL_MESSAGE = 'Enter an email address, like you@example.com.';
const CODE_MESSAGE = 'Enter the six digits from the email.';
const normalizedEmailSchema = string()
  .email()
  .matches(/\.[^.@]+$/)
  .required();

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function normalizeSignInCode(text) {
  return text.replace(/\D/g, '');
}

function isEmail(text) {
  return text.length <= MAX_EMAIL_LENGTH && normalizedEmailSchema.isValidSync(normalizeEmail(text));
}

export const emailSchema = string()
  .test('email', EMAIL_MESSAGE, (text) => !text || isEmail(text))
  .required(EMAIL_MESSAGE);

export const codeRequestSchema = createObjectSchema({ email: emailSchema });

export const codeVerificationSchema = createObjectSchema({
  email: emailSchema,
  code: string()
    .max(MAX_CODE_INPUT_LENGTH, CODE_MESSAGE)
    .test(
      'code',
      CODE_MESSAGE,
      (text) => normalizeSignInCode(text ?? '').length === SIGN_IN_CODE_LENGTH,
    )
    .required(CODE_MESSAGE),
});

/** `account` has `isPremium` and `premiumExpiresAt`; `now` is a Date. */
export function hasPremium(account, now) {
  return account.isPremium && new Date(account.premiumExpiresAt) > now;
}

/** Returns 'premium', 'lapsed' or 'free'. */
export function getPremiumState(account, now) {
  if (hasPremium(account, now)) return 'premium';
  return account.premiumExpiresAt === null ? 'free' : 'lapsed';
}
