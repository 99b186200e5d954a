export { NewVenueScreen as default } from '../../../features/venues/NewVenueScreen';
