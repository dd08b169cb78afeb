import { ValidationError, number, object, string } from 'yup';

const MISSING = '${path} is missing';

const environmentSchema = object({
  DATABASE_URL: string().required(MISSING),
  AUTH_SECRET: string().min(32, '${path} must have at least ${min} characters').required(MISSING),
  SMTP_URL: string()
    .matches(/^smtps?:\/\//, '${path} must start with smtp:// or smtps://')
    .required(MISSING),
  MAIL_FROM: string().required(MISSING),
  HOST: string().default('0.0.0.0'),
  PORT: number().typeError('${path} must be a number').integer().min(0).max(65535).default(3000),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const httpUrlSchema = string().matches(
  /^https?:\/\//,
  '${path} must start with http:// or https://',
);

const modelSchema = object({
  MODEL_URL: httpUrlSchema.required(MISSING),
  MODEL_API_KEY: string(),
  MODEL_CHAT: string().required(MISSING),
  MODEL_VISION: string().required(MISSING),
  TRANSCRIPTION_URL: httpUrlSchema.required(MISSING),
  TRANSCRIPTION_MODEL: string().required(MISSING),
});

export class ConfigError extends Error {}

function parseEnvironment(schema, environment) {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ConfigError(`Invalid configuration: ${error.errors.join('; ')}.`);
  }
}

/** Returns the argument of `createModelClient`. Throws a ConfigError like `readConfig`. */
export function readModelConfig(environment) {
  const variables = parseEnvironment(modelSchema, environment);
  return {
    url: variables.MODEL_URL,
    apiKey: variables.MODEL_API_KEY,
    chatModel: variables.MODEL_CHAT,
    visionModel: variables.MODEL_VISION,
    transcriptionUrl: variables.TRANSCRIPTION_URL,
    transcriptionModel: variables.TRANSCRIPTION_MODEL,
  };
}

/** Throws a ConfigError that names every missing or invalid variable of `environment`. */
export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
  };
}
