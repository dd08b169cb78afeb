import { buildStoreEnvironment } from '../server/storeServer.js';

/** A complete production environment whose model and store services are all at `serviceUrl`. */
export function buildEnvironment({ serviceUrl = 'http://services.invalid', ...overrides } = {}) {
  return {
    DATABASE_URL: 'postgres://database.invalid/kilomile',
    AUTH_SECRET: 'a-test-secret-of-thirty-two-characters',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Kilomile <hello@kilomile.example>',
    SUPPORT_EMAIL: 'support@kilomile.example',
    TRUSTED_PROXIES: 'loopback',
    MODEL_URL: serviceUrl,
    MODEL_CHAT: 'chat-model',
    MODEL_VISION: 'vision-model',
    TRANSCRIPTION_URL: serviceUrl,
    TRANSCRIPTION_MODEL: 'speech-model',
    ...buildStoreEnvironment(serviceUrl),
    ...overrides,
  };
}
