import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // SMTP responses quote the recipient, and job errors are logged and stored.
        if (error instanceof Error) error.stack = error.message = error.message.replaceAll(to, '<recipient>');
        throw error;
      }
    },
  };
}
