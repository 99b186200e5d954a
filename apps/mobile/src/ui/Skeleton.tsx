import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { CardList } from './Card';
import { Column, Row } from './layout';
import { useColors } from './theme';

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.pill,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactNode {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />;
}

/** Has the shape of a list of players or matches. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`}>
      <CardList>
        {Array.from({ length: rowCount }, (_value, index) => (
          <Row key={index} gap={12} style={{ paddingVertical: 12 }}>
            <SkeletonBlock width={40} height={40} />
            <Column flex={1} gap={8}>
              <SkeletonBlock width="70%" height={12} />
              <SkeletonBlock width="42%" height={10} />
            </Column>
            <SkeletonBlock width={48} height={24} />
          </Row>
        ))}
      </CardList>
    </View>
  );
}
