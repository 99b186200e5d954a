import { useLingui } from '@lingui/react/macro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { MessageCard } from '../../ui';
import { ManagedTablesFrame } from './ManagedTablesFrame';
import { ScreenCard } from './ScreenCard';

export function HallViewScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ManagedTablesFrame title={t`Hall view`}>
      {({ clubId, hallScreen }) => (
        <>
          <MessageCard
            icon={LayoutGrid}
            title={t`Every table on one screen`}
            message={t`Pair a TV at the entrance or the bar. It shows all live scores and which tables are free.`}
          />
          <ScreenCard target={{ clubId, tableId: null }} screen={hallScreen} />
        </>
      )}
    </ManagedTablesFrame>
  );
}
