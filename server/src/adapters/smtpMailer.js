import nodemailer from 'nodemailer';
import { HttpError } from '../http/errors.js';

// For the whole exchange. Below the app's 10 s timeout, so that the athlete sees the real cause.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom, timeoutMs = SMTP_TIMEOUT_MS }) {
  const transport = nodemailer.createTransport(smtpUrl);

  return {
    async sendMail({ to, replyTo, subject, text }) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        await transport.sendMail({ from: mailFrom, to, replyTo, subject, text, signal });
      } catch (cause) {
        throw new HttpError(503, 'mail_failed', 'We couldn’t send the email just now.', { cause });
      }
    },
  };
}
