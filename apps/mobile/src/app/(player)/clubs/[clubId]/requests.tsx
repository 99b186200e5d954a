export { JoinRequestsScreen as default } from '../../../../features/clubs/JoinRequestsScreen';
