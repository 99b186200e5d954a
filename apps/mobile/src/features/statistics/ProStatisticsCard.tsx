import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { Button, Column, DisplayText, HeroCard, Icon, Row, Text, useWindowClass } from '../../ui';

/** Stands in for a period that the user's tier does not include. */
export function ProStatisticsCard(): ReactNode {
  const { t } = useLingui();
  const benefits = [
    { icon: ChartLine, text: t`Your rating curve since your first match` },
    { icon: Swords, text: t`Whole seasons against stronger, equal and weaker opponents` },
    { icon: Target, text: t`Serve, receive and close games over the long run` },
    { icon: Flame, text: t`Your longest winning streak ever` },
  ];
  const { isShort } = useWindowClass();
  const upgradeButton = <Button label={t`See Pro`} onPress={() => router.push('/subscription?reason=statistics')} />;

  return (
    <HeroCard style={{ gap: 20 }}>
      <Column gap={6}>
        <DisplayText role="heading" size={30} color="onHero">{t`Your whole history, with Pro`}</DisplayText>
        <Text color="onHeroMuted">{t`Every point you have played is already saved. Pro shows you more than the last 30 days.`}</Text>
      </Column>
      {/* After the benefits, the button would be off screen on a short phone. */}
      {isShort && upgradeButton}
      <Column gap={14}>
        {benefits.map(({ icon, text }, index) => (
          <Row key={index} gap={12}>
            <Icon source={icon} color="primary" />
            <Text color="onHero" style={{ flex: 1 }}>
              {text}
            </Text>
          </Row>
        ))}
      </Column>
      {!isShort && upgradeButton}
    </HeroCard>
  );
}
