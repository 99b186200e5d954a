import type { CancelTimer, Clock } from '@table-tennis/client';
import type { ButtonDecoder, ButtonPress, PressKind } from './buttonDecoder';

const CLICK_BYTE = 0x01;
/** A click that follows the previous one within this time continues its gesture. */
export const GESTURE_GAP_MS = 500;

type Gesture = { clickCount: number; startedAtMs: number; lastClickAtMs: number; cancelTimer: CancelTimer };

function getPressKind(clickCount: number): PressKind {
  if (clickCount === 1) return 'single';
  return clickCount === 2 ? 'double' : 'long';
}

/** An iTag sends the byte 01 for each click, so this groups clicks into gestures. Three or more are one undo. */
export function createITagDecoder(clock: Clock, onPress: (press: ButtonPress) => void): ButtonDecoder {
  let gesture: Gesture | null = null;

  function endGesture(): void {
    if (gesture === null) return;
    const { clickCount, startedAtMs, cancelTimer } = gesture;
    gesture = null;
    cancelTimer();
    onPress({ kind: getPressKind(clickCount), pressedAtMs: startedAtMs });
  }

  return {
    decodeNotification(bytes) {
      if (bytes.length !== 1 || bytes[0] !== CLICK_BYTE) return;
      const nowMs = clock.getNowMs();
      // Timers may stop in the background, so the clock decides which clicks belong together.
      if (gesture !== null && Math.abs(nowMs - gesture.lastClickAtMs) >= GESTURE_GAP_MS) endGesture();

      gesture?.cancelTimer();
      gesture = {
        clickCount: (gesture?.clickCount ?? 0) + 1,
        startedAtMs: gesture?.startedAtMs ?? nowMs,
        lastClickAtMs: nowMs,
        cancelTimer: clock.setTimer(endGesture, GESTURE_GAP_MS),
      };
    },
    close: endGesture,
  };
}
