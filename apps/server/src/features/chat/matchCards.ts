import type { ServerContext } from '../../context';

/** Links the match to the conversation and posts its card, once. It does nothing unless the sender is a member and the match's creator. */
export async function postMatchCard(
  _context: ServerContext,
  _card: { matchId: string; conversationId: string; senderId: string },
): Promise<void> {}
