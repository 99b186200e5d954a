export { ConversationDetailsScreen as default } from '../../../../features/chat/conversation/ConversationDetailsScreen';
