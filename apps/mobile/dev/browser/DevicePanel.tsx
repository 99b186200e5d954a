import { darkColors } from '@table-tennis/theme';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { ColorSchemeScope } from '../../src/ui';

/** A drawer at the edge of the preview with the controls of the fake watch and buttons. */
export function DevicePanel({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View nativeID="device-panel" style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Fake devices"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Watch size={14} color={darkColors.text} />
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <ColorSchemeScope scheme="dark">{children}</ColorSchemeScope>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: 72,
    right: 0,
    maxHeight: '80%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: darkColors.surfaceSelected,
  },
  panel: { width: 220, borderBottomLeftRadius: 12, backgroundColor: darkColors.surfaceSelected },
  panelContent: { gap: 12, padding: 10 },
});
