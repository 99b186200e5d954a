import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../ui';
import { formatSignedNumber } from '../common/useFormat';

export function getRatingChangeTone(change: number): Tone {
  if (change === 0) return 'neutral';
  return change > 0 ? 'positive' : 'negative';
}

export function RatingChangeBadge({ change }: { change: number }): ReactNode {
  return <Badge label={formatSignedNumber(change)} tone={getRatingChangeTone(change)} style={{ minWidth: 46 }} />;
}
