export { ManageTablesScreen as default } from '../../../../../features/tables/ManageTablesScreen';
