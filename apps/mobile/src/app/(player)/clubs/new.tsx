export { NewClubScreen as default } from '../../../features/clubs/NewClubScreen';
