import { useLingui } from '@lingui/react/macro';
import { RATED_MATCHES_TO_RANK } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { Text } from '../../ui';

/** Goes below a rating. It shows nothing for a ranked player. */
export function ProvisionalLabel({ ratedMatchCount }: { ratedMatchCount: number }): ReactNode {
  const { t } = useLingui();
  if (ratedMatchCount >= RATED_MATCHES_TO_RANK) return null;
  return <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>{t`Provisional`}</Text>;
}
