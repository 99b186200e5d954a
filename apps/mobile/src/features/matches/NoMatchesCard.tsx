import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, MessageCard } from '../../ui';

export function NoMatchesCard({ buttonVariant }: { buttonVariant: 'accent' | 'tonal' }): ReactNode {
  const { t } = useLingui();
  return (
    <MessageCard title={t`No matches yet`} message={t`Play your first match and it will show up here, point by point.`}>
      <Button variant={buttonVariant} isCompact label={t`Play a match`} onPress={() => router.push('/new-match')} />
    </MessageCard>
  );
}
