import { radii } from '@table-tennis/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  message: string;
  tone: Tone;
  icon?: IconSource;
  /** A short figure at the end, such as '3 points'. */
  detail?: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, tone, icon, detail, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  // Without an icon, an error would look like a destructive Button.
  const iconSource = icon ?? (tone === 'negative' ? CircleAlert : undefined);
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <View
      role={tone === 'negative' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {iconSource !== undefined && <Icon source={iconSource} color={foreground} size={18} />}
      <Text variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="captionStrong" color={foreground}>
          {detail}
        </Text>
      )}
      {action !== undefined && <TextButton {...action} color={foreground} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: radii.badge },
  message: { flex: 1, paddingVertical: 11 },
  action: { maxWidth: '45%' },
});
