import type { ScheduledJob } from '../../jobs/job';
import { revokeAppleRefreshTokenJob } from './appleRefreshTokens';
import { sendEmailCodeJob } from './emailCodes';

export const deleteExpiredCredentialsJob: ScheduledJob = {
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.getNow();
    await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('usedIdentityTokens').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('rateLimits').where('expire', '<=', String(now.getTime())).execute();
  },
};

export const authJobs = [sendEmailCodeJob, revokeAppleRefreshTokenJob, deleteExpiredCredentialsJob];
