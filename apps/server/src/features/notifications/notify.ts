import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import type { ChatEvent } from './chatNotifications';
import { publishNotificationsJob } from './jobs';
import type { JoinRequestEvent } from './joinRequestNotifications';

export type ChatNotification = ChatEvent & { conversationId: string; senderId: string };

// Call these once per event, after its commit. Each sends an in-app notice and a push.

export function notifyOfResult({ db }: ServerContext, { matchId }: { matchId: string }): Promise<void> {
  return enqueueJob(db, publishNotificationsJob, { kind: 'result', matchId });
}

export function notifyOfChatMessage(
  { db }: ServerContext,
  { kind, messageId, recipientIds }: ChatNotification,
): Promise<void> {
  return enqueueJob(db, publishNotificationsJob, { kind, messageId, recipientIds });
}

export function notifyOfJoinRequest({ db }: ServerContext, request: JoinRequestEvent): Promise<void> {
  return enqueueJob(db, publishNotificationsJob, { kind: 'joinRequest', ...request });
}
