import { useLingui } from '@lingui/react/macro';
import { radii, sizes } from '@table-tennis/theme';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './Banner';
import { Button, IconButton } from './Button';
import { Row } from './layout';
import { HasTabBarContext, Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { DisplayText, Text } from './Text';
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
  return (
    <Modal
      aria-label={title}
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

type ConfirmationProps = {
  message: string;
  confirmLabel: string;
  /** Replaces 'Cancel' where that could be mistaken for the action itself. */
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  errorMessage?: string;
};

/** The body of a sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isLoading,
  errorMessage,
}: ConfirmationProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Text color="textMuted">{message}</Text>
      {errorMessage !== undefined && <Banner tone="negative" message={errorMessage} />}
      <Button variant="destructive" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="outline" label={cancelLabel ?? t`Cancel`} onPress={onClose} />
    </>
  );
}

export function ConfirmationSheet({ title, ...confirmation }: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}

/** A full-screen modal for picking from a long list. `searchField` stays above the list. */
export function PickerModal({
  title,
  onClose,
  searchField,
  children,
}: SheetProps & { searchField?: ReactNode }): ReactNode {
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <HasTabBarContext value={false}>
        <Screen header={<ScreenHeader title={title} leading="close" onLeave={onClose} />}>
          {searchField !== undefined && <View style={styles.searchField}>{searchField}</View>}
          <KeyboardAvoidingView behavior="padding" style={styles.pickerBody}>
            {children}
          </KeyboardAvoidingView>
        </Screen>
      </HasTabBarContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radii.scoreHalf,
    borderTopRightRadius: radii.scoreHalf,
    overflow: 'hidden',
  },
  content: { gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin, paddingTop: 20 },
  title: { flex: 1 },
  searchField: { paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 8 },
  pickerBody: { flex: 1 },
});
