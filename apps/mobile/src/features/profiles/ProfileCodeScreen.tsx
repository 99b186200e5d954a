import { useLingui } from '@lingui/react/macro';
import { lightColors, radii } from '@table-tennis/theme';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-qr-code';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar, Button, DisplayText, HeroCard, Row, ScreenHeader, ScrollScreen, Text } from '../../ui';
import { useOwnDisplayName } from '../me/useCurrentUserQuery';
import { getProfileUrl } from './profileLinks';
import { ScanPlayerButton } from './ScanPlayerButton';
import { useShareProfileLink } from './useShareProfileLink';

const MAX_CODE_SIZE = 260;

export function ProfileCodeScreen(): ReactNode {
  const { t } = useLingui();
  const { adapters, userId } = useUserRuntime();
  const displayName = useOwnDisplayName();
  const shareProfileLink = useShareProfileLink();
  const codeSize = Math.min(MAX_CODE_SIZE, Math.round(useWindowDimensions().height * 0.28));

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t`My player code`}
          trailing={<ScanPlayerButton onPlayerScanned={(player) => router.push(`/players/${player.userId}`)} />}
        />
      }
      footer={<Button icon={Share} label={t`Share my link`} onPress={shareProfileLink} />}
    >
      <HeroCard style={styles.card}>
        <Row gap={12} style={styles.name}>
          <Avatar userId={userId} name={displayName} size={44} />
          <DisplayText size={24} color="onHero" style={styles.nameText}>
            {displayName}
          </DisplayText>
        </Row>
        {/* Scanners need dark modules on a light margin, in both colour schemes. */}
        <View accessible role="img" aria-label={t`QR code of your profile`} style={styles.code}>
          <QRCode
            value={getProfileUrl(adapters.apiBaseUrl, userId)}
            size={codeSize}
            level="M"
            fgColor={lightColors.text}
            bgColor={lightColors.surface}
          />
        </View>
        <Text color="onHeroMuted" align="center">
          {t`Let another player scan this code to add you to a match.`}
        </Text>
      </HeroCard>
      <Text variant="caption" color="textMuted" align="center">
        {t`Played someone as a guest? Send them your link, and your next match can be rated.`}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: 10, paddingVertical: 14 },
  name: { maxWidth: '100%' },
  nameText: { flexShrink: 1 },
  code: { padding: 22, borderRadius: radii.card, backgroundColor: lightColors.surface },
});
