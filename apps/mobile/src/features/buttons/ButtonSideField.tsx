import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LabeledGroup, SegmentedControl, Text } from '../../ui';
import { BUTTON_SIDES, type ButtonSide } from './recordButtonPress';

export const BUTTON_SIDE_NAMES: Record<ButtonSide, MessageDescriptor> = {
  own: msg`My side`,
  opponent: msg`Opposing side`,
};

export function ButtonSideField({
  side,
  onChange,
}: {
  side: ButtonSide;
  onChange: (side: ButtonSide) => void;
}): ReactNode {
  const { t } = useLingui();
  const label = t`One press scores for`;
  return (
    <LabeledGroup label={label}>
      <SegmentedControl
        label={label}
        options={BUTTON_SIDES.map((value) => ({ value, label: t(BUTTON_SIDE_NAMES[value]) }))}
        value={side}
        onChange={onChange}
      />
      <Text variant="caption" color="textMuted">
        {t`It stays with its players when they change ends. If you umpire, your side is the blue one.`}
      </Text>
    </LabeledGroup>
  );
}
