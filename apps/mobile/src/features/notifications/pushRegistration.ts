import { createStoredValue } from '@table-tennis/client';
import * as v from 'valibot';
import type { PushPermission } from '../../adapters/push';
import type { UserContext } from '../../runtime/userRuntime';
import { KIND_DETAILS } from './notificationKinds';

function saveChannels({ adapters, locale }: UserContext): Promise<void> {
  const { i18n } = locale.getState();
  return adapters.push.saveChannels({
    message: i18n._(KIND_DETAILS.message.name),
    proposal: i18n._(KIND_DETAILS.proposal.name),
    challenge: i18n._(KIND_DETAILS.challenge.name),
    result: i18n._(KIND_DETAILS.result.name),
    joinRequest: i18n._(KIND_DETAILS.joinRequest.name),
  });
}

/** Sends this phone's token to the server if pushes are allowed. It never rejects. */
export async function registerPushToken(context: UserContext): Promise<void> {
  const { push } = context.adapters;
  try {
    if ((await push.getPermission()) !== 'granted') return;
    await saveChannels(context);
    await context.api.notifications.savePushToken({ token: await push.getToken() });
  } catch {
    // The server or the push service is unreachable. The next realtime connection repeats the registration.
  }
}

export async function requestPushPermission(context: UserContext): Promise<PushPermission> {
  await saveChannels(context);
  const permission = await context.adapters.push.requestPermission();
  void registerPushToken(context);
  return permission;
}

/** Android would show its prompt a second time, so the first request is stored. */
export async function requestPushPermissionOnce(context: UserContext): Promise<void> {
  const wasRequested = createStoredValue(context.storage, 'wasPushPermissionRequested', {
    schema: v.boolean(),
    migrations: [],
  });
  if (wasRequested.read()) return;
  wasRequested.write(true);
  await requestPushPermission(context);
}
