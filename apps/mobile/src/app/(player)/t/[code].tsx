export { TableLinkScreen as default } from '../../../features/tables/TableLinkScreen';
