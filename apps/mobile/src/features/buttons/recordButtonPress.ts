import type { InputResult, MatchStore } from '@table-tennis/client';
import type { Lineup } from '@table-tennis/contract';
import { getOpposingSide, type ScoringInput, type Side } from '@table-tennis/scoring';
import type { ButtonPress, PressKind } from './buttonDecoder';

/** Relative to the phone's user, who may be side A in one match and side B in the next. An umpire's own side is A. */
export const BUTTON_SIDES = ['own', 'opponent'] as const;
export type ButtonSide = (typeof BUTTON_SIDES)[number];

export type PressResult = InputResult | 'noMatch';

type PressContext = { matchStore: Pick<MatchStore, 'getCurrentMatch' | 'recordInput'>; userId: string };

function getAssignedSide(lineup: Lineup, userId: string, buttonSide: ButtonSide): Side {
  const ownSide = lineup.sideB.some((player) => player.userId === userId) ? 'B' : 'A';
  return buttonSide === 'own' ? ownSide : getOpposingSide(ownSide);
}

function getScoringInput(kind: PressKind, assignedSide: Side): ScoringInput {
  if (kind === 'long') return { type: 'undo' };
  return { type: 'point', side: kind === 'single' ? assignedSide : getOpposingSide(assignedSide) };
}

/** Stores `press` in the phone's current match before it returns. Throws if the storage cannot be written. */
export function recordButtonPress(
  { matchStore, userId }: PressContext,
  button: { deviceId: string; side: ButtonSide },
  press: ButtonPress,
): PressResult {
  const match = matchStore.getCurrentMatch()?.match;
  if (match === undefined) return 'noMatch';

  const input = getScoringInput(press.kind, getAssignedSide(match, userId, button.side));
  return matchStore.recordInput(match.id, input, {
    sourceDevice: 'button',
    deviceId: button.deviceId,
    capturedAt: new Date(press.pressedAtMs).toISOString(),
  });
}
