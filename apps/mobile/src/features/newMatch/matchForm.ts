import type { DraftPlayer, MatchDraft } from '@table-tennis/client';
import { getSidePlayers, type Lineup } from '@table-tennis/contract';
import { SIDES, type PlayerPosition, type Side } from '@table-tennis/scoring';
import type { NewMatchPreset } from './preset';

type PlayerIndex = PlayerPosition['playerIndex'];

export type MatchForm = Pick<MatchDraft, 'type' | 'bestOf' | 'rated' | 'table' | 'conversationId'> & {
  /** Two slots a side. Singles uses the first, and keeps the second for a switch back to doubles. */
  slots: Lineup<DraftPlayer | null>;
  firstServe: Side | 'coinToss';
  firstServerIndex: PlayerIndex;
  firstReceiverIndex: PlayerIndex;
};

export function createMatchForm(
  preset: NewMatchPreset,
  currentUser: DraftPlayer,
  defaultBestOf: MatchForm['bestOf'],
): MatchForm {
  const {
    type = 'singles',
    bestOf = defaultBestOf,
    rated = true,
    table = null,
    conversationId = null,
    sideA = [currentUser],
    sideB = [],
  } = preset;
  return {
    type,
    bestOf,
    rated,
    table,
    conversationId,
    slots: { sideA: [sideA[0] ?? null, sideA[1] ?? null], sideB: [sideB[0] ?? null, sideB[1] ?? null] },
    firstServe: preset.firstServingSide ?? 'A',
    firstServerIndex: 0,
    firstReceiverIndex: 0,
  };
}

export function listPositions(form: Pick<MatchForm, 'type'>, side: Side): PlayerPosition[] {
  const playerIndexes: PlayerIndex[] = form.type === 'singles' ? [0] : [0, 1];
  return playerIndexes.map((playerIndex) => ({ side, playerIndex }));
}

export function getSlotPlayer(form: MatchForm, { side, playerIndex }: PlayerPosition): DraftPlayer | null {
  return getSidePlayers(form.slots, side)[playerIndex] ?? null;
}

export function findEmptyPosition(form: MatchForm): PlayerPosition | undefined {
  return SIDES.flatMap((side) => listPositions(form, side)).find((position) => getSlotPlayer(form, position) === null);
}

/** The players chosen so far. */
export function getChosenLineup(form: MatchForm): Lineup<DraftPlayer> {
  const listPlayers = (side: Side): DraftPlayer[] =>
    listPositions(form, side).flatMap((position) => getSlotPlayer(form, position) ?? []);
  return { sideA: listPlayers('A'), sideB: listPlayers('B') };
}

export function isSamePlayer(first: DraftPlayer | null, second: DraftPlayer): boolean {
  return first !== null && first.userId === second.userId && (first.userId !== null || first.name === second.name);
}

/** Puts `player` at `position`. A player who is already in the line-up is swapped with that position's player. */
export function assignPlayer(form: MatchForm, position: PlayerPosition, player: DraftPlayer): MatchForm {
  const replacedPlayer = getSlotPlayer(form, position);
  const updateSide = (side: Side): (DraftPlayer | null)[] =>
    getSidePlayers(form.slots, side).map((slotPlayer, playerIndex) => {
      if (side === position.side && playerIndex === position.playerIndex) return player;
      return isSamePlayer(slotPlayer, player) ? replacedPlayer : slotPlayer;
    });
  return { ...form, slots: { sideA: updateSide('A'), sideB: updateSide('B') } };
}
