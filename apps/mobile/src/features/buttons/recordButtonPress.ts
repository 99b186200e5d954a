import type { InputResult, MatchStore } from '@table-tennis/client';
import type { Lineup } from '@table-tennis/contract';
import { getOpposingSide, type ScoringInput, type Side } from '@table-tennis/scoring';
import type { ButtonPress, PressKind } from './buttonDecoder';

/** Relative to the phone's user, who may be side A in one match and side B in the next. An umpire's own side is A. */
export const BUTTON_SIDES = ['own', 'opponent'] as const;
export type ButtonSide = (typeof BUTTON_SIDES)[number];

export type PressResult = InputResult | 'noMatch' | 'matchComplete' | 'ambiguous';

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
  const view = matchStore.getCurrentMatch();
  if (view === undefined) return 'noMatch';
  if (view.hasEnded) return 'matchEnded';
  if (press.kind === 'ambiguous') return 'ambiguous';

  const input = getScoringInput(press.kind, getAssignedSide(view.match, userId, button.side));
  if (input.type === 'point' && view.state.winningSide !== null) return 'matchComplete';
  return matchStore.recordInput(view.match.id, input, {
    sourceDevice: 'button',
    deviceId: button.deviceId,
    capturedAt: new Date(press.pressedAtMs).toISOString(),
  });
}
