import type { ServerContext } from '../../context';

export type ChatNotification = {
  kind: 'message' | 'proposal' | 'challenge';
  conversationId: string;
  messageId: string;
  senderId: string;
  recipientIds: string[];
};

export async function notifyOfResult(_context: ServerContext, _result: { matchId: string }): Promise<void> {}

export async function notifyOfChatMessage(_context: ServerContext, _notification: ChatNotification): Promise<void> {}

export async function notifyOfJoinRequest(
  _context: ServerContext,
  _request: { clubId: string; requesterId: string; adminIds: string[] },
): Promise<void> {}
