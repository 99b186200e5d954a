import { radii, sizes } from '@table-tennis/theme';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { ListRow } from './ListRow';
import { useColors } from './theme';
import { TONES, type Tone } from './tones';

const TOAST_TYPE = 'notice';

type Notice = { title: string; message?: string; tone?: Tone; icon?: IconSource; onPress?: () => void };

/** Works outside React too. An open Sheet covers a toast, so a sheet shows its own errors. */
export function showToast(notice: Notice): void {
  Toast.show({ type: TOAST_TYPE, props: notice });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.message].join(' '));
}

function NoticeCard({ title, message, tone = 'primary', icon = Info, onPress }: Notice): ReactNode {
  const colors = useColors();
  // The limit keeps a toast clear of the camera cutout in landscape.
  const width = Math.min(useWindowDimensions().width - 2 * sizes.screenMargin, sizes.maxOverlayWidth);

  function handlePress(): void {
    Toast.hide();
    onPress?.();
  }

  return (
    // A toast without an action lets taps through, because it can cover Undo or a score half.
    <Card
      style={[
        styles.card,
        { width, backgroundColor: colors.surfaceSelected },
        onPress === undefined && styles.untouchable,
      ]}
    >
      <ListRow
        title={title}
        subtitle={message}
        leading={<Icon source={icon} color={TONES[tone].foreground} />}
        onPress={onPress && handlePress}
      />
    </Card>
  );
}

const toastConfig: ToastConfig = {
  [TOAST_TYPE]: ({ props, isVisible }: ToastConfigParams<Notice>) => isVisible && <NoticeCard {...props} />,
  // The library renders this type, empty, until the first toast is shown.
  success: () => null,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 8} />;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  card: { paddingVertical: 0, borderRadius: radii.button, boxShadow: '0 6px 24px rgba(4, 8, 20, 0.28)' },
});
