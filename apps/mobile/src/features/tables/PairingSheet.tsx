import { useLingui } from '@lingui/react/macro';
import {
  formatTypedCode,
  PAIRING_CODE_LIFETIME_MS,
  type PairedScreen,
  type PairingTarget,
} from '@table-tennis/contract';
import { formatCountdown } from '@table-tennis/scoring';
import { radii } from '@table-tennis/theme';
import { useMutation } from '@tanstack/react-query';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, Card, DisplayText, HeroCard, Sheet, SkeletonBlock, Text } from '../../ui';
import { useClubErrorMessage } from '../clubs/clubErrors';
import { useNowMs } from '../common/time';

const INSTRUCTIONS_HEIGHT = 250;

type PairingSheetProps = { target: PairingTarget; screen: PairedScreen | null; onClose: () => void };

export function PairingSheet({ target, screen, onClose }: PairingSheetProps): ReactNode {
  const { t } = useLingui();
  const [previousScreenId] = useState(screen?.id);
  const hasNewScreen = screen !== null && screen.id !== previousScreenId;
  return (
    <Sheet title={t`Pair a screen`} onClose={onClose}>
      {hasNewScreen ? (
        <>
          <Banner tone="positive" icon={MonitorCheck} message={t`The screen is paired.`} />
          <Button label={t`Done`} onPress={onClose} />
        </>
      ) : (
        <>
          {screen !== null && target.tableId !== null && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              message={t`This code unpairs the current screen. Points that it hasn’t sent yet are lost.`}
            />
          )}
          <PairingInstructions {...target} />
        </>
      )}
    </Sheet>
  );
}

function PairingInstructions({ clubId, tableId }: PairingTarget): ReactNode {
  const { t } = useLingui();
  const { api, adapters } = useUserRuntime();
  const getErrorMessage = useClubErrorMessage();
  const nowMs = useNowMs(1_000);
  const {
    mutate: requestCode,
    data: pairing,
    error,
  } = useMutation({
    async mutationFn() {
      const expiresAtMs = adapters.clock.getNowMs() + PAIRING_CODE_LIFETIME_MS;
      return { ...(await api.screens.createPairingCode({ clubId, tableId })), expiresAtMs };
    },
  });
  useEffect(() => requestCode(), [requestCode]);

  const retryButton = <Button icon={RefreshCw} label={t`Get a new code`} onPress={requestCode} />;
  if (error !== null) {
    return (
      <>
        <Banner tone="negative" message={getErrorMessage(error)} />
        {retryButton}
      </>
    );
  }
  if (pairing === undefined) return <SkeletonBlock height={INSTRUCTIONS_HEIGHT} radius={radii.hero} />;
  if (pairing.expiresAtMs <= nowMs) {
    return (
      <>
        <Banner tone="warning" message={t`The pairing code has expired.`} />
        {retryButton}
      </>
    );
  }

  const remainingTime = formatCountdown(Math.min(pairing.expiresAtMs - nowMs, PAIRING_CODE_LIFETIME_MS));
  return (
    <>
      <Text color="textMuted">{t`Open this address in the screen’s browser:`}</Text>
      <Card>
        <DisplayText size={20} isLight color="primary" align="center" selectable>
          {pairing.screenUrl}
        </DisplayText>
      </Card>
      <Text color="textMuted">{t`Then type this code there:`}</Text>
      <HeroCard>
        <DisplayText size={46} color="onHero" align="center" selectable style={{ letterSpacing: 2 }}>
          {formatTypedCode(pairing.pairingCode)}
        </DisplayText>
        <Text variant="caption" color="onHeroMuted" align="center">{t`Works once. Expires in ${remainingTime}`}</Text>
      </HeroCard>
    </>
  );
}
