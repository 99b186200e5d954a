import { sizes } from '@table-tennis/theme';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { HasTabBarContext, Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type PickerModalProps = PropsWithChildren<{ title: string; onClose: () => void; searchField?: ReactNode }>;

/** A full-screen modal for picking from a long list. `searchField` stays above the list. */
export function PickerModal({ title, onClose, searchField, children }: PickerModalProps): ReactNode {
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      visible={isScreenFocused}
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
  searchField: { paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 8 },
  pickerBody: { flex: 1 },
});
