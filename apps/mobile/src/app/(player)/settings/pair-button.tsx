export { PairButtonScreen as default } from '../../../features/buttons/pairing/PairButtonScreen';
