export { FindClubScreen as default } from '../../../features/clubs/FindClubScreen';
