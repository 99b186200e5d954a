/** 'long' means undo. An iTag reports a triple press as 'long', because holding it powers it off. */
export const PRESS_KINDS = ['single', 'double', 'long'] as const;
export type PressKind = (typeof PRESS_KINDS)[number];

/** 'ambiguous' means iTag clicks that may have been one gesture or several. */
export type ButtonPress = { kind: PressKind | 'ambiguous'; pressedAtMs: number };

/** Turns the notifications of one connection to one button into presses. */
export type ButtonDecoder = {
  decodeNotification: (bytes: readonly number[]) => void;
  /** Call it on disconnect. It reports a press that has arrived in full and discards an incomplete one. */
  close: () => void;
};
