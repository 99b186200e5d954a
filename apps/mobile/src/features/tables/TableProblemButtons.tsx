import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui';
import type { TableOpener } from './useOpenTable';

type TableProblemButtonsProps = { tableOpener: TableOpener; onTryAnotherCode: () => void };

export function TableProblemButtons({ tableOpener, onTryAnotherCode }: TableProblemButtonsProps): ReactNode {
  const { t } = useLingui();
  const retryCode = tableOpener.problem?.retryCode ?? null;
  return (
    <>
      {retryCode === null ? (
        <Button label={t`Try another code`} onPress={onTryAnotherCode} />
      ) : (
        <Button
          label={t`Try again`}
          isLoading={tableOpener.isPending}
          onPress={() => tableOpener.openTable(retryCode)}
        />
      )}
      <Button variant="outline" label={t`Score on my phone only`} onPress={() => router.replace('/new-match')} />
    </>
  );
}
