export { BlockedPlayersScreen as default } from '../../../features/safety/BlockedPlayersScreen';
