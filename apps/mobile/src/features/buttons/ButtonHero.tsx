import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import {
  DisplayText,
  HeroCard,
  Row,
  Text,
  useAnnouncement,
  useColors,
  useWindowClass,
  type IconSource,
} from '../../ui';
import { ButtonIllustration } from './ButtonIllustration';

// The illustration's size, as a share of the window's height.
const ILLUSTRATION_RATIO = 0.17;
const FULL_HEIGHT_ILLUSTRATION_RATIO = 0.25;

type ButtonHeroProps = PropsWithChildren<{
  title: string;
  message: string;
  errorIcon?: IconSource;
  isBusy?: boolean;
  /** Fills a screen that has no other content. */
  isFullHeight?: boolean;
}>;

export function ButtonHero({
  title,
  message,
  errorIcon,
  isBusy = false,
  isFullHeight = false,
  children,
}: ButtonHeroProps): ReactNode {
  const colors = useColors();
  const { isNarrow } = useWindowClass();
  useAnnouncement(isFullHeight ? title : undefined);
  const illustrationSize =
    useWindowDimensions().height * (isFullHeight ? FULL_HEIGHT_ILLUSTRATION_RATIO : ILLUSTRATION_RATIO);
  return (
    <HeroCard style={{ flexGrow: isFullHeight ? 1 : 0, justifyContent: 'center', gap: 8 }}>
      <ButtonIllustration size={illustrationSize} errorIcon={errorIcon} />
      <Row gap={10} justify="center" style={{ marginTop: illustrationSize / 20 }}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onHero} />}
        <DisplayText role="heading" size={isNarrow ? 24 : 28} color="onHero" align="center" style={{ flexShrink: 1 }}>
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
