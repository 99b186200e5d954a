import { once } from 'node:events';
import { inspect } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer, RecipientRejectedError } from './mailer';

const RECIPIENT = 'mara@example.com';

/** Sends a mail to a server that answers the recipient with `responseCode`. */
async function getSendError(responseCode: number) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  await once(listener, 'listening');

  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'test@example.com');
  return mailer.sendMail({ to: RECIPIENT, subject: 'Code', text: '123456' }).catch((error) => error);
}

test.each([
  [550, RecipientRejectedError],
  [450, Error],
])('a recipient refused with %i is reported as %o', async (responseCode, expectedClass) => {
  expect((await getSendError(responseCode)).constructor).toBe(expectedClass);
});

test("no field of a mail error holds the recipient's address", async () => {
  expect(inspect(await getSendError(450), { depth: null })).not.toContain(RECIPIENT);
});
