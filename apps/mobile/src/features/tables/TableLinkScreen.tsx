import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { MessageCard, ScreenHeader, ScrollScreen, SkeletonList } from '../../ui';
import { TableProblemButtons } from './TableProblemButtons';
import { useOpenTable } from './useOpenTable';

/** Opened by a table's QR code from the phone's own camera. */
export function TableLinkScreen(): ReactNode {
  const { t } = useLingui();
  const { code } = useLocalSearchParams<{ code: string }>();
  const tableOpener = useOpenTable();
  const { openTable, problem } = tableOpener;
  const openLinkedTable = useEffectEvent(openTable);
  useEffect(() => openLinkedTable(code), [code]);

  return (
    <ScrollScreen header={<ScreenHeader title={t`New match`} leading="close" />}>
      {problem === null ? (
        <SkeletonList rowCount={2} />
      ) : (
        <>
          <MessageCard icon={problem.icon} iconColor="warning" title={problem.title} message={problem.message} />
          <TableProblemButtons tableOpener={tableOpener} onTryAnotherCode={() => router.replace('/scan')} />
        </>
      )}
    </ScrollScreen>
  );
}
