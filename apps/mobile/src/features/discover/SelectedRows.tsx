import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CardList, SectionTitle } from '../../ui';
import type { PinSelection } from './useNearbyPoints';

/** Replaces a list while a pin is selected. `children` are the rows at that pin. */
export function SelectedRows({ selection, children }: PropsWithChildren<{ selection: PinSelection }>): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SectionTitle title={t`At this pin`} action={{ label: t`Show all`, onPress: () => selection.setIds([]) }} />
      <CardList>{children}</CardList>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: sizes.cardGap, padding: sizes.screenMargin, paddingTop: 0 } });
