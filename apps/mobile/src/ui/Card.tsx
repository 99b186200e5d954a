import { radii } from '@table-tennis/theme';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ColorSchemeScope, useColors } from './theme';

export const CARD_PADDING = 16;

export function Card({ gap = 12, style, ...props }: ViewProps & { gap?: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[styles.card, { gap, backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

/** The navy card. Its children use the dark colours in both schemes. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View {...props} style={[styles.hero, { backgroundColor: colors.hero }, style]}>
      <ColorSchemeScope scheme="dark">{children}</ColorSchemeScope>
    </View>
  );
}

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card of a few rows with dividers between them. Use PagedList for a list that can grow. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  return (
    <Card gap={0} style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderWidth: 1, borderRadius: radii.card },
  hero: { padding: 20, borderRadius: radii.hero, overflow: 'hidden' },
  list: { paddingVertical: 0 },
});
