import { createPrivateKey } from 'node:crypto';
import { ValidationError, boolean, number, object, string } from 'yup';
import { DEFAULT_ACCOUNT_REQUESTS_PER_SEC } from './http/accountLimits.js';

const MISSING = '${path} is missing';
const requiredTextSchema = string().required(MISSING);
const integerSchema = number().typeError('${path} must be a number').integer();
const urlSchema = string()
  .transform((url) => url.replace(/\/+$/, ''))
  .matches(/^https?:\/\//, '${path} must start with http:// or https://')
  .required(MISSING);

// Many hosts keep a variable on one line, with each line break written as \n.
function parsePrivateKey(pem) {
  return createPrivateKey(pem.replaceAll('\\n', '\n'));
}

function isPrivateKey(pem, keyType) {
  try {
    return parsePrivateKey(pem).asymmetricKeyType === keyType;
  } catch {
    return false;
  }
}

function createPrivateKeySchema(keyType) {
  return requiredTextSchema.test(
    'privateKey',
    `\${path} must be an ${keyType.toUpperCase()} private key in PEM format`,
    (pem) => pem === undefined || isPrivateKey(pem, keyType),
  );
}

const SERVER_VARIABLES = {
  DATABASE_URL: requiredTextSchema,
  AUTH_SECRET: requiredTextSchema.min(32, '${path} must have at least ${min} characters'),
  SMTP_URL: requiredTextSchema.matches(
    /^smtps?:\/\//,
    '${path} must start with smtp:// or smtps://',
  ),
  MAIL_FROM: requiredTextSchema,
  SUPPORT_EMAIL: requiredTextSchema.email(),
  TRUSTED_PROXIES: requiredTextSchema.matches(
    /^(\s*(loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]*(\/\d+)?)\s*(,|$))+$/i,
    '${path} must be a comma-separated list of IP addresses or CIDR ranges',
  ),
  HOST: string().default('0.0.0.0'),
  PORT: integerSchema.min(0).max(65535).default(3000),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ACCOUNT_REQUESTS_PER_SEC: integerSchema.min(1).default(DEFAULT_ACCOUNT_REQUESTS_PER_SEC),
  APP_ID: string().default('com.kilomile.app'),
  ACCEPT_TEST_PURCHASES: boolean().typeError('${path} must be true or false').default(true),
};

const MODEL_VARIABLES = {
  MODEL_URL: urlSchema,
  MODEL_API_KEY: string(),
  MODEL_CHAT: requiredTextSchema,
  MODEL_VISION: requiredTextSchema,
  MODEL_REASONING_EFFORT: string().oneOf(['none', 'minimal', 'low', 'medium', 'high']),
  TRANSCRIPTION_URL: urlSchema,
  TRANSCRIPTION_MODEL: requiredTextSchema,
};

const APP_STORE_VARIABLES = {
  APP_STORE_ISSUER_ID: requiredTextSchema,
  APP_STORE_KEY_ID: requiredTextSchema,
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APP_STORE_URL: urlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: urlSchema.default('https://api.storekit-sandbox.apple.com'),
};

const PLAY_STORE_VARIABLES = {
  PLAY_STORE_CLIENT_EMAIL: requiredTextSchema,
  PLAY_STORE_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  PLAY_STORE_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
  PLAY_STORE_TOKEN_URL: urlSchema.default('https://oauth2.googleapis.com/token'),
};

export class ConfigError extends Error {}

/** An empty variable counts as unset. */
function parseEnvironment(environment, schemasByName) {
  const entries = Object.keys(schemasByName).map((name) => [name, environment[name] || undefined]);
  try {
    return object(schemasByName).validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ConfigError(
      `Invalid configuration: ${error.errors.join('; ')}. See docs/configuration.md.`,
    );
  }
}

function hasAnyVariable(environment, schemasByName) {
  return Object.keys(schemasByName).some((name) => environment[name]);
}

function selectAppStoreConfig(variables) {
  return {
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: parsePrivateKey(variables.APP_STORE_PRIVATE_KEY),
    url: variables.APP_STORE_URL,
    sandboxUrl: variables.APP_STORE_SANDBOX_URL,
  };
}

function selectPlayStoreConfig(variables) {
  return {
    clientEmail: variables.PLAY_STORE_CLIENT_EMAIL,
    privateKey: parsePrivateKey(variables.PLAY_STORE_PRIVATE_KEY),
    url: variables.PLAY_STORE_URL,
    tokenUrl: variables.PLAY_STORE_TOKEN_URL,
  };
}

/** Returns the argument of `createModelClient`. Throws a ConfigError like `readConfig`. */
export function readModelConfig(environment) {
  const variables = parseEnvironment(environment, MODEL_VARIABLES);
  return {
    url: variables.MODEL_URL,
    apiKey: variables.MODEL_API_KEY,
    chatModel: variables.MODEL_CHAT,
    visionModel: variables.MODEL_VISION,
    reasoningEffort: variables.MODEL_REASONING_EFFORT,
    transcriptionUrl: variables.TRANSCRIPTION_URL,
    transcriptionModel: variables.TRANSCRIPTION_MODEL,
  };
}

/** Throws a ConfigError that names every missing or invalid variable of `environment`. */
export function readConfig(environment) {
  // Either store may be left out, but not both.
  const hasAppStore = hasAnyVariable(environment, APP_STORE_VARIABLES);
  const hasPlayStore = hasAnyVariable(environment, PLAY_STORE_VARIABLES);
  const variables = parseEnvironment(environment, {
    ...SERVER_VARIABLES,
    ...MODEL_VARIABLES,
    ...((hasAppStore || !hasPlayStore) && APP_STORE_VARIABLES),
    ...((hasPlayStore || !hasAppStore) && PLAY_STORE_VARIABLES),
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUSTED_PROXIES,
    accountRequestsPerSec: variables.ACCOUNT_REQUESTS_PER_SEC,
    model: readModelConfig(environment),
    stores: {
      appId: variables.APP_ID,
      acceptsTestPurchases: variables.ACCEPT_TEST_PURCHASES,
      appStore: hasAppStore ? selectAppStoreConfig(variables) : null,
      playStore: hasPlayStore ? selectPlayStoreConfig(variables) : null,
    },
  };
}
