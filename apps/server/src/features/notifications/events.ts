import * as v from 'valibot';
import type { Database } from '../../database/connection';
import { composeChatNotifications } from './chatNotifications';
import { composeJoinRequestNotifications } from './joinRequestNotifications';
import type { Notification } from './recipients';
import { composeResultNotifications } from './resultNotifications';

/** A job's payload. It holds only ids, so the texts and the blocks are read when the job runs. */
export const NotificationEventSchema = v.variant('kind', [
  v.object({
    kind: v.picklist(['message', 'proposal', 'challenge']),
    messageId: v.string(),
    recipientIds: v.array(v.string()),
  }),
  v.object({ kind: v.literal('result'), matchId: v.string() }),
  v.object({
    kind: v.literal('joinRequest'),
    clubId: v.string(),
    requesterId: v.string(),
    adminIds: v.array(v.string()),
  }),
]);
export type NotificationEvent = v.InferOutput<typeof NotificationEventSchema>;

export function composeNotifications(db: Database, event: NotificationEvent): Promise<Notification[]> {
  if (event.kind === 'result') return composeResultNotifications(db, event.matchId);
  if (event.kind === 'joinRequest') return composeJoinRequestNotifications(db, event);
  return composeChatNotifications(db, event);
}
