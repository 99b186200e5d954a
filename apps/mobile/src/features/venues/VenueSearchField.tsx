import { useLingui } from '@lingui/react/macro';
import { LIMITS } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { SearchField, type TextFieldProps } from '../../ui';

export function VenueSearchField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useLingui();
  return <SearchField label={t`Name or street`} maxLength={LIMITS.searchTextMaxLength} {...props} />;
}
