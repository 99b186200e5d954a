import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button } from '../../ui';
import type { ClubTableData } from './ManagedTablesFrame';
import { TableLabelSheet } from './TableLabelSheet';
import { findTableNumber } from './tableNumber';

export function AddTableButton({ clubId, tables }: ClubTableData): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labelNumbers = tables.map((table) => findTableNumber(table.label) ?? 0);
  const tableNumber = Math.max(0, ...labelNumbers) + 1;

  return (
    <>
      <Button icon={Plus} label={t`Add table`} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TableLabelSheet
          title={t`Add table`}
          initialLabel={t`Table ${tableNumber}`}
          saveLabel={(label) => api.tables.create({ clubId, label })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
