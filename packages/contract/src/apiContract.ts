import { accountContract } from './account';
import { authContract } from './auth';
import { billingContract } from './billing';
import { blocksContract } from './blocks';
import { chatContract } from './chat';
import { clubsContract } from './clubs';
import { coachesContract } from './coaches';
import { devicesContract } from './devices';
import { discoverContract } from './discover';
import { disputesContract } from './disputes';
import { matchesContract } from './matches';
import { meContract } from './me';
import { notificationsContract } from './notifications';
import { playersContract } from './players';
import { profilesContract } from './profiles';
import { rankingsContract } from './rankings';
import { ratingsContract } from './ratings';
import { reportsContract } from './reports';
import { screensContract } from './screens';
import { statisticsContract } from './statistics';
import { tablesContract } from './tables';
import { venuesContract } from './venues';

export const apiContract = {
  account: accountContract,
  auth: authContract,
  billing: billingContract,
  blocks: blocksContract,
  chat: chatContract,
  clubs: clubsContract,
  coaches: coachesContract,
  devices: devicesContract,
  discover: discoverContract,
  disputes: disputesContract,
  matches: matchesContract,
  me: meContract,
  notifications: notificationsContract,
  players: playersContract,
  profiles: profilesContract,
  rankings: rankingsContract,
  ratings: ratingsContract,
  reports: reportsContract,
  screens: screensContract,
  statistics: statisticsContract,
  tables: tablesContract,
  venues: venuesContract,
};
