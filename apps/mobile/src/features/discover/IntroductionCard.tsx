import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, DisplayText, HeroCard, TableIllustration, Text, useWindowClass } from '../../ui';

/** The illustration's width, as a share of the window's height. */
const ILLUSTRATION_RATIO = 0.27;

type IntroductionCardProps = PropsWithChildren<{ title: string; message: string }>;

/** Fills a screen that has no content yet. `children` are optional details, which a short window omits. */
export function IntroductionCard({ title, message, children }: IntroductionCardProps): ReactNode {
  const { isNarrow, isShort } = useWindowClass();
  const illustrationWidth = useWindowDimensions().height * ILLUSTRATION_RATIO;
  return (
    <HeroCard style={[styles.card, { gap: isShort ? 12 : 24 }]}>
      <TableIllustration width={illustrationWidth} />
      <Column gap={8} style={styles.texts}>
        <DisplayText role="heading" size={isNarrow ? 24 : 30} color="onHero" align="center">
          {title}
        </DisplayText>
        <Text color="onHeroMuted" align="center">
          {message}
        </Text>
      </Column>
      {!isShort && children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  texts: { alignSelf: 'stretch' },
});
