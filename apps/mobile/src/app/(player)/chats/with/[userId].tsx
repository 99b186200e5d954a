export { OpenChatScreen as default } from '../../../../features/chat/newChat/OpenChatScreen';
