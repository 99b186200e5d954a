import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { ListRow, MessageCard, PagedList, PickerModal, SearchField } from '../../ui';
import { MIN_CITY_SEARCH_LENGTH, type City } from './cities';
import { getRegionName } from './regions';
import { useCitySearchQuery } from './useCitySearchQuery';

export function CityPicker({ onSelect, onClose }: { onSelect: (city: City) => void; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  return (
    <PickerModal
      title={t`Choose a city`}
      onClose={onClose}
      searchField={
        <SearchField autoFocus label={t`Search for a city`} value={searchText} onChangeText={setSearchText} />
      }
    >
      <CityResults searchText={searchText} onSelect={onSelect} />
    </PickerModal>
  );
}

export function CityResults({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect: (city: City) => void;
}): ReactNode {
  const { t } = useLingui();
  const { language } = useStore(useAppRuntime().locale);
  const { data: cities = [], isFetching } = useCitySearchQuery(searchText);
  const describeArea = ({ regionCode, countryCode }: City): string =>
    [...new Set([regionCode, countryCode])].map((code) => getRegionName(code, language)).join(', ');

  return (
    <PagedList
      items={cities}
      getKey={(city) => String(city.id)}
      renderRow={(city) => (
        <ListRow
          icon={MapPin}
          title={city.name}
          subtitle={describeArea(city)}
          hasChevron={false}
          onPress={() => onSelect(city)}
        />
      )}
      emptyState={
        searchText.trim().length < MIN_CITY_SEARCH_LENGTH || isFetching ? (
          <MessageCard
            icon={MapPin}
            title={t`Where do you play?`}
            message={t`Type the name of a city, in any language.`}
          />
        ) : (
          <MessageCard
            icon={Search}
            title={t`No city found`}
            message={t`Small towns aren’t listed. Try the nearest larger one.`}
          />
        )
      }
    />
  );
}
