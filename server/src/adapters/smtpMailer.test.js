import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startSmtpServer } from '@kilomile/test/server/smtpServer.js';
import { createSmtpMailer } from './smtpMailer.js';

const smtpServer = await startSmtpServer();
after(smtpServer.closeServer);

async function deliverMail({ smtpUrl = smtpServer.url, timeoutMs, ...overrides }) {
  const mailFrom = 'Kilomile <hello@kilomile.example>';
  const mailer = createSmtpMailer({ smtpUrl, mailFrom, timeoutMs });
  await mailer.sendMail({
    to: 'support@kilomile.example',
    subject: 'Hi',
    text: 'Hi',
    ...overrides,
  });
  return smtpServer.messages.at(-1);
}

test('sets Reply-To', async () => {
  const message = await deliverMail({ replyTo: 'sam@example.com' });

  assert.equal(message.replyTo.text, 'sam@example.com');
});

test('delivers line breaks, a lone dot, accents and HTML unchanged, as plain text', async () => {
  const text = 'Jalapeño\n.\n<b>bold</b>\n';

  const message = await deliverMail({ text });

  assert.deepEqual({ text: message.text, html: message.html }, { text, html: false });
});

test('adds no recipient for a Bcc line in the text', async () => {
  const message = await deliverMail({ text: 'Bcc: eve@example.com\r\n\r\nHi' });

  assert.deepEqual(message.recipients, ['support@kilomile.example']);
});

test('rejects with mail_failed when the server refuses the login', async () => {
  const smtpUrl = smtpServer.url.replace('smtp-password', 'wrong-password');

  await assert.rejects(deliverMail({ smtpUrl }), { code: 'mail_failed', statusCode: 503 });
});

test('rejects with mail_failed when the steps together exceed the timeout', async (context) => {
  const slowServer = await startSmtpServer({ delayMs: 200 });
  context.after(slowServer.closeServer);

  const delivery = deliverMail({ smtpUrl: slowServer.url, timeoutMs: 350 });

  await assert.rejects(delivery, { code: 'mail_failed' });
});
