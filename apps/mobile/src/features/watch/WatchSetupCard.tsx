import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { WatchStatus } from '../../adapters/watch';
import { useAdapters } from '../../runtime/contexts';
import { Card, Column, Divider, Icon, Row, Text, useColors } from '../../ui';
import { WatchIllustration } from './WatchIllustration';

const COMPLETED_STEP_COUNTS: Record<WatchStatus, number> = {
  notPaired: 0,
  appNotInstalled: 1,
  unreachable: 2,
  reachable: 2,
};

export function WatchSetupCard({ hasSteps }: { hasSteps: boolean }): ReactNode {
  const { t } = useLingui();
  const { watch } = useAdapters();
  return (
    <Card>
      <Row gap={16}>
        <WatchIllustration isRound={watch.platform === 'wearOS'} />
        <Column gap={4} flex={1}>
          <Text variant="heading">{t`Score from your wrist`}</Text>
          <Text variant="caption" color="textMuted">
            {t`One tap a point, while your phone stays in your bag.`}
          </Text>
        </Column>
      </Row>
      {hasSteps && <SetupSteps />}
    </Card>
  );
}

function SetupSteps(): ReactNode {
  const { t } = useLingui();
  const { watch } = useAdapters();
  const completedStepCount = COMPLETED_STEP_COUNTS[useStore(watch.status)];
  const platformSteps = {
    watchOS: [t`Pair your Apple Watch with this iPhone.`, t`Install this app from the Watch app on your iPhone.`],
    wearOS: [t`Connect your Wear OS watch to this phone.`, t`Install this app from the Play Store on your watch.`],
  };
  const steps = [...platformSteps[watch.platform], t`Open it on your watch. It connects by itself.`];

  return (
    <>
      <Divider />
      {steps.map((step, index) => (
        <Row key={step} gap={12}>
          <StepMarker stepNumber={index + 1} currentStepNumber={completedStepCount + 1} />
          <Text color={index === completedStepCount ? 'text' : 'textMuted'} style={{ flex: 1 }}>
            {step}
          </Text>
        </Row>
      ))}
    </>
  );
}

function StepMarker({ stepNumber, currentStepNumber }: { stepNumber: number; currentStepNumber: number }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isCurrent = stepNumber === currentStepNumber;
  if (stepNumber < currentStepNumber) {
    return (
      <View
        accessible
        role="img"
        aria-label={t`Step ${stepNumber} completed`}
        style={[styles.marker, { backgroundColor: colors.positiveMuted }]}
      >
        <Icon source={Check} color="positive" size={16} />
      </View>
    );
  }
  return (
    <View style={[styles.marker, { backgroundColor: isCurrent ? colors.sideA : colors.surfaceMuted }]}>
      <Text variant="captionStrong" color={isCurrent ? 'onSide' : 'textMuted'} maxFontSizeMultiplier={1.3}>
        {stepNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
