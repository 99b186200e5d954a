import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { Column, ListRow, MessageCard, PagedList, PickerModal, SearchField } from '../../ui';
import { MIN_CITY_SEARCH_LENGTH, searchCities, type City } from './cities';
import { getRegionName } from './regions';

type CityPickerProps = { banner?: ReactNode; onSelect: (city: City) => void; onClose: () => void };

export function CityPicker({ banner, onSelect, onClose }: CityPickerProps): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  return (
    <PickerModal
      title={t`Choose a city`}
      onClose={onClose}
      searchField={
        <Column gap={8}>
          {banner}
          <SearchField autoFocus label={t`Search for a city`} value={searchText} onChangeText={setSearchText} />
        </Column>
      }
    >
      <CityResults searchText={searchText} onSelect={onSelect} />
    </PickerModal>
  );
}

type CityResultsProps = { searchText: string; onSelect: (city: City) => void };

export function CityResults({ searchText, onSelect }: CityResultsProps): ReactNode {
  const { t } = useLingui();
  const { language } = useStore(useAppRuntime().locale);
  const cities = searchCities(searchText);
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
        searchText.trim().length < MIN_CITY_SEARCH_LENGTH ? (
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
