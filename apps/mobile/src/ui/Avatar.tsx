import { avatarColors, radii } from '@table-tennis/theme';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

type AvatarProps = {
  /** Null for a guest or an anonymous player, who gets a neutral colour. */
  userId: string | null;
  name: string | null;
  size?: number;
  ringColor?: string;
};

export function Avatar({ userId, name, size = 40, ringColor }: AvatarProps): ReactNode {
  const colors = useColors();
  const backgroundColor = userId === null ? colors.surfaceMuted : getAvatarColor(userId);
  return (
    <View aria-hidden style={ringColor !== undefined && [styles.ring, { borderColor: ringColor }]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        {name === null ? (
          <Icon source={User} color="textMuted" size={size / 2} />
        ) : (
          <Text
            variant="bodyStrong"
            color={userId === null ? 'textMuted' : 'onSide'}
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
          >
            {getInitials(name)}
          </Text>
        )}
      </View>
    </View>
  );
}

function getInitials(name: string): string {
  const firstLetters = name.split(' ').map((word) => Array.from(word)[0] ?? '');
  return [...firstLetters.slice(0, 1), ...firstLetters.slice(1).slice(-1)].join('').toUpperCase();
}

function getAvatarColor(userId: string): string {
  let hash = 0;
  for (const character of userId) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { padding: 2, borderWidth: 3, borderRadius: radii.pill },
});
