import { playerProcedure } from '../../http/procedures';
import { requireConversationAccess } from './access';
import { answerProposal } from './answerProposal';
import { listConversations } from './conversationList';
import { getConversation } from './conversationQueries';
import { leaveConversation } from './leaveConversation';
import { listMessages, selectMessage } from './messageQueries';
import { openConversation } from './openConversation';
import { sendMessage } from './sendMessage';
import { getTotalUnreadCount, markMessagesRead } from './unreadMessages';
import { listUpcomingProposals } from './upcomingProposals';

const { chat } = playerProcedure;

export const chatRoutes = {
  openConversation: chat.openConversation.handler(({ context, input }) =>
    openConversation(context.server, context.userId, input),
  ),
  listConversations: chat.listConversations.handler(({ context, input }) =>
    listConversations(context.server.db, context.userId, input.cursor),
  ),
  getConversation: chat.getConversation.handler(({ context, input }) =>
    getConversation(context.server.db, input.conversationId, context.userId),
  ),
  leaveConversation: chat.leaveConversation.handler(async ({ context, input }) => {
    await leaveConversation(context.server, { conversationId: input.conversationId, userId: context.userId });
    return {};
  }),
  markRead: chat.markRead.handler(async ({ context, input }) => {
    await markMessagesRead(context.server, context.userId, input);
    return {};
  }),
  listMessages: chat.listMessages.handler(({ context, input }) => listMessages(context.server, context.userId, input)),
  getMessage: chat.getMessage.handler(async ({ context: { server, userId }, input }) => {
    await requireConversationAccess(server.db, input.conversationId, userId);
    return selectMessage(server, userId, input);
  }),
  sendMessage: chat.sendMessage.handler(({ context, input }) => sendMessage(context.server, context.userId, input)),
  answerProposal: chat.answerProposal.handler(({ context, input }) =>
    answerProposal(context.server, context.userId, input),
  ),
  getUnreadCount: chat.getUnreadCount.handler(({ context }) => getTotalUnreadCount(context.server.db, context.userId)),
  listUpcomingProposals: chat.listUpcomingProposals.handler(async ({ context }) => ({
    proposals: await listUpcomingProposals(context.server, context.userId),
  })),
};
