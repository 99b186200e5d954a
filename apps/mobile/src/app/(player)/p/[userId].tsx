// The short path of shared profile links and QR codes.
export { ProfileScreen as default } from '../../../features/profiles/ProfileScreen';
