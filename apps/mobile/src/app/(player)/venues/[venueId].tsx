export { VenueScreen as default } from '../../../features/venues/VenueScreen';
