export { ScanTableScreen as default } from '../../features/tables/ScanTableScreen';
