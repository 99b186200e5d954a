import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../src/adapters/mailer';

type MailInbox = { smtpUrl: string; stop: () => Promise<void> };

/** Starts an SMTP server on loopback, so that development and tests use the production mailer. */
export async function startMailInbox(onMail: (mail: Mail) => void): Promise<MailInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const address = listener.address();
  if (address === null || typeof address === 'string') throw new Error('The SMTP server has no TCP address');
  return {
    smtpUrl: `smtp://127.0.0.1:${address.port}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
