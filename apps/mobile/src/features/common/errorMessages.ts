import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getErrorCode, getRetryAfterSeconds } from '@table-tennis/client';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { showToast } from '../../ui';

/** Returns a function that explains a failed request to the player. A screen handles its own error codes first. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useLingui();
  return (error) => {
    switch (getErrorCode(error)) {
      case 'UNREACHABLE':
        return t`Check your connection and try again.`;
      case 'UNAUTHORIZED':
        return t`Your session has ended. Sign out and sign in again.`;
      case 'NOT_FOUND':
        return t`This is no longer available.`;
      case 'TOO_MANY_REQUESTS': {
        const minuteCount = Math.ceil((getRetryAfterSeconds(error) ?? 60) / 60);
        return t`Too many attempts. Try again in ${plural(minuteCount, { one: '# minute', other: '# minutes' })}.`;
      }
      default:
        return t`Something went wrong on our side. Try again in a moment.`;
    }
  };
}

/** Returns an `onError` handler for an action that has no field or sheet to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  return (error) =>
    showToast({ tone: 'negative', icon: TriangleAlert, title: t`That didn’t work`, message: getErrorMessage(error) });
}

/**
 * Returns a function that runs an action which writes to the phone's storage, and shows an error toast if it
 * throws.
 */
export function useStorageErrorGuard(): (action: () => unknown) => void {
  const { t } = useLingui();
  return (action) => {
    try {
      action();
    } catch (error) {
      console.error(error);
      showToast({
        tone: 'negative',
        icon: TriangleAlert,
        title: t`Couldn’t save on this phone`,
        message: t`Free some storage space and try again.`,
      });
    }
  };
}
