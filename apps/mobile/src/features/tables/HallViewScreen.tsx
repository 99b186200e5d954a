import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { DisplayText, HeroCard, Text, useWindowClass } from '../../ui';
import { HallViewIllustration } from './HallViewIllustration';
import { ManagedTablesFrame } from './ManagedTablesFrame';
import { ScreenCard } from './ScreenCard';

export function HallViewScreen(): ReactNode {
  const { t } = useLingui();
  const { isShort } = useWindowClass();
  return (
    <ManagedTablesFrame title={t`Hall view`}>
      {({ clubId, hallScreen }) => (
        <>
          <HeroCard style={{ alignItems: 'center', gap: 8 }}>
            {!isShort && <HallViewIllustration />}
            <DisplayText role="heading" size={28} color="onHero" align="center">
              {t`Every table on one screen`}
            </DisplayText>
            <Text color="onHeroMuted" align="center">
              {t`Pair a TV at the entrance or the bar. It shows all live scores and which tables are free.`}
            </Text>
          </HeroCard>
          <ScreenCard target={{ clubId, tableId: null }} screen={hallScreen} />
        </>
      )}
    </ManagedTablesFrame>
  );
}
