import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, MessageCard, Screen, SearchField, SkeletonList, TabHeader } from '../../ui';
import { CityResults } from '../geography/CityPicker';
import { LocateFailureBanner } from '../map/LocateFailureBanner';
import { useLocateMutation } from '../map/useLocateMutation';
import { convertCityToOrigin, useSearchOrigin, type SearchOrigin } from '../map/useSearchOrigin';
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
    <MessageCard
      title={t`Find your next opponent`}
      message={t`Search for a city or use your location to see players, tables and coaches.`}
    />
  );
  return (
    <Screen header={<TabHeader title={t`Discover`} />}>
      <View style={styles.controls}>
        <SearchField label={t`Search for a city`} value={searchText} onChangeText={setSearchText} />
      </View>
      {searchText.trim() === '' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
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

const styles = StyleSheet.create({
  controls: { gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 8 },
  results: { flex: 1 },
});
