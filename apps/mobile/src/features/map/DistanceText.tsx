import type { ReactNode } from 'react';
import { Text } from '../../ui';
import { useFormatDistance } from './useFormatDistance';

/** The distance at the end of a list row. */
export function DistanceText({ distanceMeters }: { distanceMeters: number }): ReactNode {
  const formatDistance = useFormatDistance();
  return (
    <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.3}>
      {formatDistance(distanceMeters)}
    </Text>
  );
}
