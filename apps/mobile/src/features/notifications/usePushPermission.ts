import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PushPermission } from '../../adapters/push';
import { useUserRuntime } from '../../runtime/contexts';
import { requestPushPermission } from './pushRegistration';

/** `permission` is null until it is known, and is read again when the player returns from the system's settings. */
export function usePushPermission(): { permission: PushPermission | null; requestPermission: () => void } {
  const user = useUserRuntime();
  const { push, appState } = user.adapters;
  const { isInForeground } = useStore(appState);
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    if (isInForeground) push.getPermission().then(setPermission, console.warn);
  }, [push, isInForeground]);

  return { permission, requestPermission: () => void requestPushPermission(user).then(setPermission, console.warn) };
}
