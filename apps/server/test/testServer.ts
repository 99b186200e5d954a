import { randomUUID } from 'node:crypto';
import { setTimeout as waitForMs } from 'node:timers/promises';
import { createApiClient, type ApiClient } from '@table-tennis/client';
import type { ProfileInput, Tier } from '@table-tennis/contract';
import { sql } from 'kysely';
import { allowPreviewOrigin } from '../dev/allowPreviewOrigin';
import { createDevAdapters } from '../dev/fakes/createDevAdapters';
import { startMailInbox } from '../dev/fakes/mailInbox';
import type { Mail } from '../src/adapters/mailer';
import type { ServerAdapters } from '../src/adapters/serverAdapters';
import { readServerConfig, type Environment } from '../src/config';
import { findOrCreateUserByEmail } from '../src/features/auth/emailSignIn';
import { createSession } from '../src/features/auth/sessions';
import { saveProfile } from '../src/features/me/profile';
import { allJobs } from '../src/jobs/jobList';
import { startServer } from '../src/server';

const JOB_POLL_INTERVAL_MS = 10;

export type PlayerOptions = Partial<
  ProfileInput & { email: string; tier: Tier; rating: number; ratedMatchCount: number }
>;
export type TestPlayer = { id: string; email: string; displayName: string; token: string; api: ApiClient };
export type TestServerOptions = { environment?: Environment; adapters?: Partial<ServerAdapters> };
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export const DEFAULT_PROFILE: ProfileInput = {
  displayName: 'Test Player',
  level: 'club',
  countryCode: 'DE',
  regionCode: 'DE-BY',
  language: 'en',
  timeZone: 'Europe/Berlin',
};

/** Starts the real server on a free loopback port, with a real SMTP inbox and the dev fakes. */
export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}, jobs = allJobs) {
  const mails: Mail[] = [];
  const inbox = await startMailInbox((mail) => mails.push(mail));
  const config = readServerConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '8',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'test@example.com',
    JWT_SECRET: 'a-secret-that-is-used-only-in-tests',
    PUBLIC_URL: 'https://tt.example.com',
    PORT: '0',
    REQUESTS_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...options.environment,
  });
  const fakes = createDevAdapters(config, () => undefined);
  const adapters = { ...fakes, ...options.adapters };
  const { url, context, stop } = await startServer(config, adapters, allowPreviewOrigin, jobs);
  const { db } = context;

  function createApi(token: string | null) {
    return createApiClient({ baseUrl: url, getToken: () => token });
  }

  async function createPlayer(playerOptions: PlayerOptions = {}): Promise<TestPlayer> {
    const {
      email = `${randomUUID()}@example.com`,
      tier = 'free',
      rating = 1200,
      ratedMatchCount = 0,
      ...profileFields
    } = playerOptions;
    const profile = { ...DEFAULT_PROFILE, ...profileFields };
    const id = await findOrCreateUserByEmail(context, email, profile.language);
    await saveProfile(context, id, profile);
    await db.updateTable('users').set({ tier }).where('id', '=', id).execute();
    await db.updateTable('players').set({ rating, ratedMatchCount }).where('id', '=', id).execute();
    const { token } = await createSession(context, id);
    return { id, email, displayName: profile.displayName, token, api: createApi(token) };
  }

  /** Resolves when no job is running or due. */
  async function waitForJobs() {
    const dueJobs = sql`SELECT 1 FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`;
    while ((await dueJobs.execute(db)).rows.length > 0) await waitForMs(JOB_POLL_INTERVAL_MS);
  }

  async function getLatestMail(email: string) {
    await waitForJobs();
    const mail = mails.findLast(({ to }) => to === email);
    if (mail === undefined) throw new Error(`No mail was sent to ${email}`);
    return { ...mail, code: /\d{6}/.exec(mail.text)?.[0] ?? '' };
  }

  let stopPromise: Promise<void> | undefined;

  /** Idempotent. */
  function stopTestServer() {
    return (stopPromise ??= stop().then(inbox.stop));
  }

  return {
    url,
    context,
    db,
    fakes,
    anonymousApi: createApi(null),
    createApi,
    createPlayer,
    waitForJobs,
    getLatestMail,
    stop: stopTestServer,
  };
}
