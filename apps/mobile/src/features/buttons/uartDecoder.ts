import type { Clock } from '@table-tennis/client';
import * as v from 'valibot';
import { PRESS_KINDS, type ButtonDecoder, type ButtonPress } from './buttonDecoder';

const LINE_FEED = 0x0a;
export const MAX_LINE_BYTE_COUNT = 128;
/** Longer than an accidental double press, and short enough that `pressedAtMs` stays close to the phone's clock. */
const MAX_PRESERVED_GAP_MS = 400;

const PressLineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    buttonId: v.pipe(v.string(), v.nonEmpty()),
    press: v.picklist(PRESS_KINDS),
    uptimeMs: v.optional(v.pipe(v.number(), v.finite())),
  }),
);

/** Decodes one JSON object per line. A notification may hold part of a line, or several lines. */
export function createUartDecoder(
  clock: Pick<Clock, 'getNowMs'>,
  onPress: (press: ButtonPress) => void,
): ButtonDecoder {
  let lineBytes: number[] = [];
  let previousPress = { pressedAtMs: -Infinity, uptimeMs: 0 };

  /** Presses that were delayed arrive together. Their gap on the button's clock keeps them from being a double press. */
  function estimatePressTimeMs(uptimeMs: number): number {
    const gapMs = Math.min(uptimeMs - previousPress.uptimeMs, MAX_PRESERVED_GAP_MS);
    const pressedAtMs = Math.max(clock.getNowMs(), previousPress.pressedAtMs + gapMs);
    previousPress = { pressedAtMs, uptimeMs };
    return pressedAtMs;
  }

  function endLine(): void {
    const completeLineBytes = lineBytes;
    lineBytes = [];
    if (completeLineBytes.length > MAX_LINE_BYTE_COUNT) return;

    // The syntax and `press` are ASCII, and the value of `buttonId` is not used, so UTF-8 needs no decoding.
    const result = v.safeParse(PressLineSchema, String.fromCharCode(...completeLineBytes));
    if (!result.success) return;
    const { press: kind, uptimeMs } = result.output;
    onPress({ kind, pressedAtMs: uptimeMs === undefined ? clock.getNowMs() : estimatePressTimeMs(uptimeMs) });
  }

  return {
    decodeNotification(bytes) {
      for (const byte of bytes) {
        if (byte === LINE_FEED) endLine();
        // One byte beyond the limit is kept, which marks the line as oversized.
        else if (lineBytes.length <= MAX_LINE_BYTE_COUNT) lineBytes.push(byte);
      }
    },
    close() {
      lineBytes = [];
    },
  };
}
