import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';

export function TakeoverButton({ matchId, isCompact = false }: { matchId: string; isCompact?: boolean }): ReactNode {
  const { t } = useLingui();
  const { matchStore } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();
  return (
    <Button
      variant="outline"
      label={t`Score on this phone`}
      isCompact={isCompact}
      style={!isCompact && { marginTop: sizes.cardGap }}
      onPress={() => guardStorageError(() => matchStore.takeOverScoring(matchId))}
    />
  );
}
