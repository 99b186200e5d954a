export { ManageTableScreen as default } from '../../../../../features/tables/ManageTableScreen';
