import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Text, Touchable } from '../../ui';
import { useIsOffline } from '../common/useIsOffline';
import { useFormatDistance } from '../map/useFormatDistance';
import { getVenueIcon } from './venueIcon';
import type { NearbyVenue } from './venueSearch';
import { useVenueDetails, useVenueName } from './venueTexts';

export function VenueRow({ venue, onPress }: { venue: NearbyVenue; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const getVenueName = useVenueName();
  const getVenueDetails = useVenueDetails();
  const formatDistance = useFormatDistance();
  const isOffline = useIsOffline();
  const details = getVenueDetails(venue) || venue.address;
  // A cached count can be days old.
  const freeTableCount = isOffline ? 0 : (venue.freeTableCount ?? 0);

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile source={getVenueIcon(venue)} size={40} />
      <Column flex={1}>
        <Row gap={8} align="baseline">
          <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
            {getVenueName(venue)}
          </Text>
          <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatDistance(venue.distanceMeters)}
          </Text>
        </Row>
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  name: { flex: 1 },
});
