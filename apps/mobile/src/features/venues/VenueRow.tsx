import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Text, Touchable } from '../../ui';
import { useIsOffline } from '../common/useIsOffline';
import { DistanceText } from '../map/DistanceText';
import { getVenueIcon } from './venueIcon';
import type { NearbyVenue } from './venueSearch';
import { useVenueDetails, useVenueName } from './venueTexts';

export function VenueRow({ venue, onPress }: { venue: NearbyVenue; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const getVenueName = useVenueName();
  const getVenueDetails = useVenueDetails();
  const isOffline = useIsOffline();
  const details = getVenueDetails(venue) || venue.address;
  // A cached count can be days old.
  const freeTableCount = isOffline ? 0 : (venue.freeTableCount ?? 0);

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile source={getVenueIcon(venue)} size={40} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {getVenueName(venue)}
        </Text>
        {details !== null && (
          <Text variant="caption" color="textMuted">
            {details}
            {freeTableCount > 0 && '\u00A0· '}
            {freeTableCount > 0 && (
              <Text variant="captionStrong" color="positive">
                {t`${plural(freeTableCount, { one: '# free now', other: '# free now' })}`}
              </Text>
            )}
          </Text>
        )}
      </Column>
      <DistanceText distanceMeters={venue.distanceMeters} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
});
