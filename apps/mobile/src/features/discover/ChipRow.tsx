import { sizes } from '@table-tennis/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** One line of filter chips in a list's header. It scrolls from edge to edge of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -sizes.screenMargin, marginVertical: -4 },
  chips: { gap: 8, paddingHorizontal: sizes.screenMargin },
});
