import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port. `messages` holds what it received, parsed.
 * `delayMs` precedes its answers to the sender and to the recipient.
 */
export async function startSmtpServer({ delayMs = 0 } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (address, session, callback) => setTimeout(callback, delayMs),
    onRcptTo: (address, session, callback) => setTimeout(callback, delayMs),

    onAuth({ username, password }, session, callback) {
      if (password === 'smtp-password') callback(null, { user: username });
      else callback(new Error('password is incorrect'));
    },

    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://kilomile:smtp-password@127.0.0.1:${listener.address().port}`,
    messages,
    closeServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
