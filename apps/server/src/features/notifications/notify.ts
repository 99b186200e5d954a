import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import type { ChatEvent } from './chatNotifications';
import { publishNotificationsJob } from './jobs';
import type { JoinRequestEvent } from './joinRequestNotifications';

export type ChatNotification = ChatEvent & { conversationId: string; senderId: string };

/** Each function sends an in-app notice and a push. If `db` is a transaction, they are sent once it commits. */
type NotifyContext = Pick<ServerContext, 'db'>;

export function notifyOfResult({ db }: NotifyContext, { matchId }: { matchId: string }): Promise<void> {
  return enqueueJob(db, publishNotificationsJob, { kind: 'result', matchId });
}

export function notifyOfChatMessage(
  { db }: NotifyContext,
  { kind, messageId, recipientIds }: ChatNotification,
): Promise<void> {
  return enqueueJob(db, publishNotificationsJob, { kind, messageId, recipientIds });
}

export function notifyOfJoinRequest({ db }: NotifyContext, request: JoinRequestEvent): Promise<void> {
  return enqueueJob(db, publishNotificationsJob, { kind: 'joinRequest', ...request });
}
