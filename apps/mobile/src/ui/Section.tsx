import type { PropsWithChildren, ReactNode } from 'react';
import { TextButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

/** The title above a block of content, with an optional action such as 'See all'. */
export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  return (
    <Row gap={12} style={{ minHeight: 44, marginBottom: -8 }}>
      <Text role="heading" variant="heading" style={{ flex: 1 }}>
        {title}
      </Text>
      {action !== undefined && <TextButton {...action} />}
    </Row>
  );
}

/** A group of controls under a small upper-case label. */
export function LabeledGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column gap={8} style={{ marginTop: 8 }}>
      <Text role="heading" variant="label" color="textMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}
