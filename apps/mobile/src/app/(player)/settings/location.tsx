export { LocationSharingScreen as default } from '../../../features/discover/LocationSharingScreen';
