export { HallViewScreen as default } from '../../../../features/tables/HallViewScreen';
