export { ProposalScreen as default } from '../../../../features/chat/proposals/ProposalScreen';
