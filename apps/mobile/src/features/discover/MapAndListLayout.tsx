import { useLingui } from '@lingui/react/macro';
import { radii, sizes } from '@table-tennis/theme';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapInsets } from '../../adapters/map';
import { useAdapters } from '../../runtime/contexts';
import { Screen, ScreenBannerContext, ScreenStatusBar, TabHeader, useColors } from '../../ui';
import { MapErrorBoundary } from '../map/MapErrorBoundary';
import { ListPanel } from './ListPanel';
import { ORIGIN_BAR_HEIGHT } from './OriginBar';

const SEARCH_BAR_MARGIN = 8;
const MAP_HEIGHT_RATIO = 0.48;
/** The tab bar, the tabs, the filters and the first row and a half. */
const MIN_HEIGHT_BELOW_MAP = 320;

type MapAndListLayoutProps = PropsWithChildren<{
  searchBar: ReactNode;
  map: ReactNode;
  tabs: ReactNode;
  isListExpanded: boolean;
  onListExpandedChange: (isExpanded: boolean) => void;
}>;

/** The parts of the map that the search bar and the list's rounded corners cover. */
export function useMapInsets(): MapInsets {
  return { top: useSafeAreaInsets().top + ORIGIN_BAR_HEIGHT + 2 * SEARCH_BAR_MARGIN, bottom: radii.hero };
}

/** `children` are the list. It fills the screen when the map is unavailable or has failed. */
export function MapAndListLayout({
  searchBar,
  map,
  tabs,
  isListExpanded,
  onListExpandedChange,
  children,
}: MapAndListLayoutProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const adapters = useAdapters();
  const banner = use(ScreenBannerContext);
  const safeArea = useSafeAreaInsets();
  const mapInsets = useMapInsets();
  const windowHeight = useWindowDimensions().height;
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const listTop = Math.round(Math.min(windowHeight * MAP_HEIGHT_RATIO, windowHeight - MIN_HEIGHT_BELOW_MAP));

  if (hasMapFailed || !adapters.map.isAvailable()) {
    return (
      <Screen header={<TabHeader title={t`Discover`} />}>
        <View style={styles.listControls}>
          {searchBar}
          {tabs}
        </View>
        {children}
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenStatusBar />
      <View aria-hidden={isListExpanded} style={{ height: listTop + mapInsets.bottom }}>
        <MapErrorBoundary onError={() => setHasMapFailed(true)}>{map}</MapErrorBoundary>
      </View>
      <View style={[styles.searchBar, { top: safeArea.top + SEARCH_BAR_MARGIN }]}>{searchBar}</View>
      <ListPanel
        header={tabs}
        collapsedTop={listTop}
        expandedTop={mapInsets.top}
        isExpanded={isListExpanded}
        onExpandedChange={onListExpandedChange}
      >
        {banner}
        {children}
      </ListPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  searchBar: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    borderRadius: radii.button,
    boxShadow: '0 3px 14px rgba(4, 8, 20, 0.14)',
  },
  listControls: { gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin, paddingBottom: 4 },
});
