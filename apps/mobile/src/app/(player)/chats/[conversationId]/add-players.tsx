export { AddPlayersScreen as default } from '../../../../features/chat/newChat/AddPlayersScreen';
