import type { Job } from '../../jobs/job';
import { revokeAppleRefreshTokenJob } from '../auth/appleRefreshTokens';

export const accountJobs: Job[] = [revokeAppleRefreshTokenJob];
