import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For motion that Reanimated does not drive; its own animations follow the system setting by themselves. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced), []);
  return isReduced;
}
