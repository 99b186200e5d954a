import { useUserRuntime } from '../../runtime/contexts';
import { requestPushPermissionOnce } from './pushRegistration';

/** Returns a function to call after an action that others will answer. Only its first call shows the system's prompt. */
export function usePushPermissionPrompt(): () => void {
  const user = useUserRuntime();
  return () => void requestPushPermissionOnce(user).catch(console.warn);
}
