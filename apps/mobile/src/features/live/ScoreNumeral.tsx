import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { DisplayText } from '../../ui';

const PULSE_DURATION_MS = 150;
const PULSE_SCALE = 1.12;
const INITIAL_FONT_SIZE = 160;

/** A score that fills the free space of its half, and pulses when it goes up. */
export function ScoreNumeral({ value }: { value: number }): ReactNode {
  const [fontSize, setFontSize] = useState(INITIAL_FONT_SIZE);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const previousValue = useRef(value);
  useEffect(() => {
    if (value > previousValue.current) {
      const timing = { duration: PULSE_DURATION_MS / 2 };
      scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
    }
    previousValue.current = value;
  }, [scale, value]);

  function fitFontSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setFontSize(Math.floor(Math.min(layout.height * 1.04, layout.width * 0.85)));
  }

  // The line box is taller than the digits, so it extends beyond the free space on both sides.
  return (
    <View onLayout={fitFontSize} style={styles.container}>
      <Animated.View style={[styles.numeral, { top: -fontSize * 0.25, bottom: -fontSize * 0.15 }, animatedStyle]}>
        <DisplayText size={fontSize} color="onSide" allowFontScaling={false}>
          {value}
        </DisplayText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  numeral: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
