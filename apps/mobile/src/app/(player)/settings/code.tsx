export { ProfileCodeScreen as default } from '../../../features/profiles/ProfileCodeScreen';
