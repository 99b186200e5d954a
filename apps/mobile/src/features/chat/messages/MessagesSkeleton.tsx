import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { Column, SkeletonBlock } from '../../../ui';

export function MessagesSkeleton(): ReactNode {
  const { t } = useLingui();
  return (
    <Column accessible role="progressbar" aria-label={t`Loading`} gap={10} justify="flex-end" style={{ flexGrow: 1 }}>
      <SkeletonBlock width="58%" height={42} radius={radii.card} />
      <Column align="flex-end">
        <SkeletonBlock width="70%" height={62} radius={radii.card} />
      </Column>
      <SkeletonBlock width="76%" height={104} radius={radii.card} />
      <Column align="flex-end">
        <SkeletonBlock width="44%" height={42} radius={radii.card} />
      </Column>
    </Column>
  );
}
