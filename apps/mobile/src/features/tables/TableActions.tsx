import { useLingui } from '@lingui/react/macro';
import type { ManagedTable } from '@table-tennis/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, ListRow, navigateBack } from '../../ui';
import { ConfirmedActionRow } from '../clubs/ConfirmedActionRow';
import { TableLabelSheet } from './TableLabelSheet';

export function TableActions({ table: { id: tableId, label, screen } }: { table: ManagedTable }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <CardList>
        <ListRow icon={Pencil} title={t`Rename table`} hasChevron={false} onPress={() => setIsRenaming(true)} />
        <ConfirmedActionRow
          icon={QrCode}
          label={t`Replace table code`}
          question={t`Replace the code?`}
          consequence={t`The old code and its printed QR codes stop working. A paired screen shows the new one at once.`}
          sendRequest={() => api.tables.regenerateCode({ tableId })}
        />
        <ConfirmedActionRow
          icon={Trash}
          isDestructive
          label={t`Remove table`}
          question={t`Remove ${label}?`}
          consequence={
            screen === null
              ? t`Its code stops working. Matches played on it are kept.`
              : t`Its code stops working and its screen is unpaired. Matches played on it are kept, but points that the screen hasn’t sent yet are lost.`
          }
          sendRequest={() => api.tables.delete({ tableId })}
          onSuccess={navigateBack}
        />
      </CardList>
      {isRenaming && (
        <TableLabelSheet
          title={t`Rename table`}
          initialLabel={label}
          saveLabel={(newLabel) => api.tables.update({ tableId, label: newLabel })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
