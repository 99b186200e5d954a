import { useLingui } from '@lingui/react/macro';
import type { PairedScreen } from '@table-tennis/contract';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { CardList, Icon, IconTile, ListRow, MessageCard } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { AddTableButton } from './AddTableButton';
import { CodeSheetRow } from './CodeSheetRow';
import { ManagedTablesFrame, type ClubTableData } from './ManagedTablesFrame';
import { getScreenStatus } from './screenStatus';
import { TableTile } from './TableTile';

export function ManageTablesScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ManagedTablesFrame title={t`Manage tables`} renderFooter={(data) => <AddTableButton {...data} />}>
      {(data) => <TableOverview {...data} />}
    </ManagedTablesFrame>
  );
}

function TableOverview({ clubId, tables, hallScreen }: ClubTableData): ReactNode {
  const { t } = useLingui();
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
    </>
  );
}

function ScreenIcon({ screen }: { screen: PairedScreen | null }): ReactNode {
  if (screen === null) return null;
  const { icon, color } = getScreenStatus(screen);
  return <Icon source={icon} color={color} size={20} />;
}
