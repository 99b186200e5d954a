export { HelpAndLegalScreen as default } from '../../../features/account/HelpAndLegalScreen';
