import type { ReactNode } from 'react';
import { Text } from '../../ui';
import { useHeadToHeadQuery, useHeadToHeadSummary } from './useHeadToHead';

export function HeadToHeadLine({ opponentId }: { opponentId: string }): ReactNode {
  const summary = useHeadToHeadSummary(useHeadToHeadQuery(opponentId).data?.matches);
  if (summary === null) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {summary}
    </Text>
  );
}
