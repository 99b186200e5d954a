import { useLingui } from '@lingui/react/macro';
import { normalizeSearchText } from '@table-tennis/contract';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { MessageCard, PagedList, PickerModal, RadioRow, SearchField } from '../../ui';
import type { Area } from './regions';

type AreaPickerProps = {
  title: string;
  areas: Area[];
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
};

export function AreaPicker({ title, areas, selectedCode, onSelect, onClose }: AreaPickerProps): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeSearchText(searchText);

  function selectArea(code: string): void {
    setSearchText('');
    onSelect(code);
  }

  return (
    <PickerModal
      title={title}
      onClose={onClose}
      searchField={<SearchField label={t`Search`} value={searchText} onChangeText={setSearchText} />}
    >
      <PagedList
        key={title}
        items={areas.filter(
          (area) => searchKey === '' || normalizeSearchText(area.allNames.join(' ')).includes(searchKey),
        )}
        getKey={(area) => area.code}
        renderRow={(area) => (
          <RadioRow title={area.name} isSelected={area.code === selectedCode} onSelect={() => selectArea(area.code)} />
        )}
        emptyState={
          <MessageCard
            icon={Search}
            title={t`Nothing found`}
            message={t`Check the spelling, or try a shorter search.`}
          />
        }
      />
    </PickerModal>
  );
}
