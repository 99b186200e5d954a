import type { ColorName } from '@table-tennis/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './Card';
import { IconTile, type IconSource } from './Icon';
import { Column } from './layout';
import { TableIllustration } from './TableIllustration';
import { Text } from './Text';

type MessageCardProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Without an icon, the card shows the table illustration. */
  icon?: IconSource;
  iconColor?: ColorName;
}>;

/** An empty, error or permission state. `children` are the buttons for what to do next. */
export function MessageCard({ title, message, icon, iconColor, children }: MessageCardProps): ReactNode {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: 24 }}>
      {icon === undefined ? <TableIllustration width={170} /> : <IconTile source={icon} color={iconColor} size={48} />}
      <Column gap={6} style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
