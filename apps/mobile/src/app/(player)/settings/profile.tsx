export { EditProfileScreen as default } from '../../../features/me/EditProfileScreen';
