import { useLingui } from '@lingui/react/macro';
import { radii, sizes } from '@table-tennis/theme';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './layout';
import { DisplayText } from './Text';
import { useColors } from './theme';

type SheetProps = PropsWithChildren<{ title: string; onClose: () => void }>;

/** The rounded panel at the bottom of the screen. Its content scrolls if it does not fit. */
export function BottomPanel({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + sizes.screenMargin }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/**
 * A modal sheet, open while it is rendered. iOS presents one modal at a time, so a flow of
 * several steps changes the title and children of one Sheet instead of rendering another.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      // On iOS, a modal would stay in front of the screen that a link or a notification opens.
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area, which the panel pads.
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.container, { paddingTop: insets.top + sizes.cardGap }]}
      >
        <BottomPanel>
          <Row gap={12}>
            <DisplayText role="heading" size={28} style={styles.title}>
              {title}
            </DisplayText>
            <IconButton label={t`Close`} icon={X} onPress={onClose} />
          </Row>
          {children}
        </BottomPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.scoreHalf,
    borderTopRightRadius: radii.scoreHalf,
    overflow: 'hidden',
  },
  content: { gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin, paddingTop: 20 },
  title: { flex: 1 },
});
