import { RecipientRejectedError, type Mail } from '../adapters/mailer';
import type { ServerContext } from '../context';

/** Throws only if a retry of the job can succeed. */
export async function sendMailFromJob({ mailer, logger }: ServerContext, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    if (!(error instanceof RecipientRejectedError)) throw error;
    logger.warn({ err: error }, 'Mail server rejected the recipient');
  }
}
