import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, UuidSchema } from './fields';

export const NOTIFICATION_KINDS = ['message', 'proposal', 'challenge', 'result', 'joinRequest'] as const;
const NotificationKindSchema = v.picklist(NOTIFICATION_KINDS);
export type NotificationKind = v.InferOutput<typeof NotificationKindSchema>;

/** What happened, and the id of the screen that shows it. It is the `data` of a push. */
export const NotificationSubjectSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['message', 'proposal', 'challenge']), conversationId: UuidSchema }),
  v.object({ kind: v.literal('result'), matchId: UuidSchema }),
  v.object({ kind: v.literal('joinRequest'), clubId: UuidSchema }),
]);
export type NotificationSubject = v.InferOutput<typeof NotificationSubjectSchema>;

/** `title` and `body` are in the recipient's language. */
const NotificationContentSchema = v.object({ subject: NotificationSubjectSchema, title: v.string(), body: v.string() });
export type NotificationContent = v.InferOutput<typeof NotificationContentSchema>;

/** Published on `user:{id}` with the same content as the push. */
export const notificationPayloadSchemas = [
  v.object({ type: v.literal('notification'), ...NotificationContentSchema.entries }),
] as const;

const PushTokenSchema = v.pipe(
  v.string(),
  v.regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'must be an Expo push token such as ExponentPushToken[abc]'),
);

const NotificationSettingsSchema = v.object({ mutedKinds: v.array(NotificationKindSchema) });
export type NotificationSettings = v.InferOutput<typeof NotificationSettingsSchema>;

export const notificationsContract = {
  savePushToken: oc
    .route({ method: 'PUT', path: '/v1/me/push-token', summary: 'Set the push token of the current session' })
    .input(v.object({ token: PushTokenSchema }))
    .output(EmptyResponseSchema),
  getSettings: oc
    .route({ method: 'GET', path: '/v1/me/notification-settings', summary: 'List the muted notification kinds' })
    .output(NotificationSettingsSchema),
  saveSetting: oc
    .route({ method: 'PUT', path: '/v1/me/notification-settings/{kind}', summary: 'Mute or unmute one kind' })
    .input(v.object({ kind: NotificationKindSchema, isMuted: v.boolean() }))
    .output(NotificationSettingsSchema),
};
