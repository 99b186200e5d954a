import type { ClubTable } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayText, useColors } from '../../ui';
import { findTableNumber } from './tableNumber';

/** The number in the table's label, or else its initial. It is blue while the table is in use. */
export function TableTile({ table: { label, liveMatch } }: { table: ClubTable }): ReactNode {
  const colors = useColors();
  const isFree = liveMatch === null;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: isFree ? colors.surfaceMuted : colors.primaryMuted }]}>
      <DisplayText size={22} color={isFree ? 'text' : 'primary'} allowFontScaling={false}>
        {findTableNumber(label) ?? Array.from(label)[0]?.toUpperCase()}
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge },
});
