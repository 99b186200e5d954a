import type { Conversation } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Avatar, Column, Icon, useColors } from '../../ui';

export function ConversationAvatar({ conversation, size }: { conversation: Conversation; size: number }): ReactNode {
  const colors = useColors();
  const [member] = conversation.otherMembers;
  if (!conversation.isGroup)
    return <Avatar userId={member?.userId ?? null} name={member?.displayName ?? null} size={size} />;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: colors.primaryMuted }}
    >
      <Icon source={Users} color="primary" size={size / 2} />
    </Column>
  );
}
