import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Row, ScreenHeader, ScrollScreen, useColors } from '../../../ui';

const STEP_NUMBERS = [1, 2, 3] as const;

type PairingFrameProps = PropsWithChildren<{ stepNumber?: (typeof STEP_NUMBERS)[number]; footer?: ReactNode }>;

/** The steps are the scan, the test press, and the name and side. */
export function PairingFrame({ stepNumber, footer, children }: PairingFrameProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const stepCount = STEP_NUMBERS.length;
  return (
    <ScrollScreen header={<ScreenHeader title={t`Pair a button`} />} footer={footer}>
      {stepNumber !== undefined && (
        <Row accessible role="img" aria-label={t`Step ${stepNumber} of ${stepCount}`} gap={6}>
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              style={{
                flex: 1,
                height: 4,
                borderRadius: radii.pill,
                backgroundColor: number <= stepNumber ? colors.primary : colors.border,
              }}
            />
          ))}
        </Row>
      )}
      {children}
    </ScrollScreen>
  );
}
