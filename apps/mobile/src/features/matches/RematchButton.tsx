import { useLingui } from '@lingui/react/macro';
import { getRematchDraft } from '@table-tennis/client';
import type { Match } from '@table-tennis/contract';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, useWindowClass } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { useAllowance } from '../me/useAllowance';
import { getNewMatchHref } from '../newMatch/preset';

export function RematchButton({ match, style }: { match: Match; style?: ViewStyle }): ReactNode {
  const { t } = useLingui();
  const { matchStore } = useUserRuntime();
  const { isNarrow } = useWindowClass();
  const allowance = useAllowance();
  const guardStorageError = useStorageErrorGuard();
  const [hasStarted, setHasStarted] = useState(false);
  if ([...match.sideA, ...match.sideB].some((player) => player.name === null)) return null;

  function startRematch(): void {
    // A rematch of an older match may be played anywhere, so it must not occupy that match's table.
    const isAtSameTable = matchStore.getCurrentMatch()?.match.id === match.id;
    const draft = { ...getRematchDraft(match), table: isAtSameTable ? match.table : null };
    if (allowance?.remainingMatchCount === 0) {
      // New match shows the paywall, and this line-up after a purchase.
      router.push(getNewMatchHref(draft));
      return;
    }
    router.replace(`/matches/${matchStore.createMatch(draft)}/live`);
    setHasStarted(true);
  }

  return (
    <Button
      variant="outline"
      icon={isNarrow ? undefined : Repeat}
      label={t`Rematch`}
      isDisabled={hasStarted}
      style={style}
      onPress={() => guardStorageError(startRematch)}
    />
  );
}
