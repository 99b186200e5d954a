import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { DisplayText, HeroCard, Row, Text, useColors } from '../../ui';
import { ButtonIllustration } from './ButtonIllustration';

type ButtonHeroProps = PropsWithChildren<{ title: string; message: string; isBusy?: boolean }>;

export function ButtonHero({ title, message, isBusy = false, children }: ButtonHeroProps): ReactNode {
  const colors = useColors();
  return (
    <HeroCard aria-live="polite" style={{ gap: 6 }}>
      <ButtonIllustration size={120} />
      <Row gap={10} justify="center">
        {isBusy && <ActivityIndicator aria-hidden color={colors.onHero} />}
        <DisplayText role="heading" size={28} color="onHero" align="center" style={{ flexShrink: 1 }}>
          {title}
        </DisplayText>
      </Row>
      <Text color="onHeroMuted" align="center">
        {message}
      </Text>
      {children}
    </HeroCard>
  );
}
