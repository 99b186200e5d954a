import type { Database } from '../../database/connection';

export function canReadConversation(_db: Database, _conversationId: string, _userId: string): Promise<boolean> {
  return Promise.resolve(false);
}
