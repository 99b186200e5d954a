export { MembersScreen as default } from '../../../../features/clubs/MembersScreen';
