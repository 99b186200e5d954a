import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  Button,
  Column,
  Icon,
  Row,
  Screen,
  SearchField,
  SkeletonList,
  TabHeader,
  Text,
  type IconSource,
} from '../../ui';
import { CityResults } from '../geography/CityPicker';
import { LocateFailureBanner } from '../map/LocateFailureBanner';
import { useLocateMutation } from '../map/useLocateMutation';
import { convertCityToOrigin, useSearchOrigin, type SearchOrigin } from '../map/useSearchOrigin';
import { IntroductionCard } from './IntroductionCard';
import { NearbyScreen } from './NearbyScreen';

export function DiscoverScreen(): ReactNode {
  const { origin, setOrigin } = useSearchOrigin();
  if (origin) return <NearbyScreen origin={origin} onOriginChange={setOrigin} />;
  return <ChooseOriginScreen isLocating={origin === undefined} onOriginChange={setOrigin} />;
}

type ChooseOriginScreenProps = { isLocating: boolean; onOriginChange: (origin: SearchOrigin) => void };

/** The city search also works while `isLocating`, because a position fix can take long indoors. */
function ChooseOriginScreen({ isLocating, onOriginChange }: ChooseOriginScreenProps): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const locate = useLocateMutation((position) => onOriginChange({ position, cityName: null }));

  const introduction = (
    <IntroductionCard
      title={t`Find your next opponent`}
      message={t`Search for a city or use your location to see players, tables and coaches.`}
    >
      <Row align="flex-start" style={styles.icons}>
        <LabeledIcon icon={Users} label={t`Players`} />
        <LabeledIcon icon={MapPin} label={t`Clubs & venues`} />
        <LabeledIcon icon={GraduationCap} label={t`Coaches`} />
      </Row>
    </IntroductionCard>
  );
  return (
    <Screen header={<TabHeader title={t`Discover`} />}>
      <View style={styles.controls}>
        <SearchField label={t`Search for a city`} value={searchText} onChangeText={setSearchText} />
      </View>
      {searchText.trim() === '' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.controls, styles.content]}>
          <LocateFailureBanner locate={locate} />
          <Button
            icon={LocateFixed}
            label={t`Use my location`}
            isLoading={isLocating || locate.isPending}
            onPress={locate.mutate}
          />
          {isLocating ? <SkeletonList /> : introduction}
        </ScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.results}>
          <CityResults searchText={searchText} onSelect={(city) => onOriginChange(convertCityToOrigin(city))} />
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

function LabeledIcon({ icon, label }: { icon: IconSource; label: string }): ReactNode {
  return (
    <Column flex={1} align="center" gap={6}>
      <Icon source={icon} color="primary" size={26} />
      <Text variant="caption" color="onHeroMuted" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 8 },
  content: { flexGrow: 1, paddingBottom: sizes.screenMargin },
  icons: { alignSelf: 'stretch' },
  results: { flex: 1 },
});
