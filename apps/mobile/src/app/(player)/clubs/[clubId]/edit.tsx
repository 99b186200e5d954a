export { EditClubScreen as default } from '../../../../features/clubs/EditClubScreen';
