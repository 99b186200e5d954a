import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` to the screen reader when it appears or changes. Use it instead of `aria-live`, which iOS
 * ignores, and which Android ignores on a Text and on a View whose children the renderer has flattened.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
