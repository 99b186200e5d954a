export { CoachProfileScreen as default } from '../../../features/coaches/CoachProfileScreen';
