import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { RecipientRejectedError } from '../../adapters/mailer';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import { sendEmailCodeJob } from './emailCodes';
import { deleteExpiredCredentialsJob } from './jobs';

const server = await setUpTestServer();
const { auth } = server.anonymousApi;

beforeEach(async () => {
  await server.db.deleteFrom('rateLimits').execute();
});

async function requestCode(email = `${randomUUID()}@example.com`) {
  await auth.sendEmailCode({ email });
  const { code } = await server.getLatestMail(email);
  return { provider: 'email', email, code } as const;
}

async function submitWrongCodes(credentials: Awaited<ReturnType<typeof requestCode>>, attemptCount: number) {
  const code = (credentials.code.startsWith('0') ? '1' : '0') + credentials.code.slice(1);
  await Promise.allSettled(Array.from({ length: attemptCount }, () => auth.createSession({ ...credentials, code })));
}

async function createAddressAtHourlyLimit() {
  const email = `${randomUUID()}@example.com`;
  for (let codeIndex = 0; codeIndex < 8; codeIndex += 1) {
    await auth.sendEmailCode({ email });
    server.clock.advanceBy(MINUTE_MS);
  }
  await server.waitForJobs();
  return email;
}

/** Returns the code in the newest mail, which this request may not have caused. */
async function requestBackupCode(email: string) {
  await expect(auth.sendEmailCode({ email })).rejects.toMatchObject({ data: { hasBackupCode: true } });
  const [code] = /\d{5} \d{5} \d{5}/.exec((await server.getLatestMail(email)).text);
  return { provider: 'email', email, code } as const;
}

/** Signs in, and returns the address of the session's account. */
async function getSignedInEmail(credentials) {
  const { token } = await auth.createSession(credentials);
  return (await server.createApi(token).me.get()).email;
}

describe('sign-in', () => {
  test('a mailed code opens a new free account', async () => {
    const { token } = await auth.createSession(await requestCode());

    expect(await server.createApi(token).me.get()).toMatchObject({
      displayName: null,
      rating: 1200,
      tier: 'free',
      remainingMatchCount: 10,
    });
  });

  test('letter case and spaces in the address and the code lead to the same account', async () => {
    const player = await server.createPlayer();
    const { code } = await requestCode(player.email);

    const session = await auth.createSession({
      provider: 'email',
      email: ` ${player.email.toUpperCase()} `,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(session.userId).toBe(player.id);
  });

  test('the response is the same whether or not an account exists', async () => {
    const player = await server.createPlayer();

    expect(await auth.sendEmailCode({ email: player.email })).toEqual(
      await auth.sendEmailCode({ email: 'unknown@example.com' }),
    );
  });

  test('a suspended player cannot sign in', async () => {
    const player = await server.createPlayer();
    await server.db.updateTable('players').set({ suspendedAt: new Date() }).where('id', '=', player.id).execute();

    await expect(auth.createSession(await requestCode(player.email))).rejects.toMatchObject({
      code: 'ACCOUNT_SUSPENDED',
    });
  });
});

describe('the mail', () => {
  test('is in the requested language', async () => {
    await auth.sendEmailCode({ email: 'giulia@example.com', language: 'it' });

    expect((await server.getLatestMail('giulia@example.com')).subject).toContain('Il tuo codice di accesso');
  });

  test("is in the account's language if none is requested", async () => {
    const { email } = await server.createPlayer({ language: 'de' });

    await auth.sendEmailCode({ email });

    expect((await server.getLatestMail(email)).subject).toContain('Dein Anmeldecode');
  });

  test.each([
    ['is retried after a temporary failure', new Error('450 Mailbox busy'), 'rejected'],
    ['is not retried after a permanent rejection', new RecipientRejectedError('550 Unknown user'), 'fulfilled'],
  ])('%s', async (_description, mailError, expectedJobStatus) => {
    const { email } = await requestCode();
    const payload = await server.db
      .selectFrom('emailCodes')
      .select('requestId')
      .where('email', '=', email)
      .executeTakeFirst();
    const mailer = { sendMail: () => Promise.reject(mailError) };

    const [result] = await Promise.allSettled([sendEmailCodeJob.run({ ...server.context, mailer }, payload)]);

    expect(result.status).toBe(expectedJobStatus);
  });
});

describe('a code', () => {
  test('works once, even for concurrent requests', async () => {
    const credentials = await requestCode();

    const results = await Promise.allSettled([auth.createSession(credentials), auth.createSession(credentials)]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires after 10 minutes', async () => {
    const credentials = await requestCode();
    server.clock.advanceBy(10 * MINUTE_MS);

    await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });

  test('still works on the fifth attempt', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 4);

    expect(await getSignedInEmail(credentials)).toBe(credentials.email);
  });

  test('no longer works after five wrong attempts', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 5);

    await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });

  test('is invalidated by a resend', async () => {
    const firstCredentials = await requestCode();
    server.clock.advanceBy(30 * SECOND_MS);
    await requestCode(firstCredentials.email);

    await expect(auth.createSession(firstCredentials)).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });

  test('is deleted with its address once it has expired', async () => {
    const { email } = await requestCode();
    server.clock.advanceBy(10 * MINUTE_MS);

    await deleteExpiredCredentialsJob.run(server.context);

    expect(await server.db.selectFrom('emailCodes').selectAll().where('email', '=', email).execute()).toEqual([]);
  });
});

describe('the backup code of an address at its limit', () => {
  test('signs its owner in', async () => {
    const credentials = await requestBackupCode(await createAddressAtHourlyLimit());

    expect(await getSignedInEmail(credentials)).toBe(credentials.email);
  });

  test('is not mailed again for a further request', async () => {
    const credentials = await requestBackupCode(await createAddressAtHourlyLimit());
    server.clock.advanceBy(HOUR_MS);

    expect(await requestBackupCode(credentials.email)).toEqual(credentials);
  });

  test('still works after wrong attempts', async () => {
    const credentials = await requestBackupCode(await createAddressAtHourlyLimit());
    await submitWrongCodes(credentials, 6);

    expect(await getSignedInEmail(credentials)).toBe(credentials.email);
  });

  test('still works after a later standard code', async () => {
    const credentials = await requestBackupCode(await createAddressAtHourlyLimit());
    await server.db.deleteFrom('rateLimits').execute();
    await requestCode(credentials.email);

    expect(await getSignedInEmail(credentials)).toBe(credentials.email);
  });

  test('works once', async () => {
    const credentials = await requestBackupCode(await createAddressAtHourlyLimit());
    await auth.createSession(credentials);

    await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });

  test('expires after 6 hours', async () => {
    const credentials = await requestBackupCode(await createAddressAtHourlyLimit());
    server.clock.advanceBy(6 * HOUR_MS);

    await expect(auth.createSession(credentials)).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });

  test('is replaced once it has expired', async () => {
    const { email } = await requestBackupCode(await createAddressAtHourlyLimit());
    server.clock.advanceBy(6 * HOUR_MS);

    expect(await getSignedInEmail(await requestBackupCode(email))).toBe(email);
  });
});

describe('rate limits', () => {
  test('a resend within 30 seconds is refused with the time to wait', async () => {
    const { email } = await requestCode();
    server.clock.advanceBy(10 * SECOND_MS);

    await expect(auth.sendEmailCode({ email })).rejects.toMatchObject({ status: 429, data: { retryAfterSeconds: 20 } });
  });

  test('one address gets at most 8 codes an hour', async () => {
    const email = await createAddressAtHourlyLimit();

    await expect(auth.sendEmailCode({ email })).rejects.toMatchObject({ status: 429 });
  });

  test('one IP address gets 200 codes an hour', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 201 }, (_value, index) => auth.sendEmailCode({ email: `member-${index}@example.com` })),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([{ reason: { status: 429 } }]);
  });
});
