import type { CancelTimer, Clock } from '@table-tennis/client';
import type { ButtonDecoder, ButtonPress } from './buttonDecoder';

const CLICK_BYTE = 0x01;
/** A click that follows the previous one within this time continues its gesture. */
export const GESTURE_GAP_MS = 500;
/** Faster than a person can click. Clicks with a shorter gap were queued, and may belong to different rallies. */
const MIN_CLICK_GAP_MS = 60;

type Gesture = {
  clickCount: number;
  isAmbiguous: boolean;
  startedAtMs: number;
  lastClickAtMs: number;
  cancelTimer: CancelTimer;
};

function getPressKind({ clickCount, isAmbiguous }: Gesture): ButtonPress['kind'] {
  if (isAmbiguous) return 'ambiguous';
  if (clickCount === 1) return 'single';
  return clickCount === 2 ? 'double' : 'long';
}

/** An iTag sends the byte 01 for each click, so this groups clicks into gestures. Three or more are one undo. */
export function createITagDecoder(clock: Clock, onPress: (press: ButtonPress) => void): ButtonDecoder {
  let gesture: Gesture | null = null;

  function endGesture(): void {
    if (gesture === null) return;
    const press = { kind: getPressKind(gesture), pressedAtMs: gesture.startedAtMs };
    gesture.cancelTimer();
    gesture = null;
    onPress(press);
  }

  return {
    decodeNotification(bytes) {
      if (bytes.length !== 1 || bytes[0] !== CLICK_BYTE) return;
      const nowMs = clock.getNowMs();
      const gapMs = gesture === null ? Infinity : Math.abs(nowMs - gesture.lastClickAtMs);
      // Timers may stop in the background, so the clock decides which clicks belong together.
      if (gapMs >= GESTURE_GAP_MS) endGesture();

      gesture?.cancelTimer();
      gesture = {
        clickCount: (gesture?.clickCount ?? 0) + 1,
        isAmbiguous: gapMs < MIN_CLICK_GAP_MS || (gesture?.isAmbiguous ?? false),
        startedAtMs: gesture?.startedAtMs ?? nowMs,
        lastClickAtMs: nowMs,
        cancelTimer: clock.setTimer(endGesture, GESTURE_GAP_MS),
      };
    },
    close: endGesture,
  };
}
