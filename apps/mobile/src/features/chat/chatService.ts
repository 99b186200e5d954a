import type { UserContext } from '../../runtime/userRuntime';

export type ChatService = { stop: () => void };

export function startChatService(_context: UserContext): ChatService {
  return { stop: () => undefined };
}
