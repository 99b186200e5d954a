import { useLingui } from '@lingui/react/macro';
import { radii, sizes } from '@table-tennis/theme';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, Pressable } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../../ui';

/** A released drag is projected this far ahead, so that a short flick is enough. */
const FLING_SECONDS = 0.25;
const HANDLE_HEIGHT = 24;

type ListPanelProps = PropsWithChildren<{
  /** Can be dragged, like the handle above it. */
  header: ReactNode;
  collapsedTop: number;
  expandedTop: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}>;

/** The panel in front of the map. A drag or a press on its handle moves it between two heights. */
export function ListPanel({
  header,
  collapsedTop,
  expandedTop,
  isExpanded,
  onExpandedChange,
  children,
}: ListPanelProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const targetTop = isExpanded ? expandedTop : collapsedTop;
  const top = useSharedValue(targetTop);
  const positionStyle = useAnimatedStyle(() => ({ top: top.get() }));
  useEffect(() => top.set(withTiming(targetTop)), [top, targetTop]);

  function setIsExpanded(shouldExpand: boolean): void {
    if (!shouldExpand) Keyboard.dismiss();
    onExpandedChange(shouldExpand);
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onChange(({ changeY }) => top.set(clamp(top.get() + changeY, expandedTop, collapsedTop)))
    .onEnd(({ velocityY }) => {
      const shouldExpand = top.get() + velocityY * FLING_SECONDS < (expandedTop + collapsedTop) / 2;
      top.set(withTiming(shouldExpand ? expandedTop : collapsedTop));
      scheduleOnRN(setIsExpanded, shouldExpand);
    });

  return (
    <Animated.View style={[styles.panel, { backgroundColor: colors.background }, positionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          {/* This Pressable is cancelled by the drag, so releasing a drag does not also press it. */}
          <Pressable
            role="button"
            aria-label={isExpanded ? t`Show the map` : t`Expand the list`}
            hitSlop={(sizes.touchTarget - HANDLE_HEIGHT) / 2}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.handle}
          >
            {({ pressed }) => (
              <View style={[styles.grip, { backgroundColor: colors.textMuted, opacity: pressed ? 1 : 0.4 }]} />
            )}
          </Pressable>
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    boxShadow: '0 -4px 18px rgba(4, 8, 20, 0.14)',
  },
  header: { paddingHorizontal: sizes.screenMargin, paddingBottom: 6 },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 5, borderRadius: radii.pill },
});
