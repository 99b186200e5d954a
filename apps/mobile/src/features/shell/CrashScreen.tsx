import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppRuntime } from '../../runtime/contexts';
import { Button, Column, MessageCard, useColors } from '../../ui';

/** The root error boundary. Scoring and uploading run outside React, so they continue behind it. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { user } = useAppRuntime();

  // A cached response that caused the error would cause it again, also after a restart.
  function retryWithoutCache(): void {
    user.getState()?.clearCache();
    void retry();
  }

  return (
    <Column flex={1} justify="center" style={{ padding: sizes.screenMargin, backgroundColor: colors.background }}>
      <MessageCard
        icon={TriangleAlert}
        iconColor="negative"
        title={t`Something went wrong`}
        message={t`Your matches and points are saved on this phone.`}
      >
        <Button isCompact label={t`Try again`} onPress={retryWithoutCache} />
      </MessageCard>
    </Column>
  );
}
