import { useLingui } from '@lingui/react/macro';
import type { PairedScreen } from '@table-tennis/contract';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, CardList, Icon, IconTile, ListRow, MessageCard } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { CodeSheetRow } from './CodeSheetRow';
import { ManagedTablesFrame, type ClubTableData } from './ManagedTablesFrame';
import { getScreenStatus } from './screenStatus';
import { TableLabelSheet } from './TableLabelSheet';
import { findTableNumber } from './tableNumber';
import { TableTile } from './TableTile';

export function ManageTablesScreen(): ReactNode {
  const { t } = useLingui();
  return <ManagedTablesFrame title={t`Manage tables`}>{(data) => <TableOverview {...data} />}</ManagedTablesFrame>;
}

function TableOverview({ clubId, tables, hallScreen }: ClubTableData): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const [isAddingTable, setIsAddingTable] = useState(false);

  function suggestLabel(): string {
    const labelNumbers = tables.map((table) => findTableNumber(table.label) ?? 0);
    const tableNumber = Math.max(0, ...labelNumbers) + 1;
    return t`Table ${tableNumber}`;
  }

  return (
    <>
      {tables.length === 0 ? (
        <MessageCard
          title={t`No tables yet`}
          message={t`Each table gets a QR code that players scan to start a match.`}
        />
      ) : (
        <CardList>
          {tables.map((table) => (
            <ListRow
              key={table.id}
              leading={<TableTile table={table} />}
              title={table.label}
              subtitle={joinDetails([
                table.liveMatch === null ? t({ message: 'Free', context: 'table' }) : t`In use`,
                t(getScreenStatus(table.screen).label),
              ])}
              trailing={<ScreenIcon screen={table.screen} />}
              onPress={() => router.push(`/clubs/${clubId}/tables/${table.id}`)}
            />
          ))}
        </CardList>
      )}
      <Button icon={Plus} label={t`Add table`} onPress={() => setIsAddingTable(true)} />
      {tables.length > 0 && (
        <CardList>
          <ListRow
            leading={<IconTile source={LayoutGrid} />}
            title={t`Hall view`}
            subtitle={hallScreen === null ? t`Every table on one screen` : t(getScreenStatus(hallScreen).label)}
            trailing={<ScreenIcon screen={hallScreen} />}
            onPress={() => router.push(`/clubs/${clubId}/hall-view`)}
          />
          <CodeSheetRow clubId={clubId} />
        </CardList>
      )}
      {isAddingTable && (
        <TableLabelSheet
          title={t`Add table`}
          initialLabel={suggestLabel()}
          saveLabel={(label) => api.tables.create({ clubId, label })}
          onClose={() => setIsAddingTable(false)}
        />
      )}
    </>
  );
}

function ScreenIcon({ screen }: { screen: PairedScreen | null }): ReactNode {
  if (screen === null) return null;
  const { icon, color } = getScreenStatus(screen);
  return <Icon source={icon} color={color} size={20} />;
}
