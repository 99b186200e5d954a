import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui';

export function TableProblemButtons({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Button label={t`Try again`} onPress={onRetry} />
      <Button variant="outline" label={t`Score on my phone only`} onPress={() => router.replace('/new-match')} />
    </>
  );
}
