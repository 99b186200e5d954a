import { useLingui } from '@lingui/react/macro';
import type { CoachProfile } from '@table-tennis/contract';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Divider, ListRow, Row, Text } from '../../ui';
import { useVenueName } from '../venues/venueTexts';
import { SPECIALISATION_NAMES } from './specialisations';

/** `children` are the actions at the bottom of the card. */
export function CoachDetailsCard({ profile, children }: PropsWithChildren<{ profile: CoachProfile }>): ReactNode {
  const { t } = useLingui();
  const getVenueName = useVenueName();
  const { name, venueId } = profile.location;

  return (
    <Card>
      <Text role="heading" variant="heading">{t`Coaching`}</Text>
      <Row gap={6} style={styles.badges}>
        {profile.specialisations.map((specialisation) => (
          <Badge key={specialisation} tone="primary" label={t(SPECIALISATION_NAMES[specialisation])} />
        ))}
      </Row>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
      <Column style={styles.rows}>
        {(venueId !== null || name !== null) && <Divider />}
        {venueId !== null && (
          <ListRow icon={MapPin} title={getVenueName({ name })} onPress={() => router.push(`/venues/${venueId}`)} />
        )}
        {venueId === null && name !== null && <ListRow icon={MapPin} title={name} />}
        {profile.rateNote !== '' && <Divider />}
        {profile.rateNote !== '' && <ListRow icon={Banknote} title={profile.rateNote} />}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' }, rows: { marginBottom: -12 } });
