import type { Conversation } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, useColors } from '../../ui';

/** Two avatars of this fraction of `size` fit on the diagonal without touching. */
const MEMBER_AVATAR_SCALE = 0.57;

export function ConversationAvatar({ conversation, size }: { conversation: Conversation; size: number }): ReactNode {
  const colors = useColors();
  const [firstMember, secondMember] = conversation.otherMembers;
  if (!conversation.isGroup)
    return <Avatar userId={firstMember?.userId ?? null} name={firstMember?.displayName ?? null} size={size} />;

  if (firstMember === undefined || secondMember === undefined) {
    return (
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryMuted }]}>
        <Icon source={Users} color="primary" size={size / 2} />
      </View>
    );
  }

  const memberSize = Math.round(size * MEMBER_AVATAR_SCALE);
  return (
    <View style={{ width: size, height: size }}>
      <Avatar userId={firstMember.userId} name={firstMember.displayName} size={memberSize} />
      <View style={styles.secondMember}>
        <Avatar userId={secondMember.userId} name={secondMember.displayName} size={memberSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  secondMember: { position: 'absolute', right: 0, bottom: 0 },
});
