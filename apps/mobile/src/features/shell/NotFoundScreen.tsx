import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, MessageCard, ScreenHeader, ScrollScreen } from '../../ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <MessageCard title={t`This link doesn’t work`} message={t`It may be incomplete or out of date.`}>
        <Button isCompact label={t`Go to Home`} onPress={() => router.dismissTo('/')} />
      </MessageCard>
    </ScrollScreen>
  );
}
