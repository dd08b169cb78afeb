import nodemailer from 'nodemailer';
import { HttpError } from '../http/errors.js';

// Below the app's 10 s request timeout, so that the athlete sees the real cause.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, replyTo, subject, text }) {
      try {
        await transport.sendMail({ from: mailFrom, to, replyTo, subject, text });
      } catch (cause) {
        throw new HttpError(503, 'mail_failed', 'We couldn’t send the email just now.', { cause });
      }
    },
  };
}
