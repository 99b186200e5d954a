import { NotificationSubjectSchema, type NotificationContent } from '@table-tennis/contract';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import * as v from 'valibot';
import { useUserRuntime } from '../../runtime/contexts';
import { showToast } from '../../ui';
import { useChannel } from '../common/useChannel';
import { KIND_DETAILS } from './notificationKinds';
import { getSubjectPath, shouldShowNotice } from './notificationRoutes';
import { registerPushToken } from './pushRegistration';
import { usePushPermissionPrompt } from './usePushPermissionPrompt';

/** Keeps the push token registered, opens the screen of a tapped push, and shows realtime notifications as notices. */
export function NotificationHandler(): ReactNode {
  const user = useUserRuntime();
  const { push } = user.adapters;
  const pathname = usePathname();
  const requestPushPermission = usePushPermissionPrompt();

  const handlePushTap = useEffectEvent((data: unknown) => {
    const subject = v.safeParse(NotificationSubjectSchema, data);
    if (!subject.success) return;
    const path = getSubjectPath(subject.output);
    if (path !== pathname) router.push(path);
  });
  useEffect(() => push.subscribeToTaps((data) => handlePushTap(data)), [push]);

  function showNotice({ subject, title, body }: NotificationContent): void {
    showToast({
      title,
      message: body,
      icon: KIND_DETAILS[subject.kind].icon,
      onPress() {
        router.push(getSubjectPath(subject));
        requestPushPermission();
      },
    });
  }

  useChannel(`user:${user.userId}`, {
    onPayload(payload) {
      if (payload.type === 'notification' && shouldShowNotice(payload.subject, pathname)) showNotice(payload);
    },
    // This runs at each return to the foreground, so it also covers a permission granted in the system's settings.
    onSubscribed: () => void registerPushToken(user),
  });

  return null;
}
