import { accountRoutes } from '../features/account/routes';
import { authRoutes } from '../features/auth/routes';
import { billingRoutes } from '../features/billing/routes';
import { blocksRoutes } from '../features/blocks/routes';
import { chatRoutes } from '../features/chat/routes';
import { clubsRoutes } from '../features/clubs/routes';
import { coachesRoutes } from '../features/coaches/routes';
import { devicesRoutes } from '../features/devices/routes';
import { discoverRoutes } from '../features/discover/routes';
import { disputesRoutes } from '../features/disputes/routes';
import { matchesRoutes } from '../features/matches/routes';
import { meRoutes } from '../features/me/routes';
import { notificationsRoutes } from '../features/notifications/routes';
import { playersRoutes } from '../features/players/routes';
import { profilesRoutes } from '../features/profiles/routes';
import { rankingsRoutes } from '../features/rankings/routes';
import { ratingsRoutes } from '../features/ratings/routes';
import { reportsRoutes } from '../features/reports/routes';
import { screensRoutes } from '../features/screens/routes';
import { statisticsRoutes } from '../features/statistics/routes';
import { tablesRoutes } from '../features/tables/routes';
import { venuesRoutes } from '../features/venues/routes';
import { api } from './procedures';

export const apiRouter = api.router({
  account: accountRoutes,
  auth: authRoutes,
  billing: billingRoutes,
  blocks: blocksRoutes,
  chat: chatRoutes,
  clubs: clubsRoutes,
  coaches: coachesRoutes,
  devices: devicesRoutes,
  discover: discoverRoutes,
  disputes: disputesRoutes,
  matches: matchesRoutes,
  me: meRoutes,
  notifications: notificationsRoutes,
  players: playersRoutes,
  profiles: profilesRoutes,
  rankings: rankingsRoutes,
  ratings: ratingsRoutes,
  reports: reportsRoutes,
  screens: screensRoutes,
  statistics: statisticsRoutes,
  tables: tablesRoutes,
  venues: venuesRoutes,
});
