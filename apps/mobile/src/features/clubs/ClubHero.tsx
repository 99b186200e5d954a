import { countCharacters, type Club } from '@table-tennis/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { Column, DisplayText, HeroCard, Icon, Row, TableIllustration, Text } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { getRegionName } from '../geography/regions';

const MAX_SHORT_NAME_LENGTH = 20;
const MAX_SHORT_WORD_LENGTH = 10;
const ILLUSTRATION_WIDTH_RATIO = 0.3;

function fitsBesideIllustration(name: string): boolean {
  const hasShortWords = name.split(' ').every((word) => countCharacters(word) <= MAX_SHORT_WORD_LENGTH);
  return hasShortWords && countCharacters(name) <= MAX_SHORT_NAME_LENGTH;
}

export function ClubHero({ club }: { club: Club }): ReactNode {
  const { language } = useStore(useAppRuntime().locale);
  const { width } = useWindowDimensions();
  const areaNames = new Set([club.city, getRegionName(club.regionCode, language)]);
  return (
    <HeroCard style={styles.card}>
      <Column flex={1} gap={6}>
        <DisplayText role="heading" size={countCharacters(club.name) > MAX_SHORT_NAME_LENGTH ? 26 : 32} color="onHero">
          {club.name}
        </DisplayText>
        <Row gap={6}>
          <Icon source={MapPin} color="onHeroMuted" size={16} />
          <Text color="onHeroMuted" style={styles.area}>
            {joinDetails([...areaNames])}
          </Text>
        </Row>
      </Column>
      {fitsBesideIllustration(club.name) && <TableIllustration width={width * ILLUSTRATION_WIDTH_RATIO} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 132, flexDirection: 'row', alignItems: 'center', gap: 8 },
  area: { flexShrink: 1 },
});
