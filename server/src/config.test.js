import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEnvironment } from '@kilomile/test/factories/environments.js';
import { readConfig } from './config.js';

test('names every required variable of an empty environment', () => {
  const expectedNames = [
    'DATABASE_URL',
    'AUTH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'TRUSTED_PROXIES',
    'MODEL_URL',
    'MODEL_CHAT',
    'MODEL_VISION',
    'TRANSCRIPTION_URL',
    'TRANSCRIPTION_MODEL',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_PRIVATE_KEY',
    'PLAY_STORE_CLIENT_EMAIL',
    'PLAY_STORE_PRIVATE_KEY',
  ];

  assert.throws(() => readConfig({}), new RegExp(expectedNames.join(' is missing; ')));
});

const INVALID_CASES = [
  ['MODEL_REASONING_EFFORT', 'off', /MODEL_REASONING_EFFORT must be one of/],
  ['DATABASE_URL', '', /DATABASE_URL is missing/],
  ['AUTH_SECRET', 'short', /AUTH_SECRET must have at least 32 characters/],
  ['PORT', 'eighty', /PORT must be a number/],
  ['MODEL_URL', 'models.invalid', /MODEL_URL must start with http/],
  ['TRUSTED_PROXIES', 'true', /TRUSTED_PROXIES must be a comma-separated list/],
  ['APP_STORE_PRIVATE_KEY', 'AuthKey.p8', /APP_STORE_PRIVATE_KEY must be an EC private key/],
];

for (const [name, value, expectedMessage] of INVALID_CASES) {
  test(`rejects ${name}="${value}"`, () => {
    assert.throws(() => readConfig(buildEnvironment({ [name]: value })), expectedMessage);
  });
}

test('reads a list of trusted proxies', () => {
  const config = readConfig(buildEnvironment({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,fd00::/8' }));

  assert.equal(config.trustProxy, 'loopback, 10.0.0.0/8,fd00::/8');
});

test('reads a private key written on one line', () => {
  const pem = buildEnvironment().PLAY_STORE_PRIVATE_KEY.replaceAll('\n', '\\n');

  const config = readConfig(buildEnvironment({ PLAY_STORE_PRIVATE_KEY: pem }));

  assert.equal(config.stores.playStore.privateKey.asymmetricKeyType, 'rsa');
});

test('allows one store to be left out', () => {
  const entries = Object.entries(buildEnvironment()).filter(
    ([name]) => !name.startsWith('PLAY_STORE_'),
  );

  assert.equal(readConfig(Object.fromEntries(entries)).stores.playStore, null);
});
