export { MatchHistoryScreen as default } from '../../features/matches/MatchHistoryScreen';
