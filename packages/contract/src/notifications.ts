import * as v from 'valibot';

/** What happened, and the id of the screen that shows it. */
export const NotificationSubjectSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['message', 'proposal', 'challenge']), conversationId: v.string() }),
  v.object({ kind: v.literal('result'), matchId: v.string() }),
  v.object({ kind: v.literal('joinRequest'), clubId: v.string() }),
]);
export type NotificationSubject = v.InferOutput<typeof NotificationSubjectSchema>;

export const notificationPayloadSchemas = [] as const;

export const notificationsContract = {};
