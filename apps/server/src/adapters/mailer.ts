import { createTransport } from 'nodemailer';
import * as v from 'valibot';

const SMTP_TIMEOUT_MS = 15_000;
// Suppresses automatic replies, which would quote the subject and with it the code.
const HEADERS = { 'Auto-Submitted': 'auto-generated' };

const RecipientRejectionSchema = v.object({
  command: v.literal('RCPT TO'),
  responseCode: v.pipe(v.number(), v.minValue(500)),
});

/** The mail server has permanently rejected the address, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers: HEADERS });
      } catch (error) {
        throw createRedactedError(error, to);
      }
    },
  };
}

/** The library's error holds the recipient in its message and in several fields, and errors are logged and stored. */
function createRedactedError(error: unknown, recipient: string): Error {
  const message = String(error).replaceAll(recipient, '<recipient>');
  return v.is(RecipientRejectionSchema, error) ? new RecipientRejectedError(message) : new Error(message);
}
