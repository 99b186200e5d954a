import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable, useColors } from '../../ui';
import { CityPicker } from '../geography/CityPicker';
import { LocateFailureBanner } from '../map/LocateFailureBanner';
import { useLocateMutation } from '../map/useLocateMutation';
import { convertCityToOrigin, type SearchOrigin } from '../map/useSearchOrigin';

export const ORIGIN_BAR_HEIGHT = 52;

type OriginBarProps = { origin: SearchOrigin; onOriginChange: (origin: SearchOrigin) => void };

/** Shows where the search is centred. It opens the city search on a press, and when locating the phone fails. */
export function OriginBar({ origin, onOriginChange }: OriginBarProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const locate = useLocateMutation((position) => {
    setIsSearchOpen(false);
    onOriginChange({ position, cityName: null });
  });
  const originName = origin.cityName ?? t`Near you`;

  function closeSearch(): void {
    setIsSearchOpen(false);
    locate.reset();
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceSelected, borderColor: colors.border }]}>
      <Touchable
        aria-label={t`${originName}. Search for a city`}
        onPress={() => setIsSearchOpen(true)}
        style={styles.field}
      >
        <Icon source={Search} color="textMuted" size={20} />
        <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
          {originName}
        </Text>
      </Touchable>
      <IconButton
        variant="tonal"
        icon={LocateFixed}
        label={t`Use my location`}
        isLoading={locate.isPending}
        onPress={() => locate.mutate(undefined, { onSettled: (status) => setIsSearchOpen(status !== 'found') })}
        style={styles.locateButton}
      />
      {isSearchOpen && (
        <CityPicker
          banner={<LocateFailureBanner locate={locate} />}
          onClose={closeSearch}
          onSelect={(city) => {
            closeSearch();
            onOriginChange(convertCityToOrigin(city));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: ORIGIN_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  field: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 16 },
  name: { flex: 1 },
  locateButton: { backgroundColor: 'transparent', borderColor: 'transparent' },
});
