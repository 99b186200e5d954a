import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it appears or changes, because `aria-live` works only on Android. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
