import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { PlayerSummary } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Text, useColors } from '../../ui';
import { QrScanner } from '../camera/QrScanner';
import { useErrorMessage } from '../common/errorMessages';
import { parseProfileUrl } from './profileLinks';

export type PlayerScannerProps = { onPlayerScanned: (player: PlayerSummary) => void };

export function PlayerScanner({ onPlayerScanned }: PlayerScannerProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { queries } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const [isOtherCode, setIsOtherCode] = useState(false);
  const lookup = useMutation(queries.profiles.get.mutationOptions());

  function handleScan(text: string): void {
    if (lookup.isPending) return;
    const userId = parseProfileUrl(text);
    setIsOtherCode(userId === null);
    if (userId !== null) lookup.mutate({ userId }, { onSuccess: (player) => onPlayerScanned(player) });
  }

  function getScanErrorMessage(): string | null {
    if (isOtherCode) return t`That isn’t a player code.`;
    if (!lookup.isError) return null;
    return getErrorCode(lookup.error) === 'NOT_FOUND' ? t`This player isn’t available` : getErrorMessage(lookup.error);
  }

  const errorMessage = getScanErrorMessage();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QrScanner onScan={handleScan} />
      {errorMessage !== null && <Banner tone="negative" message={errorMessage} />}
      {lookup.isPending && <ActivityIndicator aria-label={t`Loading`} color={colors.textMuted} />}
      <Text color="textMuted" align="center">{t`Players find their code in Settings, under “My player code”.`}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: sizes.cardGap, padding: sizes.screenMargin, paddingTop: 4 } });
