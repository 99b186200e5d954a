import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BottomPanel, useColors } from '../../ui';
import { useHasDelayElapsed } from '../common/time';

// A tap that was meant for the score half must not hit a button that has just appeared under the finger.
const TAP_GUARD_MS = 1_000;

/** A panel over the bottom of the scoreboard. It is not modal: the header and the visible part of the halves stay active. */
export function ScoreboardPanel({ onSwipeDown, children }: PropsWithChildren<{ onSwipeDown?: () => void }>): ReactNode {
  const colors = useColors();
  const acceptsTaps = useHasDelayElapsed(TAP_GUARD_MS);
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .enabled(onSwipeDown !== undefined)
    .onStart(() => onSwipeDown?.());

  return (
    <View style={styles.overlay}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} />
      <GestureDetector gesture={swipeDown}>
        <View collapsable={false} style={styles.panel}>
          <View style={[styles.panel, !acceptsTaps && styles.guarded]}>
            <BottomPanel>{children}</BottomPanel>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 460, alignSelf: 'center' },
  guarded: { pointerEvents: 'box-only' },
});
