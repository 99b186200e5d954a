import { useLingui } from '@lingui/react/macro';
import type { DataExport } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { ListRow, showToast, useColors } from '../../ui';
import { useErrorToast } from '../common/errorMessages';

export function ExportDataRow(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { adapters, queries } = useUserRuntime();
  const showErrorToast = useErrorToast();

  function shareExport(dataExport: DataExport): void {
    const content = JSON.stringify(dataExport, null, 2);
    adapters.sharing
      .shareFile({ name: 'table-tennis-data.json', mimeType: 'application/json', content })
      .catch(() => showToast({ tone: 'negative', icon: TriangleAlert, title: t`Couldn’t save on this phone` }));
  }

  const { mutate: exportData, isPending } = useMutation(
    queries.account.exportData.mutationOptions({ onSuccess: shareExport, onError: showErrorToast }),
  );

  function startExport(): void {
    if (!isPending) exportData(undefined);
  }

  return (
    <ListRow
      icon={Download}
      title={t`Export my data`}
      hasChevron={!isPending}
      trailing={isPending && <ActivityIndicator aria-label={t`Loading`} color={colors.primary} />}
      onPress={startExport}
    />
  );
}
